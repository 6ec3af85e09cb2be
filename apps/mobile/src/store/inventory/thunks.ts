import { inventoryRoutes, type ImportPreview } from '@card-show/core';
import { createSelector } from '@reduxjs/toolkit';

import { toProblem } from '../../lib/problem';
import type { PickedFile } from '../../services/files';
import { callRoute } from '../server';
import type { AppThunk, RootState } from '../types';
import { importMoved, inventoryFetched, inventoryWanted, type ImportStep } from './slices';

export const selectImportStep = (state: RootState): ImportStep | undefined => state.inventory.importing;

/** The inventory with what is left of each row. Null where there is none, and undefined until it is on the device. */
export const selectStock = createSelector(
  [(state: RootState) => state.inventory.current, (state: RootState) => state.stockRows],
  (inventory, { importId, rows }) => {
    if (!inventory) return inventory;
    if (inventory.id !== importId) return undefined;
    // Using 20,000 ids as an object's keys would intern each of them.
    const sold = new Map(Object.entries(inventory.sold));
    const left = rows.map((row) => (sold.has(row.id) ? { ...row, qty: row.qty - (sold.get(row.id) ?? 0) } : row));
    return { inventory, imported: rows, rows: left, totalQty: left.reduce((sum, { qty }) => sum + qty, 0) };
  },
);
export type Stock = NonNullable<ReturnType<typeof selectStock>>;

/** Sends a file for a preview. Cancelling, signing out or choosing another file makes its reply void. */
export const previewFile =
  (file: PickedFile): AppThunk<Promise<void>> =>
  async (dispatch, getState, { transport }) => {
    const fileName = file.name;
    let shown: ImportStep = { step: 'sending', fileName, sent: 0 };
    dispatch(importMoved(shown));
    const upload = new AbortController();
    const show = (next: ImportStep): void => {
      if (selectImportStep(getState()) === shown) dispatch(importMoved((shown = next)));
      else upload.abort();
    };

    try {
      const onProgress = (sent: number): void => show({ step: 'sending', fileName, sent });
      const preview = await transport.request({ route: inventoryRoutes.upload, file, onProgress }, upload.signal);
      show({ step: 'preview', fileName, preview: preview as ImportPreview });
    } catch (thrown) {
      show({ step: 'failed', fileName, problem: toProblem(thrown) });
    }
  };

export const confirmImport =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(inventoryFetched({ inventory: await dispatch(callRoute(inventoryRoutes.confirm, { params: { id } })) }));
    dispatch(importMoved(undefined));
    dispatch(inventoryWanted());
  };
