import type { Permission } from '../permission';
import type { Locator } from './types';

const PERMISSIONS: Record<PermissionState, Permission> = { granted: 'granted', denied: 'denied', prompt: 'unasked' };

const fix = (options: PositionOptions): Promise<GeolocationPosition> =>
  new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, options));

export const locator: Locator = {
  // Browsers give no position to a page served over plain HTTP.
  permission: async () =>
    window.isSecureContext ? PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state] : 'denied',

  // A browser asks only when a position is wanted. The time-out starts once it is allowed.
  ask: () =>
    fix({ timeout: 0 }).then(
      () => 'granted',
      (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    ),

  async position() {
    const { coords } = await fix({ enableHighAccuracy: true, maximumAge: 0 });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  },
};
