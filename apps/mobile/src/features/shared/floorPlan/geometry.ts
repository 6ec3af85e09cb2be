import type { PlanPoint, Table } from '@card-show/core';

export interface Size {
  width: number;
  height: number;
}

/** In points from the top left of the viewport, unlike a PlanPoint, which runs from 0 to 1. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export type PlacedTable = Table & PlanPoint;

/** The plan point in the middle of the viewport, and the magnification. At 1 the whole plan fits. */
export interface Camera extends PlanPoint {
  zoom: number;
}

export interface Stage {
  viewport: Size;
  /** The plan at zoom 1. */
  plan: Size;
  /** The usual distance between neighbouring tables at zoom 1. */
  pitch: number;
}

export const BLANK_PLAN: Size = { width: 4, height: 3 };

const PADDING = 12;
/** Kept free under the whole plan, so that the buttons cover no table. */
const CONTROLS = 52;
const PITCH_SAMPLES = 64;
/** Distances between tables on screen: close enough to read the neighbours' labels, and as close as is of any use. */
const READING_PITCH = 44;
const CLOSEST_PITCH = 110;
/** From this zoom on, any point of the plan can be brought to the middle. */
const FREE_ZOOM = 1.5;

export const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

export const isPlaced = (table: Table | undefined): table is PlacedTable => table?.x != null && table.y != null;

/** Math.hypot is several times slower, and finding the pitch measures 64 distances for each table. */
const apart = (a: PlanPoint, b: PlanPoint, plan: Size): number =>
  Math.sqrt(((a.x - b.x) * plan.width) ** 2 + ((a.y - b.y) * plan.height) ** 2);

/** From a sample, and on the tight side of it, so that markers seldom overlap. */
function measurePitch(tables: PlacedTable[], plan: Size): number {
  const loosest = Math.max(plan.width, plan.height) / 12;
  const step = Math.ceil(tables.length / PITCH_SAMPLES);
  const gaps = tables
    .filter((_, index) => index % step === 0)
    .map((table) => tables.reduce((gap, other) => Math.min(gap, apart(table, other, plan) || gap), loosest))
    .sort((a, b) => a - b);
  return gaps[Math.floor(gaps.length / 4)] ?? loosest;
}

export function stageFor(viewport: Size, picture: Size, tables: PlacedTable[]): Stage {
  const room = (length: number): number => Math.max(1, length - 2 * PADDING);
  const fit = Math.min(room(viewport.width) / picture.width, room(viewport.height - CONTROLS) / picture.height);
  const plan = { width: picture.width * fit, height: picture.height * fit };
  return { viewport, plan, pitch: measurePitch(tables, plan) };
}

const limitZoom = (zoom: number, { pitch }: Stage): number => clamp(zoom, 1, clamp(CLOSEST_PITCH / pitch, 4, 32));

export const wholePlan = ({ plan }: Stage): Camera => ({ x: 0.5, y: 0.5 + CONTROLS / 2 / plan.height, zoom: 1 });

/** The nearest camera that keeps the plan in sight. */
export function limitCamera(camera: Camera, stage: Stage): Camera {
  const zoom = limitZoom(camera.zoom, stage);
  const freedom = Math.min(1, (zoom - 1) / (FREE_ZOOM - 1));
  const rest = wholePlan(stage);
  const limit = (axis: 'x' | 'y'): number =>
    clamp(camera[axis], rest[axis] * (1 - freedom), rest[axis] * (1 - freedom) + freedom);
  return { x: limit('x'), y: limit('y'), zoom };
}

export const cameraOn = ({ x, y }: PlanPoint, stage: Stage): Camera =>
  limitCamera({ x, y, zoom: Math.max(FREE_ZOOM, READING_PITCH / stage.pitch) }, stage);

export const toScreen = (point: PlanPoint, camera: Camera, { viewport, plan }: Stage): ScreenPoint => ({
  x: viewport.width / 2 + (point.x - camera.x) * plan.width * camera.zoom,
  y: viewport.height / 2 + (point.y - camera.y) * plan.height * camera.zoom,
});

export const toPlan = (point: ScreenPoint, camera: Camera, { viewport, plan }: Stage): PlanPoint => ({
  x: camera.x + (point.x - viewport.width / 2) / (plan.width * camera.zoom),
  y: camera.y + (point.y - viewport.height / 2) / (plan.height * camera.zoom),
});

export const middleOf = ({ viewport }: Stage): ScreenPoint => ({ x: viewport.width / 2, y: viewport.height / 2 });

/** Moves the plan with the finger. */
export function panned(camera: Camera, by: ScreenPoint, stage: Stage): Camera {
  const middle = middleOf(stage);
  return limitCamera({ ...camera, ...toPlan({ x: middle.x - by.x, y: middle.y - by.y }, camera, stage) }, stage);
}

/** Magnifies, keeping what is under `focus` where it is. */
export function zoomed(camera: Camera, factor: number, focus: ScreenPoint, stage: Stage): Camera {
  const zoom = limitZoom(camera.zoom * factor, stage);
  const held = toPlan(focus, camera, stage);
  const shrink = camera.zoom / zoom;
  return limitCamera(
    { x: held.x + (camera.x - held.x) * shrink, y: held.y + (camera.y - held.y) * shrink, zoom },
    stage,
  );
}

export const isFullyZoomed = (camera: Camera, stage: Stage): boolean =>
  camera.zoom >= limitZoom(Infinity, stage) * 0.99;

/** Part of the way from one camera to another. Zoom changes by ratio, which the eye takes as even. */
export const between = (from: Camera, to: Camera, part: number): Camera => ({
  x: from.x + (to.x - from.x) * part,
  y: from.y + (to.y - from.y) * part,
  zoom: from.zoom * (to.zoom / from.zoom) ** part,
});

/** The closest table within a thumb's reach of a tap. */
export function tableAt(
  point: PlanPoint,
  tables: PlacedTable[],
  { zoom }: Camera,
  { plan }: Stage,
): PlacedTable | undefined {
  let reach = 32 / zoom;
  let found: PlacedTable | undefined;
  for (const table of tables) {
    const distance = apart(point, table, plan);
    if (distance < reach) [reach, found] = [distance, table];
  }
  return found;
}
