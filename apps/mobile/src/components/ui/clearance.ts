import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardOpen } from '../../lib/useKeyboardOpen';
import { sizes, space } from '../../theme';

/** True inside a screen that the floating menu hovers over. */
export const UnderMenu = createContext(false);

/** True while a pill rides on the floating menu. */
export const UnderPill = createContext(false);

/** How far the floating menu sits above the bottom of the screen. */
export const useMenuLift = (): number => Math.max(useSafeAreaInsets().bottom, space.md);

/** The room to leave at the bottom of a screen, for the home bar and the floating menu. */
export function useBottomClearance(): number {
  const underMenu = use(UnderMenu);
  const pill = use(UnderPill) ? sizes.touch + space.sm : 0;
  const lift = useMenuLift();
  if (useKeyboardOpen()) return space.md;
  return lift + (underMenu ? sizes.menu + pill + space.md : space.xs);
}
