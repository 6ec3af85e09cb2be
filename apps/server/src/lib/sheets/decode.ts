import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

import { SheetProblem } from './problem';

const NOT_A_TABLE = /\0|^\s*(?:%PDF|<[?!a-z]|\{\\rtf)/i;

/** What spreadsheets save. Among more code pages, a short Western file would often be taken for a neighbour's. */
const ENCODINGS = 'utf-8 utf-16-le utf-16-be cp1252 mac-roman cp932 gb18030 big5hkscs cp949'.split(' ');

/** Room for a blank line between every two rows of the longest file that is read. */
const MAX_LINES = 500_000;

/** Spreadsheets save up to a million empty rows after the last. */
function withoutBlankEnd(text: string): string {
  let last = text.length - 1;
  while (last >= 0 && '\n\r ,;\t|'.includes(text.charAt(last))) last -= 1;
  const lineEnd = text.slice(last + 1).search(/[\r\n]/);
  return lineEnd < 0 ? text : `${text.slice(0, last + 1 + lineEnd)}\n`;
}

/** Ends every line with `\n`. Too many lines are refused here, before each has cost a parse. */
export function tidyText(written: string): string {
  const lines = withoutBlankEnd(written).split(/\r+\n?|\n/, MAX_LINES + 1);
  if (lines.length > MAX_LINES) {
    throw new SheetProblem(
      `This file has more than ${MAX_LINES.toLocaleString('en-US')} lines. Remove the empty ones, or split the file`,
    );
  }
  return lines.join('\n').replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
}

/** A file's text, with `\n` ending every line. */
export function decodeSheet(bytes: Uint8Array): string {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const { encoding } = chardet.detect(buffer, { includeEncodings: ENCODINGS, maxBytes: buffer.length || 1 });
  const text = encoding && iconv.encodingExists(encoding) ? iconv.decode(buffer, encoding) : null;
  if (text === null || NOT_A_TABLE.test(text)) {
    throw new SheetProblem('This file is not a CSV. Save your sheet as "CSV UTF-8" and choose that file');
  }
  if (!/[^\s,;"]/.test(text)) throw new SheetProblem('This file is empty. Choose a CSV with a header and some rows');
  return tidyText(text);
}
