import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { toPermission } from '../permission';
import { channelFor, declareChannels } from './channels';
import { declareButtons, listenForResponses, PING_CATEGORY } from './responses';
import type { Notifier, Tray } from './types';

/** Android asks for permission only once a channel exists, and drops a notification whose channel doesn't. */
let declared: Promise<unknown> | undefined;

/** Android drops an app's new notifications once a few dozen are showing, so the oldest make room. */
const MOST_SHOWN = 20;
let shownIds: string[] = [];

async function makeRoomFor(id: string): Promise<void> {
  shownIds = [id, ...shownIds.filter((other) => other !== id)];
  await Promise.all(shownIds.splice(MOST_SHOWN).map(Notifications.dismissNotificationAsync));
}

export const notifier: Notifier = {
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async ask() {
    await declared;
    return toPermission(await Notifications.requestPermissionsAsync());
  },
};

export const tray: Tray = {
  start(onResponse) {
    declared = Promise.all([Platform.OS === 'android' && declareChannels(), declareButtons()]);
    Notifications.setNotificationHandler({
      // The open app shows a toast in place of the banner. The notification still sounds, and reaches a watch.
      handleNotification: async () => ({
        shouldShowBanner: AppState.currentState !== 'active',
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    listenForResponses(onResponse);
  },

  async show(notice) {
    const { id, title, body, destination, pingId, notBefore } = notice;
    await declared;
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await makeRoomFor(id);
    const date = notBefore && { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(notBefore) };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        data: { destination, pingId },
        ...(pingId && { categoryIdentifier: PING_CATEGORY }),
      },
      trigger: { channelId: channelFor(notice), ...date },
    });
  },

  async withdraw(id) {
    await Promise.all([Notifications.dismissNotificationAsync(id), Notifications.cancelScheduledNotificationAsync(id)]);
  },

  async withdrawAll() {
    await Promise.all([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.cancelAllScheduledNotificationsAsync(),
    ]);
  },

  async setBadge(count) {
    // Android's launchers count the notifications themselves, and there a count of 0 would clear them all.
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
  },

  buzz: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
