import { automaticPrice, type AutoAnswer } from '@card-show/core';

import { joinFacts } from '../../../lib/cardLabel';
import { formatCount } from '../../../lib/format';
import { i18n } from '../../../lib/i18n';
import { priced, type HeldList } from '../../../store/inventory/selectors';

const REASONS = ['atHome', 'unpriced', 'overCeiling'] as const;

const t = i18n.getFixedT(null, 'offers', 'auto');

/** How many copies the switch covers when it is on, and why not the rest. */
export function describeCoverage(lists: HeldList[], choices: AutoAnswer): { covered: string; leftOut: string } {
  const settings = { ...choices, on: true };
  const copies = { total: 0, covered: 0, atHome: 0, unpriced: 0, overCeiling: 0 };
  for (const list of lists) {
    for (const stored of list.items) {
      const item = priced(stored, list);
      copies.total += item.qty;
      if (!list.atShow) copies.atHome += item.qty;
      else if (automaticPrice(settings, item) !== undefined) copies.covered += item.qty;
      else copies[item.price === null ? 'unpriced' : 'overCeiling'] += item.qty;
    }
  }
  return {
    covered: t('covers', {
      count: copies.total,
      total: formatCount(copies.total),
      covered: formatCount(copies.covered),
    }),
    leftOut: joinFacts(
      ...REASONS.map((reason) => copies[reason] > 0 && t(reason, { copies: formatCount(copies[reason]) })),
    ),
  };
}
