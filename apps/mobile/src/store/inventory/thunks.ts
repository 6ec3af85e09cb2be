import {
  inventoryRoutes,
  type ImportChoice,
  type ImportPreview,
  type ItemEdit,
  type ListSettings,
  type NewItem,
} from '@card-show/core';

import { toProblem } from '../../lib/problem';
import type { PickedFile } from '../../services/files';
import { callRoute, fetchCsv } from '../server';
import type { AppThunk, RootState } from '../types';
import { importMoved, listsSaved, stockChanged, type ImportStep } from './slices';

export const selectImportStep = (state: RootState): ImportStep | undefined => state.inventory.importing;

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
  (id: string, body: ImportChoice): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(listsSaved(await dispatch(callRoute(inventoryRoutes.confirm, { params: { id }, body }))));
    dispatch(importMoved(undefined));
  };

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
