import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOnScreen } from '../../../lib/useIsOnScreen';
import type { FeedItem } from './feedItems';

/**
 * Calls `markRead` when unread items are in front of the person. Returns the ids that were unread at any time
 * during this visit, so that they can still be told apart once the badge has cleared.
 */
export function useSeen(items: FeedItem[], markRead: () => void): ReadonlySet<string> {
  const inView = useIsOnScreen();
  const [fresh, setFresh] = useState<ReadonlySet<string>>(new Set());
  const unread = items.filter(({ read }) => !read).map(({ id }) => id);
  if (unread.some((id) => !fresh.has(id))) setFresh(new Set([...fresh, ...unread]));

  const look = useEffectEvent(() => unread.length > 0 && markRead());
  useEffect(() => {
    if (inView) look();
  }, [inView, items]);
  return fresh;
}
