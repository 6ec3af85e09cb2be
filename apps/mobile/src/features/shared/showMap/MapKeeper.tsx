import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { useAttendance } from '../../../hooks/session';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { downloadPicture } from '../../../services/pictures';
import { useShowMapQuery } from '../../../store/endpoints/floor';
import { planDownloaded, selectKeptPlan } from '../../../store/keptPlan';

/** Keeps the map and its picture on the device from the moment of joining, for when the signal goes. */
export function MapKeeper(): null {
  const dispatch = useAppDispatch();
  const id = useAttendance()?.show.id;
  const { currentData, fulfilledTimeStamp } = useShowMapQuery(id ? { params: { id } } : skipToken);
  const { id: imageId, url } = currentData?.floorPlan ?? {};
  const isKept = useAppSelector((state) => selectKeptPlan(state, imageId) !== null);

  useEffect(() => {
    if (!imageId || !url || isKept) return;
    let wanted = true;
    downloadPicture(url).then(
      (dataUrl) => wanted && dispatch(planDownloaded({ imageId, dataUrl })),
      // Tried again after the map's next fetch.
      () => undefined,
    );
    return () => void (wanted = false);
  }, [dispatch, imageId, url, isKept, fulfilledTimeStamp]);

  return null;
}
