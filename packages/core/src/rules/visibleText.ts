const LINE_BREAK = /\r\n|[\n\v\f\r\x85\u2028\u2029]/;

/** Control, direction and zero-width characters, and those that are drawn as a blank without being spaces. */
const INVISIBLE = String.raw`\p{Cc}\p{Default_Ignorable_Code_Point}\u2800\uFFF9-\uFFFC`;
const VARIATION = String.raw`[\uFE00-\uFE0F\u{E0100}-\u{E01EF}]`;

/** Invisible characters that shape the one before them: in emoji, in a region's flag, and in Persian or Indic words. */
const SHAPING = [
  String.raw`(?<=[^\s${INVISIBLE}])${VARIATION}`,
  String.raw`(?<=[^\s!-~${INVISIBLE}]${VARIATION}?)[\u200C\u200D]`,
  String.raw`\u{1F3F4}[\u{E0061}-\u{E007A}]{4,6}\u{E007F}`,
].join('|');

const SHAPING_OR_INVISIBLE = new RegExp(`(${SHAPING})|[${INVISIBLE}]`, 'gu');

const visibleLines = (text: string): string[] =>
  text.split(LINE_BREAK).map((line) => line.replace(/\t/g, ' ').replace(SHAPING_OR_INVISIBLE, '$1'));

/** Text that cannot hide anything, or turn round the words that it is set among. */
export const withoutInvisibles = (text: string): string => visibleLines(text).join('\n');

export const toOneLine = (text: string): string =>
  visibleLines(text)
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');
