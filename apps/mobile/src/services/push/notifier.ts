import * as Notifications from 'expo-notifications';

import { toPermission } from '../permission';
import type { Notifier } from './types';

export const notifier: Notifier = {
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),
  ask: async () => toPermission(await Notifications.requestPermissionsAsync()),
};
