import type { Attendance, Me } from '@card-show/core';
import { createContext, use } from 'react';

import { selectOnline } from '../store/connection';
import { selectAttendance, selectColleagueName, selectStaffOf } from '../store/session/slice';
import { useAppSelector } from './store';

/** Provided around everything that needs a signed-in person. */
export const SignedInAs = createContext<Me | null>(null);

export function useMe(): Me {
  const me = use(SignedInAs);
  if (!me) throw new Error('useMe is for screens and overlays that need a sign-in');
  return me;
}

/** The show that the person is at, or null. */
export const useAttendance = (): Attendance | null => useAppSelector(selectAttendance);

/** Whether the person is working another vendor's table. */
export const useIsStaff = (): boolean => !!useAppSelector(selectStaffOf);

/** The vendor whom the person acts for. */
export function useOwnVendorId(): string {
  const { id } = useMe();
  return useAppSelector(selectStaffOf) ?? id;
}

export const useColleagueName = (deed: Parameters<typeof selectColleagueName>[1]): string | undefined =>
  useAppSelector((state) => selectColleagueName(state, deed));

/** Whether commands can be sent. */
export const useOnline = (): boolean => useAppSelector(selectOnline);
