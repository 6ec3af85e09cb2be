export interface Point {
  x: number;
  y: number;
}

/** A path may begin and end anywhere, so a missing end is no distance away. */
const between = (a: Point | undefined, b: Point | undefined): number =>
  a && b ? Math.sqrt((a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y)) : 0;

/** Rounding must not count as a gain, or two equal paths would take turns for ever. */
const LEAST_GAIN = 1e-9;

function nearestFirst<Place extends Point>(places: readonly Place[], start: Point | undefined): Place[] {
  const left = [...places];
  const path: Place[] = [];
  while (left.length > 0) {
    const here = path.at(-1) ?? start;
    const distances = left.map((place) => between(here, place));
    path.push(...left.splice(distances.indexOf(Math.min(...distances)), 1));
  }
  return path;
}

/** Orders places into a short path: nearest first, then any stretch is reversed for as long as that shortens it (2-opt). */
export function shortPath<Place extends Point>(places: readonly Place[], start?: Point): Place[] {
  const path = nearestFirst(places, start);
  for (let shortened = true; shortened;) {
    shortened = false;
    for (let first = 0; first < path.length - 1; first += 1) {
      const before = first > 0 ? path[first - 1] : start;
      for (let last = first + 1; last < path.length; last += 1) {
        const after = path[last + 1];
        const asItIs = between(before, path[first]) + between(path[last], after);
        const reversed = between(before, path[last]) + between(path[first], after);
        if (asItIs - reversed < LEAST_GAIN) continue;
        path.splice(first, last - first + 1, ...path.slice(first, last + 1).reverse());
        shortened = true;
      }
    }
  }
  return path;
}
