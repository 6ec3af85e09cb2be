import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '../../../components/ui';
import { goTo } from '../../../lib/navigate';

export function OrganizerRow(): ReactElement {
  const { t } = useTranslation('settings');
  return <ItemRow icon="clipboard-outline" title={t('organizer')} onPress={() => goTo({ screen: 'Organizer' })} />;
}
