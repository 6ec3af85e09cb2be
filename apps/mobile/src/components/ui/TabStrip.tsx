import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '../../lib/useReducedMotion';
import { colors, PRESSED_OPACITY, sizes, space } from '../../theme';
import { CountBadge, labelWithCount } from './CountBadge';
import { Text } from './Text';

interface Props<K> {
  tabs: readonly { key: K; label: string; count?: number }[];
  value: K;
  onChange: (key: K) => void;
}

/** How much of the tab before the chosen one stays in view, to show that the strip scrolls. */
const PEEK = 96;

/** Tabs within a screen, from edge to edge. */
export function TabStrip<K extends string>({ tabs, value, onChange }: Props<K>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<K, number>>>({});
  const animated = !useReducedMotion();
  const offset = offsets[value] ?? 0;
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, offset - PEEK), animated });
  }, [offset, animated]);

  return (
    <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ key, label, count }) => (
          <Pressable
            key={key}
            role="tab"
            aria-label={labelWithCount(label, count)}
            aria-selected={key === value}
            onPress={() => onChange(key)}
            onLayout={({ nativeEvent: { layout } }) => setOffsets((known) => ({ ...known, [key]: layout.x }))}
            style={({ pressed }) => [styles.tab, key === value && styles.chosen, pressed && styles.pressed]}
          >
            <Text medium size="detail" tone={key === value ? 'accent' : 'soft'}>
              {label}
            </Text>
            <CountBadge count={count} />
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.line },
  tabs: { flexDirection: 'row', paddingHorizontal: space.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  chosen: { borderBottomColor: colors.mark },
  pressed: { opacity: PRESSED_OPACITY },
});
