import { PING_RULES, type IsoTime } from '@card-show/core';

import { useTimeLeft } from '../../hooks/useTimeLeft';
import { formatCountdown } from '../../lib/format';

/** The text of a ping's time left, such as "14:05". */
export function Countdown({ until }: { until: IsoTime }): string {
  return formatCountdown(Math.min(useTimeLeft(until), PING_RULES.lifetimeMs));
}
