import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { Credit } from '@card-show/core';

import { failAt, type Pack } from './packFiles';

export interface Credits {
  credits: Credit[];
  notices: Credit[];
}

export const NO_CREDITS: Credits = { credits: [], notices: [] };

const ASKS_FOR_CREDIT = /,?\s*(?:and\s+)?the\s+app\s+must\s+show\s+this\s+credit/i;
const NOTICES_HEADING = /^licen[cs]e notices$/i;
const LINK = /\[([^\]]+)\]\((https?:\/\/[^)\s]+)\)/g;

function toCredit(title: string, markdown: string): Credit {
  const text = markdown
    .replace(ASKS_FOR_CREDIT, '')
    .replace(LINK, '$1')
    .replace(/`|\*\*/g, '')
    .replace(/(?<=\S)\n(?![\n*-])/g, ' ')
    .replace(/([.!?])\.$/, '$1');
  return {
    title,
    text: text.trim(),
    links: [...markdown.matchAll(LINK)].map(([, label = '', url = '']) => ({ label, url })),
  };
}

function sections(markdown: string, heading: RegExp): { title: string; body: string }[] {
  return markdown.split(heading).flatMap((section, index) => {
    const [title = '', ...lines] = section.split('\n');
    return index === 0 ? [] : [{ title: title.trim(), body: lines.join('\n').trim() }];
  });
}

/**
 * From a pack folder's SOURCES.md: each paragraph which says that "the app must show this credit", unless it is about
 * packs that are absent, and each subsection of "Licence notices".
 */
export function parseCredits(markdown: string, packNames: string[]): Credits {
  const isLoaded = (paragraph: string): boolean =>
    paragraph.match(/[\w.-]+\.jsonl/g)?.some((named) => packNames.some((name) => name.startsWith(named))) ?? true;
  const chapters = sections(markdown.replaceAll('\r', ''), /^##? /m);
  return {
    credits: chapters.flatMap(({ title, body }) =>
      body
        .split(/\n\s*\n/)
        .filter((paragraph) => ASKS_FOR_CREDIT.test(paragraph) && isLoaded(paragraph))
        .map((paragraph) => toCredit(title, paragraph)),
    ),
    notices: chapters
      .filter(({ title }) => NOTICES_HEADING.test(title))
      .flatMap(({ body }) => sections(body, /^### /m))
      .map(({ title, body }) => toCredit(title, body)),
  };
}

export async function readCredits(folder: string, packs: Pack[]): Promise<Credits> {
  const file = join(folder, 'SOURCES.md');
  if (!existsSync(file)) return NO_CREDITS;
  const names = packs.map(({ path }) => basename(path));
  return parseCredits(await readFile(file, 'utf8').catch(failAt(file)), names);
}
