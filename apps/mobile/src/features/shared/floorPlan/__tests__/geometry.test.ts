import {
  fitLabel,
  inPatch,
  isCrowded,
  markerSize,
  MAX_BITMAP_EDGE,
  patchFor,
  stillServes,
  tablesToLabel,
} from '../drawing';
import {
  cameraOn,
  limitCamera,
  middleOf,
  panned,
  stageFor,
  tableAt,
  toPlan,
  toScreen,
  wholePlan,
  zoomed,
  type PlacedTable,
} from '../geometry';
import { searchOver, tablesLine } from '../words';

const grid = (rows: number, columns: number): PlacedTable[] =>
  Array.from({ length: rows * columns }, (_, n) => ({
    id: String(n),
    label: `T${n}`,
    x: (n % columns) / (columns - 1),
    y: Math.floor(n / columns) / (rows - 1),
  }));

const PHONE = { width: 390, height: 500 };
const PICTURE = { width: 3000, height: 2250 };
const hall = grid(25, 40);
const stage = stageFor(PHONE, PICTURE, hall);
const WHOLE_PLAN = wholePlan(stage);
const near = ({ x, y }: { x: number; y: number }) => ({ x: expect.closeTo(x, 5), y: expect.closeTo(y, 5) });

describe('the camera', () => {
  test('starts with the whole plan in sight, in its own proportions, above the buttons', () => {
    expect(toScreen({ x: 0, y: 0 }, WHOLE_PLAN, stage)).toEqual(near({ x: 12, y: 86.75 }));
    expect(toScreen({ x: 1, y: 1 }, WHOLE_PLAN, stage)).toEqual(near({ x: 378, y: 361.25 }));
  });

  test.each([0, 39, 517, 999])('centres table %i, even in a corner, close enough to read its label', (index) => {
    const table = hall[index]!;
    const camera = cameraOn(table, stage);
    expect(toScreen(table, camera, stage)).toEqual(near(middleOf(stage)));
    expect(fitLabel(table.label, markerSize(camera, stage).width)?.fontSize).toBeGreaterThanOrEqual(12);
  });

  test.each([1.1, 2, 1000])('keeps what is under the fingers in place while zooming by %d', (factor) => {
    const fingers = { x: 30, y: 350 };
    const held = toPlan(fingers, WHOLE_PLAN, stage);
    expect(toScreen(held, zoomed(WHOLE_PLAN, factor, fingers, stage), stage)).toEqual(near(fingers));
  });

  test('moves the plan with a drag, but never out of sight', () => {
    const camera = cameraOn(hall[517]!, stage);
    expect(toScreen(camera, panned(camera, { x: 30, y: -10 }, stage), stage)).toEqual(near({ x: 225, y: 240 }));
    expect(panned(camera, { x: 1e6, y: -1e6 }, stage)).toMatchObject({ x: 0, y: 1 });
    expect(limitCamera({ x: 0, y: 0, zoom: 0.1 }, stage)).toEqual(WHOLE_PLAN);
  });

  test('has sound numbers for no tables, one table, and tables on top of each other', () => {
    for (const tables of [[], hall.slice(0, 1), [hall[0]!, hall[0]!]]) {
      expect(stageFor(PHONE, PICTURE, tables).pitch).toBeCloseTo(30.5);
    }
  });
});

test('a tap finds the nearest table within reach, or none', () => {
  const sparse = grid(2, 2);
  expect(tableAt({ x: 0.97, y: 0.02 }, sparse, WHOLE_PLAN, stage)).toBe(sparse[1]);
  expect(tableAt({ x: 0.97, y: 0.02 }, sparse, { ...WHOLE_PLAN, zoom: 8 }, stage)).toBeUndefined();
  expect(tableAt({ x: 0.02, y: 0 }, hall, WHOLE_PLAN, stage)).toBe(hall[1]);
});

describe('the drawing', () => {
  test.each([
    [PHONE, 3.5],
    [{ width: 1040, height: 1300 }, 3],
  ])("stays within Android's bitmap limit at any zoom, in %j at %d×", (viewport, pixelRatio) => {
    const screen = stageFor(viewport, PICTURE, hall);
    for (const zoom of [1, 3, 32]) {
      const camera = limitCamera({ x: 0.5, y: 0.5, zoom }, screen);
      const { width, height } = patchFor(camera, screen, pixelRatio);
      expect(Math.max(width, height) * pixelRatio).toBeLessThanOrEqual(MAX_BITMAP_EDGE);
      expect(stillServes(camera, camera, screen, pixelRatio)).toBe(true);
    }
  });

  test('puts a marker where the camera puts its table', () => {
    const camera = cameraOn(hall[517]!, stage);
    const patch = patchFor(camera, stage, 2);
    const corner = toScreen({ x: 0, y: 0 }, camera, stage);
    const { x, y } = inPatch(hall[518]!, patch, camera, stage);
    expect({ x: corner.x + patch.left + x, y: corner.y + patch.top + y }).toEqual(
      near(toScreen(hall[518]!, camera, stage)),
    );
  });

  test('serves a short drag or pinch, and is made again for a long one', () => {
    const drawn = cameraOn(hall[500]!, stage);
    const middle = { ...drawn, x: 0.5, y: 0.5 };
    expect(stillServes(middle, panned(middle, { x: 150, y: 200 }, stage), stage, 2)).toBe(true);
    expect(stillServes(middle, panned(middle, { x: 250, y: 0 }, stage), stage, 2)).toBe(false);
    expect(stillServes(middle, { ...middle, zoom: middle.zoom * 2 }, stage, 2)).toBe(true);
    expect(stillServes(middle, { ...middle, zoom: middle.zoom / 3 }, stage, 2)).toBe(false);
  });

  test('labels only what is in sight in a dense hall', () => {
    const camera = cameraOn(hall[500]!, stage);
    const labelled = tablesToLabel(hall, camera, stage);
    expect(labelled).toContain(hall[500]);
    expect(labelled.length).toBeLessThan(150);
  });

  test('tags give up their labels only where they would overlap', () => {
    const tags = [0, 30, 74].map((x) => ({ x, y: 0 }));
    expect(tags.map((tag) => isCrowded(tag, tags))).toEqual([true, true, false]);
  });

  test('leaves out a label that could not be read, and cuts a long one short', () => {
    expect(fitLabel('B12', 10)).toBeUndefined();
    expect(fitLabel('B12', 40)?.text).toBe('B12');
    expect(fitLabel('Sponsor stage left', 56)?.text).toMatch(/^Sponsor.*…$/);
  });
});

test('tables are named in a line of bounded length', () => {
  expect([[], ['B1'], ['B1', 'B2'], [...'123456']].map((labels) => tablesLine(labels))).toEqual([
    'No table yet',
    'Table B1',
    'Tables B1, B2',
    'Tables 1, 2, 3, 4 and 2 more',
  ]);
});

test('a search takes words in any order, without case or accents, in any script', () => {
  const search = searchOver(['Slab Café B12', 'Mint Corner C4', '宝可梦卡牌屋 D1'], (text) => text);
  expect(['b12 CAFE', '卡牌', 'mint d1', ' '].map((query) => search(query).length)).toEqual([1, 1, 0, 3]);
});

test.each(['table c3', 'Booth #C3', 'charizard 4/102', '004 / 102 charizard', 'charizard 4/', 'table top'])(
  'a search for "%s" finds its vendor',
  (query) => {
    const vendors = ['Table Top C3 Charizard Base Set · #4', 'Slab City B12 Charizard Evolutions · #11'];
    expect(searchOver(vendors, (text) => text)(query)).toEqual([vendors[0]]);
  },
);
