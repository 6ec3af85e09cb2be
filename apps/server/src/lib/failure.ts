import type { Logger } from 'pino';

import { Refusal } from './refusal';

/** Drizzle's wrapper around a database error. Its own message quotes the parameters. */
const isFailedQuery = (error: unknown): error is Error & { query: unknown } =>
  error instanceof Error && 'query' in error;

/** Logs an unexpected error without the query's parameters or the row's values, which may hold emails. */
export function logFailure(log: Logger, error: unknown, during: string): void {
  const { cause, query } = isFailedQuery(error) ? error : { cause: error, query: undefined };
  log.error({ during, query, failure: cause instanceof Error ? cause.stack : String(cause) }, 'unexpected failure');
}

/** What the client is told of any error. */
export function asRefusal(log: Logger, error: unknown, during: string): Refusal {
  if (error instanceof Refusal) return error;
  logFailure(log, error, during);
  return new Refusal('SERVER_ERROR');
}
