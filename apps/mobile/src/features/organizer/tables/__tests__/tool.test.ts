import { suggestedLabel, tapWith, toolErrors, type Tool } from '../tool';

const at = { x: 0.1, y: 0.5 };

test('two taps lay a row, straighten it, and ready the next', () => {
  const first = tapWith({ kind: 'row', label: ' A1 ', count: '3' }, at);
  expect(first.placements).toEqual([]);
  const { placements, next } = tapWith(first.next, { x: 0.9, y: 0.52 });
  expect(placements.map(({ label, at }) => [label, at?.y])).toEqual([
    ['A1', 0.5],
    ['A2', 0.5],
    ['A3', 0.5],
  ]);
  expect(next).toEqual({ kind: 'row', label: 'B1', count: '3' });
});

test('a row that is meant to slant still does', () => {
  expect(
    tapWith({ kind: 'row', label: 'A1', count: '2', from: at }, { x: 0.9, y: 0.7 }).placements[1]?.at?.y,
  ).toBeCloseTo(0.7);
});

test('bad input is named by field, and a tap then places nothing', () => {
  const tool: Tool = { kind: 'row', label: 'Stage', count: '', from: at };
  expect(toolErrors(tool)).toEqual({ label: 'End it with a number, such as A1', count: 'Enter 2 to 100' });
  expect(tapWith(tool, at)).toEqual({ placements: [], next: tool });
});

test('the suggested label is the first that needs a place, or else the next', () => {
  const placed = { id: '1', label: 'B9', ...at };
  expect([[], [placed], [placed, { id: '2', label: 'C1', x: null, y: null }]].map(suggestedLabel)).toEqual([
    'A1',
    'B10',
    'C1',
  ]);
});
