// The phone's side of the native modules, for tests that launch the app as a phone would. Import it first.
import type { NotificationRequestInput, NotificationResponse } from 'expo-notifications';

const freshPhone = () => ({
  notificationsAllowed: true,
  backgroundLocationAllowed: true,
  channels: [] as string[],
  buttons: {} as Record<string, string[]>,
  tray: new Map<string, NotificationRequestInput>(),
  badge: 0,
  buzzes: 0,
  launchedBy: null as NotificationResponse | null,
  respond: (_response: NotificationResponse): void => undefined,
  fences: null as { identifier: string; radius: number }[] | null,
  runTask: async (_body: { data: unknown; error: unknown }): Promise<unknown> => undefined,
  watchContext: {} as Record<string, string>,
  fromWatch: (_message: object, _reply: (message: Record<string, string>) => void): void => undefined,
});

const mockPhone = freshPhone();
export const phone = mockPhone;

beforeEach(() => void Object.assign(phone, freshPhone()));

/** What the system reports for a tap on a notification, or on one of its buttons. */
export function tapOn(request: NotificationRequestInput, button?: string): NotificationResponse {
  const actionIdentifier = button ?? 'expo.modules.notifications.actions.DEFAULT';
  return JSON.parse(JSON.stringify({ actionIdentifier, notification: { date: Date.now(), request } }));
}

const mockStatus = (granted: boolean) => ({ granted, canAskAgain: false });

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  getPermissionsAsync: async () => mockStatus(mockPhone.notificationsAllowed),
  requestPermissionsAsync: async () => mockStatus(mockPhone.notificationsAllowed),
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id: string) => mockPhone.channels.push(id),
  setNotificationCategoryAsync: async (id: string, actions: { buttonTitle: string }[]) =>
    (mockPhone.buttons[id] = actions.map(({ buttonTitle }) => buttonTitle)),
  scheduleNotificationAsync: async (request: NotificationRequestInput) =>
    mockPhone.tray.set(request.identifier!, request),
  dismissNotificationAsync: async (id: string) => mockPhone.tray.delete(id),
  cancelScheduledNotificationAsync: async (id: string) => mockPhone.tray.delete(id),
  dismissAllNotificationsAsync: async () => mockPhone.tray.clear(),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.tray.clear(),
  setBadgeCountAsync: async (count: number) => (mockPhone.badge = count),
  addNotificationResponseReceivedListener: (listener: typeof mockPhone.respond) => (mockPhone.respond = listener),
  getLastNotificationResponse: () => mockPhone.launchedBy,
  clearLastNotificationResponse: () => (mockPhone.launchedBy = null),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: async () => mockPhone.buzzes++,
}));

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: async () => mockStatus(true),
  getBackgroundPermissionsAsync: async () => mockStatus(mockPhone.backgroundLocationAllowed),
  requestBackgroundPermissionsAsync: async () => mockStatus(mockPhone.backgroundLocationAllowed),
  startGeofencingAsync: async (_task: string, regions: typeof mockPhone.fences) => (mockPhone.fences = regions),
}));

jest.mock('expo-task-manager', () => ({
  defineTask: (_name: string, task: typeof mockPhone.runTask) => (mockPhone.runTask = task),
  isTaskRegisteredAsync: async () => mockPhone.fences !== null,
  unregisterTaskAsync: async () => (mockPhone.fences = null),
}));

jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: (context: Record<string, string>) => (mockPhone.watchContext = context),
  watchEvents: { on: (_event: string, listener: typeof mockPhone.fromWatch) => (mockPhone.fromWatch = listener) },
}));
