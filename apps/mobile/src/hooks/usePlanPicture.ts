import { useMemo, useSyncExternalStore } from 'react';

import { downloadOf, type PictureDownload, type PictureState } from '../services/pictureDownloads';
import { selectKeptPlan } from '../store/keptPlan';
import type { AppThunk } from '../store/types';
import { useAppDispatch, useAppSelector } from './store';

const NO_DOWNLOAD: Pick<PictureDownload, 'state' | 'subscribe'> = { state: {}, subscribe: () => () => undefined };

const findDownload =
  (id: string): AppThunk<PictureDownload> =>
  (_dispatch, _getState, { transport }) =>
    downloadOf(transport, id);

/** A floor plan's picture: the one that is kept on the device, or else as it downloads. */
export function usePlanPicture(id: string | undefined): PictureState {
  const dispatch = useAppDispatch();
  const kept = useAppSelector((state) => selectKeptPlan(state, id));
  const download = useMemo(() => (id && !kept ? dispatch(findDownload(id)) : NO_DOWNLOAD), [dispatch, id, kept]);
  const state = useSyncExternalStore(download.subscribe, () => download.state);
  return kept ? { dataUrl: kept } : state;
}
