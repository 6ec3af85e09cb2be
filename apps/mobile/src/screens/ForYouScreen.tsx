import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function ForYouScreen(): ReactElement {
  return <Page title="ForYou" />;
}
