import { inventoryRoutes, type Card, type ImportChoice, type ImportPreview, type UploadQuery } from '@card-show/core';

import { newId } from '../../lib/ids';
import { toProblem } from '../../lib/problem';
import type { PickedFile } from '../../services/files';
import { callRoute } from '../server';
import type { AppThunk, RootState } from '../types';
import { cardPicked, importMoved, listsSaved, uploadProgressed, type ImportStep, type Upload } from './slices';

export const selectImportStep = (state: RootState): ImportStep | undefined => state.inventory.importing;

/** A file's bytes do not belong in the store. They last for as long as it holds their upload. */
const files = new WeakMap<Upload, PickedFile>();

/** Sends a file for a preview. Cancelling, signing out or choosing another file makes its reply void. */
export const previewFile =
  (file: PickedFile, choices: UploadQuery = {}): AppThunk<Promise<void>> =>
  async (dispatch, getState, { transport }) => {
    const upload = { id: newId(), fileName: file.name, choices };
    files.set(upload, file);
    dispatch(importMoved({ step: 'sending', upload, sent: 0, ahead: 0 }));
    const request = new AbortController();
    const show = (action: ReturnType<typeof importMoved | typeof uploadProgressed>): void => {
      if (selectImportStep(getState())?.upload === upload) dispatch(action);
      else request.abort();
    };

    try {
      const onProgress = (sent: number): void => show(uploadProgressed(sent));
      const call = { route: inventoryRoutes.upload, query: { ...choices, uploadId: upload.id }, file, onProgress };
      const preview = (await transport.request(call, request.signal)) as ImportPreview;
      show(importMoved({ step: 'preview', upload, preview }));
    } catch (thrown) {
      show(importMoved({ step: 'failed', upload, problem: toProblem(thrown) }));
    }
  };

/** Sends the same file again: with another sheet or other columns, or else just as before. */
export const previewAgain =
  (choices?: UploadQuery): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const upload = selectImportStep(getState())?.upload;
    const file = upload && files.get(upload);
    if (file) await dispatch(previewFile(file, choices ?? upload.choices));
  };

/** Null undoes a pick. */
export const pickCard =
  (id: string, card: Card | null): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(callRoute(inventoryRoutes.pickCard, { params: { id }, body: { cardId: card?.id ?? null } }));
    dispatch(cardPicked({ id, card }));
  };

export const confirmImport =
  (id: string, body: ImportChoice): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(listsSaved(await dispatch(callRoute(inventoryRoutes.confirm, { params: { id }, body }))));
    dispatch(importMoved(undefined));
  };
