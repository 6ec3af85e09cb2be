import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NATIVE_DRIVER, useReducedMotion } from '../../../lib/useReducedMotion';
import { space } from '../../../theme';

/** Springs in over the top of the screen, above the lists and their buttons. Taps beside its children pass through. */
export function DropIn({ children }: { children: ReactNode }): ReactElement {
  const top = useSafeAreaInsets().top + space.xs;
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(still ? 0 : -space.xxl));
  useEffect(() => {
    const drop = Animated.spring(offset, { toValue: 0, damping: 14, stiffness: 240, useNativeDriver: NATIVE_DRIVER });
    drop.start();
    return () => drop.stop();
  }, [offset]);
  return <Animated.View style={[styles.lane, { top, transform: [{ translateY: offset }] }]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
});
