import { HOUR, MINUTE, RATING_RULES, type Deal } from '@card-show/core';

import { formatMoney } from '../../../lib/format';
import { i18n } from '../../../lib/i18n';

/** What has become of the vendor's answer since the collector accepted it, if anything has. */
export function describeOffer({ role, price, offer, sale, show }: Deal): string | undefined {
  // A vendor who has sold the card withdraws it as a matter of course.
  if (!offer.available) return sale ? undefined : i18n.t(`deals:offer.withdrawn.${role}`);
  if (offer.price === price) return undefined;
  if (offer.price === null) return i18n.t(`deals:offer.unpriced.${role}`);
  return i18n.t(`deals:offer.repriced.${role}`, { price: formatMoney(offer.price, show.currency) });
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

export const describeStock = ({ sale }: Deal): string =>
  i18n.t(sale?.stockLowered ? 'deals:sale.lowered' : 'deals:sale.unmatched');
