/** Why a whole file cannot be read, in words that name the cause and the way out. */
export class SheetProblem extends Error {}

/** Why one row cannot be read. The rest of the file still can. */
export interface LineError {
  line: number;
  message: string;
}
