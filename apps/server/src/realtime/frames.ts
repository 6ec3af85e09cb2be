import type { ServerEventName } from '@card-show/core';
import type { Socket } from 'socket.io';
import * as ws from 'ws';

export interface EncodedEvent {
  packet: string;
  options: { compress: boolean; wsPreEncodedFrame: [Buffer] };
}

// Exported by `ws`, and missing from its type declarations.
const { Sender } = ws as unknown as { Sender: { frame(data: Buffer, options: object): Buffer[] } };

const ENGINE_MESSAGE = '4';
const SOCKET_EVENT = '2';

/**
 * Encodes an event whose payload is JSON already, once for any number of connections, as Socket.IO's own broadcast does.
 * The frame is a single buffer, which takes less work to write than a header and a body.
 */
export function encodeEvent(name: ServerEventName, payloadJson: string): EncodedEvent {
  const packet = `${SOCKET_EVENT}["${name}",${payloadJson}]`;
  const frame = Sender.frame(Buffer.from(ENGINE_MESSAGE + packet), { fin: true, opcode: 1, mask: false });
  return { packet, options: { compress: false, wsPreEncodedFrame: [Buffer.concat(frame)] } };
}

/** A connection on long polling takes the packet, and one on a WebSocket takes the frame. */
export function writeEvent(socket: Socket, { packet, options }: EncodedEvent): void {
  socket.conn.write(packet, options);
}
