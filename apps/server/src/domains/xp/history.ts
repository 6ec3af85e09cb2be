import type { PageOf, XpEntry } from '@card-show/core';

import type { Actor, Context } from '../../context/context';
import { asPage } from '../../db/paging';
import { findAwards } from './queries';

export const listXpHistory = async ({ db }: Context, actor: Actor, before?: number): Promise<PageOf<XpEntry>> =>
  asPage(await findAwards(db, actor.id, before), ({ id }) => id);
