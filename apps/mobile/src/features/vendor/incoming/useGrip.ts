import { SECOND } from '@card-show/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewProps } from 'react-native';

import { space } from '../../../theme';
import type { Grip } from './arrange';

/** How long the list stays still: between moves under a stream of pings, after a touch, and for a finger that rests. */
export const HOLD_MS = { stream: 2 * SECOND, touch: 3 * SECOND, lasting: 30 * SECOND } as const;

/** Pings are a stream once they have kept coming for this long, with no gap in which to read a row and aim at it. */
const STREAM_MS = { length: SECOND / 2, gap: 1.5 * SECOND } as const;

export interface Hands {
  /** For the view around the list. */
  touch: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel' | 'onStartShouldSetResponderCapture'>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  onTyping(pingId: string | null): void;
  /** A row that is recycled takes its price field away with no blur. */
  onRowGone(pingId: string): void;
  /** New pings have entered the list. */
  onArrival(): void;
  /** The vendor asked for the latest list, which starts at the top. */
  letGo(): void;
}

/**
 * Whether the vendor is working in the list, and `typingIn` which ping's price. A price field holds the list until it
 * is left, however long the vendor looks away. The other holds lapse, so a lost event cannot freeze it.
 */
export function useGrip(): { grip: Grip; typingIn: string | null; hands: Hands } {
  const [held, setHeld] = useState(false);
  const [typingIn, setTypingIn] = useState<string | null>(null);
  const [scrolled, setScrolled] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const finger = useRef(false);
  const stream = useRef({ since: 0, until: -Infinity });
  useEffect(() => () => clearTimeout(timer.current), []);

  const hands = useMemo((): Hands => {
    function release(): void {
      clearTimeout(timer.current);
      finger.current = false;
      setHeld(false);
    }
    function holdFor(ms: number): void {
      clearTimeout(timer.current);
      timer.current = setTimeout(release, ms);
      setHeld(true);
    }
    function hold(fingerIsDown = finger.current): void {
      finger.current = fingerIsDown;
      holdFor(fingerIsDown ? HOLD_MS.lasting : HOLD_MS.touch);
    }
    return {
      touch: {
        onTouchStart: () => hold(true),
        onTouchEnd: () => hold(false),
        onTouchCancel: () => hold(false),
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
      onTyping(pingId) {
        setTypingIn(pingId);
        hold();
      },
      onRowGone: (pingId) => setTypingIn((typing) => (typing === pingId ? null : typing)),
      onArrival() {
        const now = Date.now();
        const since = now > stream.current.until ? now : stream.current.since;
        const rest = now - since >= STREAM_MS.length ? HOLD_MS.stream : 0;
        stream.current = { since, until: now + rest + STREAM_MS.gap };
        if (rest > 0) holdFor(rest);
      },
      letGo() {
        release();
        setTypingIn(null);
        setScrolled(false);
      },
    };
  }, []);

  return { grip: held || typingIn ? 'held' : scrolled ? 'reading' : 'free', typingIn, hands };
}
