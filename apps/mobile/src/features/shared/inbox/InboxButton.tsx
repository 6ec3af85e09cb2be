import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { goTo } from '../../../lib/navigate';
import { selectBadgeCount } from '../../../store/badges';

/** For the navy header. */
export function InboxButton(): ReactElement {
  const { t } = useTranslation('inbox');
  const unread = useAppSelector(selectBadgeCount);
  const open = (): void => goTo({ screen: 'Inbox' });
  return <IconButton icon="mail-outline" tone="white" label={t('title')} count={unread} onPress={open} />;
}
