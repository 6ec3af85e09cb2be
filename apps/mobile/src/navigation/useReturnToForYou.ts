import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ui';
import { useAppSelector, useOnAction } from '../hooks/store';
import { navigationRef, startOver } from '../lib/navigate';
import { serverEvent, signedOut } from '../store/actions';
import { selectAttendance } from '../store/session/slice';

/** Screens that a link opened, which must outlast learning that the last show or session is over. */
const LINKED = ['Join', 'TableLink'];

function returnToForYou(): void {
  if (navigationRef.isReady() && !LINKED.includes(navigationRef.getCurrentRoute()?.name ?? '')) startOver();
}

/** Returns to For You when the person is no longer at a show, or has signed out. */
export function useReturnToForYou(): void {
  const { t } = useTranslation();
  const show = useAppSelector(selectAttendance)?.show;
  const last = useRef(show);

  useEffect(() => {
    if (last.current && !show) returnToForYou();
    last.current = show;
  }, [show]);

  useOnAction(signedOut, returnToForYou);
  useOnAction(serverEvent('show:ended'), ({ payload }) => {
    if (last.current?.id === payload.showId) showToast(t('leave.ended', { show: last.current.name }));
  });
}
