import type { AskTerms, IncomingPing, Match, OfferedCopy, TableRef } from '@card-show/core';

import { cardDetails, categoryLabel, gradeLabel, joinFacts } from './cardLabel';
import { formatMoney } from './format';
import { i18n } from './i18n';

type AskedCard = Pick<IncomingPing, 'card' | 'anyPrinting'>;

export const anyPrintingLabel = ({ category }: AskedCard['card']): string =>
  i18n.t(category === 'sports' ? 'pings:ask.anyCard' : 'pings:ask.anyPrinting');

/** Which printing is asked for: "Base Set · 4/102 · Rare · English", or "Any printing · Pokémon". */
export const askDetails = ({ card, anyPrinting }: AskedCard): string =>
  anyPrinting
    ? joinFacts(
        card.category === 'comics' && cardDetails({ number: card.number }),
        anyPrintingLabel(card),
        categoryLabel(card.category),
        card.language !== 'en' && cardDetails({ language: card.language }),
      )
    : cardDetails(card);

/** "4 copies · PSA 10 · 1st Edition", or nothing when any one raw copy will do. */
export const wishLabel = ({ qty = 1, grade, minGrade, rawOrGraded, variant, condition }: Partial<AskTerms>): string =>
  joinFacts(
    qty > 1 && i18n.t('pings:ask.copies', { count: qty }),
    grade && gradeLabel(grade),
    !!minGrade && i18n.t('pings:ask.minGrade', { minGrade }),
    rawOrGraded && i18n.t('pings:ask.rawOrGraded'),
    variant,
    condition,
  );

/** What sets a copy apart. Its name and printing are worth the room only where the ask does not say the same. */
export function copyLabel(copy: OfferedCopy, { card, anyPrinting }: AskedCard): string {
  const printing = anyPrinting ? cardDetails(copy) : copy.set !== card.set && copy.set;
  return joinFacts(copy.name !== card.name && copy.name, printing, wishLabel({ ...copy, qty: 1 }));
}

/** How far some copies go toward an ask for several: "2 of the 4 wanted". */
export const shareLabel = (qty: number, wanted = 1): string =>
  wanted > 1 ? i18n.t(qty < wanted ? 'pings:ask.some' : 'pings:ask.all', { qty, wanted }) : '';

/** The badge in one line. Certain rows come first, so the first row says whether there is any. */
export const badgeLabel = ({ qty, rows }: Match): string =>
  joinFacts(i18n.t('vendor:inStock', { qty }), rows[0]?.uncertain && i18n.t('vendor:checkVariant'));

export function priceLabel(price: number | null, currency: string, qty = 1): string {
  if (price === null) return i18n.t('pings:answer.noPrice');
  const amount = formatMoney(price, currency);
  return qty > 1 ? i18n.t('pings:ask.each', { price: amount }) : amount;
}

export const tableLabel = (table: TableRef | null): string =>
  table ? i18n.t('pings:answer.table', table) : i18n.t('pings:answer.noTable');
