import type { Deal, Offer, Stop, Want, WalkGoal, WantOffer } from '@card-show/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { showLeft } from '../actions';

/** An offer with its want. At the current stop, both are as they were on setting off. */
export interface WalkLine extends WantOffer {
  want: Want;
}

/** The stop that the collector has set off for. Its id is its deal's. */
export interface CurrentStop extends Stop<WalkLine> {
  id: string;
  /** By want, the offers in its deal. Undefined until the server has answered. */
  offers?: Record<string, Offer>;
  /** Why no deal came of it. */
  refusal?: string;
  /** The wants for which the collector has since picked another table. */
  swapped: string[];
}

export interface PastStop extends Pick<CurrentStop, 'vendorId' | 'table'> {
  wantIds: string[];
  /** Null where it was skipped. */
  got: Pick<WantOffer, 'wantId' | 'qty' | 'price'>[] | null;
}

/** A collector's way through the hall, which the screens call their route. The stops ahead are planned afresh from this. */
export interface Walk {
  goal: WalkGoal;
  /** By want, the vendor whose offer the collector picked. */
  swaps: Record<string, string>;
  past: PastStop[];
  current: CurrentStop | null;
  /** The vendors who were to come after the current stop, in order. */
  planned: string[];
}

export const NO_WALK: Walk = { goal: 'cheapest', swaps: {}, past: [], current: null, planned: [] };

export const walkSlice = createSlice({
  name: 'walk',
  initialState: NO_WALK,
  reducers: {
    goalChosen(walk, { payload }: PayloadAction<WalkGoal>) {
      walk.goal = payload;
    },
    /** `from` is the vendor of the line that was tapped. */
    offerSwapped({ swaps, current }, { payload }: PayloadAction<{ wantId: string; from: string; to: string }>) {
      const { wantId, from, to } = payload;
      swaps[wantId] = to;
      if (current?.vendorId === to) current.swapped = current.swapped.filter((id) => id !== wantId);
      else if (current?.vendorId === from) current.swapped.push(wantId);
    },
    stopStarted(walk, { payload }: PayloadAction<Pick<Walk, 'current' | 'planned'>>) {
      Object.assign(walk, payload);
    },
    dealRead({ current }, { payload: { id, lines } }: PayloadAction<Deal>) {
      if (current?.id === id)
        current.offers = Object.fromEntries(lines.flatMap(({ wantId, offer }) => (wantId ? [[wantId, offer]] : [])));
    },
    stopRefused({ current }, { payload: { id, refusal } }: PayloadAction<{ id: string; refusal: string }>) {
      if (current?.id === id) Object.assign(current, { offers: {}, refusal });
    },
    stopFinished(walk, { payload: got }: PayloadAction<PastStop['got']>) {
      if (!walk.current) return;
      const { vendorId, table, lines } = walk.current;
      walk.past.push({ vendorId, table, wantIds: lines.map(({ wantId }) => wantId), got });
      walk.swaps = Object.fromEntries(Object.entries(walk.swaps).filter(([, picked]) => picked !== vendorId));
      walk.current = null;
    },
    walkEnded: ({ goal }) => ({ ...NO_WALK, goal }),
  },
  extraReducers: (builder) => builder.addCase(showLeft, ({ goal }) => ({ ...NO_WALK, goal })),
  selectors: { selectWalk: (walk) => walk },
});

export const { goalChosen, offerSwapped, stopStarted, dealRead, stopRefused, stopFinished, walkEnded } =
  walkSlice.actions;
export const { selectWalk } = walkSlice.selectors;
