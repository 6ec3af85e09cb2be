import { randomUUID } from 'node:crypto';

import {
  accountRoutes,
  type CachedKind,
  type CommandInput,
  type SentPing,
  type ServerEventName,
  type ServerEvents,
} from '@card-show/core';
import type { Socket } from 'socket.io-client';

import { LOCAL_CODE } from '../domains/auth/sessions';
import { ApiClient } from '../lib/client';
import { eventsArrived } from './arrival';

/** A signed-in account that remembers every event it has received. */
export class Person extends ApiClient {
  id = '';
  private changesRead = 0;
  private readonly received: [string, unknown][] = [];

  constructor(
    url: string,
    override readonly token: string,
    readonly email: string,
  ) {
    super(url, token);
  }

  /** With `name` null, the account keeps the name that it starts with. */
  static async signIn(url: string, email: string, name: string | null): Promise<Person> {
    const { token } = await new ApiClient(url).call(accountRoutes.verifyCode, { body: { email, code: LOCAL_CODE } });
    const person = new Person(url, token, email);
    const me = await (name
      ? person.call(accountRoutes.updateProfile, { body: { displayName: name } })
      : person.call(accountRoutes.me));
    person.id = me.id;
    await person.connect();
    return person;
  }

  override connect(prepare?: (socket: Socket) => void): Promise<Socket> {
    return super.connect((socket) => {
      socket.onAny((name: string, payload: unknown) => this.received.push([name, payload]));
      prepare?.(socket);
    });
  }

  /** Every event so far, once all that the server has published has arrived. */
  async allEvents(): Promise<[name: string, payload: unknown][]> {
    await eventsArrived(this.socket);
    return this.received;
  }

  async events<N extends ServerEventName>(name: N): Promise<ServerEvents[N][]> {
    const events = await this.allEvents();
    return events.filter(([received]) => received === name).map(([, payload]) => payload as ServerEvents[N]);
  }

  /** The kinds that `data:changed` has named since this was last asked, each once, in alphabetical order. */
  async newChanges(): Promise<CachedKind[]> {
    const events = await this.events('data:changed');
    const kinds = events.slice(this.changesRead).flatMap(({ changes }) => changes.map(({ kind }) => kind));
    this.changesRead = events.length;
    return [...new Set(kinds)].sort();
  }

  async ping(showId: string, cardId: string, more: Partial<CommandInput<'ping:send'>> = {}): Promise<SentPing> {
    return (await this.send('ping:send', { id: randomUUID(), showId, cardId, ...more })).ping;
  }
}
