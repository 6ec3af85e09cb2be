import { inventoryRoutes, type ItemEdit, type ListSettings, type NewItem } from '@card-show/core';

import { callRoute, fetchCsv } from '../server';
import type { AppThunk } from '../types';
import { listsSaved, stockChanged } from './slices';

export const editList =
  (name: string, body: Partial<ListSettings>): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(listsSaved(await dispatch(callRoute(inventoryRoutes.editList, { params: { name }, body }))));
  };

export const removeList =
  (name: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(listsSaved(await dispatch(callRoute(inventoryRoutes.removeList, { params: { name } }))));
  };

/** After a lost reply the item is there already, and takes any quantity or price that was corrected meanwhile. */
export const addItem =
  (body: NewItem): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const item = await dispatch(callRoute(inventoryRoutes.addItem, { body }));
    dispatch(stockChanged({ item }));
    const { id, qty, price = null } = body;
    if (item.qty !== qty || item.price !== price) await dispatch(editItem(id, { qty, price }));
  };

export const editItem =
  (id: string, body: ItemEdit): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(stockChanged({ item: await dispatch(callRoute(inventoryRoutes.editItem, { params: { id }, body })) }));
  };

export const exportStock = (list?: string): AppThunk<Promise<string>> =>
  fetchCsv(inventoryRoutes.export, { query: { list } });
