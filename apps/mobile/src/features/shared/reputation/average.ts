import { formatCount } from '../../../lib/format';
import { i18n } from '../../../lib/i18n';

const oneDecimal = new Intl.NumberFormat(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

export const formatAverage = (stars: number): string => oneDecimal.format(stars);

/** "12 people", "1 rating" or "3 shows". */
export const counted = (what: 'people' | 'ratings' | 'shows', count: number): string =>
  i18n.t(`xp:reputation.${what}`, { count, number: formatCount(count) });
