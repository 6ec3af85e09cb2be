import { PING_RULES } from '@card-show/core';
import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { selectClockAhead, timePassed } from '../../../store/pings/clock';
import { selectIncomingPings } from '../../../store/pings/incomingSelectors';
import { selectOpenPings } from '../../../store/pings/sentSelectors';

const selectNextExpiry = createSelector(
  [selectOpenPings, selectIncomingPings],
  (sent, incoming) => [...sent, ...incoming].map(({ expiresAt }) => expiresAt).sort()[0],
);

/** Ends pings on time while the server cannot be heard. */
export function ExpiryWatcher(): null {
  const dispatch = useAppDispatch();
  const next = useAppSelector(selectNextExpiry);
  const aheadMs = useAppSelector(selectClockAhead);
  useEffect(() => {
    if (!next) return;
    const wait = Math.min(Date.parse(next) - aheadMs - Date.now(), PING_RULES.lifetimeMs);
    const timer = setTimeout(() => dispatch(timePassed(next)), wait);
    return () => clearTimeout(timer);
  }, [dispatch, next, aheadMs]);
  return null;
}
