import type { Permission } from '../permission';
import { LOCATION_ALLOWED_KEY } from '../storage/keys';
import type { Locator } from './types';

const PERMISSIONS: Record<PermissionState, Permission> = { granted: 'granted', denied: 'denied', prompt: 'unasked' };

const isRefusal = (error: GeolocationPositionError): boolean => error.code === error.PERMISSION_DENIED;

const fix = (options: PositionOptions): Promise<GeolocationPosition> =>
  new Promise((resolve, reject) => {
    function fail(error: GeolocationPositionError): void {
      if (isRefusal(error)) localStorage.removeItem(LOCATION_ALLOWED_KEY);
      reject(error);
    }
    navigator.geolocation.getCurrentPosition(resolve, fail, options);
  });

export const locator: Locator = {
  async permission() {
    // Browsers give no position to a page served over plain HTTP.
    if (!window.isSecureContext) return 'unavailable';
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    // Safari says `prompt` even after an Allow.
    return state === 'prompt' && localStorage.getItem(LOCATION_ALLOWED_KEY) ? 'granted' : PERMISSIONS[state];
  },

  async ask() {
    // A browser asks only when a position is wanted. The time-out starts once it is allowed.
    if (await fix({ timeout: 0 }).then(() => false, isRefusal)) return 'denied';
    localStorage.setItem(LOCATION_ALLOWED_KEY, 'yes');
    return 'granted';
  },

  async position() {
    const { coords } = await fix({ enableHighAccuracy: true, maximumAge: 0 });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  },
};
