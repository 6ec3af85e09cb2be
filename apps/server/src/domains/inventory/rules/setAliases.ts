import type { Category } from '@card-show/core';

export interface Umbrella {
  name: RegExp;
  sets: RegExp;
  /** What the catalogue puts after the printed number of these cards. */
  numberSuffix?: string;
}

const SET_PROMOS = /^(?!grand prix|pro tour|media|30th).* promos$/i;

/** A marketplace's names for cards from many of the catalogue's sets. The first that fits is meant. */
export const UMBRELLAS: Partial<Record<Category, Umbrella[]>> = {
  pokemon: [{ name: /^mcdonald'?s\b/i, sets: /^McDonald's Collection/ }],
  mtg: [
    { name: /^pre-?release\b/i, sets: SET_PROMOS, numberSuffix: 's' },
    { name: /^promo pack\b/i, sets: SET_PROMOS, numberSuffix: 'p' },
    { name: /^secret lair series$/i, sets: /^Secret Lair/ },
    { name: /^fnm promos$/i, sets: /^Friday Night Magic/ },
    { name: /^judge promos$/i, sets: /^Judge Gift Cards/ },
    { name: /^wpn\b/i, sets: /^(?:Wizards Play Network|Gateway)/ },
    { name: /^magic player rewards$/i, sets: /^Magic Player Rewards/ },
    { name: /^duel decks:? anthology$/i, sets: /^Duel Decks Anthology/ },
    { name: /^30th anniversary promos$/i, sets: /^30th Anniversary .* Promos$/ },
    { name: /^(?:buy-a-box|game day|launch party|gift boxes|league|open house|unique)\b.*promos$/i, sets: SET_PROMOS },
  ],
};
