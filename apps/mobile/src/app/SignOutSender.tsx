import { SECOND } from '@card-show/core';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../hooks/store';
import { sendSignOuts } from '../store/session/signOuts';
import { selectSessionStatus } from '../store/session/slice';

const RETRY_MS = 10 * SECOND;

/** Tells the server of this device's sign-outs, at launch and after each one, until it has heard. */
export function SignOutSender(): null {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  useEffect(() => {
    async function send(): Promise<void> {
      if (await dispatch(sendSignOuts())) clearInterval(timer);
    }
    const timer = setInterval(send, RETRY_MS);
    void send();
    return () => clearInterval(timer);
  }, [dispatch, status]);
  return null;
}
