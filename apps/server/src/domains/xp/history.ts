import type { PageOf, XpEntry } from '@card-show/core';

import type { Db } from '../../db/database';
import { asPage } from '../../db/paging';
import { findAwards } from './queries';

export const listAwards = async (
  db: Db,
  userId: string,
  exceptDealIds: string[],
  before?: number,
): Promise<PageOf<XpEntry>> => asPage(await findAwards(db, userId, exceptDealIds, before), ({ id }) => id);
