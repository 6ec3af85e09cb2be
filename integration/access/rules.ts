import type { RefusalCode } from '@card-show/core';

import type { World } from '../world';

export type Who = keyof World['people'] | 'signedOut';
export type Outcome = 'ok' | RefusalCode;
/**
 * `rest` is for everyone who is signed in and not named, former staff among them. Unless they are named, staff get what
 * their vendor does, and someone with no login gets UNAUTHENTICATED.
 */
export type Outcomes = Partial<Record<Who, Outcome>> & { rest: Outcome };

export interface Rule {
  outcomes: Outcomes;
  /** A route's `params`, `query`, `body` and `file`, or a command's payload. */
  input: (world: World) => any;
  /** It uses up something that other rules need, so the world is built again after it. */
  spoils?: true;
}

export const rule = (outcomes: Outcomes, input: Rule['input'] = () => ({})): Rule => ({ outcomes, input });
export const spoiling = (...given: Parameters<typeof rule>): Rule => ({ ...rule(...given), spoils: true });

export const only = (rest: Outcome, ...allowed: Who[]): Outcomes => ({
  rest,
  ...Object.fromEntries(allowed.map((who) => [who, 'ok'])),
});

const AT_THE_SHOW: Who[] = ['collector', 'otherCollector', 'vendor', 'otherVendor'];

export const ANYONE = only('ok', 'signedOut');
export const SIGNED_IN = only('ok');
export const notStaff = (outcomes: Outcomes): Outcomes => ({ ...outcomes, staff: 'VENDOR_ONLY' });
export const ATTENDEES = only('NOT_ATTENDING', ...AT_THE_SHOW);
export const ATTENDEES_AND_ORGANIZER = only('NOT_ATTENDING', ...AT_THE_SHOW, 'organizer', 'coOrganizer');
export const COLLECTORS = only('NOT_ATTENDING', 'collector', 'otherCollector');
export const VENDORS = only('NOT_ATTENDING', 'vendor', 'otherVendor');
export const ORGANIZER = only('FORBIDDEN', 'organizer', 'coOrganizer');
export const ADMIN = only('FORBIDDEN', 'admin');
