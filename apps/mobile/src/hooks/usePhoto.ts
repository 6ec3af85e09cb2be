import { offerRoutes, type PhotoSize } from '@card-show/core';
import { useEffect, useState } from 'react';

import { asDataUrl } from '../services/pictures';
import type { AppThunk } from '../store/types';
import { useOnline } from './session';
import { useAppDispatch } from './store';

/** A photo needs a login, which a browser's image element cannot send. */
const download =
  (id: string, size: PhotoSize, signal: AbortSignal): AppThunk<Promise<string>> =>
  async (_dispatch, _getState, { transport }) =>
    asDataUrl(
      (await transport.request(
        { route: offerRoutes.photo, params: { id }, query: { size }, binary: true },
        signal,
      )) as Blob,
    );

interface Photo {
  source?: { uri: string };
  failed?: true;
}

/** An offered copy's photo. One that failed is tried again when the connection is back. */
export function usePhoto(id: string | undefined, size: PhotoSize): Photo & { retry(): void } {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [tries, setTries] = useState(0);
  const [loaded, setLoaded] = useState<Photo & { id?: string }>({});
  const photo = loaded.id === id ? loaded : {};
  const isLoaded = !!photo.source;
  useEffect(() => {
    if (!id || isLoaded) return;
    const loading = new AbortController();
    dispatch(download(id, size, loading.signal)).then(
      (uri) => loading.signal.aborted || setLoaded({ id, source: { uri } }),
      () => loading.signal.aborted || setLoaded({ id, failed: true }),
    );
    return () => loading.abort();
  }, [dispatch, id, size, isLoaded, online, tries]);
  return { ...photo, retry: () => setTries(tries + 1) };
}
