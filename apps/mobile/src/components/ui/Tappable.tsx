import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useLayoutEffect, useRef, useState, type ReactElement, type Ref } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps, type View, type ViewProps } from 'react-native';

import { checkForMoves, noteUncovered, TapGuard, type Touch } from './tapGuard';

/** What a control does, as far as that can change while it stays on screen. */
export type Meaning = string | number | boolean | null;

/** Whom or what the controls inside act on. A List gives each row its key, because rows are recycled. */
export const TapSubject = createContext<Meaning | undefined>(undefined);

/** The `ref` of a view that lies over other controls for a while. */
export function useCover(): Ref<View> {
  const ref = useRef<View>(null);
  useLayoutEffect(() => () => noteUncovered(ref.current), []);
  return ref;
}

/** The last finger to land. A browser gives the tap to whatever is under it when it lifts. */
let landed: { touch: Touch; on: TapGuard } | undefined;

const touchOf = ({ nativeEvent }: GestureResponderEvent): Touch => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
  at: performance.now(),
});

interface Guarded {
  /** For the control's view. */
  viewProps: { ref: Ref<View> } & Pick<ViewProps, 'onStartShouldSetResponderCapture'>;
  /** Whether to act. A key or a screen reader names its control and not a spot, so it is always obeyed. */
  wasMeant(press?: GestureResponderEvent): boolean;
}

export function useTapGuard(meaning?: Meaning): Guarded {
  const ref = useRef<View>(null);
  const [guard] = useState(() => new TapGuard());
  const subject = use(TapSubject);
  const screen = use(NavigationContext);
  useLayoutEffect(() => guard.watch(() => (screen?.isFocused() === false ? null : ref.current)), [guard, screen]);
  useLayoutEffect(() => guard.renew(), [guard, meaning, subject]);
  useLayoutEffect(checkForMoves);

  return {
    viewProps: {
      ref,
      onStartShouldSetResponderCapture(event) {
        landed = { touch: touchOf(event), on: guard };
        return false;
      },
    },
    wasMeant(press) {
      const last = landed;
      landed = undefined;
      if (press?.nativeEvent.pageY) return guard.accept(last?.touch ?? touchOf(press));
      // A switch reports no press.
      return press || last?.on !== guard ? true : guard.accept(last.touch);
    },
  };
}

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress: () => unknown;
  meaning?: Meaning;
}

/** The Pressable behind every control. Just after it appears, moves or changes its meaning, it takes no tap. */
export function Tappable({ onPress, meaning, ...props }: Props): ReactElement {
  const { viewProps, wasMeant } = useTapGuard(meaning);
  return <Pressable {...props} {...viewProps} onPress={(press) => wasMeant(press) && onPress()} />;
}
