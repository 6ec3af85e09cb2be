import { randomUUID } from 'node:crypto';

import {
  catalogRoutes,
  DAY,
  HOUR,
  rosterRoutes,
  showRoutes,
  staffRoutes,
  toIso,
  type Category,
  type FoundCard,
  type RouteInput,
} from '@card-show/core';

import { LOCAL_ACCOUNTS } from '../app/local';
import { Person } from './person';

export const VENUE = { lat: 41.8512, lng: -87.617 };

export interface TestShow {
  id: string;
  code: string;
  organizer: Person;
}

/** Sets up people and shows on a server in local mode, through its public API. */
export class Cast {
  readonly people: Person[] = [];

  constructor(
    public url: string,
    readonly now: () => number = Date.now,
  ) {}

  async person({
    email = `${randomUUID()}@example.com`,
    name = 'Sam',
  }: { email?: string; name?: string | null } = {}): Promise<Person> {
    const person = await Person.signIn(this.url, email, name);
    this.people.push(person);
    return person;
  }

  organizer(): Promise<Person> {
    // An account may hold only so many connections, and every test's show signs this one in again.
    const earlier = this.people.filter(({ email }) => email === LOCAL_ACCOUNTS.organizer);
    for (const { socket } of earlier.slice(0, -10)) socket?.close();
    return this.person({ email: LOCAL_ACCOUNTS.organizer, name: 'Olga' });
  }

  admin(): Promise<Person> {
    return this.person({ email: LOCAL_ACCOUNTS.admin, name: 'Ada' });
  }

  /** A show at `VENUE` that began an hour ago and runs for a day, with its passwordless window open. */
  async show(settings: Partial<RouteInput<typeof showRoutes.create>['body']> = {}, by?: Person): Promise<TestShow> {
    const organizer = by ?? (await this.organizer());
    const [startsAt, endsAt] = [toIso(this.now() - HOUR), toIso(this.now() + DAY)];
    const body = {
      ...VENUE,
      name: 'Harbor City Card Show',
      timeZone: 'America/Chicago',
      radiusM: 200,
      status: 'live' as const,
      startsAt,
      endsAt,
      passwordlessFrom: startsAt,
      passwordlessTo: endsAt,
      ...settings,
    };
    return { ...(await organizer.call(showRoutes.create, { body })), organizer };
  }

  async collector(show: TestShow, who?: { name?: string; person?: Person }): Promise<Person> {
    const person = who?.person ?? (await this.person(who));
    await person.send('show:join', { code: show.code, role: 'collector' });
    return person;
  }

  /** A vendor who is on the list and has entered. */
  async vendor(show: TestShow, who: { businessName?: string; table?: string; person?: Person } = {}): Promise<Person> {
    const person = who.person ?? (await this.person({ name: 'Vic' }));
    const vendors = [{ email: person.email, businessName: who.businessName ?? 'Mint Corner', table: who.table }];
    await show.organizer.call(rosterRoutes.add, { params: { id: show.id }, body: { vendors } });
    await person.send('show:join', { code: show.code, role: 'vendor', position: VENUE });
    return person;
  }

  /** Someone whom the vendor has invited, and who has entered their table. */
  async staff(show: TestShow, vendor: Person, who: { name?: string; person?: Person } = {}): Promise<Person> {
    const person = who.person ?? (await this.person({ name: who.name ?? 'Tess' }));
    const { token } = await vendor.call(staffRoutes.invite, { params: { id: show.id } });
    await person.call(staffRoutes.accept, { body: { token } });
    await person.send('show:join', { code: show.code, role: 'vendor' });
    return person;
  }

  /** The best search result, as someone at the show finds it. */
  async card(
    person: Person,
    show: TestShow,
    q = 'charizard base set 4',
    category: Category = 'pokemon',
  ): Promise<FoundCard> {
    const [card] = (await person.call(catalogRoutes.search, { query: { showId: show.id, category, q } })).cards;
    if (!card) throw new Error(`No card for "${q}"`);
    return card;
  }

  disconnectAll(): void {
    for (const person of this.people) person.socket?.close();
  }
}
