import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { toPermission } from '../permission';
import type { Geofencing } from './types';

const TASK = 'show-fences';

interface Crossing {
  eventType: Location.GeofencingEventType;
  region: Location.LocationRegion;
}

export const geofencing: Geofencing | null = {
  limit: Platform.OS === 'ios' ? 20 : 100,

  permission: async () => toPermission(await Location.getBackgroundPermissionsAsync()),

  async ask() {
    // Both systems grant the background only on top of the foreground.
    const foreground = await Location.requestForegroundPermissionsAsync();
    return toPermission(foreground.granted ? await Location.requestBackgroundPermissionsAsync() : foreground);
  },

  onCrossing(listener) {
    TaskManager.defineTask<Crossing>(TASK, async ({ data, error }) => {
      if (error || !data.region.identifier) return;
      await listener(data.region.identifier, data.eventType === Location.GeofencingEventType.Enter ? 'in' : 'out');
    });
  },

  async watch(fences) {
    const regions = fences.map(({ id, lat, lng, radiusM }) => ({
      identifier: id,
      latitude: lat,
      longitude: lng,
      radius: radiusM,
    }));
    if (regions.length > 0) await Location.startGeofencingAsync(TASK, regions);
    // Not stopGeofencingAsync: on Android it throws once the permission is gone.
    else if (await TaskManager.isTaskRegisteredAsync(TASK)) await TaskManager.unregisterTaskAsync(TASK);
  },
};
