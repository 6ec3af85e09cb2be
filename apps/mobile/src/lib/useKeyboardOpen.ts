import { useEffect, useState } from 'react';

import { onKeyboard } from './keyboard';

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => onKeyboard('opening', () => setOpen(true)), []);
  useEffect(() => onKeyboard('closing', () => setOpen(false)), []);
  return open;
}
