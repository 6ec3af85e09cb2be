// Taps on a notification and on its buttons.
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { i18n } from '../../lib/i18n';
import type { NoticeResponse, SystemNotice } from './types';

type Response = Notifications.NotificationResponse;

export const PING_CATEGORY = 'ping';
const BUTTONS = ['have', 'not'] as const;
const BUTTON_TASK = 'notification-buttons';

/** Expo gives iOS its background time back at once, so an answer gets through only from the open app. */
const BUTTONS_OPEN_APP = Platform.OS === 'ios';

export const declareButtons = (): Promise<unknown> =>
  Notifications.setNotificationCategoryAsync(
    PING_CATEGORY,
    BUTTONS.map((identifier) => ({
      identifier,
      buttonTitle: i18n.t(`device:buttons.${identifier}`),
      options: { opensAppToForeground: BUTTONS_OPEN_APP },
    })),
  );

function read({ actionIdentifier, notification }: Response): NoticeResponse {
  const { identifier, content } = notification.request;
  // A task gets the data as text.
  const data: unknown = content.data ?? ('dataString' in content ? JSON.parse(String(content.dataString)) : {});
  const { destination, pingId } = data as Partial<SystemNotice>;
  const action = BUTTONS.find((button) => button === actionIdentifier) ?? 'open';
  return { id: identifier, destination, pingId, action };
}

export function listenForResponses(onResponse: (response: NoticeResponse) => Promise<void>): void {
  // One tap can arrive three times: as the last response, as an event and in the task.
  const handled = new Map<string, Promise<void>>();
  async function handle(response: Response | null): Promise<void> {
    if (!response) return;
    const { date, request } = response.notification;
    const key = `${request.identifier} ${date} ${response.actionIdentifier}`;
    Notifications.clearLastNotificationResponse();
    if (!handled.has(key)) handled.set(key, onResponse(read(response)));
    await handled.get(key);
  }
  Notifications.addNotificationResponseReceivedListener((response) => void handle(response));
  void handle(Notifications.getLastNotificationResponse());

  if (BUTTONS_OPEN_APP) return;
  // Android starts the app for a task, and runs its timers until the task is done.
  TaskManager.defineTask<Response>(BUTTON_TASK, ({ data }) => handle(data));
  void Notifications.registerTaskAsync(BUTTON_TASK);
}
