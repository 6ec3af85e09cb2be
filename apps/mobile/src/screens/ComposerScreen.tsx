import type { ReactElement } from 'react';

import { Page } from '../components/ui';

export function ComposerScreen(): ReactElement {
  return <Page title="Composer" />;
}
