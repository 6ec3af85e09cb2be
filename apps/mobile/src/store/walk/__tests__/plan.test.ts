import { countCards } from '@card-show/core';

import { currentLines, sortByOffers, stopsAhead } from '../plan';
import { dealRead, NO_WALK, offerSwapped, stopFinished, stopStarted, walkSlice } from '../slice';

const { reducer } = walkSlice;
const offer = (wantId: string, vendorId: string, price: number, qty = 1) => ({
  wantId,
  vendorId,
  price,
  qty,
  table: { id: vendorId, label: vendorId },
});
const hallWith = (got: Record<string, number> = {}, more: object[] = []): any => ({
  wants: Object.entries({ x: 2, y: 1, z: 1 }).map(([id, qty]) => ({ id, qty, got: got[id] ?? 0 })),
  offers: [
    offer('x', 'A', 1, 2),
    offer('y', 'A', 1),
    offer('z', 'B', 1),
    offer('x', 'C', 5, 2),
    offer('z', 'A', 2),
    ...more,
  ],
});
const ahead = (walk, hall = hallWith()) =>
  stopsAhead(walk, hall).map(({ vendorId, lines }) => `${vendorId}:${lines.map(({ qty, wantId }) => qty + wantId)}`);

function setOff(walk, hall = hallWith()) {
  const [stop] = stopsAhead(walk, hall);
  return reducer(walk, stopStarted({ current: { ...stop, id: 'stop', swapped: [] }, planned: [] }));
}
const atA = setOff(NO_WALK);
const withDeal = (offers: object) =>
  reducer(
    atA,
    dealRead({ id: 'stop', lines: Object.entries(offers).map(([wantId, offer]) => ({ wantId, offer })) } as any),
  );

test("the cards that are here are as many as the stops have, and a want's other copies are missing", () => {
  const hall = hallWith({ x: 1 });
  hall.wants[0].qty = 6;
  const onRoute = stopsAhead(NO_WALK, hall).flatMap(({ lines }) => lines);
  expect(countCards(onRoute)).toBe(6);
  expect(sortByOffers(hall)).toEqual({ here: 6, notHere: 1, missing: [{ id: 'x', qty: 2, got: 1 }] });
});

test('the stops ahead leave out what the current one has', () => {
  expect(ahead(NO_WALK)).toEqual(['A:2x,1y', 'B:1z']);
  expect(ahead(atA)).toEqual(['B:1z']);
});

test('copies that sell on the way go to the next table that has them', () => {
  const walk = withDeal({ x: { qty: 1 }, y: { qty: 1, ended: 'soldOut' } });
  expect(currentLines(walk.current!).map(({ dropped }) => dropped)).toEqual([undefined, 'gone']);
  expect(ahead(walk)).toEqual(['B:1z', 'C:1x']);
});

test('a copy that the vendor has marked as sold to the collector counts once', () => {
  expect(ahead(withDeal({ x: { qty: 1, sold: true } }), hallWith({ x: 1 }))).toEqual(['B:1z', 'C:1x']);
});

test('a card that was missed is not sought at that table again', () => {
  expect(ahead(reducer(atA, stopFinished([])), hallWith({ x: 1 }))).toEqual(['B:1z', 'C:1x']);
});

test.each([
  ['was visited, and alone has the card', [], [], ['A:1z']],
  ['was visited, and another has the card', [], [offer('z', 'D', 9)], ['D:1z']],
  ['was skipped', null, [], []],
])('going back to a table that %s', (_case, got, more, expected) => {
  const hall = hallWith({ x: 2, y: 1 }, more);
  const atB = setOff(reducer(atA, stopFinished(got)), hall);
  expect(ahead(reducer(atB, stopFinished([])), hall)).toEqual(expected);
});

test("a card of the current stop can be swapped to another table's offer, and back", () => {
  const swapped = reducer(atA, offerSwapped({ wantId: 'x', from: 'A', to: 'C' }));
  expect(ahead(swapped)).toEqual(['B:1z', 'C:2x']);
  expect(ahead(reducer(swapped, offerSwapped({ wantId: 'x', from: 'C', to: 'A' })))).toEqual(['B:1z']);
});
