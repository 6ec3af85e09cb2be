import { Animated, Easing, PixelRatio } from 'react-native';

import { NATIVE_DRIVER } from '../../../lib/useReducedMotion';
import { stillServes } from './drawing';
import { between, limitCamera, toScreen, type Camera, type Stage } from './geometry';

const GLIDE_MS = 280;

const driven = (): Animated.Value => new Animated.Value(0, { useNativeDriver: NATIVE_DRIVER });

/**
 * The camera, outside React. A gesture's frames only set three animated values.
 * Markers are drawn again when it comes to rest, or when it has left the last drawing behind.
 */
export class CameraRig {
  /** Where the plan's top left corner is, and its scale. */
  readonly left = driven();
  readonly top = driven();
  readonly zoom = driven();

  private drawn: Camera;
  private readonly watchers = new Set<() => void>();
  private glide: Animated.CompositeAnimation | undefined;

  constructor(
    public stage: Stage,
    public camera: Camera,
  ) {
    this.drawn = camera;
    this.apply(camera);
  }

  readonly subscribe = (watcher: () => void): (() => void) => {
    this.watchers.add(watcher);
    return () => this.watchers.delete(watcher);
  };

  /** The camera that the markers are drawn for. */
  readonly getDrawn = (): Camera => this.drawn;

  restage(stage: Stage): void {
    this.stage = stage;
    this.apply(limitCamera(this.camera, stage));
    this.redraw();
  }

  /** One frame of a gesture. */
  move(camera: Camera): void {
    this.halt();
    this.show(camera);
  }

  redraw(): void {
    if (this.drawn === this.camera) return;
    this.drawn = this.camera;
    this.watchers.forEach((watcher) => watcher());
  }

  glideTo(to: Camera, still: boolean): void {
    this.halt();
    if (still) {
      this.apply(to);
      return this.redraw();
    }
    const from = this.camera;
    const progress = new Animated.Value(0);
    progress.addListener(({ value }) => this.show(between(from, to, value)));
    const easing = Easing.out(Easing.cubic);
    this.glide = Animated.timing(progress, { toValue: 1, duration: GLIDE_MS, easing, useNativeDriver: false });
    this.glide.start(({ finished }) => finished && this.redraw());
  }

  halt(): void {
    this.glide?.stop();
    this.glide = undefined;
  }

  private show(camera: Camera): void {
    this.apply(camera);
    if (!stillServes(this.drawn, camera, this.stage, PixelRatio.get())) this.redraw();
  }

  private apply(camera: Camera): void {
    this.camera = camera;
    const corner = toScreen({ x: 0, y: 0 }, camera, this.stage);
    this.left.setValue(corner.x);
    this.top.setValue(corner.y);
    this.zoom.setValue(camera.zoom);
  }
}
