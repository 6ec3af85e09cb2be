import type {
  CachedKind,
  Change,
  CommandInput,
  CommandName,
  CommandReply,
  Route,
  RouteInput,
  RouteReply,
  ServerEventName,
  ServerEvents,
} from '@card-show/core';

import { problemOfKind, refusedProblem } from '../lib/problem';
import type { Connection, ConnectionHandlers } from '../services/network/connection';
import type { Call, Transport } from '../services/network/transport';

/** The server's stand-in for unit tests: an in-memory emitter with the same event names, and routes that a test answers. */
export class MemoryServer {
  /** Every command and call that reached it, in order. */
  readonly commands: { name: CommandName; payload: unknown }[] = [];
  readonly calls: Call[] = [];

  private online = true;
  private handlers?: ConnectionHandlers;
  private readonly answers = new Map<Route | CommandName, (input: any) => unknown>();

  readonly connection: Connection = {
    open: (_token, handlers) => {
      this.handlers = handlers;
      this.setOnline(this.online);
    },
    close: () => (this.handlers = undefined),
    hurry: () => undefined,
    renew: () => undefined,
    followTableLink: () => () => undefined,
    send: (name, payload) => this.answer(name, payload, () => this.commands.push({ name, payload })),
  };

  readonly transport: Transport = {
    authorize: () => undefined,
    request: (call) => this.answer(call.route, call, () => this.calls.push(call)),
  };

  /** To refuse, throw a Problem. What has no answer is refused as NOT_FOUND. */
  onRoute<R extends Route>(route: R, answer: (input: RouteInput<R>) => RouteReply<R> | Promise<RouteReply<R>>): this {
    this.answers.set(route, answer);
    return this;
  }

  onCommand<N extends CommandName>(
    name: N,
    answer: (payload: CommandInput<N>) => CommandReply<N> | Promise<CommandReply<N>>,
  ): this {
    this.answers.set(name, answer);
    return this;
  }

  /** Lost while offline, like the real thing. */
  emit<N extends ServerEventName>(name: N, payload: ServerEvents[N]): void {
    if (this.online) this.handlers?.onEvent(name, payload);
  }

  changed(kind: CachedKind, id?: string): void {
    this.emit('data:changed', { changes: [{ kind, id }] });
  }

  /** With `missed`, the handshake says that nothing else has changed. */
  setOnline(online: boolean, missed?: Change[]): void {
    this.online = online;
    if (online) this.handlers?.onUp(missed);
    else this.handlers?.onDown();
  }

  private async answer(key: Route | CommandName, input: unknown, record: () => void): Promise<any> {
    if (!this.online) throw problemOfKind('offline');
    record();
    const answer = this.answers.get(key);
    if (!answer) throw refusedProblem({ code: 'NOT_FOUND' });
    return answer(input);
  }
}
