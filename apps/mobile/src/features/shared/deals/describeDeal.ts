import { HOUR, MINUTE, RATING_RULES, type Deal } from '@card-show/core';

import { cardTitle, joinFacts } from '../../../lib/cardLabel';
import { formatMoney } from '../../../lib/format';
import { i18n } from '../../../lib/i18n';
import { wishLabel } from '../../../lib/pingLabel';

/** What has become of the vendor's answer since the collector accepted it, if anything has. */
export function describeOffer({ role, price, offer, lines, takenBack, pingClosed, show }: Deal): string | undefined {
  if (takenBack) return i18n.t(`deals:takenBack.${role}`);
  if (lines.some((line) => line.offer.sold)) return undefined;
  const ended = !offer.available && lines[0]?.offer.ended;
  // Every vendor leaves in the end, which matters only to a collector who may still be walking there.
  if (ended === 'vendorLeft') return role === 'vendor' || pingClosed ? undefined : i18n.t('deals:offer.vendorLeft');
  if (ended) return i18n.t(`deals:offer.${ended}.${role}`);
  if (offer.price === price) return undefined;
  if (offer.price === null) return i18n.t(`deals:offer.unpriced.${role}`);
  return i18n.t(`deals:offer.repriced.${role}`, { price: formatMoney(offer.price, show.currency) });
}

export const describeCards = ({ lines }: Deal): string => lines.map(({ card }) => cardTitle(card)).join(', ');

/** How it went. The other side's word is marked as theirs, unless it is a recorded sale. */
export function describeOutcome({ outcome, role, show }: Deal): string | undefined {
  if (!outcome) return undefined;
  const { kind, by, price } = outcome;
  const speaker = kind === 'sold' && by === 'vendor' ? role : by;
  const word =
    price === null
      ? i18n.t(`deals:outcome.${speaker}.${kind}`)
      : i18n.t(`deals:outcome.${speaker}.soldFor`, { price: formatMoney(price, show.currency) });
  return speaker === role ? word : i18n.t('deals:outcome.theirs', { word });
}

/** Rounded down, so that it never promises time that isn't there. */
const roughly = (ms: number): string =>
  ms >= HOUR
    ? i18n.t('deals:time.hours', { count: Math.floor(ms / HOUR) })
    : i18n.t('deals:time.minutes', { count: Math.max(1, Math.floor(ms / MINUTE)) });

export interface RatingWindow {
  open: boolean;
  /** Left out while a first rating is not pressing. */
  words?: string;
}

export function describeWindow({ stars, open }: Deal['given'], msLeft: number): RatingWindow {
  if (!open || msLeft <= 0) return { open: false, words: i18n.t(stars ? 'deals:time.locked' : 'deals:time.missed') };
  if (stars)
    return { open, words: i18n.t('deals:time.toChange', { time: roughly(Math.min(msLeft, RATING_RULES.editMs)) }) };
  return msLeft < RATING_RULES.afterShowMs
    ? { open, words: i18n.t('deals:time.toRate', { time: roughly(msLeft) }) }
    : { open };
}

/** Names the copies that a sale lowered. */
export function describeStock({ sale, lines }: Deal): string {
  if (!sale?.stockLowered) return i18n.t('deals:sale.unmatched');
  const sold = lines.filter(({ offer }) => offer.sold);
  const qty = sold.reduce((sum, { offer }) => sum + offer.qty, 0);
  const copies = sold.map(({ card, offer: { copy } }) => joinFacts(cardTitle(copy ?? card), copy && wishLabel(copy)));
  return i18n.t('deals:sale.lowered', { qty, copies: copies.join(', ') });
}
