import { binderRoutes, showMapRoutes, tableRoutes, type BinderDraft } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../../testing';

let hall: TestServer;
beforeAll(async () => void (hall = await startTestServer()));
afterAll(() => hall.close());

test('binders are added, changed and removed, and outlive their table', async () => {
  const show = await hall.show();
  const { id, organizer } = show;
  const vendor = await hall.vendor(show, { table: 'B12' });
  const add = (body: BinderDraft) => organizer.call(binderRoutes.add, { params: { id }, body });
  const onMap = () => vendor.call(showMapRoutes.read, { params: { id } });

  await expect(add({ title: 'Starters', region: 'Kanto', table: 'Z1' })).rejects.toMatchObject({
    fields: { table: 'This show has no table Z1' },
  });
  const starters = await add({ title: 'Starters', region: 'Kanto', table: 'b12' });
  const birds = await add({ title: 'Birds', region: 'kanto', table: 'B12' });
  expect((await onMap()).binders).toEqual([
    { ...birds, title: 'Birds', region: 'Kanto', table: 'B12' },
    { ...starters, title: 'Starters', region: 'Kanto', table: 'B12' },
  ]);

  await organizer.call(binderRoutes.remove, { params: { id, binderId: birds.id } });
  const change = (showId: string) =>
    organizer.call(binderRoutes.change, {
      params: { id: showId, binderId: starters.id },
      body: { title: 'Holos', region: 'KANTO', table: 'B12' },
    });
  await change(id);
  const other = await hall.show();
  await hall.vendor(other, { table: 'B12' });
  await expect(change(other.id)).rejects.toMatchObject({ code: 'NOT_FOUND' });

  await organizer.call(tableRoutes.remove, { params: { id }, body: { tableIds: [(await onMap()).tables[0]!.id] } });
  expect(await organizer.call(binderRoutes.list, { params: { id } })).toEqual({
    binders: [{ ...starters, title: 'Holos', region: 'KANTO', table: null }],
  });
});
