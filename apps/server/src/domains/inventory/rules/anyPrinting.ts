import { gameOf, nameKey, numberKey, type Card } from '@card-show/core';

import { groupBy } from '../../../lib/lists';
import { oncePer } from '../../../lib/oncePer';
import type { CatalogLookups } from '../../catalog';
import type { Listing } from '../listing';
import { judgeByWords } from './described';
import type { Identity } from './identity';
import { languagesAgree } from './languages';
import { readName } from './names';
import { setsOf } from './sets';
import { readPlayer, sameGeneration } from './sports/players';
import { isSportsRow } from './sports/sportsCard';
import type { Target } from './target';
import { saysTags } from './treatments';
import { certainIf, weakest, type Verdict } from './verdict';

const seriesByStem = oncePer((catalog: CatalogLookups) =>
  groupBy(catalog.names('comics'), (name) => readName(name).stem),
);

function printingsOfIssue(catalog: CatalogLookups, series: string, issue: string): string[] {
  const spellings = new Set(seriesByStem(catalog).get(readName(series).stem)?.map(nameKey));
  return [...spellings]
    .flatMap((key) => catalog.printings(key, 'comics'))
    .flatMap(({ id, number }) => (numberKey(number) === numberKey(issue) ? id : []));
}

/** A card with only what all its printings share: name, game and language, and a comic's issue. */
export function widenTarget(catalog: CatalogLookups, target: Target): Target {
  const { card, written } = target;
  const number = card.category === 'comics' ? card.number : null;
  let isShared: boolean | undefined;
  return {
    ...target,
    card: { ...card, set: null, setCode: null, number, rarity: null },
    listed: false,
    variants: [],
    written: { name: written.name, number: number ?? undefined, category: card.category },
    printingIds: number ? printingsOfIssue(catalog, card.name, number) : undefined,
    // It reads every printing of the name, and few rows need it.
    nameIsShared: () =>
      (isShared ??= catalog.printings(nameKey(card.name)).some(({ category }) => category !== card.category)),
  };
}

function isSameName({ written }: Target, { category, name }: Card): boolean {
  const [has, wanted] = [readName(written.name), readName(name)];
  // "Basic Fire Energy" is Fire Energy, but Garchomp LV.X is no Garchomp.
  const endsAlike = has.key.endsWith(wanted.key) || wanted.key.endsWith(has.key);
  const tagsAgree = category !== 'funko' || saysTags(written, wanted.tags);
  return has.stem === wanted.stem && endsAlike && has.number === wanted.number && tagsAgree;
}

/** Whether a catalogue printing is one of those that a widened target stands for. */
export function isPrintingOf(printing: Target, { card, written }: Target): boolean {
  const { category, language, number, name } = printing.card;
  if (category !== card.category || !languagesAgree(language ?? undefined, card.language)) return false;
  if (card.number && numberKey(number) !== numberKey(card.number)) return false;
  if (category !== 'sports') return isSameName(printing, card);
  const [has, wanted] = [readPlayer(name), readPlayer(written.name)];
  return has.stem === wanted.stem && sameGeneration(has, wanted, false);
}

/** A row that names no game is taken for this one's, unless its set or its name points to another. */
function judgeGame(row: Listing, identity: Identity, { card, sets, nameIsShared }: Target): Verdict {
  if (identity.category || setsOf(row, card.category, sets)) return 'certain';
  const game = isSportsRow(row) ? 'sports' : gameOf(row.set ?? '');
  if (game) return game === card.category ? 'certain' : null;
  return certainIf(!nameIsShared?.());
}

/** For a row that was resolved to no printing: it names no set, or one that the catalogue lacks. */
export function judgeByName(row: Listing, identity: Identity, target: Target): Verdict {
  const named = judgeByWords(row, identity, target);
  return named && weakest(named, judgeGame(row, identity, target));
}
