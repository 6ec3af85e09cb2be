import { pino } from 'pino';

import { buildLocalServer } from '../app/local';
import type { CardShowServer, ServerOptions } from '../app/server';
import type { Context } from '../context/context';
import { runningServers } from './arrival';
import { Cast } from './cast';
import { saveRows } from './savedRows';
import { freshStorage, type Storage } from './storage';

export { ApiClient, Refused } from '../lib/client';
export { Cast, VENUE, type TestShow } from './cast';
export { Pair, xpOf } from './deals';
export { Person } from './person';
export { CARD_SHOW, LISTENING, Program, startServerProcess, type ServerProcess } from './serverProcess';
export { freshStorage, type Storage } from './storage';

type Options = Partial<Pick<ServerOptions, 'webDir' | 'catalogDir' | 'log'>> & {
  /** A database to share or reuse, which the caller removes. */
  storage?: Storage;
  /** Stops the clock at this time, so that only `advance` moves it. */
  frozenAt?: string;
};

/** The real server in local mode on a free port, with its own database and a clock that tests can move. */
export class TestServer extends Cast {
  server!: CardShowServer;

  constructor(
    readonly storage: Storage,
    private readonly options: Options,
    private readonly clock = { ahead: 0 },
  ) {
    super('', () => (options.frozenAt ? Date.parse(options.frozenAt) : Date.now()) + clock.ahead);
  }

  get ctx(): Context {
    return this.server.ctx;
  }

  /** Starts on the same port as before, if there was one. People have to `connect()` again. */
  async start(): Promise<this> {
    const server = await buildLocalServer({
      log: pino({ level: 'warn' }),
      ...this.options,
      ...this.storage,
      clock: this.now,
    });
    this.server = server;
    runningServers.add(server);
    server.ctx.onClose(() => void runningServers.delete(server));
    this.url = await server.listen('127.0.0.1', this.url ? Number(new URL(this.url).port) : 0);
    return this;
  }

  /** Moves the clock, stopping the server first and starting it afterwards. */
  async restart(downForMs = 0): Promise<void> {
    await this.server.close();
    this.clock.ahead += downForMs;
    await this.start();
  }

  /** Moves the clock and runs the timed jobs. */
  async advance(ms: number): Promise<void> {
    this.clock.ahead += ms;
    await this.server.runJobs();
  }

  /** Returns what puts the database and the clock back as they are now, far sooner than a new server would start. */
  async saveState(): Promise<() => Promise<void>> {
    const { ahead } = this.clock;
    const restoreRows = await saveRows(this.server.database);
    return async () => {
      this.disconnectAll();
      this.people.length = 0;
      await restoreRows(this.server.database);
      this.clock.ahead = ahead;
    };
  }

  async close(): Promise<void> {
    this.disconnectAll();
    await this.server.close();
    if (!this.options.storage) await this.storage.remove();
  }
}

/** Runs on PostgreSQL when TEST_DATABASE_URL names one, and on the embedded database otherwise. */
export async function startTestServer(options: Options = {}): Promise<TestServer> {
  return new TestServer(options.storage ?? (await freshStorage()), options).start();
}
