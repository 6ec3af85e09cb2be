import type { XpReason } from '@card-show/core';

import type { IconName } from '../../../components/ui';
import { formatCount } from '../../../lib/format';
import { i18n } from '../../../lib/i18n';

export const REASON_ICONS: Record<XpReason, IconName> = {
  attendance: 'ticket-outline',
  answeredPing: 'radio-outline',
  goodRating: 'star-outline',
};

/** "+20 XP" or "−20 XP". */
export const signedXp = (amount: number): string =>
  i18n.t(amount < 0 ? 'xp:lost' : 'xp:gained', { xp: formatCount(Math.abs(amount)) });

/** Only a lowered rating takes XP away. */
export const reasonFor = ({ reason, amount }: { reason: XpReason; amount: number }): string =>
  i18n.t(`xp:reasons.${amount < 0 ? 'ratingLowered' : reason}`);
