import type { ForegroundService } from '../../services/foregroundService/types';
import type { StartedStore } from '../../store/createStore';
import { selectDevice } from '../../store/device';
import { selectPingPreferences } from '../../store/pings/preferences';
import { selectAttendance, selectSessionStatus } from '../../store/session/slice';
import type { RootState } from '../../store/types';
import { follow } from './follow';

const selectIsWanted = (state: RootState): boolean =>
  selectSessionStatus(state) === 'signedIn' &&
  !!selectAttendance(state)?.booth &&
  selectPingPreferences(state).whileLocked &&
  selectDevice(state).permissions.notifications === 'granted';

/** Android freezes an app some ten seconds after it is put away. A vendor's has to go on hearing pings. */
export function connectForegroundService(app: StartedStore, service: ForegroundService): void {
  follow(
    app,
    (state) => (!selectIsWanted(state) ? 'stop' : selectDevice(state).inFront ? 'start' : null),
    (step) => step && service[step](),
  );
}
