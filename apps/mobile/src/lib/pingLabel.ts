import type { IncomingPing, Match, OfferedCopy, TableRef } from '@card-show/core';

import { gradeLabel, joinFacts } from './cardLabel';
import { formatMoney } from './format';
import { i18n } from './i18n';

/** "PSA 10 · 1st Edition", or nothing when any copy will do. */
export const wishLabel = ({
  grade,
  variant,
  condition,
}: Pick<IncomingPing, 'grade' | 'variant' | 'condition'>): string =>
  joinFacts(grade && gradeLabel(grade), variant, condition);

/** What sets a copy apart. Its name and set are worth the room only where the vendor's file words them differently. */
export const copyLabel = (copy: OfferedCopy, card: Pick<IncomingPing['card'], 'name' | 'set'>): string =>
  joinFacts(copy.name !== card.name && copy.name, copy.set !== card.set && copy.set, wishLabel(copy));

/** The badge in one line. Certain rows come first, so the first row says whether there is any. */
export const badgeLabel = ({ qty, rows }: Match): string =>
  joinFacts(i18n.t('vendor:inStock', { qty }), rows[0]?.uncertain && i18n.t('vendor:checkVariant'));

export const priceLabel = (price: number | null, currency: string): string =>
  price === null ? i18n.t('pings:answer.noPrice') : formatMoney(price, currency);

export const tableLabel = (table: TableRef | null): string =>
  table ? i18n.t('pings:answer.table', table) : i18n.t('pings:answer.noTable');
