import {
  STOCK_RULES,
  type Card,
  type ImportPreview,
  type Inventory,
  type StockItem,
  type StockList,
  type StockSale,
  type UploadQuery,
} from '@card-show/core';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Problem } from '../../lib/problem';
import { serverEvent, tableChanged } from '../actions';

/** A list's items, or some of them, as they were at a `rev`. */
export interface ItemsAt {
  rev: number;
  items: readonly StockItem[];
}

type ByList<Value> = Partial<Record<number, Value>>;

/** Each list comes whole, as the items that changed, or not at all if the device has it as it is. */
export interface FetchedStock extends Inventory {
  whole: ByList<ItemsAt>;
  changed: ByList<ItemsAt>;
}

export const stockFetched = createAction<FetchedStock>('inventory/fetched');

/** The reply to a change says the same as its event, and either may come first. */
export const stockChanged = serverEvent('stock:changed');

export interface Upload {
  id: string;
  fileName: string;
  choices: UploadQuery;
}

export type ImportStep = { upload: Upload } &
  /** `ahead` counts the files that the server will read first. */
  (
    | { step: 'sending'; sent: number; ahead: number }
    | { step: 'preview'; preview: ImportPreview }
    | { step: 'failed'; problem: Problem }
  );

export type ListFacts = Omit<StockList, 'rev'>;

/** The items that changed after the stored rows' `rev`, `from`. None is missing up to `rev`. */
interface ListChanges {
  from: number;
  rev: number;
  items: Record<string, StockItem>;
}

interface InventoryState {
  /** Absent until the server has said which there are. */
  lists?: ListFacts[];
  changes: ByList<ListChanges>;
  recentSales: StockSale[];
  /** Release 0.1.0 stored rows as imported, and sales apart. These count until the first fetch. */
  soldBeforeUpgrade?: { itemId: string; qty: number }[];
  /** A screen has asked for it since the launch. */
  wanted?: boolean;
  problem?: Problem;
  /** Kept here, so that leaving the tab to answer a ping loses no preview. */
  importing?: ImportStep;
}

const factsOf = (lists: StockList[]): ListFacts[] => lists.map(({ rev: _rev, ...facts }) => facts);

export const newestSaleFirst = (a: StockSale, b: StockSale): number => (a.soldAt + a.id < b.soldAt + b.id ? 1 : -1);

/** An undo is final, so of two accounts of one sale the undone one is newer. */
function withSales(known: StockSale[], heard: StockSale[]): StockSale[] {
  const sales = new Map(known.map((sale) => [sale.id, sale]));
  for (const sale of heard) if (!sales.get(sale.id)?.undone) sales.set(sale.id, sale);
  return [...sales.values()].sort(newestSaleFirst).slice(0, STOCK_RULES.recentSales);
}

function caughtUp(held: ListChanges | undefined, whole?: ItemsAt, changed?: ItemsAt): ListChanges | undefined {
  if (whole)
    return held && held.rev > whole.rev ? { ...held, from: whole.rev } : { from: whole.rev, rev: whole.rev, items: {} };
  if (!held || !changed || changed.rev <= held.rev) return held;
  const items = Object.fromEntries(changed.items.map((item) => [item.id, item]));
  return { ...held, rev: changed.rev, items: { ...held.items, ...items } };
}

export const inventorySlice = createSlice({
  name: 'inventory',
  initialState: { changes: {}, recentSales: [] } as InventoryState,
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
    uploadProgressed({ importing }, { payload }: PayloadAction<number>) {
      if (importing?.step === 'sending') importing.sent = payload;
    },
    cardPicked({ importing }, { payload: { id, card } }: PayloadAction<{ id: string; card: Card | null }>) {
      if (importing?.step !== 'preview') return;
      const row = importing.preview.unrecognised.find((each) => each.id === id);
      if (!row) return;
      importing.preview.recognised += row.rowCount * (Number(!!card) - Number(!!row.picked));
      row.picked = card;
    },
    /** Until a new import has been downloaded the old stock stays, to sell from if the signal goes. */
    listsSaved(state, { payload: { lists } }: PayloadAction<Inventory>) {
      if (!state.lists?.length || lists.every(({ key }) => state.changes[key])) state.lists = factsOf(lists);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(stockFetched, (state, { payload: { lists, recentSales, whole, changed } }) => {
        state.lists = factsOf(lists);
        state.changes = Object.fromEntries(
          lists.map(({ key }) => [key, caughtUp(state.changes[key], whole[key], changed[key])]),
        );
        state.recentSales = withSales(state.recentSales, recentSales);
        state.soldBeforeUpgrade = undefined;
        state.problem = undefined;
      })
      // Former staff get their own stock back on the device without opening it.
      .addCase(tableChanged, (state) => {
        state.wanted = true;
      })
      .addCase(serverEvent('import:waiting'), ({ importing }, { payload: { uploadId, ahead } }) => {
        if (importing?.step === 'sending' && importing.upload.id === uploadId) importing.ahead = ahead;
      })
      .addCase(stockChanged, (state, { payload: { item, sale } }) => {
        if (sale) state.recentSales = withSales(state.recentSales, [sale]);
        if (!item) return;
        const { listKey, rev, ...changedItem } = item;
        const held = state.changes[listKey];
        if (!held || rev <= held.rev) return;
        held.items[item.id] = changedItem;
        if (rev === held.rev + 1) held.rev = rev;
      }),
});
export const { inventoryWanted, inventoryFailed, importMoved, uploadProgressed, cardPicked, listsSaved } =
  inventorySlice.actions;

/** Each list as it was downloaded. Stored apart from its changes, so that a sale does not write 20,000 rows again. */
export const stockRowsSlice = createSlice({
  name: 'stockRows',
  initialState: { lists: {} } as { lists: ByList<ItemsAt> },
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(stockFetched, (state, { payload: { lists, whole } }) => {
      const isUnchanged = Object.keys(whole).length === 0 && Object.keys(state.lists).length === lists.length;
      if (isUnchanged) return state;
      // Frozen already, a list is not walked by Immer.
      return {
        lists: Object.fromEntries(lists.map(({ key }) => [key, Object.freeze(whole[key]) ?? state.lists[key]])),
      };
    }),
});
