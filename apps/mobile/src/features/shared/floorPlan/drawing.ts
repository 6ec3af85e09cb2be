import type { PlanPoint } from '@card-show/core';

import { clamp, toScreen, type Camera, type PlacedTable, type ScreenPoint, type Size, type Stage } from './geometry';

/** The part of the plan that has markers drawn, in points from the plan's top left at the camera's zoom. */
export interface Patch extends Size {
  left: number;
  top: number;
}

/** Android draws an SVG into one bitmap, and many of its GPUs take no larger edge than 4,096 pixels. */
export const MAX_BITMAP_EDGE = 4000;

const MARKER = { min: 3, max: 56, ofPitch: 0.9, height: 0.8 };
const LABEL = { min: 7.5, max: 15, letterWidth: 0.6, budget: 400 };
const TAG = { width: 42, height: 24 };
/** Room for a marker that stands on the plan's edge. */
const BLEED = MARKER.max;
/** How far a drawing may be stretched or shrunk in mid-gesture before it is made again. */
const MAX_STRETCH = 2.5;

/** What is in sight, with up to `spare` viewports more on each side for a drag to uncover. */
export function patchFor(camera: Camera, { viewport, plan }: Stage, pixelRatio: number, spare = 0.5): Patch {
  const span = (middle: number, view: number, length: number): [start: number, length: number] => {
    const whole = length * camera.zoom;
    const reach = Math.min(view * (1 + 2 * spare), Math.max(view, MAX_BITMAP_EDGE / pixelRatio - 2)) / 2;
    const start = Math.floor(Math.max(-BLEED, middle * whole - reach));
    return [start, Math.ceil(Math.min(whole + BLEED, middle * whole + reach)) - start];
  };
  const [left, width] = span(camera.x, viewport.width, plan.width);
  const [top, height] = span(camera.y, viewport.height, plan.height);
  return { left, top, width, height };
}

/** Whether markers drawn for one camera, scaled and moved, still do for another. */
export function stillServes(drawn: Camera, now: Camera, stage: Stage, pixelRatio: number): boolean {
  const stretch = now.zoom / drawn.zoom;
  if (stretch > MAX_STRETCH || stretch < 1 / MAX_STRETCH) return false;
  const has = patchFor(drawn, stage, pixelRatio);
  const needs = patchFor(now, stage, pixelRatio, 0);
  const covers = (start: 'left' | 'top', length: 'width' | 'height'): boolean =>
    has[start] * stretch <= Math.max(0, needs[start]) + 2 &&
    (has[start] + has[length]) * stretch >= Math.min(stage.plan[length] * now.zoom, needs[start] + needs[length]) - 2;
  return covers('left', 'width') && covers('top', 'height');
}

export const inPatch = (point: PlanPoint, patch: Patch, { zoom }: Camera, { plan }: Stage): ScreenPoint => ({
  x: point.x * plan.width * zoom - patch.left,
  y: point.y * plan.height * zoom - patch.top,
});

export const isWithin = ({ x, y }: ScreenPoint, { width, height }: Size, margin = MARKER.max / 2): boolean =>
  x > -margin && y > -margin && x < width + margin && y < height + margin;

export function markerSize({ zoom }: Camera, { pitch }: Stage): Size {
  const width = clamp(pitch * zoom * MARKER.ofPitch, MARKER.min, MARKER.max);
  return { width, height: width * MARKER.height };
}

/** The label as it fits a marker: whole if it can be read, cut short on a large marker, or else left out. */
export function fitLabel(label: string, markerWidth: number): { text: string; fontSize: number } | undefined {
  const letters = [...label];
  const room = (markerWidth - 2) / LABEL.letterWidth;
  const fontSize = Math.min(LABEL.max, room / Math.max(3.4, letters.length));
  if (fontSize >= LABEL.min) return { text: label, fontSize };
  if (markerWidth < MARKER.max * 0.7) return undefined;
  return { text: `${letters.slice(0, Math.floor(room / LABEL.min) - 1).join('')}…`, fontSize: LABEL.min };
}

/** Text is the costly part, so in a dense hall only the tables in sight get theirs. */
export function tablesToLabel(drawn: PlacedTable[], camera: Camera, stage: Stage): PlacedTable[] {
  if (drawn.length <= LABEL.budget) return drawn;
  return drawn.filter((table) => isWithin(toScreen(table, camera, stage), stage.viewport));
}

/** Whether a tag with its label would run into another. Neighbours at reading distance do not. */
export const isCrowded = (at: ScreenPoint, all: ScreenPoint[]): boolean =>
  all.some((other) => other !== at && Math.abs(other.x - at.x) < TAG.width && Math.abs(other.y - at.y) < TAG.height);

/** Any number of markers as one SVG path. Its round-jointed stroke gives them their corners. */
export function markerPath(centres: ScreenPoint[], { width, height }: Size): string {
  const box = `h${width.toFixed(1)}v${height.toFixed(1)}h-${width.toFixed(1)}z`;
  return centres.map(({ x, y }) => `M${(x - width / 2).toFixed(1)} ${(y - height / 2).toFixed(1)}${box}`).join('');
}
