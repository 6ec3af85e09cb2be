import { copiesStillWanted, type WantOffers } from '@card-show/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useInView } from '../../../hooks/inView';
import { useAttendance } from '../../../hooks/session';
import { useWants } from '../../../hooks/useWants';
import { useShowMapQuery } from '../../../store/endpoints/floor';
import { useWantOffersQuery } from '../../../store/endpoints/walks';
import type { Hall } from '../../../store/walk/plan';

const NO_OFFERS: WantOffers = { offers: [], pastLimit: [] };

type HallQuery = Omit<ReturnType<typeof useWants>, 'currentData'> & { currentData?: Hall & WantOffers };

/** The want list with its offers at the show, as one query. Offline, it is what the device last saw. */
export function useHall(): HallQuery {
  useInView('wantOffers');
  const id = useAttendance()?.show.id;
  const ofShow = id ? { params: { id } } : skipToken;
  const wantsQuery = useWants();
  const wants = wantsQuery.currentData;
  const isLooking = !!id && !!wants?.some(copiesStillWanted);
  const offersQuery = useWantOffersQuery(ofShow, { skip: !isLooking });
  const offers = isLooking ? offersQuery.currentData : NO_OFFERS;
  const floor = useShowMapQuery(ofShow).currentData;
  const currentData = useMemo(() => wants && offers && { wants, ...offers, floor }, [wants, offers, floor]);
  return { ...(isLooking ? offersQuery : wantsQuery), currentData };
}
