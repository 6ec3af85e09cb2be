import type { ReactNode } from 'react';

/** On a phone, react-native-screens takes the other tabs out of reach. */
export const HiddenWhenAway = ({ children }: { children: ReactNode }): ReactNode => children;
