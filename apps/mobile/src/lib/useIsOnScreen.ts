import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const listener = AppState.addEventListener('change', onChange);
  return () => listener.remove();
}

/** Whether this screen is in front of the person. It is still the open one while the phone is in a pocket. */
export function useIsOnScreen(): boolean {
  const inFront = useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
  return useIsFocused() && inFront;
}
