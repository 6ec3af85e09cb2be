import { SECOND, type ServerEvents } from '@card-show/core';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Icon, InLane, Inline, Text } from '../../../components/ui';
import { useOnAction } from '../../../hooks/store';
import { joinFacts } from '../../../lib/cardLabel';
import { serverEvent } from '../../../store/actions';
import { radii, space, tones } from '../../../theme';
import { SpringIn } from './SpringIn';
import { reasonFor, signedXp } from './words';

type Change = ServerEvents['xp:changed'];

const SHOWN_MS = 3 * SECOND;

/** Awards of one kind that come while the pill is up add together. */
const merge = (shown: Change | undefined, next: Change): Change =>
  shown?.reason === next.reason && shown.amount * next.amount > 0
    ? { ...next, amount: shown.amount + next.amount }
    : next;

/** "+20 XP", as it happens. It is not a toast, which would push out the "has it" toast that comes with the same answer. */
export function XpPill(): ReactElement | null {
  const [change, setChange] = useState<Change>();
  useOnAction(serverEvent('xp:changed'), ({ payload }) => {
    setChange((shown) => merge(shown, payload));
    AccessibilityInfo.announceForAccessibility(joinFacts(signedXp(payload.amount), reasonFor(payload)));
  });
  useEffect(() => {
    const timer = change && setTimeout(() => setChange(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [change]);

  if (!change) return null;
  const tone = change.amount < 0 ? 'caution' : 'good';
  return (
    <InLane kind="xp">
      <SpringIn key={change.xp}>
        <Inline role="status" testID="xp-pill" style={[styles.pill, { backgroundColor: tones[tone].ground }]}>
          <Icon name={change.amount < 0 ? 'trending-down' : 'sparkles'} size={16} tone={tone} />
          <Text medium size="detail" tone={tone} maxFontSizeMultiplier={1.5}>
            {`${signedXp(change.amount)} `}
            <Text size="detail" tone={tone} maxFontSizeMultiplier={1.5}>
              {reasonFor(change)}
            </Text>
          </Text>
        </Inline>
      </SpringIn>
    </InLane>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.sheet,
    pointerEvents: 'none',
  },
});
