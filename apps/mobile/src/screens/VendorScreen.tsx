import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function VendorScreen(): ReactElement {
  return <Page title="Vendor" />;
}
