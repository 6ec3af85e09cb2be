import type { ServerEventName } from '@card-show/core';
import type { Socket } from 'socket.io';
import * as ws from 'ws';

/** An event as an Engine.IO message, and as the WebSocket frame that ends with that message. */
export interface EncodedEvent {
  message: Buffer;
  frame: Buffer;
}

// Exported by `ws`, and missing from its type declarations.
const { Sender } = ws as unknown as { Sender: { frame(data: Buffer, options: object): Buffer[] } };

const ENGINE_MESSAGE = '4';
const SOCKET_EVENT = '2';
const END = Buffer.from(']');

/** Encodes an event whose payload is JSON already, once for any number of connections, as Socket.IO's broadcast does. */
export function encodeEvent(name: ServerEventName, json: Buffer[]): EncodedEvent {
  const message = Buffer.concat([Buffer.from(`${ENGINE_MESSAGE}${SOCKET_EVENT}["${name}",`), ...json, END]);
  return { message, frame: Buffer.concat(Sender.frame(message, { fin: true, opcode: 1, mask: false })) };
}

/** A WebSocket takes the frames as they are, in one write. Long polling takes each message as text. */
export function writeEvents({ conn }: Socket, events: EncodedEvent[]): void {
  if (conn.transport.name !== 'websocket') {
    for (const { message } of events) conn.write(message.toString('utf8', ENGINE_MESSAGE.length));
  } else if (events[0]) {
    const bytes = events.length === 1 ? events[0].frame : Buffer.concat(events.map(({ frame }) => frame));
    const options = { compress: false, wsPreEncodedFrame: [bytes] };
    conn.write('', options);
  }
}
