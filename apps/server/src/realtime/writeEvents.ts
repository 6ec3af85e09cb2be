import type { IncomingMessage } from 'node:http';

import type { ServerEventName } from '@card-show/core';
import type { Socket } from 'socket.io';
import type { WebSocket } from 'ws';

/** An Engine.IO message that holds a Socket.IO event, in UTF-8. */
export type EncodedEvent = Buffer;

// Packet types of the two protocols.
const ENGINE_MESSAGE = '4';
const SOCKET_EVENT = '2';
const END = Buffer.from(']');
const AS_TEXT = { binary: false };

/** Encodes an event whose payload is JSON already, once for any number of connections. */
export const encodeEvent = (name: ServerEventName, json: Buffer[]): EncodedEvent =>
  Buffer.concat([Buffer.from(`${ENGINE_MESSAGE}${SOCKET_EVENT}["${name}",`), ...json, END]);

/**
 * Engine.IO makes a system call for each message. A connection that began as a WebSocket, as the app's do, takes them
 * all in one, provided that Engine.IO has nothing queued for them to overtake.
 */
export function writeEvents({ conn }: Socket, events: EncodedEvent[]): void {
  const { websocket, socket }: IncomingMessage & { websocket?: WebSocket } = conn.request;
  if (websocket && conn.readyState === 'open' && conn.transport.writable) {
    socket.cork();
    for (const event of events) websocket.send(event, AS_TEXT);
    socket.uncork();
  } else {
    for (const event of events) conn.write(event.toString('utf8', ENGINE_MESSAGE.length));
  }
}
