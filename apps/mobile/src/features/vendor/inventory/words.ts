import { formatCount } from '../../../lib/format';

/** The options for a plural string, which shows its number as `shown`, with thousands marks. */
export const counted = (count: number): { count: number; shown: string } => ({ count, shown: formatCount(count) });
