// Pointer events do for a sheet, which keeps gesture-handler's 50 KB out of the first load. The map brings it later.
import { useRef, type PointerEvent, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { DragDownProps } from './gestures';

export const GestureRoot = ({ style = { flex: 1 }, children }: ViewProps): ReactElement => (
  <View style={style}>{children}</View>
);

export function DragDown({ onMove, onRelease, children }: DragDownProps): ReactElement {
  const start = useRef<{ y: number; at: number } | null>(null);

  function press({ target, currentTarget, pointerId, clientY, timeStamp }: PointerEvent<HTMLElement>): void {
    // Capturing the pointer would take the click from a button.
    if ((target as Element).closest('button')) return;
    currentTarget.setPointerCapture(pointerId);
    start.current = { y: clientY, at: timeStamp };
  }

  function release({ type, clientY, timeStamp }: PointerEvent): void {
    if (!start.current) return;
    const distance = type === 'pointerup' ? clientY - start.current.y : 0;
    onRelease(distance, (1000 * distance) / (timeStamp - start.current.at));
    start.current = null;
  }

  return (
    <div
      style={{ display: 'flex', flexDirection: 'column', touchAction: 'none', userSelect: 'none' }}
      onPointerDown={press}
      onPointerMove={({ clientY }) => start.current && onMove(clientY - start.current.y)}
      onPointerUp={release}
      onPointerCancel={release}
    >
      {children}
    </div>
  );
}
