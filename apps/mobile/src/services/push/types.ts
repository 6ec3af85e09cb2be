import type { Permission } from '../permission';

/** The system's notifications. */
export interface Notifier {
  permission(): Promise<Permission>;
  ask(): Promise<Permission>;
}
