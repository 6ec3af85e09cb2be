import { refusals, type RefusalBody, type RefusalCode } from '@card-show/core';
import type * as z from 'zod';

/** A request that the rules turn down. Both transports send it to the client as it is. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message: string = refusals[code][1],
    readonly fields?: Record<string, string>,
    readonly details?: object,
  ) {
    super(message);
    this.status = refusals[code][0];
  }

  /** A fault in one field of a form. */
  static field(name: string, message: string): Refusal {
    return new Refusal('INVALID_INPUT', message, { [name]: message });
  }

  /** From validation issues: the first one is the message, and each is listed under its field. */
  static invalid(issues: readonly { path: readonly PropertyKey[]; message: string }[]): Refusal {
    const named = issues.slice(0, 20).map(({ path, message }) => [path.join('.'), message] as const);
    const [field, message] = named[0] ?? [];
    return new Refusal('INVALID_INPUT', field ? `${message} (${field})` : message, Object.fromEntries(named.reverse()));
  }

  get body(): RefusalBody {
    return { code: this.code, message: this.message, fields: this.fields, details: this.details };
  }
}

/** For rules that span fields, of which a request may have changed only some. */
export function requireValid<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) throw Refusal.invalid(result.error.issues);
  return result.data;
}

/** Returns a refusal as a value, so that it fails one member of a group and not the rest. */
export async function orRefusal<T>(attempt: () => T | Promise<T>): Promise<T | Refusal> {
  try {
    return await attempt();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** A fault in how the server was started, which the operator can mend. It is printed without a stack. */
export class SetupError extends Error {}

/** For a `catch`: says what could not be done, the system's reason, and what to do about it. */
export const setupFault =
  (failed: string, advice: string) =>
  (cause: unknown): never => {
    const { message, code } = cause as Partial<NodeJS.ErrnoException>;
    const reason = (message || code)?.split('\n')[0];
    throw new SetupError(`${failed}${reason ? ` (${reason})` : ''}. ${advice}`);
  };
