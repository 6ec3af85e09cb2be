import type { FastifyError, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';

import { asRefusal } from '../lib/failure';
import { Refusal } from '../lib/refusal';

export function refusalFor(error: FastifyError, request: FastifyRequest, log: Logger): Refusal {
  if (hasZodFastifySchemaValidationErrors(error)) {
    return Refusal.invalid(
      error.validation.map(({ instancePath, message = 'Invalid value' }) => ({
        path: instancePath.split('/').filter(Boolean),
        message,
      })),
    );
  }
  if (error.statusCode === 413) {
    return new Refusal(
      'TOO_LARGE',
      `That is too large. The limit is ${Math.floor(request.routeOptions.bodyLimit / 1e6)} MB`,
    );
  }
  if (error.statusCode && error.statusCode < 500) return new Refusal('INVALID_INPUT', error.message);
  return asRefusal(log, error, `${request.method} ${request.routeOptions.url}`);
}
