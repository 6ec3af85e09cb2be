import { PING_RULES, type IsoTime } from '@card-show/core';
import { useTranslation } from 'react-i18next';

import { useTimeLeft } from '../../../hooks/useTimeLeft';
import { formatCountdown } from '../../../lib/format';

/** The text of a ping's time left: "14:05", or when `worded` "14:05 left". */
export function Countdown({ until, worded }: { until: IsoTime; worded?: boolean }): string {
  const { t } = useTranslation('pings');
  const time = formatCountdown(Math.min(useTimeLeft(until), PING_RULES.lifetimeMs));
  return worded ? t('mine.left', { time }) : time;
}
