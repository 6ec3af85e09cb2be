import type { Attendance, FoundCard, Grade } from '@card-show/core';
import { Keyboard } from 'react-native';

import { useOnline } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { goTo } from '../../../lib/navigate';
import { useViewCardMutation } from '../../../store/endpoints/catalog';
import { gradeAsked } from '../../../store/pings/drafts';
import { cardOpened } from '../../../store/searchHistory';

/** Opens the composer for a card, and lets the vendors who stock it know that somebody is looking. */
export function useOpenCard({ show, roles }: Attendance): (card: FoundCard, grade: Grade | null) => void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [viewCard] = useViewCardMutation();
  return (card, grade) => {
    Keyboard.dismiss();
    dispatch(cardOpened(card));
    if (grade) dispatch(gradeAsked({ card, grade }));
    // The notice is a courtesy, so its failure is not the collector's concern.
    if (online && roles.includes('collector')) void viewCard({ params: { id: show.id }, body: { cardId: card.id } });
    goTo({ screen: 'Composer', params: { card } });
  };
}
