import { startTransition, useEffect, useState, type ReactElement } from 'react';

const STEP = 5;

/**
 * Draws keyed rows a few at a time, so that hundreds of them never freeze the screen. It is for rows that share a
 * scrolling page with other content. Rows that fill a page go in a List.
 */
export const Gradually = ({ children }: { children: ReactElement[] }): ReactElement[] => useGradually(children);

/** The same, for a parent that must have the rows as its own children. */
export function useGradually<Row>(rows: Row[]): Row[] {
  const [room, setRoom] = useState(STEP);
  // Room is kept for one more, or a row that arrives at the top would push the last one out for a moment.
  const full = rows.length >= room;
  useEffect(() => {
    if (full) startTransition(() => setRoom(room + STEP));
  }, [full, room]);
  return rows.slice(0, room);
}
