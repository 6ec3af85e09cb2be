import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { CameraRig } from './CameraRig';
import { isFullyZoomed, middleOf, panned, wholePlan, zoomed, type ScreenPoint } from './geometry';

/** A flick carries on for as far as it would have gone in this many seconds. */
const COAST = 0.12;
const DOUBLE_TAP = { zoom: 2.2, withinMs: 220 };
const TAP_SLOP = 10;

interface Options {
  onTap: (point: ScreenPoint) => void;
  /** Takes each tap at once, at the price of double-tap zoom. */
  quickTaps: boolean;
  still: boolean;
}

export function planGestures(rig: CameraRig, { onTap, quickTaps, still }: Options): ComposedGesture {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(TAP_SLOP)
    .onChange(({ changeX, changeY }) => rig.move(panned(rig.camera, { x: changeX, y: changeY }, rig.stage)))
    .onEnd(({ velocityX, velocityY }) => {
      const coast = still ? 0 : COAST;
      rig.glideTo(panned(rig.camera, { x: velocityX * coast, y: velocityY * coast }, rig.stage), still);
    });

  // Taken from the touches, since a browser gives the pinch's own focal point relative to the window.
  let focus = middleOf(rig.stage);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesMove(({ allTouches: [a, b] }) => {
      if (a && b) focus = { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
    })
    .onChange(({ scaleChange }) => rig.move(zoomed(rig.camera, scaleChange, focus, rig.stage)))
    .onEnd(() => rig.redraw());

  const tap = Gesture.Tap()
    .withTestId('plan-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onEnd((point, done) => done && onTap(point));

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP.withinMs)
    .maxDistance(3 * TAP_SLOP)
    .onEnd((point, done) => {
      if (!done) return;
      const { camera, stage } = rig;
      rig.glideTo(
        isFullyZoomed(camera, stage) ? wholePlan(stage) : zoomed(camera, DOUBLE_TAP.zoom, point, stage),
        still,
      );
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), quickTaps ? tap : Gesture.Exclusive(doubleTap, tap));
}
