import {
  askedTerms,
  MAX_ASKED_QTY,
  MAX_QUERY_LENGTH,
  statedTerms,
  termsOf,
  toOneLine,
  WANT_RULES,
  type Category,
  type WantLine,
  type WantPreview,
} from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { Quota } from '../../lib/quota';
import { Refusal } from '../../lib/refusal';
import { problemAsValue } from '../../lib/sheets/problem';
import { openSheetFile } from '../../lib/sheets/workbook';
import { startThread } from '../../lib/threads';
import type { decodeList } from './reading/decodeList';
import type { Entry } from './reading/entry';
import { findCards, type WantedCard } from './reading/findCards';
import { MAX_LINE_LENGTH, readLines } from './reading/lines';
import { readTable } from './reading/table';

const SKIPPED_SHOWN = 100;
/** A list is hundreds of searches, on the thread that everyone's searches share. */
const LISTS_AT_ONCE = 8;

const readings = oncePer<Context, Quota>(() => new Quota(LISTS_AT_ONCE));

const shown = (text: string): string => toOneLine(text.slice(0, MAX_LINE_LENGTH));

function asLine(entry: Entry, found: WantedCard | null): WantLine {
  const { words = '', asSearch = words, finish = '', maxPrice = null } = entry;
  const qty = found?.uncounted ? 1 : (entry.qty ?? 1);
  const problem =
    qty > MAX_ASKED_QTY ? `You can ask for up to ${MAX_ASKED_QTY} copies` : (entry.problem ?? found?.doubt);
  const card = found && !problem ? found.card : null;
  const typed = card && askedTerms(`${asSearch} ${finish}`, card);
  // A finish that all of this printing's variants have may still tell other printings apart.
  const isImplied = !found?.anyPrinting && card?.variants.length === 1;
  const variant = typed?.variant ?? (isImplied ? null : finish);
  const terms = termsOf({ ...typed, variant, ...statedTerms(entry.terms ?? {}), anyPrinting: found?.anyPrinting });
  return {
    ...terms,
    text: shown(entry.text),
    words: shown(words || entry.text).slice(0, MAX_QUERY_LENGTH),
    qty: Math.min(qty, MAX_ASKED_QTY),
    problem,
    card,
    maxPrice,
  };
}

async function readList(ctx: Context, pasted: string, category?: Category | null): Promise<WantPreview> {
  const text = pasted.replace(/^\uFEFF/, '').replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const list = problemAsValue(() => readTable(text) ?? readLines(text));
  if ('problem' in list) throw new Refusal('BAD_WANT_FILE', list.problem);
  if (list.entries.length > WANT_RULES.maxCards) {
    throw new Refusal(
      'TOO_MANY_WANTS',
      `This has more than ${WANT_RULES.maxCards} cards, which is all that a want list holds. Leave some out`,
    );
  }
  const found = await findCards(ctx, list.entries, category);
  return {
    lines: list.entries.map((entry, at) => asLine(entry, found[at] ?? null)),
    skipped: list.skipped.slice(0, SKIPPED_SHOWN).map(shown),
  };
}

async function countedAsReading(ctx: Context, actor: Actor, read: () => Promise<WantPreview>): Promise<WantPreview> {
  const release = readings(ctx).take(actor.id);
  if (!release) throw new Refusal('RATE_LIMITED', 'Your other lists are still being read. Try again in a moment');
  return read().finally(release);
}

/** What a pasted list would add. A line that names no card for certain is kept, with none. */
export const previewWants = (
  ctx: Context,
  actor: Actor,
  pasted: string,
  category?: Category | null,
): Promise<WantPreview> => countedAsReading(ctx, actor, () => readList(ctx, pasted, category));

const decoder = oncePer((ctx: Context) => {
  const thread = startThread<{ decodeList: typeof decodeList }>('wantFile', import.meta.url);
  ctx.onClose(thread.stop);
  return thread.api;
});

export function previewWantFile(
  ctx: Context,
  actor: Actor,
  bytes: Buffer,
  { category, sheet }: { category?: Category | null; sheet?: string },
): Promise<WantPreview> {
  return countedAsReading(ctx, actor, async () => {
    const opened = await openSheetFile(bytes);
    const decoded = 'problem' in opened ? opened : await decoder(ctx).decodeList(opened.file, sheet);
    if ('problem' in decoded) throw new Refusal('BAD_WANT_FILE', decoded.problem, undefined, decoded.details);
    return readList(ctx, decoded.text, category);
  });
}
