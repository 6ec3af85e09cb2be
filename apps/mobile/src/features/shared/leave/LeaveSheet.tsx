import type { Attendance } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { leaveShow } from '../../../store/session/thunks';

export function LeaveSheet({ attendance, onClose }: { attendance: Attendance; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { show, roles } = attendance;
  return (
    <AskSheet
      visible
      title={t('leave.title', { show: show.name })}
      body={t(roles.includes('vendor') ? 'leave.vendor' : 'leave.collector')}
      confirmLabel={t('leave.confirm')}
      onConfirm={() => dispatch(leaveShow(show.id))}
      onClose={onClose}
    />
  );
}
