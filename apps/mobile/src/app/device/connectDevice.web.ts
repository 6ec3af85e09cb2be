// A browser has no geofences, watch or crash reports.
export { connectNotifications as connectDevice } from './notifications';
