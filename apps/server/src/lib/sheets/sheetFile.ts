import { decodeSheet, tidyText } from './decode';
import { SheetProblem } from './problem';

/** One of a workbook's sheets, as CSV. */
export interface NamedSheet {
  name: string;
  text: string;
}

/** A CSV's bytes, or the sheets that `openSheetFile` found in a workbook. */
export type SheetFile = Uint8Array | NamedSheet[];

export interface ChosenSheet {
  text: string;
  /** Null for a CSV, which has no `sheets`. */
  sheet: string | null;
  sheets: string[];
}

const MAX_SHEETS = 100;
const ASIDE = /\b(?:sold|sales|purchases?|orders|wants?|wish ?list|wait(?:ing)? ?list|summary|example|old|archive)\b/i;

export const sizeOf = (file: SheetFile): number =>
  Array.isArray(file) ? file.reduce((sum, { text }) => sum + text.length, 0) : file.length;

/** The sheet that was asked for, or else the first that `fits`, passing over those with names such as "Sold". */
export function chooseSheet(file: SheetFile, asked: string | undefined, fits: (text: string) => boolean): ChosenSheet {
  if (!Array.isArray(file)) return { text: decodeSheet(file), sheet: null, sheets: [] };
  if (file.length > MAX_SHEETS)
    throw new SheetProblem(`This workbook has more than ${MAX_SHEETS} sheets. Save the one that you need as CSV`);
  const likeliestFirst = [...file].sort((a, b) => Number(ASIDE.test(a.name)) - Number(ASIDE.test(b.name)));
  const [first] = likeliestFirst;
  if (!first) throw new SheetProblem('This workbook is empty. Choose one with a header and some rows');
  const isLikely = ({ name, text }: NamedSheet): boolean => ASIDE.test(name) === ASIDE.test(first.name) && fits(text);
  const chosen = asked ? file.find(({ name }) => name === asked) : (likeliestFirst.find(isLikely) ?? first);
  if (!chosen) throw new SheetProblem(`This workbook has no sheet named "${asked}" with anything on it`);
  return { text: tidyText(chosen.text), sheet: chosen.name, sheets: file.map(({ name }) => name) };
}
