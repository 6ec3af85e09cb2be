import { inventoryRoutes } from '@card-show/core';
import { waitFor } from '@testing-library/react-native';

import { startStore } from '../../../../store/createStore';
import { importMoved, inventoryWanted } from '../../../../store/inventory/slices';
import { previewFile, selectImportStep, selectStock } from '../../../../store/inventory/thunks';
import { MemoryServer } from '../../../../testing/memoryServer';
import { asVendor, sampleMe } from '../../../../testing/samples';
import { startTestStore } from '../../../../testing/testStore';

const counts = { id: 'first', format: 'Spreadsheet', rowCount: 1, totalQty: 2, recognised: 1 };
const row = {
  id: 'a',
  name: 'Mew',
  set: null,
  number: null,
  variant: null,
  condition: null,
  grade: null,
  qty: 2,
  price: null,
};

it('downloads the rows once, and subtracts sales from them', async () => {
  let sold = {};
  const server = new MemoryServer()
    .onRoute(inventoryRoutes.current, () => ({
      inventory: { ...counts, confirmedAt: '2027-01-01T10:00:00.000Z', sold },
    }))
    .onRoute(inventoryRoutes.rows, () => ({ rows: [row] }));
  const { store } = await startTestStore({ me: sampleMe(), server });
  store.dispatch(inventoryWanted());
  store.dispatch(inventoryWanted());
  await waitFor(() => expect(selectStock(store.getState())?.totalQty).toBe(2));

  sold = { a: 1 };
  server.changed('inventory');
  await waitFor(() => expect(selectStock(store.getState())?.rows).toEqual([{ ...row, qty: 1 }]));
  expect(server.calls.filter(({ route }) => route === inventoryRoutes.rows)).toHaveLength(1);
});

it('is not asked for before the token is loaded, and is not forgotten', async () => {
  let authorized = false;
  const asked: boolean[] = [];
  const server = new MemoryServer().onRoute(inventoryRoutes.current, () => {
    asked.push(authorized);
    return { inventory: null };
  });
  server.transport.authorize = (session) => void (authorized = !!session);
  const start: typeof startStore = (services) => {
    const app = startStore(services);
    app.store.dispatch(inventoryWanted());
    return app;
  };
  const first = await startTestStore({ server, start });
  await waitFor(() => expect(selectStock(first.store.getState())).toBeNull());

  const me = sampleMe({ attendance: asVendor });
  const { disk, persistor } = await startTestStore({ me, server });
  await persistor.flush();
  authorized = false;
  await startTestStore({ me, server, disk });
  expect(asked).not.toContain(false);
});

it('shows no preview of a file that was cancelled while it was sent', async () => {
  const preview = { ...counts, outOfStock: 0, priced: 0, errorCount: 0, errors: [], sample: [] };
  const server = new MemoryServer().onRoute(inventoryRoutes.upload, () => preview);
  const { store } = await startTestStore({ me: sampleMe(), server });
  const file = { name: 'stock.csv', mimeType: 'text/csv', bytes: new ArrayBuffer(0) };

  const cancelled = store.dispatch(previewFile(file));
  store.dispatch(importMoved(undefined));
  await cancelled;
  expect(selectImportStep(store.getState())).toBeUndefined();

  await store.dispatch(previewFile(file));
  expect(selectImportStep(store.getState())).toMatchObject({ step: 'preview', preview });
});
