import { addMs, IMPORT_RULES, SECOND } from '@card-show/core';

import type { Job } from '../../context/context';
import { deleteImportsMadeBy } from './queries/imports';
import { deleteItemsOf } from './queries/items';
import { deleteList, findRetiredLists, retireListsStagedBy } from './queries/lists';

/** Keeps one run short, since starting and stopping the server wait for it. */
const LISTS_AT_ONCE = 50;

export const clearOldImports: Job = {
  name: 'clear replaced lists and abandoned imports',
  everyMs: 15 * SECOND,
  async run({ db, now }) {
    const expired = addMs(now(), -IMPORT_RULES.previewMs);
    await deleteImportsMadeBy(db, expired);
    await retireListsStagedBy(db, expired);
    for (const { key } of await findRetiredLists(db, LISTS_AT_ONCE)) {
      await deleteItemsOf(db, key);
      await deleteList(db, key);
    }
  },
};
