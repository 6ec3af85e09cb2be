import type { Position } from '@card-show/core';

import type { Permission } from '../permission';

export interface Locator {
  permission(): Promise<Permission>;
  /** Shows the system's question. */
  ask(): Promise<Permission>;
  /** A fresh fix. It may never settle, so the caller sets the deadline. */
  position(): Promise<Position>;
}
