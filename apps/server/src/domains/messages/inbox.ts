import { MESSAGE_LIMITS, type InboxPage } from '@card-show/core';
import { sql } from 'drizzle-orm';

import { isAnyOf, listOf, only } from '../../db/columns';
import type { Db } from '../../db/database';
import { sharedLookup } from '../../db/lookup';
import { pageStart } from '../../db/paging';
import type { Actor, Context } from '../../context/context';
import { isInInboxOf } from './audience';
import { messageColumns } from './post';
import { messages } from './schema';

/** Each inbox may hold dozens of broadcasts, and a ping waits behind the group on the embedded database. */
const MAX_GROUP = 100;

const newestFirst = (column: string): string =>
  `coalesce(to_json((array_agg(${column} order by seq desc))[1:${MESSAGE_LIMITS.page}]), '[]')`;

/** Which messages are on each page. A key is a person's id and the page's `before`, with a space between. */
const prepareContents = (db: Db) =>
  db
    .select({
      key: sql<string>`key`,
      ids: sql<string[]>`ids`,
      reads: sql<boolean[]>`reads`,
      unread: sql<number>`unread`,
      total: sql<number>`total`,
    })
    .from(
      sql`(
        select key, split_part(key, ' ', 1)::uuid as person, split_part(key, ' ', 2)::bigint as before
        from unnest(${listOf('text', sql.placeholder('keys'))}) key offset 0
      ) asked, lateral (
        select ${sql.raw(newestFirst('id'))} as ids, ${sql.raw(newestFirst('read'))} as reads,
          (count(*) filter (where not read))::int as unread, count(*)::int as total
        from (
          select id, seq,
            (select true from message_reads where message_id = messages.id and user_id = asked.person) is not null as read
          from messages
          where ${isInInboxOf(sql`asked.person`, sql`(select email from users where users.id = asked.person)`)}
            and seq < asked.before
          offset 0
        ) held
      ) page`,
    )
    .prepare('inbox_contents');

// A hall's inboxes hold the same broadcasts, so the words of each are read once for all who are waiting.
const findPage = sharedLookup(
  (db) => {
    const contents = prepareContents(db);
    const words = db
      .select(messageColumns)
      .from(messages)
      .where(isAnyOf(messages.id, sql.placeholder('ids')))
      .prepare('inbox_messages');
    return {
      async execute(values) {
        const pages = await contents.execute(values);
        const wanted = [...new Set(pages.flatMap(({ ids }) => ids))];
        const found = wanted.length > 0 ? await words.execute({ ids: wanted }) : [];
        const byId = new Map(found.map((message) => [message.id, message]));
        return pages.map(({ key, ids, reads, unread, total }) => {
          const held = ids.flatMap((id, at) => {
            const message = byId.get(id);
            return message ? { ...message, read: reads[at] === true } : [];
          });
          const last = total > ids.length ? held.at(-1) : undefined;
          return { key, page: { messages: held, unread, next: last?.seq ?? null } };
        });
      },
    };
  },
  ({ key }) => key,
  MAX_GROUP,
);

export async function readInbox({ db }: Context, actor: Actor, before?: number): Promise<InboxPage> {
  return only(await findPage(db, `${actor.id} ${pageStart(before)}`)).page;
}
