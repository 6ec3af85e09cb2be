import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function OrganizerScreen(): ReactElement {
  return <Page title="Organizer" />;
}
