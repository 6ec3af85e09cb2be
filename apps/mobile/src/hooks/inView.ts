import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { viewClosed, viewOpened, type ViewedKind } from '../store/changes';
import { useAppDispatch } from './store';

/**
 * Keeps these kinds of data fresh while the screen is in front. Tabs stay mounted behind one another, and a hall need not
 * fetch what nobody is looking at. Call it before the query's hook, so that opening the screen fetches once.
 */
export function useInView(...kinds: ViewedKind[]): void {
  const dispatch = useAppDispatch();
  const [viewed] = useState(kinds);
  useFocusEffect(
    useCallback(() => {
      dispatch(viewOpened(viewed));
      return () => void dispatch(viewClosed(viewed));
    }, [dispatch, viewed]),
  );
}
