import { SECOND } from '@card-show/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewProps } from 'react-native';

import { space } from '../../../theme';
import type { Grip } from './arrange';

/** How long the list stays still after a touch, and at most for a finger that rests or a price that is left half typed. */
export const HOLD_MS = { touch: 3 * SECOND, lasting: 30 * SECOND } as const;

export interface Hands {
  /** For the view around the list. */
  touch: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel' | 'onStartShouldSetResponderCapture'>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  onTyping(pingId: string | null): void;
  /** The ping whose price is being typed. */
  typingIn(): string | null;
  /** The vendor asked for the latest list, which starts at the top. */
  letGo(): void;
}

/** Whether the vendor is working in the list. Every hold lapses, so a lost event cannot freeze it. */
export function useGrip(): { grip: Grip; hands: Hands } {
  const [held, setHeld] = useState(false);
  const [scrolled, setScrolled] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const busy = useRef<{ finger: boolean; typing: string | null }>({ finger: false, typing: null });
  useEffect(() => () => clearTimeout(timer.current), []);

  const hands = useMemo((): Hands => {
    function release(): void {
      clearTimeout(timer.current);
      busy.current = { finger: false, typing: null };
      setHeld(false);
    }
    function hold(change?: Partial<typeof busy.current>): void {
      const { finger, typing } = Object.assign(busy.current, change);
      clearTimeout(timer.current);
      timer.current = setTimeout(release, finger || typing ? HOLD_MS.lasting : HOLD_MS.touch);
      setHeld(true);
    }
    return {
      touch: {
        onTouchStart: () => hold({ finger: true }),
        onTouchEnd: () => hold({ finger: false }),
        onTouchCancel: () => hold({ finger: false }),
        // This one also hears a mouse.
        onStartShouldSetResponderCapture() {
          hold();
          return false;
        },
      },
      onScroll({ nativeEvent: { contentOffset } }) {
        setScrolled(contentOffset.y > space.xxl);
        if (contentOffset.y > 0) hold();
      },
      onTyping: (typing) => hold({ typing }),
      typingIn: () => busy.current.typing,
      letGo() {
        release();
        setScrolled(false);
      },
    };
  }, []);

  return { grip: held ? 'held' : scrolled ? 'reading' : 'free', hands };
}
