import type { TableRef } from '@card-show/core';

import { joinFacts } from '../../../lib/cardLabel';
import { i18n } from '../../../lib/i18n';
import type { Tone } from '../../../theme';

export interface BoothState {
  online: boolean;
  tables: TableRef[];
  /** The list has been fetched, so that an empty one means no pings. */
  fetched: boolean;
  /** Pings with no answer yet, and those of them in stock. */
  toAnswer: number;
  inStock: number;
  paused: boolean;
}

const TABLES_NAMED = 2;

const t = i18n.getFixedT(null, 'vendor', 'header');

/** Answers "am I getting pings?" */
export function describeBooth(booth: BoothState): { headline: string; subline: string; tone: Tone } {
  const { online, tables, fetched, toAnswer, inStock, paused } = booth;
  if (!online) return { headline: i18n.t('reconnecting'), subline: t('offline'), tone: 'caution' };
  const labels = tables.slice(0, TABLES_NAMED).map(({ label }) => label);
  const named = labels.join(', ') + (tables.length > TABLES_NAMED ? ` +${tables.length - TABLES_NAMED}` : '');
  return {
    headline: tables.length > 0 ? t('liveAt', { count: tables.length, tables: named }) : t('live'),
    // Short enough for one line, since a second would push the list down.
    subline: joinFacts(
      toAnswer > 0 ? t('toAnswer', { count: toAnswer }) : t(fetched ? 'quiet' : 'fetching'),
      paused ? t('paused') : inStock > 0 && t('inStock', { count: inStock }),
    ),
    tone: 'good',
  };
}
