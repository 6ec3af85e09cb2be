import {
  routePath,
  type Acknowledgement,
  type CommandInput,
  type CommandName,
  type CommandReply,
  type RefusalBody,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@card-show/core';
import { io, type Socket } from 'socket.io-client';

/** A refusal as a client receives it. */
export class Refused extends Error {
  readonly code: RefusalBody['code'];
  readonly fields: RefusalBody['fields'];
  readonly details: RefusalBody['details'];

  constructor(
    { code, message, fields, details }: RefusalBody,
    readonly status?: number,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

/** One person's view of a server, through its public API alone. The demo's vendors, benchmarks and tests use it. */
export class ApiClient {
  socket: Socket | undefined;

  constructor(
    public url: string,
    readonly token?: string,
  ) {}

  /** Calls a route. `file` is the body of an upload. */
  async call<R extends Route>(
    route: R,
    input?: RouteInput<R> & { file?: Uint8Array | string },
  ): Promise<RouteReply<R>> {
    const { params, query, body, file } = (input ?? {}) as Record<
      'params' | 'query' | 'body',
      Record<string, string> | undefined
    > & {
      file?: Uint8Array | string;
    };
    const search = query
      ? `?${new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined))}`
      : '';
    const response = await fetch(this.url + routePath(route, params) + search, {
      method: route.method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        'content-type': file === undefined ? 'application/json' : 'application/octet-stream',
      },
      body: file ?? (body && JSON.stringify(body)),
    });
    if (!response.ok) throw new Refused((await response.json()) as RefusalBody, response.status);
    return (route.reply ? response.json() : Buffer.from(await response.arrayBuffer())) as RouteReply<R>;
  }

  /** Opens a fresh connection, which does not reconnect by itself. `prepare` adds listeners before any event can come. */
  async connect(prepare?: (socket: Socket) => void): Promise<Socket> {
    this.socket?.close();
    const socket = io(this.url, {
      auth: { token: this.token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
      timeout: 60_000,
    });
    this.socket = socket;
    prepare?.(socket);
    await new Promise<void>((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject).once('disconnect', reject),
    );
    return socket;
  }

  /** Sends a command, and throws its refusal. */
  async send<N extends CommandName>(name: N, payload: CommandInput<N>): Promise<CommandReply<N>> {
    if (!this.socket?.connected) throw new Error('Not connected');
    const reply: Acknowledgement<N> = await this.socket.emitWithAck(name, payload);
    if (!reply.ok) throw new Refused(reply);
    return reply;
  }
}
