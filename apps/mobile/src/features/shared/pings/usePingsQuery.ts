import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { problemOfKind } from '../../../lib/problem';
import { selectReconnecting } from '../../../store/connection';
import { refetchAsked } from '../../../store/pings/actions';
import { selectVendorShowId } from '../../../store/pings/incomingSelectors';
import { selectPingShowId } from '../../../store/pings/sentSelectors';

const SHOW_OF = { sent: selectPingShowId, incoming: selectVendorShowId };

/** One of the two ping lists in the shape that QueryView takes. It has loaded once it holds anything, or was fetched. */
export function usePingsQuery<T>(
  list: keyof typeof SHOW_OF,
  items: T[],
): { currentData?: T[]; error?: unknown; refetch: () => unknown } {
  const dispatch = useAppDispatch();
  const fetched = useAppSelector((state) => state[list].showId === (SHOW_OF[list](state) ?? null));
  const failure = useAppSelector((state) => state[list].failure);
  const down = useAppSelector(selectReconnecting);
  return {
    currentData: fetched || items.length > 0 ? items : undefined,
    error: down ? problemOfKind('offline') : failure,
    refetch: () => dispatch(refetchAsked()),
  };
}
