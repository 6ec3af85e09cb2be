import * as Location from 'expo-location';

import { toPermission } from '../permission';
import type { Locator } from './types';

export const locator: Locator = {
  permission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  ask: async () => ((await Location.requestForegroundPermissionsAsync()).granted ? 'granted' : 'denied'),
  async position() {
    // A fence can be as small as 50 m, which the balanced accuracy would miss.
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
