import { inventoryRoutes } from '@card-show/core';
import { waitFor } from '@testing-library/react-native';

import { startStore } from '../../../../store/createStore';
import { importMoved, inventoryWanted } from '../../../../store/inventory/slices';
import { selectStock } from '../../../../store/inventory/selectors';
import { previewAgain, previewFile, selectImportStep } from '../../../../store/inventory/importing';
import { MemoryServer } from '../../../../testing/memoryServer';
import { asVendor, sampleMe } from '../../../../testing/samples';
import { startTestStore } from '../../../../testing/testStore';

const counts = { id: 'first', format: 'Spreadsheet', rowCount: 1, totalQty: 2, recognised: 1 };

it('is not asked for before the token is loaded, and is not forgotten', async () => {
  let authorized = false;
  const asked: boolean[] = [];
  const server = new MemoryServer().onRoute(inventoryRoutes.current, () => {
    asked.push(authorized);
    return { lists: [], recentSales: [] };
  });
  server.transport.authorize = (session) => void (authorized = !!session);
  const start: typeof startStore = (services) => {
    const app = startStore(services);
    app.store.dispatch(inventoryWanted());
    return app;
  };
  const first = await startTestStore({ server, start });
  await waitFor(() => expect(selectStock(first.store.getState())).toEqual([]));

  const me = sampleMe({ attendance: asVendor });
  const { disk, persistor } = await startTestStore({ me, server });
  await persistor.flush();
  authorized = false;
  await startTestStore({ me, server, disk });
  expect(asked).not.toContain(false);
});

it('shows no preview of a file that was cancelled while it was sent', async () => {
  const preview = {
    ...counts,
    outOfStock: 0,
    priced: 0,
    errorCount: 0,
    errors: [],
    sample: [],
    unusedColumns: [],
    replaces: [],
    unrecognised: [],
    layout: { sheet: null, sheets: [], hasHeader: true, chosen: false, columns: [] },
  };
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

it("shows an upload's progress and its own place in the line, and can send it again", async () => {
  const server = new MemoryServer();
  const { store } = await startTestStore({ me: sampleMe(), server });
  const calls = [];
  server.transport.request = (call) => new Promise((_, fail) => call.file && calls.push({ ...call, fail }));
  const file = { name: 'stock.xlsx', mimeType: 'text/csv', bytes: new ArrayBuffer(9) };
  const step = () => selectImportStep(store.getState());

  const sending = store.dispatch(previewFile(file, { sheet: 'Case' }));
  calls[0].onProgress(0.4);
  expect(step()).toMatchObject({ step: 'sending', sent: 0.4, ahead: 0 });
  server.emit('import:waiting', { uploadId: calls[0].query.uploadId, ahead: 3 });
  server.emit('import:waiting', { uploadId: 'from another device', ahead: 9 });
  calls[0].onProgress(1);
  expect(step()).toMatchObject({ sent: 1, ahead: 3 });

  calls[0].fail({ kind: 'offline', message: 'No signal' });
  await sending;
  void store.dispatch(previewAgain());
  expect(calls[1]).toMatchObject({ file, query: { sheet: 'Case' } });
});
