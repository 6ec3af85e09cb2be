import { DrizzleQueryError } from 'drizzle-orm';
import type { Logger } from 'pino';

import { Refusal } from './refusal';

/** Logs an unexpected error without the query's parameters or the row's values, which may hold emails. */
export function logFailure(log: Logger, error: unknown, during: string): void {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const query = error instanceof DrizzleQueryError ? error.query : undefined;
  log.error({ during, query, failure: cause instanceof Error ? cause.stack : String(cause) }, 'unexpected failure');
}

/** What the client is told of any error. */
export function asRefusal(log: Logger, error: unknown, during: string): Refusal {
  if (error instanceof Refusal) return error;
  logFailure(log, error, during);
  return new Refusal('SERVER_ERROR');
}
