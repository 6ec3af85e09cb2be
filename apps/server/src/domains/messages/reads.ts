import { sql } from 'drizzle-orm';

import { batcher } from '../../lib/batcher';
import type { Actor, Context } from '../../context/context';
import { oncePer } from '../../lib/oncePer';
import { isInInboxOf } from './audience';
import { messageReads, messages } from './schema';

/** Each person may have dozens of messages to mark, and a ping waits behind the group on the embedded database. */
const MAX_GROUP = 20;

interface Span {
  from: number;
  through: number;
  showId?: string;
}

// A broadcast sends much of the hall to its inbox at once. Rows go in in order, so that groups cannot deadlock.
const markInGroups = oncePer(({ db }: Context) => {
  const mark = db
    .insert(messageReads)
    .select(
      sql`select seen.id, asked.person
        from json_to_recordset((select ${sql.placeholder('asked')}::json))
          as asked (person uuid, email text, "from" bigint, through bigint, "showId" uuid),
        lateral (
          select id from ${messages}
          where ${isInInboxOf(sql`asked.person`, sql`asked.email`)} and seq between asked."from" and asked.through
            and (asked."showId" is null or show_id = asked."showId")
          offset 0
        ) seen
        order by 1, 2`,
    )
    .onConflictDoNothing()
    .prepare('mark_messages_read');
  return batcher<Span & { person: string; email: string }, null>(MAX_GROUP, async (asked) => {
    await mark.execute({ asked: JSON.stringify(asked) });
    return asked.map(() => null);
  });
});

export async function markRead(ctx: Context, { id: person, email }: Actor, span: Span): Promise<void> {
  await markInGroups(ctx)({ ...span, person, email });
}
