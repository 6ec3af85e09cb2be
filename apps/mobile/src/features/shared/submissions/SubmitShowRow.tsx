import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow, Panel } from '../../../components/ui';
import { goTo } from '../../../lib/navigate';

export function SubmitShowRow(): ReactElement {
  const { t } = useTranslation('content', { keyPrefix: 'submit' });
  const open = (): void => goTo({ screen: 'SubmitShow' });
  return (
    <Panel rows>
      <ItemRow icon="add-circle-outline" title={t('title')} detail={t('invitation')} onPress={open} />
    </Panel>
  );
}
