import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { toPermission } from '../permission';
import type { Locator } from './types';

export const locator: Locator = {
  permission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  ask: async () => ((await Location.requestForegroundPermissionsAsync()).granted ? 'granted' : 'denied'),

  async askForPrecise() {
    const { ios, android } = await Location.getForegroundPermissionsAsync();
    // Asked again, Android offers to change to precise. On iOS, expo-location has no such question.
    if (android?.accuracy === 'coarse') await Location.requestForegroundPermissionsAsync();
    if (ios?.accuracy === 'reduced') await Linking.openSettings();
  },

  async position({ ask }) {
    const { coords } = await Location.getCurrentPositionAsync({
      // A fence can be as small as 50 m, which the balanced accuracy would miss.
      accuracy: Location.Accuracy.High,
      // Closing Android's dialog brings the app to the front, whose own check would open it again.
      mayShowUserSettingsDialog: ask,
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  },
};
