// A broadcast sends much of the hall to its inbox at once, so both reading and marking are batched.
// Each inbox may hold dozens of messages, and the batches are small enough that a ping does not wait long behind one.
import { MESSAGE_LIMITS, type InboxPage } from '@card-show/core';
import { sql, type SQL } from 'drizzle-orm';

import { isAnyOf, listOf } from '../../../db/columns';
import type { Db } from '../../../db/database';
import { CROWD_REST_MS } from '../../../db/lookup';
import { batched } from '../../../lib/batched';
import { oncePer } from '../../../lib/oncePer';
import { messageReads, messages } from '../schema';
import { isInInboxOf } from './audience';
import { messageColumns } from './messages';

const { placeholder } = sql;

const pageOf = (column: string): SQL =>
  sql.raw(`coalesce(to_json((array_agg(${column} order by seq desc))[1:${MESSAGE_LIMITS.page}]), '[]')`);

/** Which messages are on each page that is asked for, in the order of asking. */
const selectContents = oncePer((db: Db) =>
  db
    .select({
      ids: sql<string[]>`ids`,
      reads: sql<boolean[]>`reads`,
      unread: sql<number>`unread`,
      total: sql<number>`total`,
    })
    .from(
      sql`unnest(${listOf('uuid', placeholder('userIds'))}, ${listOf('bigint', placeholder('befores'))})
        with ordinality as asked (person, before, turn),
      lateral (
        select ${pageOf('id')} as ids, ${pageOf('read')} as reads,
          (count(*) filter (where not read))::int as unread, count(*)::int as total
        from (
          select id, seq,
            (select true from message_reads where message_id = messages.id and user_id = asked.person) is not null as read
          from messages
          where ${isInInboxOf(sql`asked.person`)} and seq < asked.before
          offset 0
        ) held
      ) page`,
    )
    .orderBy(sql`asked.turn`)
    .prepare('inbox_contents'),
);

const selectMessages = oncePer((db: Db) =>
  db
    .select(messageColumns)
    .from(messages)
    .where(isAnyOf(messages.id, placeholder('ids')))
    .prepare('inbox_messages'),
);

export const findInboxPage = batched<Db, { userId: string; before: number }, InboxPage>(
  { maxSize: 100, restMs: () => CROWD_REST_MS },
  async (db, asked) => {
    const pages = await selectContents(db).execute({
      userIds: asked.map(({ userId }) => userId),
      befores: asked.map(({ before }) => before),
    });
    // The inboxes hold the same broadcasts, so the words of each are read once.
    const wanted = [...new Set(pages.flatMap(({ ids }) => ids))];
    const found = wanted.length > 0 ? await selectMessages(db).execute({ ids: wanted }) : [];
    const byId = new Map(found.map((message) => [message.id, message]));
    return pages.map(({ ids, reads, unread, total }) => {
      const held = ids.flatMap((id, at) => {
        const message = byId.get(id);
        return message ? { ...message, read: reads[at] === true } : [];
      });
      const last = total > ids.length ? held.at(-1) : undefined;
      return { messages: held, unread, next: last?.seq ?? null };
    });
  },
);

/** A range of `seq`, at one show if it is named. */
export interface MessageRange {
  from: number;
  through: number;
  showId?: string;
}

const isInAskersInbox = isInInboxOf(sql`asked."userId"`);

export const insertReads = batched<Db, MessageRange & { userId: string }, null>({ maxSize: 20 }, async (db, asked) => {
  // In order, so that two processes' batches cannot deadlock.
  await db.execute(sql`
    insert into ${messageReads} (message_id, user_id)
    select seen.id, asked."userId"
    from json_to_recordset(${JSON.stringify(asked)}::json)
      as asked ("userId" uuid, "from" bigint, through bigint, "showId" uuid),
    lateral (
      select id from ${messages}
      where ${isInAskersInbox} and seq between asked."from" and asked.through
        and (asked."showId" is null or show_id = asked."showId")
      offset 0
    ) seen
    order by 1, 2
    on conflict do nothing`);
  return asked.map(() => null);
});
