import { useMemo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { Icon, Text, type IconName } from '../../../components/ui';
import { colors, radii, shadows, space, tones, type Tone } from '../../../theme';
import type { CameraRig } from './CameraRig';
import type { PlacedTable, ScreenPoint, Size } from './geometry';

/** A table that stands out from the rest. */
export interface Mark {
  table: PlacedTable;
  /** Or a stop's number. */
  icon: IconName | number;
  tone: Tone;
  spoken: string;
}

const TAG_BOX = { width: 160, height: 48 };
const PIN_BOX = { width: 280, height: 176 };
const HALO = 64;

function StopNumber({ number }: { number: number }): ReactElement {
  return (
    <View style={styles.number}>
      <Text size="fine" medium centered tone="white" maxFontSizeMultiplier={1.3}>
        {number}
      </Text>
    </View>
  );
}

interface TagProps {
  mark: Mark;
  at: ScreenPoint;
  marker: Size;
  /** Leaves out the label. */
  crowded: boolean;
}

/** A tag in place of the table's marker, readable at any zoom. */
export function MarkTag({ mark, at, marker, crowded }: TagProps): ReactElement {
  const { table, icon, tone, spoken } = mark;
  return (
    <View style={[styles.box, TAG_BOX, { left: at.x - TAG_BOX.width / 2, top: at.y - TAG_BOX.height / 2 }]}>
      <View
        accessible
        role="img"
        aria-label={spoken}
        style={[
          styles.tag,
          { backgroundColor: tones[tone].ground, borderColor: tones[tone].mark },
          { minWidth: marker.width, minHeight: marker.height },
          crowded && styles.bare,
        ]}
      >
        {typeof icon === 'number' ? <StopNumber number={icon} /> : <Icon name={icon} size={14} tone={tone} />}
        {!crowded && (
          <Text size="fine" medium tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {table.label}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A halo on the table, and its label in large type above. It follows the camera and never changes size. */
export function Pin({ mark, rig, plan }: { mark: Mark; rig: CameraRig; plan: Size }): ReactElement {
  const { table, icon, tone, spoken } = mark;
  const [across, down] = [table.x * plan.width, table.y * plan.height];
  const transform = useMemo(
    () => [
      { translateX: Animated.add(rig.left, Animated.multiply(rig.zoom, across)) },
      { translateY: Animated.add(rig.top, Animated.multiply(rig.zoom, down)) },
    ],
    [rig, across, down],
  );
  const ground = { backgroundColor: tone === 'neutral' ? colors.navy : tones[tone].text };
  return (
    <Animated.View style={[styles.box, styles.pin, { transform }]}>
      <View accessible role="img" aria-label={spoken} style={[styles.halo, { borderColor: tones[tone].mark }]}>
        <View style={[styles.glow, { backgroundColor: tones[tone].mark }]} />
        <View style={[styles.dot, ground]} />
      </View>
      <View aria-hidden style={styles.callout}>
        <View style={[styles.flag, ground]}>
          {typeof icon === 'number' ? <StopNumber number={icon} /> : <Icon name={icon} tone="white" />}
          <Text size="title" tone="white" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {table.label}
          </Text>
        </View>
        <View style={[styles.stem, ground]} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  number: { minWidth: 20, padding: 2, borderRadius: radii.control - 2, backgroundColor: colors.navy },
  bare: { paddingHorizontal: 0, paddingVertical: 0 },
  pin: { ...PIN_BOX, left: -PIN_BOX.width / 2, top: -PIN_BOX.height / 2 },
  halo: {
    width: HALO,
    height: HALO,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.pill,
  },
  glow: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.25 },
  dot: { width: 30, height: 30, borderWidth: 4, borderColor: colors.white, borderRadius: radii.pill },
  callout: { position: 'absolute', left: 0, right: 0, bottom: PIN_BOX.height / 2 + 10, alignItems: 'center' },
  flag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radii.panel,
    boxShadow: shadows.floating,
  },
  stem: { width: 4, height: 20, marginTop: -2 },
});
