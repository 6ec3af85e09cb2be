import type * as z from 'zod';

/** One acknowledged client event on the socket. */
export interface Command {
  payload: z.ZodType;
  /** The fields beside `ok: true` in the acknowledgement. */
  reply: z.ZodType;
}

export type CommandTable = Record<string, Command>;

/** Refusal codes, each with its HTTP status and the sentence that people read. */
export type RefusalTable = Record<string, readonly [status: number, message: string]>;
