import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function InboxScreen(): ReactElement {
  return <Page title="Inbox" />;
}
