import type { Topic } from '@card-show/core';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { synced } from '../store/actions';
import { api } from '../store/api';
import { useAppDispatch, useOnAction } from './store';

/**
 * Refetches a topic's `inView` queries after a sync, as soon as this screen is open. Tabs stay mounted behind one
 * another, and a hall that reconnects need not fetch what nobody is looking at.
 */
export function useCatchUp(topic: Topic): void {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const behind = useRef(false);
  const catchUp = useCallback(() => {
    if (behind.current) dispatch(api.util.invalidateTags([{ type: 'inView', id: topic }]));
    behind.current = false;
  }, [dispatch, topic]);

  useFocusEffect(catchUp);
  useOnAction(synced, () => {
    behind.current = true;
    if (focused) catchUp();
  });
}
