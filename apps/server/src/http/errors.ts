import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { ConnectionError, FastifyError, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';

import { asRefusal } from '../lib/failure';
import { Refusal } from '../lib/refusal';

export function tooLarge({ routeOptions }: FastifyRequest): Refusal {
  const { bodyLimit: limitBytes, config } = routeOptions;
  const limit = limitBytes < 1e6 ? `${Math.floor(limitBytes / 1e3)} KB` : `${Math.floor(limitBytes / 1e6)} MB`;
  return new Refusal(
    'TOO_LARGE',
    `That is too large. The limit is ${limit}${config.ifLarger ? `. ${config.ifLarger}` : ''}`,
  );
}

export function refusalFor(error: FastifyError, request: FastifyRequest, log: Logger): Refusal {
  if (hasZodFastifySchemaValidationErrors(error)) {
    return Refusal.invalid(
      error.validation.map(({ instancePath, message = 'Invalid value' }) => ({
        path: instancePath.split('/').filter(Boolean),
        message,
      })),
    );
  }
  if (error.statusCode === 413) return tooLarge(request);
  if (error.statusCode && error.statusCode < 500) return new Refusal('INVALID_INPUT', error.message);
  return asRefusal(log, error, `${request.method} ${request.routeOptions.url}`);
}

/** For a request that Node itself could not read, which reaches no route. */
export function refuseUnreadable(error: ConnectionError, socket: Socket): void {
  const { status, body } =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new Refusal('TOO_LARGE', 'That address and its headers are too long. The limit is 16 KB')
      : new Refusal('INVALID_INPUT', "We couldn't read that request");
  const json = JSON.stringify(body);
  const headers = `connection: close\r\ncontent-type: application/json\r\ncontent-length: ${Buffer.byteLength(json)}`;
  if (socket.writable) socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${json}`);
  socket.destroy();
}
