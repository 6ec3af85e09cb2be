import { MINUTE, SECOND, toIso, type CommandInput, type IsoTime, type ListedShow } from '@card-show/core';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';

import { useNow } from '../lib/useNow';
import { foregrounded } from '../store/actions';
import { useShowListQuery } from '../store/endpoints/shows';
import { sendCommand } from '../store/server';
import { refreshMe } from '../store/session/thunks';
import { useLocation } from './device';
import { useInView } from './inView';
import { useAppDispatch, useOnAction } from './store';

/** Fresh enough to notice doors opening. */
export const useShowClock = (): IsoTime => toIso(useNow(5 * SECOND));

/** Resolves once the person is at the show, and every screen knows it. Rejects with a Problem. */
export function useJoinShow(): (request: CommandInput<'show:join'>) => Promise<void> {
  const dispatch = useAppDispatch();
  return async (request) => {
    await dispatch(sendCommand('show:join', request));
    await dispatch(refreshMe());
  };
}

export interface ShowListQuery {
  currentData?: { shows: ListedShow[] };
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

export function useShowList(): ShowListQuery {
  useInView('showList');
  return useShowListQuery();
}

/** Checks the position, without asking for permission, when the screen comes into view, and each minute with `repeat`. */
export function usePositionChecks({ repeat }: { repeat: boolean }): void {
  const { locate } = useLocation();
  const focused = useIsFocused();
  const check = useCallback(() => void locate({ ask: false }), [locate]);
  useFocusEffect(check);
  useFocusEffect(
    useCallback(() => {
      const timer = repeat ? setInterval(check, MINUTE) : undefined;
      return () => clearInterval(timer);
    }, [check, repeat]),
  );
  useOnAction(foregrounded, () => focused && check());
}
