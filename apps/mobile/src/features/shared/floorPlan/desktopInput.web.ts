import type { View } from 'react-native';

import type { CameraRig } from './CameraRig';
import { clamp, panned, zoomed, type ScreenPoint } from './geometry';

const WHEEL_REST_MS = 120;
const STEP = 80;
const ARROWS: Record<string, ScreenPoint> = {
  ArrowLeft: { x: STEP, y: 0 },
  ArrowRight: { x: -STEP, y: 0 },
  ArrowUp: { x: 0, y: STEP },
  ArrowDown: { x: 0, y: -STEP },
};

/** The wheel zooms and the arrow keys pan. React's own wheel listener is passive, so the page would scroll too. */
export function attachDesktopInput(view: View, rig: CameraRig): () => void {
  const element = view as unknown as HTMLElement;
  const attached = new AbortController();
  const options = { passive: false, signal: attached.signal };
  let resting: ReturnType<typeof setTimeout> | undefined;

  function onWheel(event: WheelEvent): void {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    // A pinch on a trackpad arrives as small turns of the wheel with Ctrl held.
    const turn = clamp(event.deltaY * (event.ctrlKey ? 0.01 : 0.003), -0.5, 0.5);
    rig.move(zoomed(rig.camera, Math.exp(-turn), { x: event.clientX - left, y: event.clientY - top }, rig.stage));
    clearTimeout(resting);
    resting = setTimeout(() => rig.redraw(), WHEEL_REST_MS);
  }

  function onKey(event: KeyboardEvent): void {
    const step = ARROWS[event.key];
    if (!step) return;
    event.preventDefault();
    rig.glideTo(panned(rig.camera, step, rig.stage), true);
  }

  element.tabIndex = 0;
  element.addEventListener('wheel', onWheel, options);
  element.addEventListener('keydown', onKey, options);
  return () => {
    attached.abort();
    clearTimeout(resting);
  };
}
