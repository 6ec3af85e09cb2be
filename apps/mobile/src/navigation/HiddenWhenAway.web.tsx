import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

/** In a browser the other screens only lie underneath, where the Tab key would still find them. */
export function HiddenWhenAway({ children }: { children: ReactNode }): ReactElement {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, visibility }}>{children}</div>;
}

/**
 * Any other presentation takes a covered screen out of the layout. Its List would then measure each row as
 * zero high, and draw every one of them to fill the window.
 */
export const STACK_PRESENTATION = 'transparentModal';
