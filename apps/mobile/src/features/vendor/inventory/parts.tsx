import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Inline, Notice, type Button } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';

/** How a button that opens one of the stock's sheets is drawn. */
export type ButtonLook = Pick<ComponentProps<typeof Button>, 'kind' | 'size' | 'style'>;

/** Fields side by side, which stay level when one shows an error. */
export const FieldRow = ({ children }: { children: ReactNode }): ReactElement => (
  <Inline gap="md" style={{ alignItems: 'flex-start' }}>
    {children}
  </Inline>
);

export function NeedsConnection(): ReactElement {
  const { t } = useTranslation('inventory');
  return (
    <Notice tone="caution" icon="cloud-offline-outline" message={useOnline() ? undefined : t('onlySalesOffline')} />
  );
}
