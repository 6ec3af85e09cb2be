import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch, RootState } from '../store/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/**
 * Runs `effect` after each such action, while the component is mounted.
 * Not for a `memo` component, where React 19.2 keeps the first render's `effect`.
 */
export function useOnAction<A extends UnknownAction>(
  creator: { type: string; match(action: unknown): action is A },
  effect: (action: A) => void,
): void {
  const dispatch = useAppDispatch();
  const onAction = useEffectEvent(effect);
  const { type } = creator;
  useEffect(() => {
    const listener = addListener({ type, effect: (action) => onAction(action as A) });
    // The listener middleware answers this action with the function that removes the listener.
    return dispatch(listener) as unknown as () => void;
  }, [dispatch, type]);
}
