import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function OrganizerShowScreen(): ReactElement {
  return <Page title="OrganizerShow" />;
}
