import type { Locator } from './location/types';
import type { Connection } from './network/connection';
import type { Transport } from './network/transport';
import type { Notifier } from './push/types';
import type { TextStorage } from './storage/types';

/** All that the store needs from outside. Tests pass their own, so the store runs anywhere. */
export interface Services {
  transport: Transport;
  connection: Connection;
  storage: Record<'secret' | 'small' | 'large', TextStorage>;
  locator: Locator;
  notifier: Notifier;
}
