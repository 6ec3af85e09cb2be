import { isInsideFence, type Fix, type ListedShow, type OwnEntry } from '@card-show/core';

import { useLocation } from '../../../hooks/device';
import { useShowClock, useJoinShow } from '../../../hooks/shows';
import { goTo } from '../../../lib/navigate';
import { entryStep, type EntryStep } from './entryStep';

export interface VendorJoin {
  show: ListedShow;
  entry: OwnEntry | undefined;
  state: EntryStep;
  /** Both reject with a Problem. */
  enter(passcode?: string): Promise<void>;
  enterFrom(position: Fix): Promise<void>;
}

export function useVendorJoin(show: ListedShow, entries: readonly OwnEntry[]): VendorJoin {
  const { position, status: location, locate } = useLocation();
  const now = useShowClock();
  const joinShow = useJoinShow();
  const entry = entries.find(({ showId }) => showId === show.id);
  const state = entryStep({ show, entry, position, location, now });

  async function knock(proof: { position?: Fix; passcode?: string }): Promise<void> {
    await joinShow({ code: show.code, role: 'vendor', ...proof });
    goTo({ screen: 'Vendor' });
  }

  // The position is sent only when it is what lets the vendor in.
  const enterFrom = (fix: Fix): Promise<void> => knock(isInsideFence(fix, show) ? { position: fix } : {});

  async function enter(passcode?: string): Promise<void> {
    if (passcode || state.step !== 'free') return knock({ passcode });
    if (position) return enterFrom(position);
    const fix = await locate({ ask: true });
    return fix.status === 'found' ? enterFrom(fix.position) : knock({});
  }

  return { show, entry, state, enter, enterFrom };
}
