import type { ReactElement } from 'react';

import { AlertToasts } from '../features/account/device/AlertToasts';
import { LocationExplanation } from '../features/account/device/LocationExplanation';
import { ExpiryWatcher } from '../features/shared/pings/ExpiryWatcher';
import { MapKeeper } from '../features/shared/showMap/MapKeeper';
import { Celebration } from '../features/account/xp/Celebration';
import { XpPill } from '../features/account/xp/XpPill';
import { SignedInAs } from '../hooks/session';
import { useAppSelector } from '../hooks/store';
import { selectMe } from '../store/session/slice';

/** Sheets, toasts and watchers that belong to no one screen. They are mounted while someone is signed in. */
export function Overlays(): ReactElement | null {
  const me = useAppSelector(selectMe);
  if (!me || me.needsName) return null;
  return (
    <SignedInAs value={me}>
      <AlertToasts />
      <ExpiryWatcher />
      <LocationExplanation />
      <MapKeeper />
      <XpPill />
      <Celebration />
    </SignedInAs>
  );
}
