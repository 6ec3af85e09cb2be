import { setCrashUser } from '../../services/crashReports';
import { geofencing } from '../../services/location/geofencing';
import { watch } from '../../services/watch/watch';
import type { StartedStore } from '../../store/createStore';
import { selectMe } from '../../store/session/slice';
import { connectArrivals } from './arrivals';
import { follow } from './follow';
import { connectNotifications } from './notifications';
import { connectWatch } from './watch';

export function connectDevice(app: StartedStore): void {
  follow(app, (state) => selectMe(state)?.id, setCrashUser);
  connectNotifications(app);
  if (geofencing) connectArrivals(app, geofencing);
  if (watch) connectWatch(app, watch);
}
