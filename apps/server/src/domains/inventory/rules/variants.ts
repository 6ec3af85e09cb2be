import { foldText } from '@card-show/core';

import type { Listing } from '../listing';
import { readName } from './names';
import { raritiesAgree, rarityIn, rarityOf } from './rarities';
import type { Target } from './target';
import { ART_HAS_OWN_NUMBER, DONE_TO_A_COPY, marksIn, readTreatment, treatmentOf, type Treatment } from './treatments';
import { certainIf, type Verdict } from './verdict';

/** How a row stands to a variant: it may say less than the variant does, or have marks beyond it. */
type Likeness = 'same' | 'less' | 'more' | 'other';

const isBlank = ({ finish, edition, marks }: Treatment): boolean => !finish && !edition && marks.length === 0;

function finishOf(row: Listing, want: Treatment, { card, variants }: Target): string | undefined {
  const stated = treatmentOf(row).finish;
  // Every rare of these games is foil, and the catalogue's "Normal" means the regular art.
  const alwaysFoil = ['one-piece', 'dragon-ball'].includes(card.category) && !/common/i.test(card.rarity ?? 'common');
  if (stated === 'foil' && alwaysFoil && want.finish !== 'foil') return 'normal';
  if (stated || !row.plain) return stated;
  const onlyFoil =
    variants.length > 0 && variants.every((text) => (readTreatment(text).finish ?? 'normal') !== 'normal');
  return onlyFoil ? 'foil' : 'normal';
}

/** Which marks can tell this printing's copies apart. One that all its variants have cannot. */
function tellingMarks(row: Listing, want: Treatment, { card, variants, listed }: Target): (of: Treatment) => string[] {
  const known = variants.map(marksIn);
  const tags = readTreatment(readName(card.name).tags.join(' '));
  const inName = [...tags.marks, tags.edition];
  const artHasOwnNumber = ART_HAS_OWN_NUMBER.includes(card.category);
  const tells = (word: string): boolean => {
    if (inName.includes(word) || (known.length > 0 && known.every((marks) => marks.includes(word)))) return false;
    if (!artHasOwnNumber || DONE_TO_A_COPY.test(word)) return true;
    return known.some((marks) => marks.includes(word)) || (!(listed && row.number) && want.marks.includes(word));
  };
  return ({ marks, edition }) => {
    // Elsewhere an edition is a special version: a game's "Limited Edition" is not "Standard".
    const telling = (edition && !artHasOwnNumber ? [...marks, edition] : marks).filter(tells);
    return telling.length > 1 ? telling.filter((word) => word !== 'stamp') : telling;
  };
}

/** What a row says of its copy, by its words or by its source's silence, and what the variant asks of it. */
function sidesOf(row: Listing, want: Treatment, target: Target): [has: Treatment, wanted: Treatment] {
  const stated = treatmentOf(row);
  const telling = tellingMarks(row, want, target);
  // Marketplaces name every first-edition and shadowless Pokémon card, and call the others just "Holofoil".
  const edition = stated.edition ?? (row.plain && target.card.category === 'pokemon' ? 'unlimited' : undefined);
  // Where a printing has a first edition, its other variants are not first editions.
  const isLater = edition === 'first' && target.variants.some((text) => readTreatment(text).edition === 'first');
  return [
    { finish: finishOf(row, want, target), edition, marks: telling(stated) },
    { finish: want.finish, edition: want.edition ?? (isLater ? 'unlimited' : undefined), marks: telling(want) },
  ];
}

function compareMarks(has: Treatment, wanted: Treatment): Likeness {
  if (has.marks.some((word) => !wanted.marks.includes(word)))
    return wanted.finish || wanted.marks.length > 0 ? 'other' : 'more';
  const unsaid = wanted.marks.filter((word) => !has.marks.includes(word));
  if (unsaid.length === 0) return 'same';
  // Sellers do not know the catalogue's count in "Alternate Art 4".
  const onlyCount = unsaid.every((word) => /^\d{1,2}$/.test(word));
  return onlyCount || (!has.finish && has.marks.length === 0) ? 'less' : 'other';
}

function compare(has: Treatment, wanted: Treatment): Likeness {
  if (has.edition && wanted.edition && has.edition !== wanted.edition) return 'other';
  if (has.finish && wanted.finish && has.finish !== wanted.finish) return 'other';
  const marks = compareMarks(has, wanted);
  // "Holofoil" is all that sellers call an "Unlimited Holo".
  const goesUnsaid = wanted.edition === 'unlimited' && wanted.finish;
  const unsaid = (wanted.finish && !has.finish) || (wanted.edition && !has.edition && !goesUnsaid);
  return marks === 'same' && unsaid ? 'less' : marks;
}

function judgeTreatment(row: Listing, target: Target, want: Treatment): Verdict {
  const [has, wanted] = sidesOf(row, want, target);
  if (isBlank(treatmentOf(row)) && !row.plain) return 'uncertain';
  const likeness = compare(has, wanted);
  if (likeness === 'other') return null;
  if (likeness === 'same') return 'certain';

  const others = target.variants.map(readTreatment).filter((other) => JSON.stringify(other) !== JSON.stringify(want));
  const rivals = others.map((other) => compare(...sidesOf(row, other, target)));
  const isSetApart = likeness === 'more' || want.edition === 'first' || wanted.marks.length > 0;
  if (isSetApart && rivals.includes('same')) return null;
  const isListed = others.length < target.variants.length;
  return certainIf(likeness === 'less' && isListed && rivals.every((rival) => rival === 'other'));
}

/** Whether a row is the variant that the collector named. It is uncertain where it could as well be another. */
export function judgeVariant(row: Listing, target: Target, variant: string): Verdict {
  const { category, rarity } = target.card;
  const askedRarity = category === 'yugioh' ? rarityIn(variant) : '';
  const ownRarity = askedRarity && (rarityOf(row, category) || rarity);
  if (ownRarity && !raritiesAgree(ownRarity, askedRarity)) return null;

  const want = readTreatment(variant);
  if (!isBlank(want)) return judgeTreatment(row, target, want);
  return certainIf(!!ownRarity || foldText(row.variant ?? '') === foldText(variant));
}
