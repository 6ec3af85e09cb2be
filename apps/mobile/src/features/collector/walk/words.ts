import { copiesStillWanted, countCards, totalOf, type Stop, type WantOffer } from '@card-show/core';

import { formatMoney } from '../../../lib/format';
import { i18n } from '../../../lib/i18n';
import { linesToGet, sortByOffers, type Hall } from '../../../store/walk/plan';
import type { CurrentStop } from '../../../store/walk/slice';
import type { Tone } from '../../../theme';

type Lines = Pick<WantOffer, 'price' | 'qty'>[];

/** "18 of your 25 cards are here". */
export function hereLine(hall: Hall): string {
  const { here, notHere } = sortByOffers(hall);
  const total = here + notHere;
  if (here === 0) return i18n.t(hall.wants.every(copiesStillWanted) ? 'walk:noneHere' : 'walk:restNotHere');
  return total === 1 ? i18n.t('walk:onlyCardHere') : i18n.t('walk:here', { count: here, total });
}

export const cardsLine = (lines: Lines): string => i18n.t('walk:cards', { count: countCards(lines) });

/** "$12.50", or "$12.50 + 2 to ask". */
export function totalLine(lines: Lines, currency: string): string {
  const { total, unpriced } = totalOf(lines);
  const amount = formatMoney(total, currency);
  if (unpriced === 0) return amount;
  return unpriced === lines.length
    ? i18n.t('walk:ask')
    : i18n.t('walk:andUnpriced', { total: amount, count: unpriced });
}

/** "table B12", or the business of a vendor who has none. */
export const placeOf = ({ table, lines }: Stop<WantOffer>): string =>
  table ? i18n.t('walk:table', table) : lines[0].businessName;

/** "Next: table B12, 4 cards". */
export function nextLine(stop: CurrentStop): string {
  const lines = linesToGet(stop);
  return i18n.t(lines.length > 0 ? 'walk:stop.next' : 'walk:stop.nothingLeft', {
    place: placeOf(stop),
    cards: cardsLine(lines),
  });
}

/** Whether the vendor knows. */
export function describeTelling(stop: CurrentStop, online: boolean): { subline?: string; tone: Tone } {
  if (linesToGet(stop).length === 0) return { subline: stop.refusal, tone: 'caution' };
  if (stop.offers) return { subline: i18n.t('walk:stop.told'), tone: 'good' };
  return { subline: i18n.t(online ? 'walk:stop.telling' : 'walk:stop.willTell'), tone: 'caution' };
}
