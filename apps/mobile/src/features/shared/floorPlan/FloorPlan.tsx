import type { Booth, Floor, PlanPoint, StoredImage } from '@card-show/core';
import { Image } from 'expo-image';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Lane } from '../../../components/ui';
import { usePlanPicture } from '../../../hooks/usePlanPicture';
import { useIsOnScreen } from '../../../lib/useIsOnScreen';
import { useReducedMotion } from '../../../lib/useReducedMotion';
import { colors, radii } from '../../../theme';
import { CameraRig } from './CameraRig';
import { attachDesktopInput } from './desktopInput';
import {
  BLANK_PLAN,
  cameraOn,
  isPlaced,
  stageFor,
  tableAt,
  toPlan,
  wholePlan,
  type PlacedTable,
  type ScreenPoint,
  type Size,
} from './geometry';
import { planGestures } from './gestures';
import { Markers } from './Markers';
import { Pin, type Mark } from './Pins';
import { PlanControls } from './PlanControls';
import { PlanProgress } from './PlanProgress';

export interface PlanTap {
  /** Undefined beyond the plan's edge. */
  point: PlanPoint | undefined;
  table: PlacedTable | undefined;
}

interface Props {
  /** A table that one of its vendors holds is drawn dark. */
  floor: Floor & { vendors: Booth[] };
  /** Large, for the one or two tables that the screen is about. */
  pins?: Mark[];
  marks?: Mark[];
  /** The plan opens centred here, and glides to wherever this moves. */
  focus?: PlacedTable;
  /** Where the centring button leads. Defaults to `focus`. */
  home?: PlacedTable;
  onTap?: (tap: PlanTap) => void;
  /** For placing tables, where two fast taps must not zoom. */
  quickTaps?: boolean;
  /** For a plan that takes a page's spare height. The page's own lane would move it and its controls. */
  hasLane?: boolean;
  style?: StyleProp<ViewStyle>;
}

const NO_MARKS: Mark[] = [];

/** The organizer's picture with the tables drawn over it, or the tables alone. It fills its parent. */
export function FloorPlan({ style, hasLane, ...props }: Props): ReactElement {
  const [viewport, setViewport] = useState<Size>();
  // A screen that is out of the layout measures nothing, and keeps its camera for when it returns.
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0 && layout.height > 0) setViewport({ width: layout.width, height: layout.height });
  };
  return (
    <View testID="floor-plan" style={[styles.frame, style]} onLayout={measure}>
      {viewport && <MeasuredPlan {...props} viewport={viewport} />}
      {hasLane && <PlanLane />}
    </View>
  );
}

function PlanLane(): ReactElement | null {
  return useIsOnScreen() ? <Lane floating place="plan" /> : null;
}

function MeasuredPlan(props: Omit<Props, 'style'> & { viewport: Size }): ReactElement {
  const { floor, viewport, pins = NO_MARKS, marks = NO_MARKS, focus, home = focus, onTap, quickTaps = false } = props;
  const { t } = useTranslation('floor');
  const still = useReducedMotion();
  const tables = useMemo(() => floor.tables.filter(isPlaced), [floor.tables]);
  const taken = useMemo(() => new Set(floor.vendors.flatMap((vendor) => vendor.tables)), [floor.vendors]);
  const stage = useMemo(
    () => stageFor(viewport, floor.floorPlan ?? BLANK_PLAN, tables),
    [viewport, floor.floorPlan, tables],
  );

  const [rig] = useState(() => new CameraRig(stage, focus ? cameraOn(focus, stage) : wholePlan(stage)));
  useLayoutEffect(() => rig.restage(stage), [rig, stage]);
  useEffect(() => () => rig.halt(), [rig]);
  const follow = useEffectEvent(() => focus && rig.glideTo(cameraOn(focus, rig.stage), still));
  useEffect(() => void follow(), [focus?.x, focus?.y]);

  function tapped(at: ScreenPoint): void {
    const point = toPlan(at, rig.camera, rig.stage);
    const isOnPlan = [point.x, point.y].every((part) => part >= 0 && part <= 1);
    onTap?.({ point: isOnPlan ? point : undefined, table: tableAt(point, tables, rig.camera, rig.stage) });
  }

  const attach = useCallback((view: View | null) => (view ? attachDesktopInput(view, rig) : undefined), [rig]);
  const transform = [{ translateX: rig.left }, { translateY: rig.top }, { scale: rig.zoom }];

  return (
    <>
      <View ref={attach} role="group" aria-label={t('plan.label')} style={styles.fill}>
        <GestureDetector gesture={planGestures(rig, { onTap: tapped, quickTaps, still })}>
          <View collapsable={false} style={styles.fill}>
            <View style={styles.scene}>
              <Animated.View style={[styles.plan, stage.plan, { transform }]}>
                {floor.floorPlan && <PlanPicture picture={floor.floorPlan} />}
                <Markers {...{ rig, stage, tables, taken, marks }} />
              </Animated.View>
              {pins.map((mark) => (
                <Pin key={mark.table.id} mark={mark} rig={rig} plan={stage.plan} />
              ))}
            </View>
          </View>
        </GestureDetector>
      </View>
      {floor.floorPlan && <PlanProgress imageId={floor.floorPlan.id} />}
      <PlanControls rig={rig} home={home} />
    </>
  );
}

function PlanPicture({ picture }: { picture: StoredImage }): ReactElement | null {
  const { dataUrl } = usePlanPicture(picture.id);
  if (!dataUrl) return null;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: dataUrl, cacheKey: picture.id }}
      contentFit="fill"
      // Laid out small and magnified, so it needs all its pixels. The server keeps them within a bitmap's limits.
      allowDownscaling={false}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.line },
  scene: { flex: 1, pointerEvents: 'none' },
  plan: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top', backgroundColor: colors.panel },
});

/** For a plan among the panels of a page that scrolls. */
export const INSET_PLAN: ViewStyle = { flex: 0, flexBasis: 'auto', height: 320, borderRadius: radii.panel };
