import { useSyncExternalStore } from 'react';

const USUAL_REM = 16;

const measure = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;

// Measuring forces a style pass, so it is not done on each render.
let scale = measure();
window.addEventListener('resize', () => (scale = measure()));

function subscribe(changed: () => void): () => void {
  window.addEventListener('resize', changed);
  return () => window.removeEventListener('resize', changed);
}

/** The browser's font size setting stands for the phone's. */
export const useTextScale = (): number => useSyncExternalStore(subscribe, () => scale);

/** A CSS length, which React Native's types do not know of. */
export function scalable(size: number, limit?: number | null): number {
  const rems = `${size / USUAL_REM}rem`;
  return (limit ? `min(${rems}, ${size * limit}px)` : rems) as unknown as number;
}
