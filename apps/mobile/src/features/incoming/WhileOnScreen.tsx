import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { incomingSeen } from '../../store/pings/incoming';
import { selectUnseenPings } from '../../store/pings/incomingSelectors';
import { useAlertsSeen } from '../pings/useAlertsSeen';

/** Mounted while the list is in front of the vendor. Alerts need a running app, so the screen stays awake. */
export function WhileOnScreen(): null {
  const dispatch = useAppDispatch();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAlertsSeen('pings');
  const latest = useAppSelector((state) =>
    selectUnseenPings(state).reduce((time, { createdAt }) => (createdAt > time ? createdAt : time), ''),
  );
  useEffect(() => {
    if (latest) dispatch(incomingSeen(latest));
  }, [dispatch, latest]);
  return null;
}
