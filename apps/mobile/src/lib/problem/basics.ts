import type { RefusalBody, RefusalCode } from '@card-show/core/basics';

import { i18n } from '../i18n/basics';

/**
 * Why something failed, as plain data that the store can hold.
 *
 * - `offline`: the server could not be reached. A command was certainly not sent.
 * - `timeout`: no answer came, so the outcome is unknown.
 * - `refused`: the server said no, and `code` says why.
 * - `unexpected`: a fault of ours.
 */
export interface Problem {
  kind: 'offline' | 'timeout' | 'refused' | 'unexpected';
  /** A sentence to show as it is. */
  message: string;
  code?: RefusalCode;
  fields?: Record<string, string>;
  details?: object;
}

export const problemOfKind = (kind: Exclude<Problem['kind'], 'refused'>): Problem => ({
  kind,
  message: i18n.t(`problem.${kind}`),
});

export type Refusal = Partial<RefusalBody> & { code: RefusalCode };

export const problemOfReply = ({ code, message, fields, details }: Refusal & { message: string }): Problem => ({
  kind: 'refused',
  code,
  message,
  ...(fields && { fields }),
  ...(details && { details }),
});

const isProblem = (thrown: unknown): thrown is Problem =>
  typeof thrown === 'object' && thrown !== null && 'kind' in thrown && 'message' in thrown;

export const toProblem = (thrown: unknown): Problem => (isProblem(thrown) ? thrown : problemOfKind('unexpected'));

/** The server has considered the request and said no, so nothing happened. */
export const isFinal = ({ kind, code }: Problem): boolean =>
  kind === 'refused' && code !== 'SERVER_ERROR' && code !== 'UNAVAILABLE';

export const isWorthRetrying = (problem: Problem): boolean => !isFinal(problem) || problem.code === 'RATE_LIMITED';
