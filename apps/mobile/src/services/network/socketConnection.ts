import {
  SECOND,
  type Acknowledgement,
  type CommandInput,
  type CommandName,
  type CommandReply,
  type ServerEvents,
} from '@card-show/core';
import { io, type Socket } from 'socket.io-client';

import { problemOfKind, refusedProblem } from '../../lib/problem';
import type { Connection } from './connection';

const COMMAND_TIMEOUT_MS = 8 * SECOND;
const CONNECT_TIMEOUT_MS = 8 * SECOND;
/** The jitter keeps a hall of phones from all returning in the same instant. */
const BACK_OFF = { reconnectionDelay: 0.5 * SECOND, reconnectionDelayMax: 5 * SECOND, randomizationFactor: 0.5 };

type ConnectError = Error & { data?: { code?: string } };
type Timer = ReturnType<typeof setTimeout>;

/** Socket.IO retries by itself only when the network was at fault, not when the server hung up or refused. */
const retryIfTurnedAway = (socket: Socket): Timer | undefined =>
  socket.active ? undefined : setTimeout(() => socket.connect(), (1 + 2 * Math.random()) * SECOND);

/** The one owner of the Socket.IO connection. The server's heartbeat tells it when the connection has died. */
export function createSocketConnection(url: string): Connection {
  let socket: Socket | undefined;
  let retry: Timer | undefined;

  function connect(auth: object): Socket {
    const made = io(url, { ...BACK_OFF, auth, transports: ['websocket'], timeout: CONNECT_TIMEOUT_MS, forceNew: true });
    // Engine.IO leaves an unanswered handshake open, and a browser holds back every later attempt behind it.
    const closeAttempt = (): unknown => made.io.engine.id || made.io.engine.transport.close();
    made.io.on('error', closeAttempt).on('close', closeAttempt);
    return made;
  }

  function close(): void {
    clearTimeout(retry);
    socket?.off().offAny().disconnect();
    socket = undefined;
  }

  function renew(): void {
    clearTimeout(retry);
    socket?.disconnect().connect();
  }

  return {
    close,
    renew,

    followTableLink(tableLink, onChange) {
      const viewer = connect({ tableLink });
      let timer: Timer | undefined;
      const tryAgain = (): void => void (timer = retryIfTurnedAway(viewer));
      viewer.on('connect', onChange).on('data:changed', onChange).on('disconnect', tryAgain);
      viewer.on('connect_error', ({ data }: ConnectError) =>
        data?.code === 'DEAD_TABLE_LINK' ? onChange() : tryAgain(),
      );
      return () => {
        clearTimeout(timer);
        viewer.off().disconnect();
      };
    },
    hurry() {
      if (!socket?.connected) renew();
    },

    open(token, handlers) {
      close();
      const opened = connect((send: (auth: object) => void) => send({ token, since: handlers.lastMark?.() ?? '' }));
      socket = opened;

      function wentDown(): void {
        // Socket.IO would send these after reconnecting, when their moment has passed.
        opened.sendBuffer = [];
        handlers.onDown();
        clearTimeout(retry);
        retry = retryIfTurnedAway(opened);
      }

      opened.onAny(handlers.onEvent);
      opened.on('sync:missed', ({ changes }: ServerEvents['sync:missed']) => handlers.onUp(changes ?? undefined));
      opened.on('disconnect', wentDown);
      opened.on('connect_error', (error: ConnectError) => {
        if (error.data?.code !== 'UNAUTHENTICATED') return wentDown();
        close();
        handlers.onRejected();
      });
    },

    async send<N extends CommandName>(name: N, payload: CommandInput<N>): Promise<CommandReply<N>> {
      if (!socket?.connected) throw problemOfKind('offline');
      const reply: Acknowledgement<N> = await socket
        .timeout(COMMAND_TIMEOUT_MS)
        .emitWithAck(name as string, payload)
        .catch(() => Promise.reject(problemOfKind('timeout')));
      if (!reply.ok) throw refusedProblem(reply);
      return reply;
    },
  };
}
