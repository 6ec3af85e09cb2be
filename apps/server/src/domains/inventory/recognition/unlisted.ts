import type { Listing, UnlistedCard } from '../listing';
import { imitationWords, imitationWordsOf } from '../rules/imitations';
import { readName } from '../rules/names';
import { setTextOf } from '../rules/sets';
import { isSportsRow, parallelTexts, productText, sportsCardOf, sportsKey } from '../rules/sports/sportsCard';

const tagged = (name: string, tags: string[]): string =>
  [name, ...tags.map((tag) => `(${tag.replace(/[()[\]]/g, '').trim()})`)].join(' ');

/** The card that search offers for a row that the catalogue lacks. Pinging it as it is gives that row the badge. */
export function asUnlisted(row: Listing): UnlistedCard | undefined {
  const { category = null, setCode = null, number = null, rarity = null, language = null } = row;
  if (category === 'other') return undefined;
  // An imitation says so in its name, so that nobody takes it for the real card.
  const admitting = (name: string): string =>
    tagged(
      name,
      [...new Set(imitationWordsOf(row))].filter((word) => !imitationWords(name).includes(word)),
    );
  const card = {
    category,
    name: admitting(row.name),
    set: setTextOf(row, row.category) ?? setCode,
    number,
    rarity,
    language,
  };
  if (!row.set || !isSportsRow(row)) return card;

  const sports = sportsCardOf(row);
  const parallels = parallelTexts(row);
  return {
    ...card,
    name: tagged(
      card.name,
      parallels.filter((text) => text === row.variant),
    ),
    shownAs: {
      key: sportsKey(sports),
      name: admitting(tagged(sports.player.name, parallels)),
      set: productText(row),
      number: number ?? readName(row.name).number ?? null,
    },
  };
}
