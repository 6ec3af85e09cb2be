import type { IncomingPing } from '@card-show/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { charizard, incomingPing, PingServer, stocked } from '../../../../testing/pings';
import { renderPart } from '../../../../testing/render';
import { asVendor, sampleMe } from '../../../../testing/samples';
import { arrange, isSameRow } from '../arrange';
import { IncomingTab } from '../IncomingTab';

jest.mock('expo-keep-awake');

async function open(...vendor: IncomingPing[]) {
  const server = new PingServer({ vendor });
  await renderPart(<IncomingTab />, { me: sampleMe({ attendance: asVendor }), server });
  return server;
}

const asks = (id: string, changes?: Partial<IncomingPing>) => incomingPing(id, { card: charizard, ...changes });
const press = (name: string | RegExp) => act(async () => fireEvent.press(screen.getAllByRole('button', { name })[0]!));
const sent = (server: PingServer) => server.commands.map(({ payload }) => payload);

test('one Have answers all who ask for the same copy, and nobody who asks for another', async () => {
  const match = stocked(35);
  const slab = asks('slab', { grade: { company: 'PSA', value: 10 } });
  const server = await open(asks('a', { match }), asks('b', { match, condition: 'Played', note: 'Cash' }), slab);
  expect(screen.getByText('2 asking')).toBeVisible();
  expect(screen.getByText(/^Ana: Played.*Cash/)).toBeVisible();
  await press('Have · $35: Charizard');
  expect(sent(server)).toMatchObject(['a', 'b'].map((pingId) => ({ pingId, price: 35, itemId: 'row' })));
});

test('while a price is typed, a group neither gains a newcomer nor answers someone who has left', async () => {
  const server = await open(asks('a'), asks('leaves'), asks('c'));
  fireEvent.changeText(screen.getByLabelText('Price for Charizard'), '12');
  act(() => {
    server.emit('ping:new', [asks('newcomer')]);
    server.emit('ping:closed', { pingId: 'leaves' });
  });
  await press('Have · $12: Charizard');
  expect(sent(server)).toMatchObject([{ pingId: 'a' }, { pingId: 'c' }]);
  expect(screen.getByRole('button', { name: '1 new' })).toBeVisible();
});

test("a group's row is drawn again when someone joins it, and not for another card's ping", () => {
  const group = [asks('a'), asks('b')];
  const rowOf = (...live: IncomingPing[]) =>
    arrange([], { live, listed: live.map((ping) => ({ ping, rank: 'match' })), grip: 'free', apart: new Set() })[0];
  const slab = asks('slab', { grade: { company: 'PSA', value: 10 } });
  expect(isSameRow(rowOf(...group), rowOf(...group, slab))).toBe(true);
  expect(isSameRow(rowOf(...group), rowOf(asks('c'), ...group))).toBe(false);
});

test('a group can be answered one by one', async () => {
  const server = await open(asks('a'), asks('b'));
  await press(/Answer one by one/);
  expect(screen.getAllByTestId('incoming-ping')).toHaveLength(2);
  await press('Have: Charizard');
  expect(sent(server)).toHaveLength(1);
});

test('other categories fold away, unless the card is in stock or named by an alert word', async () => {
  const magic = (name: string, match: IncomingPing['match'] = null) =>
    incomingPing(name, { card: { id: name, name, category: 'mtg' }, match });
  const server = new PingServer({ vendor: [magic('Island'), magic('Sol Ring', stocked(2)), magic('Black Lotus')] });
  const attendance = { ...asVendor, booth: { ...asVendor.booth!, sells: ['pokemon' as const] } };
  await renderPart(<IncomingTab />, { me: sampleMe({ attendance, alertWords: ['lotus'] }), server });
  expect(screen.getAllByTestId('incoming-ping')).toHaveLength(2);
  expect(screen.queryByText('Island')).toBeNull();
  await act(async () => fireEvent.press(screen.getByText("Show 1 in categories you don't sell")));
  expect(screen.getByText('Island')).toBeVisible();
});

test('a compact row opens for a price, and shows that price once it is closed again', async () => {
  const server = await open(incomingPing('Mew'), incomingPing('Eevee'));
  expect(screen.queryByLabelText('Price for Mew')).toBeNull();
  await act(async () => fireEvent.press(screen.getByText('Mew')));
  fireEvent.changeText(screen.getByLabelText('Price for Mew'), '8');
  await press('Show less of Mew');
  await press('Have · $8: Mew');
  await press("Don't have: Eevee");
  expect(sent(server)).toMatchObject([
    { pingId: 'Mew', price: 8 },
    { pingId: 'Eevee', answer: 'not' },
  ]);
});
