import type { Rank } from '@card-show/core';
import type { ReactElement } from 'react';

import { useMe } from '../../../hooks/session';
import { useDealStandingQuery } from '../../../store/endpoints/deals';
import { TitleProgress } from '../../shared/reputation/TitleProgress';

export function OwnProgress(props: { rank: Rank; onNavy?: boolean }): ReactElement {
  const role = useMe().roles.includes('vendor') ? 'vendor' : 'collector';
  return <TitleProgress {...props} people={useDealStandingQuery().data?.[role].reputation.people} />;
}
