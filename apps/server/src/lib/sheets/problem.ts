/** Why a whole file cannot be read, in words that name the cause and the way out. */
export class SheetProblem extends Error {
  /** What the person could choose otherwise. */
  details?: object;
}

/** Why one row cannot be read. The rest of the file still can. */
export interface LineError {
  line: number;
  message: string;
}

/** Adds to any refusal what was known of the file by then. */
export function withDetails<T>(details: object, read: () => T): T {
  try {
    return read();
  } catch (error) {
    if (error instanceof SheetProblem) error.details = details;
    throw error;
  }
}

export interface RefusedSheet {
  problem: string;
  details?: object;
}

/** Errors lose their class on the way out of a thread, so a refusal travels as a value. */
export function problemAsValue<T>(read: () => T): T | RefusedSheet {
  try {
    return read();
  } catch (error) {
    if (error instanceof SheetProblem) return { problem: error.message, details: error.details };
    throw error;
  }
}
