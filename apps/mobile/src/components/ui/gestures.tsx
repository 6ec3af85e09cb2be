import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export interface DragDownProps {
  /** Distances are in points, and the speed in points a second. */
  onMove: (distance: number) => void;
  onRelease: (distance: number, speed: number) => void;
  children: ReactNode;
}

export function DragDown({ onMove, onRelease, children }: DragDownProps): ReactElement {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => onMove(translationY))
    .onEnd(({ translationY, velocityY }) => onRelease(translationY, velocityY));
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
