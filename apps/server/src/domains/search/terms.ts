import { foldText } from '@card-show/core';

/** A way to type `span` words in a row, from word number `start`, as one word. */
export interface Term {
  text: string;
  start: number;
  span: number;
}

/** Later words are ignored, so that a set of word positions fits in a bit mask. */
export const MAX_WORDS = 20;

const UNSPACED = '\u3005-\u9fff\uac00-\ud7af\uf900-\ufaff';
/** Chinese, Japanese and Korean names have no spaces, so they are matched anywhere inside a word. */
export const UNSPACED_SCRIPT = new RegExp(`[${UNSPACED}]`);
const SCRIPT_RUNS = new RegExp(`[${UNSPACED}]+|[^ ${UNSPACED}]+`, 'g');

const toKatakana = (text: string): string =>
  text.replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 0x60));

function wordsOf(chunk: string): string[] {
  if (/^[a-z]+$/i.test(chunk)) return [chunk.toLowerCase()];
  const folded = foldText(chunk.replace(/[★☆]$/, ' star').replace('δ', ' delta '));
  return toKatakana(folded.replace(/(?<=[a-z]{5})(?=\d)/g, ' ')).match(SCRIPT_RUNS) ?? [];
}

const dropZeros = (word: string): string => (word.includes('0') ? word.replace(/(?<!\d)0+(?=\d)/g, '') : word);

export const isDigit = (character: string | undefined): boolean =>
  character !== undefined && character >= '0' && character <= '9';

export interface Phrase {
  words: string[];
  /** For each word, which of the chunks it came from. */
  chunkOf: number[];
  /** Neighbouring words run together: "spiderman" for Spider-Man, "op01120" for OP01-120. */
  joined: Term[];
}

/** Cards and queries are both read by this, so that they agree on what a word is. Chunks are what spaces separate. */
export function readPhrase(chunks: string[]): Phrase {
  const raw: string[] = [];
  const chunkOf: number[] = [];
  const joined: Term[] = [];
  chunks.forEach((chunk, index) => {
    const words = wordsOf(chunk).slice(0, MAX_WORDS - raw.length);
    if (words.length > 2) joined.push({ text: dropZeros(words.join('')), start: raw.length, span: words.length });
    for (const word of words) {
      const before = raw.at(-1);
      const twoNumbers = chunkOf.at(-1) !== index && isDigit(before?.at(-1)) && isDigit(word[0]);
      if (before && !twoNumbers) joined.push({ text: dropZeros(before + word), start: raw.length - 1, span: 2 });
      raw.push(word);
      chunkOf.push(index);
    }
  });
  return { words: raw.map(dropZeros), chunkOf, joined };
}

export const readText = (text: string): Phrase => readPhrase(text.split(/\s+/));
