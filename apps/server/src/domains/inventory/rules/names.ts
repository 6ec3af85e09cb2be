import { crc32 } from 'node:zlib';

import { nameKey } from '@card-show/core';

import { memo } from './memo';

export interface CardName {
  /** What every way of listing this card shares. Rows are indexed by it, so changing it needs stock imported again. */
  stem: string;
  /** The key of the name alone: no tags, no number, front face only. */
  key: string;
  /** What stood in brackets. */
  tags: string[];
  /** A collector number that was written into the name. */
  number: string | undefined;
}

const TAG = /[([（［]([^()[\]（）［］]*)[)\]）］]/g;
const BACK_FACE = /(?:\/\/| \/ ).*$/;
const NUMBER_TAG = /^#?(?!(?:19|20)\d\d$)\d{1,4}[a-z]?(?:\/\d+)?$/i;
/** "Feebas - 198/191", "Samurott #23", "Charizard 4/102" and "Helmeppo EB04-047", but not "Stitch - Rock Star". */
const NUMBER_SUFFIX =
  /\s(?:-\s+([A-Z]{0,5}-?\d[\w-]*(?:\/\S+)?)|#\s?([\w.-]+(?:\/\S+)?)|([A-Z]{0,3}\d+[a-z]?\/[A-Z]{0,3}\d+|[A-Z]{1,4}\d{0,2}-[A-Z]{0,2}\d{3}))$/;
/** Sources disagree on whether these belong to the name. The collector number settles it. */
const OPTIONAL_PARTS = /(?:δ|lvx)$|^basic(?=\w+energy$)/g;

/** Bracketed words that are part of the name, and sellers' spellings of its symbols. */
function respell(name: string): string {
  return name
    .replace(/^(unown|nidoran|アンノーン)\s*[([]\s*([a-z!?♀♂]|female|male)\s*[)\]]/i, '$1 $2')
    .replace(/^(nidoran)\s*(?:(f)emale|(m)ale)\b/i, '$1 $2$3')
    .replace(/\(delta species\)/i, 'δ')
    .replace(/\bgold star(?=\s*(?:$|[(δ]))/i, 'Star')
    .replace(/(?<=s['’])s\b/gi, '')
    .replace(/^the\s+(?=\S)|,\s*the$/i, '');
}

export function parseName(name: string): CardName {
  const tags: string[] = [];
  let number: string | undefined;
  const bare = respell(name)
    .replace(TAG, (_, tag: string) => {
      if (NUMBER_TAG.test(tag)) number = tag;
      else tags.push(tag);
      return ' ';
    })
    .replace(BACK_FACE, '')
    .trim()
    .replace(NUMBER_SUFFIX, (_, dashed?: string, hashed?: string, printed?: string) => {
      number = dashed ?? hashed ?? printed;
      return '';
    });
  const key = nameKey(bare) || nameKey(name);
  return { stem: key.replace(OPTIONAL_PARTS, '') || key, key, tags, number };
}

export const readName = memo(parseName);

/** It only narrows a look-up. The rules judge every item that it finds, so a collision does no harm. */
export const hashName = ({ stem }: Pick<CardName, 'stem'>): number => crc32(stem) | 0;

/** The name as a catalogue would give it: without the tags and the number that follow it, unless they are part of it. */
export function bareName(name: string): string {
  const bare = name.replace(/(?:\s+[([][^()[\]]*[)\]])+$/, '').replace(NUMBER_SUFFIX, '');
  return readName(bare).key === readName(name).key ? bare : name;
}

export const tagsIn = (text: string): string[] => text.match(TAG)?.map((tag) => tag.slice(1, -1)) ?? [];

export const dropTags = (text: string, unwanted: (tag: string) => boolean): string =>
  text.replace(TAG, (whole, tag: string) => (unwanted(tag) ? ' ' : whole));
