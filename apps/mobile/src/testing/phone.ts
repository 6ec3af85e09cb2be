// The phone's side of the native modules, for tests that launch the app as a phone would. Import it first.
// Each stand-in follows its library's source, which a comment names where the behaviour is not obvious.
import type * as Notifications from 'expo-notifications';
import { AppState, Platform, type AppStateStatus } from 'react-native';

type Request = Notifications.NotificationRequestInput;
type Response = Notifications.NotificationResponse;
type Task = (body: { data: unknown; error: unknown }) => Promise<unknown>;

const freshPhone = () => ({
  notificationsAllowed: true,
  channels: new Map<string, Notifications.NotificationChannelInput>(),
  buttons: {} as Record<string, Notifications.NotificationAction[]>,
  handler: null as { handleNotification(): Promise<Notifications.NotificationBehavior> } | null,
  tray: new Map<string, Request>(),
  /** The ids of the notifications that came down over the screen, and of those that vibrated. */
  banners: [] as string[],
  vibrated: [] as string[],
  badge: 0,
  buzzes: 0,
  launchedBy: null as Response | null,
  respond: (_response: Response): void => undefined,
  tasks: new Map<string, Task>(),
  buttonTask: '',
  fenceTask: '',
  fences: null as { identifier: string; radius: number }[] | null,
  backgroundLocationAllowed: true,
  locationOn: true,
  preciseAllowed: true,
  /** How often Android has offered to turn location on. The answer is always "No thanks". */
  locationDialogs: 0,
  /** Android's foreground service, while it runs. */
  service: null as { taskTitle: string; foregroundServiceType?: string[] } | null,
  watchContext: {} as Record<string, string>,
  fromWatch: (_message: object, _reply: (message: Record<string, string>) => void): void => undefined,
});

const mockPhone = freshPhone();
export const phone = mockPhone;

const mockIsAndroid = (): boolean => Platform.OS === 'android';
const mockIsInFront = (): boolean => AppState.currentState === 'active';

beforeEach(() => {
  Object.assign(phone, freshPhone());
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

export function moveAppTo(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

/** What the system reports for a tap on a notification, or on one of its buttons. */
export function tapOn(request: Request, button?: string): Response {
  const actionIdentifier = button ?? 'expo.modules.notifications.actions.DEFAULT';
  return JSON.parse(JSON.stringify({ actionIdentifier, notification: { date: Date.now(), request } }));
}

/**
 * Presses a button while the app is in the background. Resolves when the system stops running the app, and so never
 * if the button opens it. NotificationCenterManager.swift gives the time back at once. ExpoHandlingDelegate.kt tells
 * the listener and runs the registered task, whose data is still JSON text.
 */
export async function pressInBackground(request: Request, button: string): Promise<void> {
  const tap = tapOn(request, button);
  const { data, ...content } = request.content;
  const action = phone.buttons[content.categoryIdentifier!]?.find(({ identifier }) => identifier === button);
  if (action?.options?.opensAppToForeground !== false) moveAppTo('active');
  phone.respond(tap);
  if (mockIsInFront()) return new Promise(() => undefined);
  if (!mockIsAndroid()) return;
  const raw = { ...request, content: { ...content, dataString: JSON.stringify(data) } };
  const notification = { ...tap.notification, request: raw };
  await phone.tasks.get(phone.buttonTask)?.({ data: { ...tap, notification }, error: null });
}

async function mockPresent(request: Request): Promise<void> {
  const id = request.identifier!;
  const behaviour = mockIsInFront() ? await mockPhone.handler?.handleNotification() : undefined;
  const { shouldShowBanner = true, shouldShowList = true } = behaviour ?? {};
  if (!shouldShowBanner && !shouldShowList) return;
  const channel = mockPhone.channels.get((request.trigger as { channelId: string }).channelId);
  // Android drops an app's notifications beyond 50.
  if (mockIsAndroid() && mockPhone.tray.size >= 50) return;
  mockPhone.tray.set(id, request);
  // NotificationBehaviorRecord.kt tells no banner from list, so the channel decides. 6 is HIGH.
  if (channel ? channel.importance >= 6 : shouldShowBanner) mockPhone.banners.push(id);
  if (!channel || channel.enableVibrate) mockPhone.vibrated.push(id);
}

const mockStatus = (granted: boolean) => ({ granted, canAskAgain: false });

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  getPermissionsAsync: async () => mockStatus(mockPhone.notificationsAllowed),
  requestPermissionsAsync: async () => mockStatus(mockPhone.notificationsAllowed),
  setNotificationHandler: (handler: typeof mockPhone.handler) => (mockPhone.handler = handler),
  // A channel is fixed once made.
  setNotificationChannelAsync: async (id: string, channel: Notifications.NotificationChannelInput) =>
    mockPhone.channels.has(id) || mockPhone.channels.set(id, channel),
  deleteNotificationChannelAsync: async (id: string) => mockPhone.channels.delete(id),
  setNotificationCategoryAsync: async (id: string, actions: Notifications.NotificationAction[]) =>
    (mockPhone.buttons[id] = actions),
  registerTaskAsync: async (name: string) => (mockPhone.buttonTask = name),
  scheduleNotificationAsync: mockPresent,
  dismissNotificationAsync: async (id: string) => mockPhone.tray.delete(id),
  cancelScheduledNotificationAsync: async (id: string) => mockPhone.tray.delete(id),
  dismissAllNotificationsAsync: async () => mockPhone.tray.clear(),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.tray.clear(),
  async setBadgeCountAsync(count: number) {
    // BadgeHelper.kt
    if (mockIsAndroid() && count === 0) mockPhone.tray.clear();
    else mockPhone.badge = count;
  },
  addNotificationResponseReceivedListener: (listener: typeof mockPhone.respond) => (mockPhone.respond = listener),
  getLastNotificationResponse: () => mockPhone.launchedBy,
  clearLastNotificationResponse: () => (mockPhone.launchedBy = null),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: async () => mockPhone.buzzes++,
}));

/** An approximate location counts as granted: LocationModule.kt, EXForegroundPermissionRequester.m. */
const mockLocationStatus = () => ({
  ...mockStatus(true),
  ...(mockIsAndroid()
    ? { android: { accuracy: mockPhone.preciseAllowed ? 'fine' : 'coarse' } }
    : { ios: { accuracy: mockPhone.preciseAllowed ? 'full' : 'reduced' } }),
});

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => mockLocationStatus(),
  async requestForegroundPermissionsAsync() {
    // Only Android asks a second time.
    mockPhone.preciseAllowed ||= mockIsAndroid();
    return mockLocationStatus();
  },
  // The default is LocationArguments.kt's.
  async getCurrentPositionAsync({ mayShowUserSettingsDialog = true }) {
    if (!mockPhone.locationOn) {
      if (mockIsAndroid() && mayShowUserSettingsDialog) mockPhone.locationDialogs++;
      throw new Error('Location is off');
    }
    const { lat, lng } = jest.requireActual('./samples').sampleShow;
    const [off, accuracy] = mockPhone.preciseAllowed ? [0, 20] : [0.01, 2000];
    return { coords: { latitude: lat + off, longitude: lng, accuracy } };
  },
  getBackgroundPermissionsAsync: async () => mockStatus(mockPhone.backgroundLocationAllowed),
  requestBackgroundPermissionsAsync: async () => mockStatus(mockPhone.backgroundLocationAllowed),
  startGeofencingAsync: async (fenceTask: string, fences: typeof mockPhone.fences) =>
    void Object.assign(mockPhone, { fenceTask, fences }),
}));

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: Task) => mockPhone.tasks.set(name, task),
  isTaskRegisteredAsync: async () => mockPhone.fences !== null,
  unregisterTaskAsync: async () => (mockPhone.fences = null),
}));

// RNBackgroundActionsTask.java: the service starts after `start` has resolved, and from the background it silently doesn't.
jest.mock('react-native-background-actions', () => ({
  async start(task: () => Promise<void>, options: typeof mockPhone.service) {
    setImmediate(async () => {
      if (!mockIsInFront()) return;
      mockPhone.service = options;
      await task();
      mockPhone.service = null;
    });
  },
}));

jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: (context: Record<string, string>) => (mockPhone.watchContext = context),
  watchEvents: { on: (_event: string, listener: typeof mockPhone.fromWatch) => (mockPhone.fromWatch = listener) },
}));
