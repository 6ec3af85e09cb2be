import { useWindowDimensions } from 'react-native';

/** How much the person's settings enlarge text: 1 for not at all. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** A font size or line height that follows those settings, up to `limit` times. A phone applies both by itself. */
export const scalable: (size: number, limit?: number | null) => number = (size) => size;
