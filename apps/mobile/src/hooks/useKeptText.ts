import { useEffect, useEffectEvent } from 'react';

import { selectOpenText, textKept } from '../store/pings/drafts';
import { useAppDispatch } from './store';

/** If the phone closes the app while this text is being written, `restore` gets it when the same field next opens. */
export function useKeptText(field: string, text: string, restore: (text: string) => void): void {
  const dispatch = useAppDispatch();
  const restoreKept = useEffectEvent((kept: string | undefined) => kept && restore(kept));
  useEffect(() => {
    restoreKept(dispatch((_dispatch, getState) => selectOpenText(getState(), field)));
    return () => void dispatch(textKept({ field, text: '' }));
  }, [dispatch, field]);
  useEffect(() => void dispatch(textKept({ field, text })), [dispatch, field, text]);
}
