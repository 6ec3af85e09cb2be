/** A phone's code is compiled ahead, so only a browser needs one. */
export const Rehearsal = (): null => null;
