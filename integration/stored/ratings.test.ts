import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test } from 'vitest';

import { NO_STARS } from '../../apps/server/src/domains/auth/schema';
import { replaceVoice } from '../../apps/server/src/domains/xp';
import { currentMigrations, readMigration } from './release';

test("0.1.0's ratings are counted again with one voice for each person, and nobody's XP changes", async () => {
  const db = new PGlite();
  onTestFinished(() => db.close());
  const [initial, ...later] = currentMigrations().map(({ tag }) => readMigration(`${tag}.sql`));
  await db.exec(initial!);
  const voices = [[...Array(22).fill(5), 4], [1], [2, 3]];
  const given = voices.flatMap((stars, rater) => stars.map((star) => `(${rater}, ${star})`));
  // Foreign keys are off, so that the ratings need no deals. The vendor has answered only the 1-star rating.
  await db.exec(`set session_replication_role = replica;
    insert into users (id, display_name, xp, vendor_stars, created_at) values (md5('vendor')::uuid, 'Vic', 460, '{1,1,1,1,22}', now());
    with given as materialized (select gen_random_uuid() as deal, md5(rater::text)::uuid as buyer, stars from (values ${given}) given (rater, stars))
    insert into ratings (deal_id, role, rater_id, rated_id, show_id, stars)
    select deal, 'collector', buyer, md5('vendor')::uuid, deal, stars from given
    union all select deal, 'vendor', md5('vendor')::uuid, buyer, deal, case stars when 1 then 1 end from given`);

  for (const migration of later) await db.exec(migration);
  const tally = voices.reduce(
    (sum, voice) =>
      replaceVoice(
        sum,
        [],
        voice.map((stars) => ({ stars, reasons: [] })),
      ),
    NO_STARS,
  );
  expect((await db.query('select xp, vendor_stars, collector_stars from users')).rows).toEqual([
    { xp: 460, vendor_stars: tally, collector_stars: NO_STARS },
  ]);
  expect((await db.query('select count(*)::int, min(stars) from ratings where unanswered')).rows).toEqual([
    { count: 25, min: 2 },
  ]);
});
