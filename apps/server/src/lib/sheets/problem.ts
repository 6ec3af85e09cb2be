/** Why a whole file cannot be read, in words that name the cause and the way out. */
export class SheetProblem extends Error {}

/** Why one row cannot be read. The rest of the file still can. */
export interface LineError {
  line: number;
  message: string;
}

/** Errors lose their class on the way out of a thread, so a refusal travels as a value. */
export function problemAsValue<T>(read: () => T): T | { problem: string } {
  try {
    return read();
  } catch (error) {
    if (error instanceof SheetProblem) return { problem: error.message };
    throw error;
  }
}
