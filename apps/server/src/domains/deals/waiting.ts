import { addMs, RATING_RULES, SHOW_GRACE_MS, type IsoTime, type ShowRole } from '@card-show/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { isWaiting } from './schema';

type Value<T> = T | SQLWrapper;

/** A show whose end, or else whose planned end with its grace, is after this moment still takes ratings. */
export const oldestRatableEnd = (now: IsoTime): IsoTime => addMs(now, -RATING_RULES.afterShowMs);

/**
 * Selects `id` and `place` of the deals that a person can still rate, newest first. It starts from the few shows that
 * still take ratings, so it never reads the deals that they left unrated at all the earlier ones.
 */
export function selectWaiting(of: {
  userId: Value<string>;
  role: ShowRole;
  endedAfter: Value<IsoTime>;
  before: number;
  limit: number;
}): SQL {
  const limit = sql.raw(String(of.limit));
  return sql`
    select waiting.* from shows, lateral (
      select deal_id as id, place from ratings
      where rater_id = ${of.userId} and role = ${of.role} and show_id = shows.id and ${isWaiting} and place < ${of.before}
      order by place desc limit ${limit}
    ) waiting
    where shows.id = any(array(select distinct show_id from attendances where user_id = ${of.userId}))
      and coalesce(shows.ended_at, shows.ends_at + ${`${SHOW_GRACE_MS} ms`}::interval) > ${of.endedAfter}
    order by place desc limit ${limit}`;
}
