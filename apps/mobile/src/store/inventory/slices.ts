import type { ImportPreview, Inventory, MatchedRow } from '@card-show/core';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Problem } from '../../lib/problem';

/** `rows` come only when the import is not the one that the device holds. */
export const inventoryFetched = createAction<{ inventory: Inventory | null; rows?: MatchedRow[] }>('inventory/fetched');

export type ImportStep =
  | { step: 'sending'; fileName: string; sent: number }
  | { step: 'preview'; fileName: string; preview: ImportPreview }
  | { step: 'failed'; fileName: string; problem: Problem };

interface InventoryState {
  /** Absent until the server has said whether there is one. */
  current?: Inventory | null;
  /** A screen has asked for it since the launch. */
  wanted?: boolean;
  problem?: Problem;
  /** Kept here, so that leaving the tab to answer a ping loses no preview. */
  importing?: ImportStep;
}

export const inventorySlice = createSlice({
  name: 'inventory',
  initialState: {} as InventoryState,
  reducers: {
    /** Asks for the inventory to be fetched. */
    inventoryWanted(state) {
      state.wanted = true;
      state.problem = undefined;
    },
    inventoryFailed(state, { payload }: PayloadAction<Problem>) {
      state.problem = payload;
    },
    importMoved(state, { payload }: PayloadAction<ImportStep | undefined>) {
      state.importing = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(inventoryFetched, (state, { payload }) => {
      state.current = payload.inventory;
      state.problem = undefined;
    }),
});
export const { inventoryWanted, inventoryFailed, importMoved } = inventorySlice.actions;

/** Stored apart from the rest, so that a sale does not write 20,000 rows again. */
export const stockRowsSlice = createSlice({
  name: 'stockRows',
  initialState: { rows: [] } as { importId?: string; rows: readonly MatchedRow[] },
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(inventoryFetched, (state, { payload: { inventory, rows } }) => {
      // Frozen already, the list is not walked by Immer.
      if (inventory && rows) return { importId: inventory.id, rows: Object.freeze(rows) };
      return inventory || !state.importId ? state : { rows: [] };
    }),
});
