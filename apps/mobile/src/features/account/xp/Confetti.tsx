import { SECOND } from '@card-show/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import { NATIVE_DRIVER } from '../../../lib/useReducedMotion';
import { colors, space, tones } from '../../../theme';

const FALL_MS = 1.8 * SECOND;
const CARD_FACES = [colors.mark, tones.caution.mark, colors.navySoft, tones.good.mark];
const COUNT = 20;

// Multiples of the golden ratio scatter evenly, with no randomness to differ between renders.
const CARDS = Array.from({ length: COUNT }, (_, at) => {
  const scatter = (at * 0.618) % 1;
  return {
    left: `${(100 * (at + 0.5)) / COUNT}%` as const,
    backgroundColor: CARD_FACES[at % CARD_FACES.length],
    fall: 160 + 240 * scatter,
    turn: `${(at % 2 ? 1 : -1) * (180 + 360 * scatter)}deg`,
  };
});

/** Small cards that tumble once from the top of the screen. They take no taps. */
export function Confetti(): ReactElement {
  const [time] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const easing = Easing.out(Easing.quad);
    const fall = Animated.timing(time, { toValue: 1, duration: FALL_MS, easing, useNativeDriver: NATIVE_DRIVER });
    fall.start();
    return () => fall.stop();
  }, [time]);

  const opacity = time.interpolate({ inputRange: [0, 0.8, 1], outputRange: [1, 1, 0] });
  return (
    <View aria-hidden testID="confetti" style={styles.sky}>
      {CARDS.map(({ fall, turn, ...look }) => {
        const translateY = time.interpolate({ inputRange: [0, 1], outputRange: [0, fall] });
        const rotate = time.interpolate({ inputRange: [0, 1], outputRange: ['0deg', turn] });
        return (
          <Animated.View
            key={look.left}
            style={[styles.card, look, { opacity, transform: [{ translateY }, { rotate }] }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  card: { position: 'absolute', top: space.xl, width: space.sm, height: space.md, borderRadius: 2 },
});
