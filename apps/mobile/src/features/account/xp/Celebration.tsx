import { levelOf, type Title } from '@card-show/core';
import { useEffect, useReducer, useState, type ReactElement } from 'react';

import { useMe, useOnline } from '../../../hooks/session';
import { useOnAction } from '../../../hooks/store';
import { foregrounded } from '../../../store/actions';
import { useMarkCelebratedMutation, useXpStatusQuery } from '../../../store/endpoints/xp';
import { TitleBanner } from './TitleBanner';

/** Shows a new title once. The server keeps it until told that it was seen, so one earned offline is not missed. */
export function Celebration(): ReactElement | null {
  const skip = useMe().title === 'Rookie';
  const title = useXpStatusQuery(undefined, { skip }).currentData?.uncelebrated;
  const online = useOnline();
  const [markCelebrated] = useMarkCelebratedMutation();
  const [seen, setSeen] = useState<Title>('Rookie');
  const [returns, countReturn] = useReducer((count: number) => count + 1, 0);
  useOnAction(foregrounded, countReturn);

  const isNew = !!title && levelOf(title) > levelOf(seen);
  useEffect(() => {
    if (title && !isNew && online) void markCelebrated({ body: { title: seen } });
  }, [title, isNew, seen, online, markCelebrated]);

  // The key starts it afresh for someone who comes back to the app while it is up.
  return isNew ? <TitleBanner key={`${title}${returns}`} title={title} onSeen={() => setSeen(title)} /> : null;
}
