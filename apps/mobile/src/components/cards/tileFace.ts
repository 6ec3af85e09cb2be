import type { Card } from '@card-show/core';

/** Whatever is known of a printing. A vendor's stock row may not even say its game. */
export type TileCard = Partial<Pick<Card, 'category' | 'number' | 'rarity'>> & { variants?: string[] };

export interface TileFace {
  number: string | null;
  foil: 'plain' | 'rainbow' | null;
  alternateArt: boolean;
  firstEdition: boolean;
}

/** As many characters as fit across the smallest tile. */
const NUMBER_LENGTH = 4;

const NOT_FOIL = /\bnon[- ]?(foil|holo)/i;
const FOIL = /foil|holo|fractor|prizm|chrome|etched/i;
const RAINBOW = /rainbow/i;
const ALTERNATE_ART =
  /\b(alt(ernate)?|full|extended)[- ]art|illustration rare|showcase|borderless|enchanted|overnumbered|manga|\b(S?AR|CHR|CSR)\b/i;
const FIRST_EDITION = /\b(1st|first) ed/i;

/** In these games a rarity says how the card looks. */
const FOIL_RARITIES: Partial<Record<Card['category'], RegExp>> = {
  yugioh: /(super|ultra|secret|ultimate|parallel|starlight|ghost|gold|platinum|collector's) rare/i,
};
const ART_RARITIES: typeof FOIL_RARITIES = { pokemon: /(secret|hyper) rare/i };

/** The part that tells a card from the others in its set: "OP01-120" is 120, and "LOB-EN001" is 001. */
function shortNumber(number: string): string | null {
  const own = number
    .replace(/^#|\s*\/.*$/g, '')
    .replace(/^.*-[A-Z]{2}(?=\d{3}$)/, '')
    .replace(/^.*[- ]/, '');
  return [own, ...(own.match(/\d+/g) ?? []).reverse()].find((part) => part && part.length <= NUMBER_LENGTH) ?? null;
}

/** An ask for any printing has no number or signs of its own, until a `copy` is offered for it. */
export const askedCard = (
  { card, anyPrinting }: { card: TileCard; anyPrinting?: boolean },
  copy?: TileCard | null,
): TileCard => (anyPrinting ? { category: card.category, number: copy?.number } : card);

/** With no variant stated, a printing that comes in only one is drawn as that one. */
export function tileFace({ category, number, rarity, variants }: TileCard, variant?: string | null): TileFace {
  const stated = variant ?? (variants?.length === 1 ? variants[0] : '') ?? '';
  const words = `${stated} ${rarity ?? ''}`;
  const byRarity = (rarities: typeof FOIL_RARITIES): boolean => !!(category && rarities[category]?.test(words));
  const isFoil = !NOT_FOIL.test(stated) && (FOIL.test(words) || byRarity(FOIL_RARITIES));
  return {
    number: number ? shortNumber(number) : null,
    foil: RAINBOW.test(words) ? 'rainbow' : isFoil ? 'plain' : null,
    alternateArt: ALTERNATE_ART.test(words) || byRarity(ART_RARITIES),
    firstEdition: FIRST_EDITION.test(words),
  };
}
