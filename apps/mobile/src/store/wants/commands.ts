import { editedWant, wantRoutes, type FoundCard, type Want, type WantEdit } from '@card-show/core';

import { notify } from '../alerts';
import { offlineCommand } from '../commandQueue';
import { wantsApi } from '../endpoints/wants';
import { callRoute } from '../server';

/** An edit of some wants, or their removal. */
export type WantChange = Omit<WantEdit, 'cardId'> & { card?: FoundCard; remove?: true };

export function withChange(wants: Want[], { ids, card, remove, ...edit }: WantChange): Want[] {
  if (remove) return wants.filter(({ id }) => !ids.includes(id));
  return wants.map((want) =>
    ids.includes(want.id) ? { ...editedWant(want, edit), ...(card && { card, cardId: card.id }) } : want,
  );
}

/** It shows at once, and reaches the server when there is a connection. */
export const changeWants = offlineCommand<WantChange>({
  kind: 'changeWants',
  subjectOf: () => 'wants',
  send: (change) => async (dispatch) => {
    const { card, remove, ...edit } = change;
    await dispatch(callRoute(remove ? wantRoutes.remove : wantRoutes.edit, { body: { ...edit, cardId: card?.id } }));
    dispatch(wantsApi.util.updateQueryData('wants', undefined, ({ wants }) => ({ wants: withChange(wants, change) })));
    dispatch(wantsApi.util.invalidateTags(['wants']));
  },
  refused: (_change, { message }) =>
    notify({ id: 'wants', kind: 'answers', title: message, destination: { screen: 'WantList' } }),
});
