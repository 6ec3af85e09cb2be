import { inventoryRoutes } from '@card-show/core';
import { waitFor } from '@testing-library/react-native';

import { refusedProblem } from '../../../lib/problem';
import { MemoryServer } from '../../../testing/memoryServer';
import { sampleMe } from '../../../testing/samples';
import { startTestStore } from '../../../testing/testStore';
import { selectAlerts } from '../../alerts';
import { sellItem, undoWalkUpSale } from '../sales';
import { selectStock } from '../selectors';
import { inventoryWanted } from '../slices';

const words = { name: 'Mew', set: null, number: null, variant: null, condition: null, grade: null };
const item = (id: string, qty: number) => ({ ...words, id, qty, price: 4 });

/** A server with one list of two items, and a log of the changes since. */
async function openStock() {
  const log: ReturnType<typeof item>[] = [];
  const asked: (number | undefined)[] = [];
  const server = new MemoryServer()
    .onRoute(inventoryRoutes.current, () => ({
      lists: [{ key: 1, name: 'Main', atShow: true, priceRule: null, importedAt: null, rev: log.length }],
      recentSales: [],
    }))
    .onRoute(inventoryRoutes.changes, ({ query: { since } }: any) => {
      asked.push(since);
      return { rev: log.length, items: since === undefined ? [item('a', 5), item('b', 5)] : log.slice(since) };
    });
  const app = await startTestStore({ me: sampleMe(), server });
  const quantities = (store = app.store) => selectStock(store.getState())?.[0]?.items.map(({ qty }) => qty);
  app.store.dispatch(inventoryWanted());
  await waitFor(() => expect(quantities()).toEqual([5, 5]));
  const change = (id: string, qty: number, sale?: any) =>
    server.emit('stock:changed', { item: { ...item(id, qty), listKey: 1, rev: log.push(item(id, qty)) }, sale });
  return { ...app, server, log, asked, quantities, change };
}

it('follows changes as they come, and asks only for those that it missed', async () => {
  const { log, asked, quantities, change } = await openStock();
  change('a', 4);
  await waitFor(() => expect(quantities()).toEqual([4, 5]));
  log.push(item('b', 1));
  change('c', 9);
  await waitFor(() => expect(quantities()).toEqual([4, 1, 9]));
  expect(asked).toEqual([undefined, 1]);
});

it('works many changes into its stored rows, and has them after a restart with no download', async () => {
  const { store, server, disk, persistor, log, asked, quantities } = await openStock();
  log.push(item('a', 1), ...Array.from({ length: 400 }, (_, n) => item(`new ${n}`, 1)));
  server.changed('inventory');
  await waitFor(() => expect(quantities()).toHaveLength(402));
  expect(store.getState().inventory.changes[1]?.items).toEqual({});

  await persistor.flush();
  const restarted = await startTestStore({ me: sampleMe(), server, disk });
  expect(quantities(restarted.store)).toEqual(quantities());
  expect(asked).toEqual([undefined, 0]);
});

it('counts a sale once while its reply is missing, and an undo at once', async () => {
  const { store, server, quantities, change } = await openStock();
  server.onRoute(inventoryRoutes.sell, () => new Promise(() => {}) as never);
  const paid = { id: 'sale', qty: 2, price: 8 };
  store.dispatch(sellItem(item('a', 5), paid));
  expect(quantities()).toEqual([3, 5]);

  change('a', 3, { ...paid, itemId: 'a', copy: words, soldAt: '2027-01-01T10:00:00.000Z', undone: false });
  await waitFor(() => expect(store.getState().inventory.recentSales).toHaveLength(1));
  expect(quantities()).toEqual([3, 5]);
  store.dispatch(undoWalkUpSale.queue({ id: 'sale', itemId: 'a' }));
  expect(quantities()).toEqual([5, 5]);
});

it('says so when a sale is refused, and counts the copy again', async () => {
  const { store, server, quantities } = await openStock();
  server.onRoute(inventoryRoutes.sell, () => Promise.reject(refusedProblem({ code: 'OUT_OF_STOCK' })) as never);
  store.dispatch(sellItem(item('a', 5), { id: 'sale', qty: 1, price: 4 }));
  await waitFor(() =>
    expect(selectAlerts(store.getState())).toMatchObject([{ title: 'Your sale of Mew was not recorded' }]),
  );
  expect(quantities()).toEqual([5, 5]);
});
