import { SECOND, type CodeRequestStatus } from '@card-show/core/basics';
import { useEffect, useState } from 'react';

import type { SignIn } from '../../../services/signIn';

const ASK_EVERY_MS = 3 * SECOND;
const SENT: CodeRequestStatus = { status: 'sent' };

/** Follows an email that had to wait for the mail server. Before sign-in there is no socket to tell of it. */
export function useEmailStatus(signIn: SignIn, waitingId: string | undefined): CodeRequestStatus {
  const [outcomes, setOutcomes] = useState<Record<string, CodeRequestStatus>>({});
  const outcome = waitingId ? outcomes[waitingId] : SENT;
  useEffect(() => {
    if (outcome || !waitingId) return;
    const timer = setInterval(async () => {
      const latest = await signIn.readEmailStatus(waitingId).catch(() => null);
      if (latest && latest.status !== 'waiting') setOutcomes((known) => ({ ...known, [waitingId]: latest }));
    }, ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [signIn, waitingId, outcome]);
  return outcome ?? { status: 'waiting' };
}
