import type { ReactElement } from 'react';

import { Page } from '../../components/ui';

export function VendorEntry(): ReactElement {
  return <Page title="Vendor" />;
}
