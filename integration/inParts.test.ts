import { randomBytes, randomUUID } from 'node:crypto';

import { HOUR, imageRoutes, inventoryRoutes, MAX_PARTS, PART_BYTES, uploadRoutes } from '@card-show/core';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { problemOfKind } from '../apps/mobile/src/lib/problem';
import { inParts } from '../apps/mobile/src/services/network/inParts';
import { createTransport, type Call } from '../apps/mobile/src/services/network/transport';
import { joinParts, storePart } from '../apps/server/src/domains/uploads';
import { startTestServer, type Person, type TestServer } from '../apps/server/src/testing';

let server: TestServer;
let organizer: Person;
let png: Buffer;
let stored: { url: string; webp: Buffer };

const read = async ({ id }: any) => (await organizer.call(imageRoutes.read, { params: { id } })) as Buffer;
const picked = () => ({ bytes: new Uint8Array(png).buffer, mimeType: 'image/png' });

beforeAll(async () => {
  server = await startTestServer({ frozenAt: '2027-01-09T15:00:00.000Z' });
  organizer = await server.organizer();
  png = await sharp(randomBytes(400 * 400 * 3), { raw: { width: 400, height: 400, channels: 3 } })
    .png()
    .toBuffer();
  const whole = await organizer.call(imageRoutes.upload, { file: png });
  stored = { url: server.url + whole.url, webp: await read(whole) };
});
afterAll(() => server.close());

/** The app's transport. The reply to the call with the number `lost` never comes. */
function phone(lost?: number) {
  const http = createTransport(server.url);
  const calls: Call[] = [];
  const { request } = inParts(
    {
      ...http,
      async request(call, signal) {
        const isLost = calls.push(call) === lost;
        const reply = await http.request({ ...call, token: organizer.token }, signal);
        return isLost ? Promise.reject(problemOfKind('offline')) : reply;
      },
    },
    randomUUID,
  );
  return { request, partsSent: () => calls.splice(0).flatMap(({ params }) => params?.part ?? []) };
}

test('a file that is sent in parts arrives whole, and a lost reply costs one part', async () => {
  const { request, partsSent } = phone(3);
  const progress: number[] = [];
  const image = await request({ route: imageRoutes.upload, file: picked(), onProgress: (n) => progress.push(n) });
  expect((await read(image)).equals(stored.webp)).toBe(true);
  expect(partsSent()).toEqual([0, 1, 2, 2, 3, 4, 5, 6, 7]);
  expect(progress).toEqual([...Array.from({ length: 8 }, (_, n) => (n * PART_BYTES) / png.length), 1]);
});

test('the same file is not sent again until the server has cleared it away', async () => {
  const { request, partsSent } = phone();
  const call = { route: imageRoutes.upload, file: picked() };
  await request(call);
  await request(call);
  expect(partsSent()).toHaveLength(8);
  await server.advance(HOUR);
  expect(await request(call)).toMatchObject({ width: 400 });
  expect(partsSent()).toHaveLength(8);
});

test('a cancelled upload sends no more', async () => {
  const { request, partsSent } = phone();
  const sending = new AbortController();
  const onProgress = (sent: number) => sent > 0 && sending.abort();
  await expect(
    request({ route: imageRoutes.upload, file: picked(), onProgress }, sending.signal),
  ).rejects.toBeDefined();
  expect(partsSent()).toEqual([0, 1]);
});

test("parts count only if all are there, they are the sender's own, and the route takes that much", async () => {
  const id = randomUUID();
  const file = 'Name,Quantity\nPikachu,1\n';
  await organizer.call(uploadRoutes.putPart, { params: { id, part: 0 }, file });
  const finish = async ({ token }: Person, length: unknown) => {
    const headers = { authorization: `Bearer ${token}`, 'upload-id': id, 'upload-length': `${length}` };
    const reply = await fetch(server.url + inventoryRoutes.upload.path, { method: 'POST', headers });
    return ((await reply.json()) as any).code ?? reply.status;
  };
  expect(await finish(organizer, file.length)).toBe(200);
  expect(await finish(organizer, PART_BYTES + file.length)).toBe('UPLOAD_INCOMPLETE');
  expect(await finish(await server.person(), file.length)).toBe('UPLOAD_INCOMPLETE');
  expect(await finish(organizer, inventoryRoutes.upload.upload.maxBytes + 1)).toBe('TOO_LARGE');
  expect(await finish(organizer, 'long')).toBe('INVALID_INPUT');
});

test('an account keeps no more parts than the largest file has', async () => {
  const [old, latest] = [1, 2].map(() => ({ userId: organizer.id, uploadId: randomUUID(), bytes: Buffer.from('a') }));
  await storePart(server.ctx, { ...old!, part: 0 });
  for (let part = 0; part < MAX_PARTS; part += 1) await storePart(server.ctx, { ...latest!, part });
  await expect(joinParts(server.ctx, old!, 1)).rejects.toThrow('missing');
  expect(await joinParts(server.ctx, latest!, 1)).toHaveLength(1);
});

test.each([
  ['bytes=0-9', 0, 10],
  ['bytes=64000-99999999', 64_000, undefined],
])('a picture comes in the part %s', async (range, from, to) => {
  const reply = await fetch(stored.url, { headers: { range } });
  const { length } = stored.webp;
  expect([reply.status, reply.headers.get('content-range')]).toEqual([
    206,
    `bytes ${from}-${(to ?? length) - 1}/${length}`,
  ]);
  expect(Buffer.from(await reply.arrayBuffer()).equals(stored.webp.subarray(from, to))).toBe(true);
});

test.each(['bytes=9-0', 'bytes=99999998-99999999', 'bytes=0-1,5-6'])('for %s it comes whole', async (range) => {
  const reply = await fetch(stored.url, { headers: { range } });
  expect([reply.status, (await reply.arrayBuffer()).byteLength]).toEqual([200, stored.webp.length]);
});
