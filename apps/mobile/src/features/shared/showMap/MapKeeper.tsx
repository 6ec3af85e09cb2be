import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { useAttendance } from '../../../hooks/session';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { usePlanPicture } from '../../../hooks/usePlanPicture';
import { useShowMapQuery } from '../../../store/endpoints/floor';
import { planDownloaded, selectKeptPlan } from '../../../store/keptPlan';

/** Keeps the map and its picture on the device from the moment of joining, for when the signal goes. */
export function MapKeeper(): null {
  const dispatch = useAppDispatch();
  const id = useAttendance()?.show.id;
  const { currentData } = useShowMapQuery(id ? { params: { id } } : skipToken);
  const imageId = currentData?.floorPlan?.id;
  const { dataUrl } = usePlanPicture(imageId);
  const isKept = useAppSelector((state) => selectKeptPlan(state, imageId) !== null);

  useEffect(() => {
    if (imageId && dataUrl && !isKept) dispatch(planDownloaded({ imageId, dataUrl }));
  }, [dispatch, imageId, dataUrl, isKept]);

  return null;
}
