import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** The browser has no native animation driver, and warns when asked for one. */
export const NATIVE_DRIVER = Platform.OS !== 'web';

let reduced = false;
const watchers = new Set<() => void>();

function update(value: boolean): void {
  reduced = value;
  watchers.forEach((watcher) => watcher());
}

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

function subscribe(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

export const useReducedMotion = (): boolean => useSyncExternalStore(subscribe, () => reduced);
