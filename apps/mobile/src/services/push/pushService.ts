import type { Destination } from '../../lib/routes';
import type { Permission } from '../permission';

/** Each kind has a switch in Settings, and a notification channel on Android. */
export const alertKinds = ['pings', 'answers', 'deals', 'searches', 'messages', 'raffles'] as const;
export type AlertKind = (typeof alertKinds)[number];

export interface PushPayload {
  /** A later alert with the same id takes this one's place. */
  id: string;
  kind: AlertKind;
  title: string;
  body?: string;
  /** Where a tap leads. */
  destination?: Destination;
  /** Goes to the inbox and the badge without interrupting. */
  quiet?: boolean;
  /** The destination shows it plainly, so there is no toast while that screen is open. */
  evident?: boolean;
  /** False for what another list already holds, such as the server's messages. */
  inbox?: boolean;
  /** Gives the notification Have and Don't have buttons for this ping. */
  pingId?: string;
}

export interface PushService {
  /** Asks to show system notifications. The inbox and the badges work whatever the answer. */
  register(): Promise<Permission>;
  /** Returns the function that stops listening. */
  onMessage(listener: (payload: PushPayload) => void): () => void;
  send(userIds: readonly string[], payload: PushPayload): void;
}

/** With no push vendor, a message can reach only the person signed in on this device. */
export function createLocalPushService(device: {
  userId(): string | undefined;
  askPermission(): Promise<Permission>;
}): PushService {
  const listeners = new Set<(payload: PushPayload) => void>();
  return {
    register: device.askPermission,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    send(userIds, payload) {
      if (userIds.some((id) => id === device.userId())) listeners.forEach((listener) => listener(payload));
    },
  };
}
