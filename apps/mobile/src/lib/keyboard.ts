import { Keyboard, Platform } from 'react-native';

// Only iOS announces the keyboard before it moves.
const EVENTS = {
  opening: Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
  opened: 'keyboardDidShow',
  closing: Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide',
} as const;
export type KeyboardMove = keyof typeof EVENTS;

/** Returns the function that stops listening. */
export function onKeyboard(move: KeyboardMove, listener: () => void): () => void {
  const subscription = Keyboard.addListener(EVENTS[move], listener);
  return () => subscription.remove();
}
