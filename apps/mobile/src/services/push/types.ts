import type { IsoTime } from '@card-show/core';

import type { Permission } from '../permission';
import type { AlertKind, PushPayload } from './pushService';

export interface Notifier {
  permission(): Promise<Permission>;
  ask(): Promise<Permission>;
}

export interface SystemNotice extends Pick<PushPayload, 'id' | 'title' | 'body' | 'destination' | 'pingId'> {
  kind: AlertKind | 'arrivals';
  notBefore?: IsoTime;
}

export interface NoticeResponse extends Pick<SystemNotice, 'id' | 'destination' | 'pingId'> {
  action: 'open' | 'have' | 'not';
}

/** The system's notifications. With permission denied, these calls succeed and nothing shows. */
export interface Tray {
  /** Call once, at launch. The listener also hears the tap that started the app, which runs until it settles. */
  start(onResponse: (response: NoticeResponse) => Promise<void>): void;
  show(notice: SystemNotice): Promise<void>;
  /** Removes one that is showing or waiting. */
  withdraw(id: string): Promise<void>;
  withdrawAll(): Promise<void>;
  setBadge(count: number): Promise<void>;
  /** Draws attention while the app is open. */
  buzz(): Promise<void>;
}
