import { adminRoutes, DAY, imageRoutes, MINUTE, showRoutes, toIso } from '@card-show/core';
import { getTableName, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type Person, type TestServer, type TestShow } from '../../../testing';
import { IMAGE_USES } from '../../../workflows/clearImages';
import { KEEP_UNUSED } from '../clearing';
import { images } from '../schema';

let server: TestServer;
let organizer: Person;
let admin: Person;
beforeAll(async () => {
  server = await startTestServer({ frozenAt: '2027-03-06T15:00:00.000Z' });
  [organizer, admin] = [await server.organizer(), await server.admin()];
});
afterAll(() => server.close());

async function upload(by = organizer) {
  const file = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  return (await by.call(imageRoutes.upload, { file })).id;
}

const stored = async () => (await server.ctx.db.select({ id: images.id }).from(images)).map(({ id }) => id);

const longShow = (floorPlanId: string) => server.show({ floorPlanId, endsAt: toIso(server.now() + 100 * DAY) });

async function setPlan({ id }: TestShow, floorPlanId: string) {
  const show = await organizer.call(showRoutes.read, { params: { id } });
  await organizer.call(showRoutes.update, { params: { id }, body: { ...show, floorPlanId } });
}

const addSponsor = (imageId: string) =>
  admin.call(adminRoutes.addSponsor, {
    body: {
      kind: 'carousel',
      title: 'Sleeves',
      imageId,
      activeFrom: toIso(server.now()),
      activeTo: toIso(server.now() + DAY),
    },
  });

async function waitOutBothDelays() {
  await server.advance(KEEP_UNUSED.afterUploadMs);
  await server.advance(KEEP_UNUSED.afterUseMs);
}

test('a picture in use stays, also at a draft or ended show and with a sponsor whose dates have passed', async () => {
  const [live, draft, ended, shared, banner] = [
    await upload(),
    await upload(),
    await upload(),
    await upload(),
    await upload(admin),
  ];
  await longShow(live);
  await server.show({ floorPlanId: draft, status: 'draft' });
  await organizer.call(showRoutes.end, { params: { id: (await longShow(ended)).id } });
  await longShow(shared);
  await admin.call(adminRoutes.removeSponsor, { params: await addSponsor(shared) });
  await addSponsor(banner);
  await server.show();
  const stray = await upload();

  await waitOutBothDelays();
  await waitOutBothDelays();
  expect(await stored()).toEqual(expect.arrayContaining([live, draft, ended, shared, banner]));
  await expect(organizer.call(imageRoutes.read, { params: { id: stray } })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test('a picture that was never attached waits a day for its form', async () => {
  const [late, stray] = [await upload(), await upload()];
  await server.advance(KEEP_UNUSED.afterUseMs);
  await server.advance(KEEP_UNUSED.afterUploadMs - KEEP_UNUSED.afterUseMs);
  expect(await stored()).toEqual(expect.arrayContaining([late, stray]));

  await longShow(late);
  await server.advance(KEEP_UNUSED.afterUseMs);
  expect(await stored()).toContain(late);
  expect(await stored()).not.toContain(stray);
});

test('an old picture that is replaced waits an hour, which starts again if it is put back', async () => {
  const first = await upload();
  const show = await longShow(first);
  await waitOutBothDelays();
  const second = await upload();
  for (const plan of [second, first, second]) {
    await setPlan(show, plan);
    await server.advance(MINUTE);
    await server.advance(KEEP_UNUSED.afterUseMs - MINUTE);
    expect(await stored()).toContain(first);
  }
  await server.advance(MINUTE);
  expect(await stored()).not.toContain(first);
  expect(await stored()).toContain(second);
});

test('every table that refers to pictures is known to the job, and none lets its picture be deleted', async () => {
  const { rows } = await server.ctx.db.execute(sql`
    select conrelid::regclass::text as "table", confdeltype = 'a' as refuses
    from pg_constraint where confrelid = 'images'::regclass order by 1`);
  const known = IMAGE_USES.map(({ table }) => getTableName(table)).sort();
  expect(rows).toEqual(known.map((table) => ({ table, refuses: true })));
});
