import { rosterRoutes, type CommandInput, type RosterRow } from '@card-show/core';

import type { Person, TestShow } from '../../../testing';

export const roster = async ({ id, organizer }: TestShow) =>
  (await organizer.call(rosterRoutes.read, { params: { id } })).vendors;

export const list = ({ id, organizer }: TestShow, vendors: RosterRow[], replaceTables?: boolean) =>
  organizer.call(rosterRoutes.add, { params: { id }, body: { vendors, replaceTables } });

export async function entryParams(show: TestShow, { email }: { email: string }) {
  return { id: show.id, entryId: (await roster(show)).find((entry) => entry.email === email)!.id };
}

export const decide = async (show: TestShow, person: Person, status: 'approved' | 'denied') =>
  show.organizer.call(rosterRoutes.decide, { params: await entryParams(show, person), body: { status } });

export const ask = (show: TestShow, person: Person, businessName = 'Walk-Up Slabs') =>
  person.call(rosterRoutes.request, { params: { id: show.id }, body: { businessName } });

/** Tries the vendors' door, and gives "enters" or the refusal's code. */
export const knock = (show: TestShow, person: Person, offered: Partial<CommandInput<'show:join'>> = {}) =>
  person.send('show:join', { code: show.code, role: 'vendor', ...offered }).then(
    () => 'enters',
    ({ code }) => code as string,
  );
