import { useMemo } from 'react';

import { useLocation } from '../../../hooks/device';
import { useAttendance } from '../../../hooks/session';
import { useShowClock, usePositionChecks, useShowList, type ShowListQuery } from '../../../hooks/shows';
import { lobbyStatus, type LobbyStatus } from './lobbyStatus';
import { nearbyShows, type NearbyShow } from './nearbyShows';

export interface Lobby {
  query: ShowListQuery;
  shows: NearbyShow[];
  status: LobbyStatus;
}

/** The shows around the person, kept fresh while the screen is in view. */
export function useLobby(): Lobby {
  const attendance = useAttendance();
  const query = useShowList();
  const { position, status: location } = useLocation();
  const now = useShowClock();
  const listed = query.currentData?.shows;
  const shows = useMemo(() => nearbyShows(listed ?? [], position, now), [listed, position, now]);
  // A position says nothing until the shows have come.
  const isWaiting = location === 'found' && !listed && !query.error;
  const status = lobbyStatus({ attendance, shows, location: isWaiting ? 'locating' : location });
  usePositionChecks({ repeat: !attendance && (status.isGuess ?? status.banners.length === 0) });
  return { query, shows, status };
}
