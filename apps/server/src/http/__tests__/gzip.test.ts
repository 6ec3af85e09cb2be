import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { gzipReplies } from '../gzip';
import { sharedReply } from '../sharedReply';
import { serveWebApp } from '../web';

const values = { short: ['喷火龙'.repeat(2000)], long: ['喷火龙'.repeat(50_000)], shared: ['Mew'.repeat(2000)] };
const app = Fastify();
gzipReplies(app);
app.get('/shared', async (_request, reply) => sharedReply(reply.type('application/json'), values.shared).bytes);
app.get('/:name', async ({ params }: any) => values[params.name]);

test.each(Object.keys(values))('a %s reply is gzipped only for a client that takes it', async (name) => {
  const get = (encodings) => app.inject({ url: `/${name}`, headers: { 'accept-encoding': encodings } });
  const { headers, rawPayload } = await get('br, gzip');
  expect(headers).toMatchObject({ 'content-encoding': 'gzip', 'content-length': String(rawPayload.length) });
  expect(JSON.parse(String(gunzipSync(rawPayload)))).toEqual(values[name]);
  for (const encodings of ['', 'br', 'gzip;q=0']) expect((await get(encodings)).json()).toEqual(values[name]);
});

test('a client that has a shared reply gets 304', async () => {
  const { etag } = (await app.inject('/shared')).headers;
  const { statusCode, body } = await app.inject({ url: '/shared', headers: { 'if-none-match': etag } });
  expect([statusCode, body]).toEqual([304, '']);
});

test("the web app's files are gzipped", async () => {
  const [folder, page] = [mkdtempSync(join(tmpdir(), 'card-show-web-')), '<p>Mew</p>'.repeat(50_000)];
  writeFileSync(join(folder, 'index.html'), page);
  const web = Fastify();
  onTestFinished(() => web.close().then(() => rmSync(folder, { recursive: true })));
  gzipReplies(web);
  await serveWebApp(web, folder);
  const reply = await fetch(`${await web.listen({ host: '127.0.0.1', port: 0 })}/app/`);
  expect([reply.headers.get('content-encoding'), (await reply.text()) === page]).toEqual(['gzip', true]);
});
