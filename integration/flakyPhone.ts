import { isLiveStatus } from '@card-show/core';

import { problemOfKind } from '../apps/mobile/src/lib/problem';
import type { Connection, ConnectionHandlers } from '../apps/mobile/src/services/network/connection';
import { createSocketConnection } from '../apps/mobile/src/services/network/socketConnection';
import { createTransport, type Transport } from '../apps/mobile/src/services/network/transport';
import { TOKEN_KEY } from '../apps/mobile/src/services/storage/keys';
import { startStore, type StartedStore } from '../apps/mobile/src/store/createStore';
import { selectOnline } from '../apps/mobile/src/store/connection';
import { selectSentPings } from '../apps/mobile/src/store/pings/sentSelectors';
import { bareDevice, memoryStorage } from '../apps/mobile/src/testing/testStore';
import type { Person } from '../apps/server/src/testing';

export type CommandFault = 'none' | 'ackLost' | 'late' | 'twice';

/** The app's real store, connection and transport, with a network between them and the server that misbehaves on demand. */
export class FlakyPhone {
  app!: StartedStore;
  nextCommand: CommandFault = 'none';
  /** Each time that the state went back to something older. */
  readonly regressions: string[] = [];

  private readonly disk;
  private socket!: Connection;
  private handlers!: ConnectionHandlers;
  private connected = false;
  private life = { over: false };
  private held: { events?: (() => void)[]; replies?: (() => void)[] } = {};
  private lateCommands: (() => Promise<unknown>)[] = [];
  private readonly newest = new Map<string, number>();

  constructor(readonly person: Person) {
    this.disk = memoryStorage(new Map([[TOKEN_KEY, person.token]]));
  }

  get online() {
    return selectOnline(this.app.store.getState());
  }

  async start() {
    this.life = { over: false };
    this.socket = createSocketConnection(this.person.url);
    this.app = startStore({ ...bareDevice(this.disk), connection: this.connection(), transport: this.transport() });
    await this.app.restored;
    this.app.store.subscribe(() => this.lookForRegressions());
    return this;
  }

  /** The app is killed: nothing that was under way ever comes back to it. */
  async stop() {
    this.life.over = true;
    this.disconnect();
    await this.app.persistor.flush();
    this.app.persistor.pause();
  }

  disconnect() {
    this.connected = false;
    this.held.events = undefined;
    this.socket.close();
    this.handlers.onDown();
  }

  reconnect() {
    if (this.connected) return;
    this.connected = true;
    const { handlers } = this;
    this.socket.open(this.person.token, {
      ...handlers,
      onEvent: (name, payload) => this.pass('events', () => handlers.onEvent(name, payload)),
    });
  }

  hold(what: 'events' | 'replies') {
    this.held[what] ??= [];
  }

  /** Delivers what was held back: in reverse, and then all over again in order. */
  release(what: 'events' | 'replies') {
    const waiting = this.held[what] ?? [];
    this.held[what] = undefined;
    for (const deliver of [...waiting.toReversed(), ...waiting]) deliver();
  }

  /** Lets the commands that timed out reach the server at last. */
  async deliverLateCommands() {
    await Promise.allSettled(this.lateCommands.splice(0).map((send) => send()));
  }

  private pass(what: 'events' | 'replies', deliver: () => void) {
    if (this.held[what]) this.held[what].push(deliver);
    else deliver();
  }

  private connection(): Connection {
    const { socket } = this;
    return {
      ...socket,
      open: (_token, handlers) => {
        this.handlers = handlers;
        this.reconnect();
      },
      send: async (name, payload) => {
        const fault = this.online ? this.nextCommand : 'none';
        this.nextCommand = 'none';
        if (fault === 'late') this.lateCommands.push(() => this.person.send(name, payload));
        else if (fault !== 'none') await socket.send(name, payload).catch(() => undefined);
        if (fault === 'late' || fault === 'ackLost') throw problemOfKind('timeout');
        // The first copy may have gone through, so the second one's failure proves nothing.
        return socket
          .send(name, payload)
          .catch((problem) => Promise.reject(fault === 'twice' ? problemOfKind('timeout') : problem));
      },
    };
  }

  private transport(): Transport {
    const http = createTransport(this.person.url);
    const { life } = this;
    return {
      ...http,
      request: async (call, signal) => {
        if (!this.connected || life.over) throw problemOfKind('offline');
        const reply = await http.request(call, signal);
        return new Promise((resolve) => this.pass('replies', () => life.over || resolve(reply)));
      },
    };
  }

  private lookForRegressions() {
    const state = this.app.store.getState();
    const progress: [string, number][] = [
      ...selectSentPings(state).flatMap(({ id, rev, status }): [string, number][] => [
        [`rev of ${id}`, rev],
        [`end of ${id}`, Number(!isLiveStatus(status))],
      ]),
      ...Object.values(state.incoming.pings).map(({ id, myAnswer }): [string, number] => [
        `answer to ${id}`,
        myAnswer?.rev ?? 0,
      ]),
    ];
    for (const [what, value] of progress) {
      if (value < (this.newest.get(what) ?? 0)) this.regressions.push(what);
      this.newest.set(what, value);
    }
  }
}
