import type { Geofencing } from './types';

/** A browser has only the foreground check. */
export const geofencing: Geofencing | null = null;
