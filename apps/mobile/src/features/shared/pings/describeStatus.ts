import { isLiveStatus, type SentPing } from '@card-show/core';

import { joinFacts } from '../../../lib/cardLabel';
import { i18n } from '../../../lib/i18n';
import { isConfirmed, type MyPing } from '../../../store/pings/sentSelectors';
import type { Tone } from '../../../theme';

export interface StatusWords {
  headline: string;
  subline?: string;
  tone: Tone;
}

interface Presence {
  vendors: number;
  online: number;
}

const t = i18n.getFixedT(null, 'pings', 'status');

/** Vendors who join late get the ping too. */
const countReached = ({ reached, responses, notCount }: SentPing, presence?: Presence): number =>
  Math.max(reached, presence?.vendors ?? 0, responses.length + notCount);

function describeLive(ping: SentPing, presence: Presence | undefined): StatusWords {
  const { responses, notCount } = ping;
  const count = countReached(ping, presence);
  if (count === 0) return { headline: t('noVendors'), subline: t('noVendorsHint'), tone: 'caution' };
  const subline = joinFacts(t('reached', { count }), presence && t('online', { count: presence.online }));
  if (responses.length > 0) return { headline: t('have', { count: responses.length }), subline, tone: 'good' };
  return notCount < count
    ? { headline: t('waiting'), subline, tone: 'accent' }
    : { headline: t('nobody'), subline, tone: 'caution' };
}

/** Answers "does anybody have it?" `presence` counts the other vendors at the show, where that is known. */
export function describeStatus(ping: MyPing, presence?: Presence): StatusWords {
  if (!isConfirmed(ping)) {
    if (ping.status === 'unsent') return { headline: t('unsent'), subline: t('unsentHint'), tone: 'bad' };
    if (ping.status === 'sending') return { headline: t('sending'), tone: 'accent' };
    return { headline: t('checking'), subline: t('checkingHint'), tone: 'caution' };
  }
  if (isLiveStatus(ping.status)) return describeLive(ping, presence);
  const ending = t(ping.status === 'expired' ? 'expired' : 'closed');
  const reached = t('reached', { count: countReached(ping) });
  return ping.responses.length > 0
    ? { headline: t('had', { count: ping.responses.length }), subline: joinFacts(ending, reached), tone: 'neutral' }
    : { headline: ending, subline: reached, tone: 'neutral' };
}
