import { accountRoutes, ALERT_WORD_RULES, type AlertWordsChange } from '@card-show/core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type Person, type TestServer } from '../../../testing';
import { findProfile } from '../queries/users';

let t: TestServer;
beforeAll(async () => void (t = await startTestServer()));
afterAll(() => t.close());

const change = (person: Person, body: AlertWordsChange) => person.call(accountRoutes.changeAlertWords, { body });
const wordsOf = async (person: Person) => (await person.call(accountRoutes.me)).alertWords;

test('two devices keep each other’s words, and one word is kept once however it is spelled', async () => {
  const vendor = await t.person();
  await Promise.all([
    change(vendor, { add: [' Mahomes '] }),
    change(vendor, { add: ['flabebe', 'Flabébé', '{a,"b}'] }),
  ]);
  expect((await wordsOf(vendor)).sort()).toEqual(['Flabébé', 'Mahomes', '{a,"b}']);
  await change(vendor, { remove: ['MAHOMES', '{a,"b}', 'never added'] });
  expect(await wordsOf(vendor)).toEqual(['Flabébé']);
});

test('a bad word, or one too many, is refused and changes nothing', async () => {
  const vendor = await t.person();
  const full = Array.from({ length: ALERT_WORD_RULES.maxWords }, (_, at) => `Word ${at}`);
  await change(vendor, { add: full });
  await expect(change(vendor, { add: ['Umbreon'] })).rejects.toMatchObject({ code: 'TOO_MANY_ALERT_WORDS' });
  for (const word of ['', '?!', 'x'.repeat(ALERT_WORD_RULES.length + 1)])
    await expect(change(vendor, { add: [word], remove: ['Word 0'] })).rejects.toMatchObject({ status: 400 });
  expect(await wordsOf(vendor)).toEqual(full);
});

test('a word gives no badge, and goes with the account', async () => {
  const show = await t.show();
  const [vendor, collector] = [await t.vendor(show), await t.collector(show)];
  await change(vendor, { add: ['Charizard'] });
  await collector.ping(show.id, (await t.card(collector, show)).id);
  expect(await vendor.events('ping:new')).toMatchObject([[{ match: null }]]);
  await vendor.call(accountRoutes.deleteAccount);
  expect((await findProfile(t.ctx.db, vendor.id)).alertWords).toEqual([]);
});
