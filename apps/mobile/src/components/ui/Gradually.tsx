import { startTransition, useEffect, useState, type ReactElement } from 'react';

const STEP = 5;

/**
 * Draws keyed rows a few at a time, so that hundreds of them never freeze the screen. It is for rows that share a
 * scrolling page with other content. Rows that fill a page go in a List.
 */
export function Gradually({ children }: { children: ReactElement[] }): ReactElement[] {
  const [room, setRoom] = useState(STEP);
  // Room is kept for one more, or a row that arrives at the top would push the last one out for a moment.
  const full = children.length >= room;
  useEffect(() => {
    if (full) startTransition(() => setRoom(room + STEP));
  }, [full, room]);
  return children.slice(0, room);
}
