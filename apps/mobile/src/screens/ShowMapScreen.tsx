import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function ShowMapScreen(): ReactElement {
  return <Page title="ShowMap" />;
}
