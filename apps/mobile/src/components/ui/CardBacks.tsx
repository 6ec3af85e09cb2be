import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { NATIVE_DRIVER, useReducedMotion } from '../../lib/useReducedMotion';
import { colors, radii, space } from '../../theme';
import { Panel } from './Panel';

/** The loading state: face-down panels in the shape of what is coming. */
export function CardBacks({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useTranslation();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (still) return;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: NATIVE_DRIVER });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={[styles.stack, { opacity }]}>
      {Array.from({ length: count }, (_, index) => (
        <Panel key={index}>
          <View style={[styles.bar, styles.title]} />
          <View style={[styles.bar, styles.detail]} />
        </Panel>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  bar: { borderRadius: radii.control, backgroundColor: colors.field },
  title: { width: '60%', height: 18 },
  detail: { width: '85%', height: 14 },
});
