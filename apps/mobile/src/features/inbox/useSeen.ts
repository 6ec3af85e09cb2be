import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useOnAction } from '../../hooks/store';
import { foregrounded } from '../../store/actions';
import type { FeedItem } from './feedItems';

/**
 * Calls `markRead` when unread items are in front of the person. Returns the ids that were unread at any time
 * during this visit, so that they can still be told apart once the badge has cleared.
 */
export function useSeen(items: FeedItem[], markRead: () => void): ReadonlySet<string> {
  const focused = useIsFocused();
  const [fresh, setFresh] = useState<ReadonlySet<string>>(new Set());
  const unread = items.filter(({ read }) => !read).map(({ id }) => id);
  if (unread.some((id) => !fresh.has(id))) setFresh(new Set([...fresh, ...unread]));

  function look(): void {
    if (focused && unread.length > 0 && AppState.currentState !== 'background') markRead();
  }
  const onChange = useEffectEvent(look);
  useEffect(() => onChange(), [focused, items]);
  useOnAction(foregrounded, look);
  return fresh;
}
