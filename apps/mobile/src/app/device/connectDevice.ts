import { reportUnhandledRejections, setCrashUser } from '../../services/crashReports';
import { foregroundService } from '../../services/foregroundService/foregroundService';
import { geofencing } from '../../services/location/geofencing';
import { watch } from '../../services/watch/watch';
import type { StartedStore } from '../../store/createStore';
import { selectMe } from '../../store/session/slice';
import { connectArrivals } from './arrivals';
import { follow } from './follow';
import { connectForegroundService } from './foregroundService';
import { connectNotifications } from './notifications';
import { connectWatch } from './watch';

export function connectDevice(app: StartedStore): void {
  reportUnhandledRejections();
  follow(app, (state) => selectMe(state)?.id, setCrashUser);
  connectNotifications(app);
  if (foregroundService) connectForegroundService(app, foregroundService);
  if (geofencing) connectArrivals(app, geofencing);
  if (watch) connectWatch(app, watch);
}
