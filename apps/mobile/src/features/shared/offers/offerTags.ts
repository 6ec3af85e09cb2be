import { DAY, HOUR, shortfallsOf, type Ask, type IsoTime, type Offer } from '@card-show/core';

import type { IconName } from '../../../components/ui';
import { formatClock } from '../../../lib/format';
import { i18n } from '../../../lib/i18n';
import type { Tone } from '../../../theme';

export interface OfferTag {
  label: string;
  tone: Tone;
  icon: IconName;
}

const t = i18n.getFixedT(null, 'offers', 'facts');

/** Who else wants the copy, and for whom it is held. */
export function claimTags(
  { heldUntil, spokenFor, othersComing: count }: Partial<Offer>,
  reader: 'collector' | 'vendor',
): OfferTag[] {
  const tags: OfferTag[] = [];
  if (heldUntil) {
    const label = t(reader === 'collector' ? 'heldForYou' : 'heldUntil', { time: formatClock(heldUntil) });
    tags.push({ label, tone: 'good', icon: 'lock-closed' });
  } else if (spokenFor) tags.push({ label: t('spokenFor'), tone: 'caution', icon: 'lock-closed' });
  if (count)
    tags.push({ label: t('othersComing', { count }), tone: heldUntil ? 'neutral' : 'caution', icon: 'people' });
  return tags;
}

/** How the copy misses the wish. */
export const wishTags = (offer: Parameters<typeof shortfallsOf>[0], ask: Ask): OfferTag[] =>
  shortfallsOf(offer, ask).map((shortfall) => ({
    label: t(shortfall, { condition: ask.condition ?? '' }),
    tone: 'caution',
    icon: 'alert-circle',
  }));

export function listAgeLabel(listedAt: IsoTime, now: number): string {
  const ms = now - Date.parse(listedAt);
  if (ms < HOUR) return t('fromList', { age: t('fresh') });
  const age = ms < DAY ? t('hours', { count: Math.floor(ms / HOUR) }) : t('days', { count: Math.floor(ms / DAY) });
  return t('fromList', { age });
}
