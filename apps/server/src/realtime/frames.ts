import type { ServerEventName } from '@card-show/core';
import type { Socket } from 'socket.io';
import * as ws from 'ws';

export interface EncodedEvent {
  /** The Engine.IO message. */
  message: Buffer;
  options: { compress: boolean; wsPreEncodedFrame: Buffer[] };
}

// Exported by `ws`, and missing from its type declarations.
const { Sender } = ws as unknown as { Sender: { frame(data: Buffer, options: object): Buffer[] } };

const ENGINE_MESSAGE = '4';
const SOCKET_EVENT = '2';
const END = Buffer.from(']');
/** Up to this size, joining a frame's header and body costs less than writing the two. */
const SMALL_BYTES = 4096;

/** Encodes an event whose payload is JSON already, once for any number of connections, as Socket.IO's broadcast does. */
export function encodeEvent(name: ServerEventName, json: Buffer[]): EncodedEvent {
  const message = Buffer.concat([Buffer.from(`${ENGINE_MESSAGE}${SOCKET_EVENT}["${name}",`), ...json, END]);
  const frame = Sender.frame(message, { fin: true, opcode: 1, mask: false });
  const wsPreEncodedFrame = message.length <= SMALL_BYTES ? [Buffer.concat(frame)] : frame;
  return { message, options: { compress: false, wsPreEncodedFrame } };
}

/** A WebSocket takes the frame as it is. Only long polling needs the text. */
export function writeEvent({ conn }: Socket, { message, options }: EncodedEvent): void {
  conn.write(conn.transport.name === 'websocket' ? '' : message.toString('utf8', ENGINE_MESSAGE.length), options);
}
