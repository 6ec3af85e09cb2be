import { addMs, DAY, HOUR } from '@card-show/core';

import type { Job } from '../context/context';
import { deleteInvitesToShowsOverBy } from '../domains/staff';
import { deletePricedCardsAtShowsOverBy } from '../domains/walks';

/** It goes by a show's own end time, since one that was ended sooner can be reopened. */
export const clearPastShows: Job = {
  name: 'clear what past shows no longer need',
  everyMs: HOUR,
  async run({ db, now }) {
    const yesterday = addMs(now(), -DAY);
    await deletePricedCardsAtShowsOverBy(db, yesterday);
    await deleteInvitesToShowsOverBy(db, yesterday);
  },
};
