import type { Fence, Fix } from '@card-show/core';

import type { Permission } from '../permission';

export interface Locator {
  permission(): Promise<Permission>;
  /** Shows the system's question. */
  ask(): Promise<Permission>;
  /** Leads someone who allowed only an approximate location to allow the precise one. A browser has no way to. */
  askForPrecise?(): Promise<unknown>;
  /**
   * A fresh fix. It may never settle, so the caller sets the deadline.
   * Only with `ask` may the system offer to turn location on.
   */
  position(options: { ask: boolean }): Promise<Fix>;
}

/** The system's watch on regions, which goes on while the app is closed. */
export interface Geofencing {
  /** How many fences the system will watch for one app. */
  limit: number;
  /** The background permission. */
  permission(): Promise<Permission>;
  ask(): Promise<Permission>;
  /** Must be called as the bundle loads: the system may start the app for this alone. */
  onCrossing(listener: (fenceId: string, way: 'in' | 'out') => Promise<void>): void;
  /** Replaces the watched fences. */
  watch(fences: readonly (Fence & { id: string })[]): Promise<void>;
}
