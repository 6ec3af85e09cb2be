import { imageRoutes } from '@card-show/core';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type Person, type TestServer } from '../../../testing';

let t: TestServer;
let organizer: Person;
beforeAll(async () => {
  t = await startTestServer();
  organizer = await t.organizer();
});
afterAll(() => t.close());

const blank = (width: number, height: number) => sharp({ create: { width, height, channels: 3, background: 'white' } });

test('a photo is stored upright, scaled down and without its metadata', async () => {
  const file = await blank(4000, 200)
    .withMetadata({ orientation: 6, exif: { IFD0: { Artist: 'Olga' } } })
    .jpeg()
    .toBuffer();
  const image = await organizer.call(imageRoutes.upload, { file });
  const response = await fetch(t.url + image.url);

  expect(image).toMatchObject({ width: 150, height: 3000 });
  expect(response.headers.get('content-type')).toBe('image/webp');
  const stored = await sharp(await response.arrayBuffer()).metadata();
  expect([stored.format, stored.height, stored.exif]).toEqual(['webp', 3000, undefined]);
});

test.each([
  [
    'a drawing with scripts',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>1</script></svg>',
    'BAD_IMAGE',
  ],
  ['text', 'name,set', 'BAD_IMAGE'],
  ['nothing', '', 'BAD_IMAGE'],
])('%s is refused', async (_name, file, code) => {
  await expect(organizer.call(imageRoutes.upload, { file })).rejects.toMatchObject({ code });
});

test('a small file of too many pixels is refused', async () => {
  const file = await blank(8000, 8000).png().toBuffer();
  await expect(organizer.call(imageRoutes.upload, { file })).rejects.toMatchObject({ code: 'BAD_IMAGE' });
});

test.each([
  [8160, 6144, 2259],
  [12_000, 9000, 2250],
])("a phone's photo of %i by %i is stored", async (width, height, storedHeight) => {
  const file = await blank(width, height).jpeg({ optimiseCoding: false }).toBuffer();
  expect(await organizer.call(imageRoutes.upload, { file })).toMatchObject({ width: 3000, height: storedHeight });
});

test("a JPEG with Samsung's invalid scan parameters is stored, but one that is cut short is not", async () => {
  const file = await blank(800, 600).jpeg().toBuffer();
  const endOfSpectrum = file.indexOf(Buffer.from([0xff, 0xda])) + 12;
  file[endOfSpectrum] = 0;
  await expect(sharp(file).toBuffer()).rejects.toThrow('Invalid SOS parameters for sequential JPEG');
  expect(await organizer.call(imageRoutes.upload, { file })).toMatchObject({ width: 800, height: 600 });

  const half = file.subarray(0, file.length / 2);
  await expect(organizer.call(imageRoutes.upload, { file: half })).rejects.toMatchObject({ code: 'BAD_IMAGE' });
});
