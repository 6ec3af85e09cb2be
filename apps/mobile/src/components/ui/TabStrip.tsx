import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';

import { useReducedMotion } from '../../lib/useReducedMotion';
import { colors, PRESSED_OPACITY, sizes, space } from '../../theme';
import { CountBadge, labelWithCount } from './CountBadge';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<K> {
  tabs: readonly { key: K; label: string; count?: number }[];
  value: K;
  onChange: (key: K) => void;
}

/** How much of the tab before the chosen one stays in view, to show that the strip scrolls. */
const PEEK = 96;

/** Tabs within a screen, from edge to edge. The counts of tabs beyond the right edge are shown at that edge. */
export function TabStrip<K extends string>({ tabs, value, onChange }: Props<K>): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const [frames, setFrames] = useState<Partial<Record<K, LayoutRectangle>>>({});
  const [width, setWidth] = useState(Infinity);
  const [scrolled, setScrolled] = useState(0);
  const animated = !useReducedMotion();
  const offset = frames[value]?.x ?? 0;
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, offset - PEEK), animated });
  }, [offset, width, animated]);

  const isBeyond = (frame?: LayoutRectangle): boolean => !!frame && frame.x + frame.width > scrolled + width;
  const unseen = tabs.reduce((sum, { key, count = 0 }) => sum + (isBeyond(frames[key]) ? count : 0), 0);

  return (
    <View style={styles.strip} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.x)}
      >
        <View role="tablist" style={styles.tabs}>
          {tabs.map(({ key, label, count }) => (
            <Tappable
              key={key}
              role="tab"
              aria-label={labelWithCount(label, count)}
              aria-selected={key === value}
              onPress={() => onChange(key)}
              onLayout={({ nativeEvent: { layout } }) => setFrames((known) => ({ ...known, [key]: layout }))}
              style={({ pressed }) => [styles.tab, key === value && styles.chosen, pressed && styles.pressed]}
            >
              <Text medium size="detail" tone={key === value ? 'accent' : 'soft'}>
                {label}
              </Text>
              <CountBadge count={count} />
            </Tappable>
          ))}
        </View>
      </ScrollView>
      {unseen > 0 && (
        <View style={styles.edge}>
          <IconButton
            icon="chevron-forward"
            tone="soft"
            label={t('moreTabs')}
            count={unseen}
            onPress={() => scroller.current?.scrollToEnd({ animated })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.line },
  edge: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingRight: space.sm,
    backgroundColor: colors.page,
  },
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
