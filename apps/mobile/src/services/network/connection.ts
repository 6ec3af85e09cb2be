import type { Change, CommandInput, CommandName, CommandReply, ServerEventName, ServerEvents } from '@card-show/core';

export interface ConnectionHandlers {
  /** The last `sync:mark` that was handled, for the next handshake. */
  lastMark?(): string;
  /** With what changed after that mark, unless anything may have. */
  onUp(missed?: Change[]): void;
  onDown(): void;
  onEvent<N extends ServerEventName>(name: N, payload: ServerEvents[N]): void;
  /** The server no longer knows the session. The connection stops trying. */
  onRejected(): void;
}

/** The live connection to the server. */
export interface Connection {
  /** Connects, and keeps reconnecting until closed. */
  open(token: string, handlers: ConnectionHandlers): void;
  close(): void;
  /** Resolves with the reply, or rejects with a Problem. Nothing is ever queued for later. */
  send<N extends CommandName>(name: N, payload: CommandInput<N>): Promise<CommandReply<N>>;
  /** If the connection is down, tries now rather than after the back-off. */
  hurry(): void;
  /** Distrusts the present connection, and makes a new one. */
  renew(): void;
  /** Calls back whenever a table link's page may have changed, with or without a session. Returns a way to stop. */
  followTableLink(token: string, onChange: () => void): () => void;
}
