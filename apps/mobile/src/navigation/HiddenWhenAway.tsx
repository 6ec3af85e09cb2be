import type { ReactNode } from 'react';

/** On a phone, react-native-screens takes the other screens out of reach. */
export const HiddenWhenAway = ({ children }: { children: ReactNode }): ReactNode => children;

export const STACK_PRESENTATION = 'card';
