import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { i18n } from '../../lib/i18n';
import { toPermission } from '../permission';
import { alertKinds } from './pushService';
import type { NoticeResponse, Notifier, SystemNotice, Tray } from './types';

const PING_CATEGORY = 'ping';
const BUTTONS = ['have', 'not'] as const;

async function declareChannelsAndButtons(): Promise<void> {
  const { HIGH, LOW } = Notifications.AndroidImportance;
  const channels = Platform.OS === 'android' ? [...alertKinds, 'arrivals' as const] : [];
  await Promise.all([
    ...channels.map((kind) =>
      Notifications.setNotificationChannelAsync(kind, {
        name: i18n.t(`device:channels.${kind}`),
        importance: kind === 'searches' ? LOW : HIGH,
      }),
    ),
    Notifications.setNotificationCategoryAsync(
      PING_CATEGORY,
      BUTTONS.map((identifier) => ({
        identifier,
        buttonTitle: i18n.t(`device:buttons.${identifier}`),
        options: { opensAppToForeground: false },
      })),
    ),
  ]);
}

/** Android asks for permission only once a channel exists, and drops a notification whose channel doesn't. */
let declared: Promise<void> | undefined;

function readResponse({ actionIdentifier, notification }: Notifications.NotificationResponse): NoticeResponse {
  const { identifier, content } = notification.request;
  const { destination, pingId } = (content.data ?? {}) as Partial<SystemNotice>;
  const action = BUTTONS.find((button) => button === actionIdentifier) ?? 'open';
  return { id: identifier, destination, pingId, action };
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
    declared = declareChannelsAndButtons();
    Notifications.setNotificationHandler({
      // The open app shows a toast in place of the banner. The notification still sounds, and reaches a watch.
      handleNotification: async () => ({
        shouldShowBanner: AppState.currentState !== 'active',
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });

    let handled: string | undefined;
    function handle(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // The tap that starts the app can arrive both as the last response and as an event.
      const { date, request } = response.notification;
      const key = `${request.identifier} ${date} ${response.actionIdentifier}`;
      Notifications.clearLastNotificationResponse();
      if (key !== handled) onResponse(readResponse(response));
      handled = key;
    }
    Notifications.addNotificationResponseReceivedListener(handle);
    handle(Notifications.getLastNotificationResponse());
  },

  async show({ id, kind, title, body, destination, pingId, notBefore }) {
    await declared;
    if (!(await Notifications.getPermissionsAsync()).granted) return;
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
      trigger: { channelId: kind, ...date },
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
    await Notifications.setBadgeCountAsync(count);
  },

  buzz: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
