import type { ServerEventName } from '@card-show/core';
import type { Socket } from 'socket.io';
import * as ws from 'ws';

/** An event as a WebSocket frame: a header, and then an Engine.IO message. */
export interface EncodedEvent {
  frame: Buffer;
  headerLength: number;
}

// Exported by `ws`, and missing from its type declarations. Unmasked, it reads only the length of the data.
const { Sender } = ws as unknown as { Sender: { frame(data: { length: number }, options: object): [header: Buffer] } };

const ENGINE_MESSAGE = '4';
const SOCKET_EVENT = '2';
const END = Buffer.from(']');

/** Encodes an event whose payload is JSON already, once for any number of connections, as Socket.IO's broadcast does. */
export function encodeEvent(name: ServerEventName, json: Buffer[]): EncodedEvent {
  const message = [Buffer.from(`${ENGINE_MESSAGE}${SOCKET_EVENT}["${name}",`), ...json, END];
  const length = message.reduce((sum, piece) => sum + piece.length, 0);
  const [header] = Sender.frame({ length }, { fin: true, opcode: 1, mask: false });
  return { frame: Buffer.concat([header, ...message]), headerLength: header.length };
}

/** A WebSocket takes the frames as they are, in one write. Long polling takes each message as text. */
export function writeEvents({ conn }: Socket, events: EncodedEvent[]): void {
  if (conn.transport.name !== 'websocket') {
    for (const { frame, headerLength } of events)
      conn.write(frame.toString('utf8', headerLength + ENGINE_MESSAGE.length));
  } else if (events[0]) {
    const bytes = events.length === 1 ? events[0].frame : Buffer.concat(events.map(({ frame }) => frame));
    const options = { compress: false, wsPreEncodedFrame: [bytes] };
    conn.write('', options);
  }
}
