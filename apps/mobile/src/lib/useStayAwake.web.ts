import { useEffect, useState } from 'react';

import type { WhyNotAwake } from './useStayAwake';

/** Safari gives a page its first lock only just after a tap, and every browser takes it back from a hidden page. */
function holdWakeLock(report: (whyNot: WhyNotAwake | null) => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  let held: Promise<WakeLockSentinel | null> | undefined;
  let wasTapped = false;

  async function ask(): Promise<void> {
    if (held || document.hidden || signal.aborted) return;
    held = navigator.wakeLock.request('screen').catch(() => null);
    const lock = await held;
    report(lock ? null : wasTapped ? 'refused' : 'needsTap');
    if (!lock) held = undefined;
    lock?.addEventListener('release', () => {
      held = undefined;
      askAsTapped();
    });
  }
  function askAsTapped(): void {
    wasTapped = true;
    void ask();
  }

  void ask();
  window.addEventListener('click', askAsTapped, { capture: true, signal });
  document.addEventListener('visibilitychange', ask, { signal });
  return () => {
    listening.abort();
    void held?.then((lock) => lock?.release());
  };
}

export function useStayAwake(): WhyNotAwake | null {
  const [whyNot, setWhyNot] = useState<WhyNotAwake | null>(null);
  const hasLocks = 'wakeLock' in navigator;
  useEffect(() => (hasLocks ? holdWakeLock(setWhyNot) : undefined), [hasLocks]);
  return hasLocks ? whyNot : 'refused';
}
