import { useOwnShowQuery } from '../../../store/endpoints/shows';

/** An ended show can be read, but not changed. */
export const useShowIsOver = (showId: string): boolean =>
  useOwnShowQuery({ params: { id: showId } }).currentData?.status === 'ended';
