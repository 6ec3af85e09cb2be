import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { planWalk, totalOf } from '../walk/planWalk';

const table = (label: string) => ({ id: label, label });
const offer = (wantId: string, vendorId: string, price: number | null, qty = 1) => ({
  wantId,
  vendorId,
  price,
  qty,
  table: table(vendorId),
});
const needing = (needs: Record<string, number>) => new Map(Object.entries(needs));
const linesOf = (stops) => stops.flatMap(({ lines }) => lines);
const vendorsOf = (stops) => stops.map(({ vendorId }) => vendorId);
const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);
const copiesOf = (offers, wantId) => sum(offers.filter((one) => one.wantId === wantId).map(({ qty }) => qty));

const VENDORS = [...'ABCDEFGHI'];
const upTo = (max: number) => fc.integer({ min: 1, max });
const someOffers = fc.uniqueArray(fc.record({ vendor: fc.constantFrom(...VENDORS), price: upTo(9), qty: upTo(3) }), {
  selector: ({ vendor }) => vendor,
  maxLength: 5,
});
const sample = <T>(arbitrary: fc.Arbitrary<T>) => fc.sample(fc.noBias(arbitrary), { seed: 16, numRuns: 150 });
const HALLS = sample(fc.array(fc.record({ qty: upTo(3), offers: someOffers }), { minLength: 5, maxLength: 10 })).map(
  (wants) => ({
    needs: new Map(wants.map(({ qty }, at) => [`w${at}`, qty])),
    offers: wants.flatMap(({ offers }, at) =>
      offers.map(({ vendor, price, qty }) => offer(`w${at}`, vendor, price, qty)),
    ),
  }),
);
const obtainable = ({ needs, offers }, wantId) => Math.min(needs.get(wantId), copiesOf(offers, wantId));

function lowestCost([first, ...rest], copies: number): number {
  if (!first) return copies === 0 ? 0 : Infinity;
  const takes = Array.from({ length: Math.min(first.qty, copies) + 1 }, (_, taken) => taken);
  return Math.min(...takes.map((taken) => taken * first.price + lowestCost(rest, copies - taken)));
}

function fewestVendors(hall): number {
  const sets = Array.from({ length: 2 ** VENDORS.length }, (_, bits) => VENDORS.filter((_, at) => bits & (1 << at)));
  return sets
    .sort((a, b) => a.length - b.length)
    .find((set) => {
      const offers = hall.offers.filter(({ vendorId }) => set.includes(vendorId));
      return [...hall.needs.keys()].every((wantId) => copiesOf(offers, wantId) >= obtainable(hall, wantId));
    })!.length;
}

const distance = (a, b) => (a ? Math.hypot((a.x - b.x) * 3, a.y - b.y) : 0);
const shortest = (from, left): number =>
  left.length === 0
    ? 0
    : Math.min(
        ...left.map(
          (next) =>
            distance(from, next) +
            shortest(
              next,
              left.filter((other) => other !== next),
            ),
        ),
      );

describe('against brute force', () => {
  it.each(['cheapest', 'fewestTables'] as const)('%s gets every copy that can be had, and no more', (goal) => {
    for (const hall of HALLS) {
      const lines = linesOf(planWalk({ ...hall, goal }));
      for (const wantId of hall.needs.keys()) expect(copiesOf(lines, wantId)).toBe(obtainable(hall, wantId));
      for (const { wantId, vendorId, qty } of hall.offers)
        expect(
          copiesOf(
            lines.filter((line) => line.vendorId === vendorId),
            wantId,
          ),
        ).toBeLessThanOrEqual(qty);
    }
  });

  it('cheapest is exact', () => {
    for (const hall of HALLS) {
      const costs = [...hall.needs.keys()].map((id) =>
        lowestCost(
          hall.offers.filter(({ wantId }) => wantId === id),
          obtainable(hall, id),
        ),
      );
      expect(totalOf(linesOf(planWalk({ ...hall, goal: 'cheapest' }))).total).toBe(sum(costs));
    }
  });

  it('fewest tables is within 3% on average', () => {
    const ratios = HALLS.map((hall) => planWalk({ ...hall, goal: 'fewestTables' }).length / fewestVendors(hall));
    expect(sum(ratios) / ratios.length).toBeLessThan(1.03);
  });

  it('fewest tables never has more stops than cheapest', () => {
    for (const hall of HALLS)
      expect(planWalk({ ...hall, goal: 'fewestTables' }).length).toBeLessThanOrEqual(
        planWalk({ ...hall, goal: 'cheapest' }).length,
      );
  });

  it.each(['anywhere', 'a table'])('the walk from %s is within 5% of the shortest on average', (start) => {
    const ratios = sample(fc.array(fc.tuple(upTo(100), upTo(100)), { minLength: 8, maxLength: 8 })).map((points) => {
      const tables = points.map(([x, y], at) => ({ ...table(`T${at}`), x: x / 100, y: y / 100 }));
      const [from, visited] = [start === 'a table' ? tables[0] : undefined, tables.slice(1)];
      const path = planWalk({
        goal: 'cheapest',
        needs: new Map(visited.map(({ id }) => [id, 1])),
        offers: visited.map(({ id }) => offer(id, id, 1)),
        floor: { tables, floorPlan: { width: 3000, height: 1000 } },
        from,
      }).map(({ vendorId }) => tables.find(({ id }) => id === vendorId));
      return sum(path.map((here, at) => distance(path[at - 1] ?? from, here))) / shortest(from, visited);
    });
    expect(sum(ratios) / ratios.length).toBeLessThan(1.05);
  });
});

describe('planWalk', () => {
  const needs = needing({ x: 1, y: 1 });

  it('saves a stop where that costs nothing', () => {
    const offers = [offer('x', 'A', 2), offer('x', 'B', 2), offer('y', 'B', 3)];
    expect(vendorsOf(planWalk({ goal: 'cheapest', needs, offers }))).toEqual(['B']);
  });

  it('takes the cheaper of two tables that have everything', () => {
    const offers = [offer('x', 'A', 1), offer('y', 'A', 9), offer('x', 'B', 2), offer('y', 'B', 3)];
    expect(vendorsOf(planWalk({ goal: 'fewestTables', needs, offers }))).toEqual(['B']);
  });

  it.each(['cheapest', 'fewestTables'] as const)(
    'keeps a swap for %s, and ignores one whose offer has gone',
    (goal) => {
      const offers = [offer('x', 'A', 1), offer('y', 'A', 1), offer('x', 'B', 5)];
      expect(linesOf(planWalk({ goal, needs, offers, swaps: { x: 'B', y: 'C' } }))).toEqual([offers[1], offers[2]]);
    },
  );

  it('takes an offer with no price last, and leaves it out of the total', () => {
    const offers = [offer('x', 'A', null, 4), offer('x', 'B', 0.1, 3)];
    const lines = linesOf(planWalk({ goal: 'cheapest', needs: needing({ x: 4 }), offers }));
    expect(lines.map(({ qty }) => qty)).toEqual([1, 3]);
    expect(totalOf(lines)).toEqual({ total: 0.3, unpriced: 1 });
  });

  it('goes by label where there is no plan, and last to a vendor with no table', () => {
    const offers = [{ ...offer('0', '0', 1), table: null }, ...['B1', 'A10', 'a9'].map((id) => offer(id, id, 1))];
    const all = new Map(offers.map(({ wantId }) => [wantId, 1]));
    expect(vendorsOf(planWalk({ goal: 'cheapest', needs: all, offers }))).toEqual(['a9', 'A10', 'B1', '0']);
  });

  it('keeps the stops and the order that the collector has seen', () => {
    const offers = [offer('x', 'A', 1), offer('x', 'C', 1), offer('y', 'B', 1)];
    expect(vendorsOf(planWalk({ goal: 'fewestTables', needs, offers, before: ['D', 'C', 'B'] }))).toEqual(['C', 'B']);
  });
});
