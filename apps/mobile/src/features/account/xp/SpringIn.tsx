import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { NATIVE_DRIVER, useReducedMotion } from '../../../lib/useReducedMotion';

/** Grows to its size with a bounce. Taps beside its children pass through. */
export function SpringIn({ children }: { children: ReactNode }): ReactElement {
  const still = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(still ? 1 : 0.8));
  useEffect(() => {
    const grow = Animated.spring(scale, { toValue: 1, damping: 14, stiffness: 240, useNativeDriver: NATIVE_DRIVER });
    grow.start();
    return () => grow.stop();
  }, [scale]);
  return <Animated.View style={[styles.row, { transform: [{ scale }] }]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ row: { alignSelf: 'stretch', alignItems: 'center', pointerEvents: 'box-none' } });
