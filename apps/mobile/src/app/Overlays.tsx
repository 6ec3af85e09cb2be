import type { ReactElement } from 'react';

import { AlertToasts } from '../features/device/AlertToasts';
import { LocationExplanation } from '../features/device/LocationExplanation';
import { ExpiryWatcher } from '../features/pings/ExpiryWatcher';
import { MapKeeper } from '../features/showMap/MapKeeper';
import { Celebration } from '../features/xp/Celebration';
import { XpPill } from '../features/xp/XpPill';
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
