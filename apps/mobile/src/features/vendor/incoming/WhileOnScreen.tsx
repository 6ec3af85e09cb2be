import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { useAppDispatch } from '../../../hooks/store';
import { listWatched } from '../../../store/pings/incoming';
import { useAlertsSeen } from '../../shared/pings/useAlertsSeen';

/** Mounted while the list is in front of the vendor. Alerts need a running app, so the screen stays awake. */
export function WhileOnScreen(): null {
  const dispatch = useAppDispatch();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAlertsSeen('pings');
  useEffect(() => {
    dispatch(listWatched(true));
    return () => void dispatch(listWatched(false));
  }, [dispatch]);
  return null;
}
