import { TAP_GUARD_MS } from '@card-show/core/basics';
import type { HostInstance } from 'react-native';

interface Point {
  x: number;
  y: number;
}

interface Box extends Point {
  width: number;
  height: number;
}

/** Where in the window a finger landed, and when by `performance.now()`. */
export interface Touch extends Point {
  at: number;
}

/** How far apart the two taps of a double tap can land. */
const DOUBLE_TAP_REACH = 24;

const contains = (box: Box, { x, y }: Point): boolean =>
  x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

const isSameBox = (a: Box, b: Box): boolean =>
  a.x === b.x && a.y === b.y && a.width === b.width && a.height === b.height;

/** A view's corner in the layout, which scrolling does not change. `known` saves measuring an ancestor twice. */
function cornerOf(view: HostInstance | null, known: Map<HostInstance, Point>): Point {
  if (!view) return { x: 0, y: 0 };
  let corner = known.get(view);
  if (!corner) {
    const parent = cornerOf(view.offsetParent as HostInstance | null, known);
    corner = { x: parent.x + view.offsetLeft, y: parent.y + view.offsetTop };
    known.set(view, corner);
  }
  return corner;
}

const guards = new Set<TapGuard>();
let checkIsDue = false;

/** Parts of the window that belonged to something else a moment ago. Only `owner` takes a tap there. */
let spokenFor: { box: Box; until: number; owner?: TapGuard }[] = [];

const recent = <T extends { until: number }>(entries: T[], now: number): T[] =>
  entries.filter(({ until }) => until > now - TAP_GUARD_MS);

function speakFor(box: Box, owner?: TapGuard): void {
  const until = performance.now();
  spokenFor = [...recent(spokenFor, until), { box, until, owner }];
}

/** To be called as a sheet or a toast goes away: what lay under it has just appeared. */
export function noteUncovered(cover: HostInstance | null): void {
  if (cover?.isConnected) speakFor(cover.getBoundingClientRect());
}

/** Finds the controls that have moved. No platform says when a view's ancestor moves, so containers call this. */
export function checkForMoves(): void {
  if (checkIsDue) return;
  checkIsDue = true;
  void Promise.resolve().then(() => {
    checkIsDue = false;
    const corners = new Map<HostInstance, Point>();
    for (const guard of guards) guard.locate(corners);
  });
}

/** For a scrolling view, whose controls move when it or its content changes size. */
export const CHECKS_FOR_MOVES = { onLayout: checkForMoves, onContentSizeChange: checkForMoves };

/** One control's recent past, which tells whether a touch can have been aimed at it. */
export class TapGuard {
  private viewInSight: () => HostInstance | null = () => null;
  private newSince = -Infinity;
  /** Null while it is out of sight, and undefined until it is first measured. */
  private place: Box | null | undefined;
  private formerPlaces: { box: Box; until: number }[] = [];

  /** Follows the control's moves. Returns what to call when it goes. */
  watch(viewInSight: () => HostInstance | null): () => void {
    this.viewInSight = viewInSight;
    guards.add(this);
    return () => {
      guards.delete(this);
      checkForMoves();
    };
  }

  /** The control has appeared, or now does something else. */
  renew(): void {
    this.newSince = performance.now();
  }

  locate(corners: Map<HostInstance, Point>): void {
    const view = this.viewInSight();
    const width = view?.offsetWidth;
    const before = this.place;
    this.place = width ? { ...cornerOf(view, corners), width, height: view.offsetHeight } : null;
    if (!this.place) return;
    if (before === null) this.renew();
    if (before && !isSameBox(before, this.place)) {
      const until = performance.now();
      this.formerPlaces = [...recent(this.formerPlaces, until), { box: before, until }];
    }
  }

  /** Takes a touch if the control has been on that spot, with its present meaning, since the finger set out. */
  accept(touch: Touch): boolean {
    const isNew = this.newSince > touch.at - TAP_GUARD_MS;
    const isAnothers = recent(spokenFor, touch.at).some(({ box, owner }) => owner !== this && contains(box, touch));
    if (isNew || isAnothers || this.movedUnder(touch)) return false;
    const side = 2 * DOUBLE_TAP_REACH;
    speakFor({ x: touch.x - DOUBLE_TAP_REACH, y: touch.y - DOUBLE_TAP_REACH, width: side, height: side }, this);
    return true;
  }

  private movedUnder(touch: Touch): boolean {
    const places = recent(this.formerPlaces, touch.at);
    const view = this.viewInSight();
    if (places.length === 0 || !view || !this.place) return false;
    const inWindow = view.getBoundingClientRect();
    const spot = { x: touch.x - inWindow.x + this.place.x, y: touch.y - inWindow.y + this.place.y };
    return places.some(({ box }) => !contains(box, spot));
  }
}
