import { readdirSync, readFileSync } from 'node:fs';

import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test } from 'vitest';

const FOLDER = 'apps/server/migrations';

function migration(name: string) {
  const file = readdirSync(FOLDER).find((one) => one.endsWith(`_${name}.sql`));
  return readFileSync(`${FOLDER}/${file}`, 'utf8');
}

test('names stored by 0.1.0 lose their invisible characters, and removals gain their emails', async () => {
  const db = new PGlite();
  onTestFinished(() => db.close());
  await db.exec(migration('initial'));
  const names = ['Al\u202Eex\r\nB', '\u200B', 'Zoë 👩\u200D🚀'];
  await db.query(
    `insert into users (email, display_name, needs_name, created_at)
     select n || '@example.com', name, false, now() from unnest($1::text[]) with ordinality given (name, n)`,
    [names],
  );
  // Foreign keys are off, so that the removal needs no show.
  await db.exec(`set session_replication_role = replica;
    insert into removals (show_id, user_id) select gen_random_uuid(), id from users where email = '1@example.com'`);

  await db.exec(migration('session_use_and_removal_emails'));
  expect((await db.query('select display_name, needs_name from users order by email')).rows).toEqual([
    { display_name: 'Alex B', needs_name: false },
    { display_name: 'Collector', needs_name: true },
    { display_name: names[2], needs_name: false },
  ]);
  expect((await db.query('select email from removals')).rows).toEqual([{ email: '1@example.com' }]);
});
