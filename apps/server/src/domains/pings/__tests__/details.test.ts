import { DAY, inventoryRoutes, offerRoutes } from '@card-show/core';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, type Person, type TestServer } from '../../../testing';
import { MINT, PLAYED, Table, type Asker } from './table';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ frozenAt: '2027-05-01T15:00:00.000Z' })));
afterAll(() => server.close());

test('a note and a stated condition reach the collector, and outlast a new price', async () => {
  const table = await Table.open(server, []);
  const sam = await table.ask();
  await table.have(sam, { price: 30, condition: 'Lightly Played', note: 'Off centre' });
  await table.have(sam, { price: 25 });
  expect(await sam.offer()).toMatchObject({
    note: 'Off centre',
    copy: { set: 'Base Set', number: '4', condition: 'Lightly Played' },
  });
  await expect(table.have(sam, { note: 'x'.repeat(141) })).rejects.toMatchObject({ code: 'INVALID_INPUT' });
  await table.have(sam, { condition: null, note: null });
  expect(await sam.offer()).toMatchObject({ copy: null });
  expect(await sam.offer()).not.toHaveProperty('note');
});

test("a vendor can pick a copy beyond the first three, which does not take the last one's note", async () => {
  const table = await Table.open(
    server,
    [1, 2, 3, 4, 5].map((price) => ({ price, location: `Box ${price}` })),
  );
  const sam = await table.ask();
  await table.have(sam, { note: 'Creased' });
  const { rows } = await table.vendor.call(offerRoutes.copies, { params: { id: sam.pingId } });
  const { myAnswer } = await table.have(sam, { itemId: rows[4]!.id });
  expect(myAnswer).toMatchObject({ location: 'Box 5' });
  expect(myAnswer).not.toHaveProperty('note');
});

describe('a photo', () => {
  const load = ({ token }: Person, id?: string) =>
    fetch(`${server.url}/photos/${id}`, { headers: { authorization: `Bearer ${token}` } });

  async function photograph(sam: Asker) {
    const file = await sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'red' } })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 51/1 4/1' } })
      .jpeg()
      .toBuffer();
    const { myAnswer } = await sam.table.have(sam);
    return sam.table.vendor.call(offerRoutes.setPhoto, { params: { id: myAnswer.offerId! }, file });
  }

  test('loses its location data, and loads only for those who were offered that copy', async () => {
    const table = await Table.open(server, [PLAYED, MINT]);
    const sam = await table.ask();
    const { photoId, offerId } = await photograph(sam);
    const stored = await sharp(await (await load(sam.person, photoId)).arrayBuffer()).metadata();
    expect([stored.width, stored.exif]).toEqual([1600, undefined]);

    await table.setAuto();
    const [sameCopy, otherCopy] = [await table.ask(), await table.ask({ condition: 'Near Mint' })];
    expect(await sameCopy.offer()).toMatchObject({ photoId, auto: true });
    const people = [table.vendor, sameCopy.person, otherCopy.person, table.show.organizer];
    expect(await Promise.all(people.map(async (person) => (await load(person, photoId)).status))).toEqual([
      200, 200, 404, 404,
    ]);

    const params = { id: offerId };
    await expect(
      table.vendor.call(offerRoutes.setPhoto, { params, file: Buffer.from('<svg/>') }),
    ).rejects.toMatchObject({ code: 'BAD_IMAGE' });
    expect(await sam.offer()).toMatchObject({ photoId });
    await table.vendor.call(offerRoutes.removePhoto, { params });
    expect(await sameCopy.offer()).not.toHaveProperty('photoId');
    expect((await load(sam.person, photoId)).status).toBe(404);
  });

  test('is kept for as long as its copy is in stock', async () => {
    const table = await Table.open(server, [MINT]);
    const { photoId } = await photograph(await table.ask());
    await server.advance(8 * DAY);
    expect((await load(table.vendor, photoId)).status).toBe(200);
    await table.vendor.call(inventoryRoutes.editItem, { params: (await table.items())[0]!, body: { qty: 0 } });
    await server.advance(DAY);
    expect((await load(table.vendor, photoId)).status).toBe(404);
  });
});
