import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useIsOnScreen } from '../../../lib/useIsOnScreen';
import type { AlertKind } from '../../../services/push/pushService';
import { alertsRead, selectAlerts } from '../../../store/alerts';

/** Counts alerts as read while the screen that they lead to is open. */
export function useAlertsSeen(kind: AlertKind, id?: string): void {
  const dispatch = useAppDispatch();
  const inView = useIsOnScreen();
  const unread = useAppSelector((state) =>
    selectAlerts(state).some((alert) => !alert.read && alert.kind === kind && (id ?? alert.id) === alert.id),
  );
  useEffect(() => {
    if (inView && unread) dispatch(alertsRead({ kind, id }));
  }, [dispatch, inView, unread, kind, id]);
}
