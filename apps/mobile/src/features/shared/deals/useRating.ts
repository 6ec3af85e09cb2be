import { reasonsFor, type Deal, type Rating, type RatingReason } from '@card-show/core';
import { useRef, useState } from 'react';

import { useOnline } from '../../../hooks/session';
import { toProblem, type Problem } from '../../../lib/problem';
import { useRateDealMutation } from '../../../store/endpoints/deals';
import { useRatingWindow } from './useRatingWindow';

interface RatingInHand {
  stars: number | null;
  reasons: RatingReason[];
  disabled: boolean;
  problem?: Problem;
  /** Left out, the reasons stay as far as they go with these stars. */
  rate(stars: number, reasons?: RatingReason[]): void;
}

/** The reader's rating of a deal. A tap shows at once, and taps are saved in order. A save that fails is taken back. */
export function useRating(deal: Deal, onSaved: (deal: Deal) => void): RatingInHand {
  const [save] = useRateDealMutation();
  const [unsaved, setUnsaved] = useState<Required<Rating>>();
  const [problem, setProblem] = useState<Problem>();
  const saving = useRef(Promise.resolve());
  const online = useOnline();
  const { open } = useRatingWindow(deal);
  const shown = unsaved ?? { stars: deal.given.stars, reasons: deal.givenReasons };

  function rate(stars: number, reasons = shown.reasons): void {
    const body = { stars, reasons: reasonsFor(deal.role, stars).filter((reason) => reasons.includes(reason)) };
    setUnsaved(body);
    saving.current = saving.current.then(async () => {
      setProblem(undefined);
      const { data, error } = await save({ params: { id: deal.id }, body });
      if (data) onSaved(data);
      else setProblem(toProblem(error));
      setUnsaved((latest) => (latest === body ? undefined : latest));
    });
  }
  return { ...shown, disabled: !open || !online, problem, rate };
}
