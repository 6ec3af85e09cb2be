import { inventoryRoutes } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../../testing';
import { findCard } from '../findCard';

let hall: TestServer;
beforeAll(async () => void (hall = await startTestServer()));
afterAll(() => hall.close());

test("a show's stock is looked through only for someone who is at it", async () => {
  const show = await hall.show();
  const [vendor, collector] = [await hall.vendor(show), await hall.collector(show)];
  const { id } = await vendor.call(inventoryRoutes.upload, { file: 'name,set,number,qty\nKitchen Token,Home,1,1\n' });
  await vendor.call(inventoryRoutes.confirm, { params: { id } });
  const { id: cardId } = await hall.card(collector, show, 'kitchen token');
  const findAs = ({ id: userId }: { id: string }) => findCard(hall.ctx, { userId, showId: show.id, cardId });

  expect(await findAs(collector)).toMatchObject({ name: 'Kitchen Token' });
  await expect(findAs(await hall.person())).rejects.toMatchObject({ code: 'UNKNOWN_CARD' });
});
