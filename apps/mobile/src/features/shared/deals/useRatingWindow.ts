import { SECOND, type Deal } from '@card-show/core';

import { useTimeLeft } from '../../../hooks/useTimeLeft';
import { describeWindow, type RatingWindow } from './describeDeal';

/** Whether the reader can still give or change their rating, and for how long. It locks by itself on screen. */
export function useRatingWindow({ given, takenBack }: Deal): RatingWindow {
  const msLeft = useTimeLeft(given.until, 30 * SECOND);
  return takenBack ? { open: false } : describeWindow(given, msLeft);
}
