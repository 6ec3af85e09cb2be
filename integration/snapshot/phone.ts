import { setImmediate as nextTurn } from 'node:timers/promises';

import { createSocketConnection } from '../../apps/mobile/src/services/network/socketConnection';
import { createTransport, type Call } from '../../apps/mobile/src/services/network/transport';
import { TOKEN_KEY } from '../../apps/mobile/src/services/storage/keys';
import { synced } from '../../apps/mobile/src/store/actions';
import { api } from '../../apps/mobile/src/store/api';
import { viewedKinds, viewOpened } from '../../apps/mobile/src/store/changes';
import { selectOnline } from '../../apps/mobile/src/store/connection';
import { startStore } from '../../apps/mobile/src/store/createStore';
import { forgetSession } from '../../apps/mobile/src/store/session/thunks';
import { bareDevice, memoryStorage } from '../../apps/mobile/src/testing/testStore';
import type { ApiClient } from '../../apps/server/src/testing';
import { vi } from 'vitest';
import type { Who } from '../access/rules';
import type { World } from '../world';
import { QUERIES, SLICES } from './kept';

/** One thing that a phone keeps: as it has it now, and as the server would give it now. */
interface Copy {
  name: string;
  kept(): unknown;
  fresh(): Promise<unknown>;
}

/** The app's real store, connection and transport, with every screen of its role open. It only listens. */
export class WatchingPhone {
  readonly copies: Copy[] = [];
  readonly calls: Call[] = [];
  /** For each connection, whether its handshake could say what had changed. */
  readonly wasTold: boolean[] = [];

  private isCutOff = false;
  private readonly store;
  private readonly restored;
  private readonly connection;
  private readonly requests = new Set<Promise<unknown>>();

  constructor(
    readonly who: Who,
    private readonly client: ApiClient,
  ) {
    const transport = createTransport(client.url);
    const request: typeof transport.request = (call, signal) => {
      const reply = transport.request(call, signal).finally(() => this.requests.delete(reply));
      this.calls.push(call);
      this.requests.add(reply);
      return reply;
    };
    const disk = memoryStorage(new Map(client.token ? [[TOKEN_KEY, client.token]] : []));
    this.connection = createSocketConnection(client.url);
    const open: typeof this.connection.open = (token, handlers) =>
      this.connection.open(token, {
        ...handlers,
        onEvent: (name, payload) => this.isCutOff || handlers.onEvent(name, payload),
        onUp: (missed) => (this.wasTold.push(!!missed), handlers.onUp(missed)),
      });
    const app = startStore({
      ...bareDevice(disk),
      connection: { ...this.connection, open },
      transport: { ...transport, request },
    });
    [this.store, this.restored] = [app.store, app.restored];
  }

  async open(world: World) {
    const { store, client, who } = this;
    await this.restored;
    if (client.token) await vi.waitUntil(() => selectOnline(store.getState()), { timeout: 30_000 });
    store.dispatch(viewOpened(viewedKinds));
    await this.caughtUp();

    for (const [name, { roles, inputs }] of Object.entries(QUERIES))
      for (const input of roles.includes(who) ? inputs(world) : []) await this.subscribe(name, input);
    for (const [name, { roles, kept, fresh }] of Object.entries(SLICES))
      if (roles.includes(who))
        this.copies.push({
          name: `${who}'s ${name}`,
          kept: () => kept(store.getState()),
          fresh: () => fresh(client, world),
        });
    return this;
  }

  /** Resolves once it has the events written so far, and the replies to all that they made it ask. */
  async caughtUp() {
    await this.connection.send('flush' as never, {} as never).catch(() => undefined);
    do {
      await Promise.allSettled(this.requests);
      await nextTurn();
    } while (this.requests.size > 0);
  }

  /** As on a half-dead link: the server goes on writing, and nothing arrives. */
  cutOff() {
    this.isCutOff = true;
  }

  async reconnect() {
    this.connection.renew();
    this.isCutOff = false;
    await vi.waitUntil(() => selectOnline(this.store.getState()), { timeout: 30_000, interval: 5 });
    await this.caughtUp();
  }

  async fetchEverything() {
    this.store.dispatch(synced());
    await this.caughtUp();
  }

  close() {
    this.copies.length = 0;
    return this.store.dispatch(forgetSession());
  }

  private async subscribe(name: string, input: unknown) {
    const endpoint = (api.endpoints as any)[name];
    // A paced change can make another query refetch while this one is on its way.
    await this.caughtUp();
    const earlierCalls = this.calls.length;
    await this.store.dispatch(endpoint.initiate(input, { forceRefetch: true }));
    const call = this.calls[earlierCalls]!;
    const select = endpoint.select(input);
    this.copies.push({
      name: `${this.who}'s ${name} ${JSON.stringify(call.query ?? '')}`,
      kept: () => {
        const { data, error } = select(this.store.getState());
        return error?.code ?? data?.pages?.[0] ?? data;
      },
      fresh: () => this.client.call(call.route, call as object).catch((error) => error.code ?? Promise.reject(error)),
    });
  }
}
