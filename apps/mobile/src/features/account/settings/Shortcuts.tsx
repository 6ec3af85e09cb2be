import { hasOrganizerPortal } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountBadge, ItemRow, Panel } from '../../../components/ui';
import { useMe } from '../../../hooks/session';
import { useAppSelector } from '../../../hooks/store';
import { goTo } from '../../../lib/navigate';
import { selectBadgeCount } from '../../../store/badges';
import { DealsRow } from '../../shared/deals/DealsRow';
import { ResultsRow } from '../../shared/reports/ResultsRow';
import { AccessRequestRow } from './AccessRequestRow';
import { OrganizerRow } from './OrganizerRow';

/** The ways to the screens that have no place on the floating menu. */
export function Shortcuts(): ReactElement {
  const { t } = useTranslation('settings');
  const me = useMe();
  const unread = useAppSelector(selectBadgeCount);
  return (
    <Panel rows>
      <ItemRow
        icon="mail-outline"
        title={t('inbox')}
        trailing={<CountBadge count={unread} />}
        onPress={() => goTo({ screen: 'Inbox' })}
      />
      <DealsRow />
      <ItemRow icon="albums-outline" title={t('inventory')} onPress={() => goTo({ screen: 'Inventory' })} />
      <ResultsRow />
      {hasOrganizerPortal(me) && <OrganizerRow />}
      {!me.roles.includes('organizer') && <AccessRequestRow />}
      {me.roles.includes('admin') && (
        <ItemRow icon="shield-checkmark-outline" title={t('admin')} onPress={() => goTo({ screen: 'Admin' })} />
      )}
    </Panel>
  );
}
