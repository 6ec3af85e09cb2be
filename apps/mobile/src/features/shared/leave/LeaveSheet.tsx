import type { Attendance } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet } from '../../../components/ui';
import { useIsStaff } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { leaveShow } from '../../../store/session/thunks';

export function LeaveSheet({ attendance, onClose }: { attendance: Attendance; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['common', 'staff']);
  const dispatch = useAppDispatch();
  const { show, roles, team } = attendance;
  const inTeam = useIsStaff() ? 'staff:leave.asStaff' : 'staff:leave.withStaff';
  const asVendor = team?.staff.length ? inTeam : 'leave.vendor';
  return (
    <AskSheet
      visible
      title={t('leave.title', { show: show.name })}
      body={t(roles.includes('vendor') ? asVendor : 'leave.collector')}
      confirmLabel={t('leave.confirm')}
      onConfirm={() => dispatch(leaveShow(show.id))}
      onClose={onClose}
    />
  );
}
