import type { Table, TableRef } from '../../domains/floor';
import { sumOfPrices } from '../dealPrice';
import { inLabelOrder } from '../labelOrder';
import { totalPrice } from '../tablePrice';
import { chooseOffers, type Choice, type Choosable } from './chooseOffers';
import { shortPath, type Point } from './shortPath';

export interface Plannable extends Choosable {
  table: TableRef | null;
}

/** One vendor to visit. Each line is an offer, cut to the copies to buy. */
export interface Stop<Offer extends Plannable> {
  vendorId: string;
  table: TableRef | null;
  lines: [Offer, ...Offer[]];
}

export interface WalkRequest<Offer extends Plannable> extends Choice<Offer> {
  floor?: { tables: Table[]; floorPlan: { width: number; height: number } | null };
  /** Where the collector sets off from. Without it, the walk starts at whichever end suits. */
  from?: TableRef | null;
}

/** What the priced lines add up to, and how many lines have no price. */
export function totalOf(lines: Pick<Choosable, 'price' | 'qty'>[]): { total: number; unpriced: number } {
  const prices = lines.flatMap(({ price, qty }) => totalPrice(price, qty) ?? []);
  return { total: sumOfPrices(prices) ?? 0, unpriced: lines.length - prices.length };
}

/** By table, in the proportions of the plan's picture. */
function pointsOn(floor: WalkRequest<Plannable>['floor']): Map<string | undefined, Point> {
  const { width = 1, height = 1 } = floor?.floorPlan ?? {};
  const points = new Map<string | undefined, Point>();
  for (const { id, x, y } of floor?.tables ?? [])
    if (x !== null && y !== null) points.set(id, { x: x * width, y: y * height });
  return points;
}

/** Tables on the plan come first, in a short path, and the rest by label. With no new stop, the order stays as it was. */
function inWalkingOrder<S extends Stop<Plannable>>(
  stops: S[],
  { floor, from, before = [] }: WalkRequest<Plannable>,
): S[] {
  if (stops.every(({ vendorId }) => before.includes(vendorId)))
    return stops.sort((a, b) => before.indexOf(a.vendorId) - before.indexOf(b.vendorId));
  const points = pointsOn(floor);
  const labelled = inLabelOrder(stops, ({ table }) => table?.label);
  const placed = labelled.flatMap((stop) => {
    const point = points.get(stop.table?.id);
    return point ? { x: point.x, y: point.y, stop } : [];
  });
  return [
    ...shortPath(placed, points.get(from?.id)).map(({ stop }) => stop),
    ...labelled.filter(({ table }) => !points.has(table?.id)),
  ];
}

/** Turns a want list's offers into stops, in walking order. */
export function planWalk<Offer extends Plannable>(request: WalkRequest<Offer>): Stop<Offer>[] {
  const stops = new Map<string, Stop<Offer>>();
  for (const line of chooseOffers(request)) {
    const { vendorId, table } = line;
    const stop = stops.get(vendorId);
    if (stop) stop.lines.push(line);
    else stops.set(vendorId, { vendorId, table, lines: [line] });
  }
  return inWalkingOrder([...stops.values()], request);
}
