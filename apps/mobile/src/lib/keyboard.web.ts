// A phone's browser lays its keyboard over the page, and tells only by shrinking the visual viewport.
import type { KeyboardMove } from './keyboard';

/** More than a browser's own bars take. */
const SHORTEST_KEYBOARD = 150;
/** Lists measure their new height a little after it changes. */
const LAYOUT_MS = 100;

const moves = new EventTarget();
const announce = (move: KeyboardMove): boolean => moves.dispatchEvent(new Event(move));
let wasOpen = false;

function fitAboveKeyboard(this: VisualViewport): void {
  const { height, offsetTop, scale } = this;
  const isOpen = document.documentElement.clientHeight - height * scale > SHORTEST_KEYBOARD;
  // The transform makes the body the frame of sheets too, which are fixed. Someone who zoomed in pans by hand.
  const fitted = `position:fixed;top:0;width:100%;height:${height}px;transform:translateY(${offsetTop}px)`;
  document.body.style.cssText = isOpen && scale < 1.01 ? fitted : '';

  if (isOpen === wasOpen) return;
  wasOpen = isOpen;
  announce(isOpen ? 'opening' : 'closing');
  if (!isOpen) return;
  setTimeout(() => {
    document.activeElement?.scrollIntoView({ block: 'nearest' });
    announce('opened');
  }, LAYOUT_MS);
}

for (const change of ['resize', 'scroll'] as const) window.visualViewport?.addEventListener(change, fitAboveKeyboard);

export function onKeyboard(move: KeyboardMove, listener: () => void): () => void {
  moves.addEventListener(move, listener);
  return () => moves.removeEventListener(move, listener);
}
