import type { Fix } from '@card-show/core';
import { useCallback } from 'react';

import type { Permission } from '../services/permission';
import { askForNotifications, locate, selectDevice, type LocateOptions, type LocateResult } from '../store/device';
import { useAppDispatch, useAppSelector } from './store';

interface LocationState {
  permission: Permission | null;
  /** How the latest check stands. Null before the first. */
  status: LocateResult['status'] | 'locating' | null;
  position: Fix | null;
  /** Stable between renders. Never rejects, and waits for a fix no longer than the deadline. */
  locate(options: LocateOptions): Promise<LocateResult>;
}

export function useLocation(): LocationState {
  const dispatch = useAppDispatch();
  const { permissions, locating, located } = useAppSelector(selectDevice);
  return {
    permission: permissions.location,
    status: locating ? 'locating' : (located?.status ?? null),
    position: located?.status === 'found' ? located.position : null,
    locate: useCallback((options) => dispatch(locate(options)), [dispatch]),
  };
}

export function useNotificationPermission(): { permission: Permission | null; ask(): Promise<void> } {
  const dispatch = useAppDispatch();
  const permission = useAppSelector((state) => selectDevice(state).permissions.notifications);
  return { permission, ask: useCallback(() => dispatch(askForNotifications()), [dispatch]) };
}
