import { adminRoutes, contentRoutes, dealRoutes, messageRoutes, rosterRoutes } from '@card-show/core';
import type { Locator } from '@playwright/test';

import { Pair } from '../apps/server/src/testing';
import { expect, test, type AppPage } from './support';
import { placeTables } from './support/floor';
import { aimAt, doubleTap, touchAfter } from './support/phone';

const button = (app: AppPage, name: string | RegExp) => app.getByRole('button', { name });
const row = (app: AppPage, note: string) => app.getByTestId('incoming-ping').filter({ hasText: note });
const have = (app: AppPage, note: string) => row(app, note).getByRole('button', { name: /^Have/ });
const TALL = { width: 390, height: 1400 };

test('a tap is lost only on the row that has just moved', async ({ server, openApp }) => {
  const { show, collector, vendor, cardId } = await Pair.meet(server);
  const ping = (variant: string) => collector.ping(show.id, cardId, { variant });
  const [, middle, top] = [await ping('bottom'), await ping('middle'), await ping('top')];
  const app = await openApp(vendor, { path: 'vendor', viewport: TALL, touch: true });
  await expect(app.getByTestId('incoming-ping')).toHaveCount(3);
  const [touchMiddle, touchTop] = [await aimAt(have(app, 'middle')), await aimAt(have(app, 'top'))];

  async function closeMiddle() {
    await collector.send('ping:close', { pingId: middle.id });
    await expect(row(app, 'middle')).toBeHidden();
  }
  await touchAfter(app, closeMiddle, 300, () => touchMiddle().then(touchTop));
  await expect(row(app, 'top')).toContainText('You have it');
  expect(await collector.events('ping:response')).toMatchObject([{ pingId: top.id }]);

  await (
    await aimAt(have(app, 'bottom'))
  )();
  await expect(row(app, 'bottom')).toContainText('You have it');
});

test("a vendor's double tap acts once: Withdraw, Update and Rate", async ({ server, openApp }) => {
  const pair = await Pair.meet(server);
  const pingId = await pair.answered(40);
  const app = await openApp(pair.vendor, { path: 'vendor', touch: true });
  const shows = (name: string | RegExp) => () => expect(button(app, name)).toBeEnabled();
  const deal = async () => (await pair.vendor.call(dealRoutes.ofPing, { params: { id: pingId } })).deals[0];

  await doubleTap(button(app, /^Withdraw/), shows(/^Don't have/));
  await shows(/^Don't have/)();

  await button(app, /^Have/).click();
  await expect(app.getByText('You have it')).toBeVisible();
  await pair.accept(pingId);
  await shows('Mark sold')();
  await app.getByLabel('Price for Charizard').fill('35');
  await doubleTap(button(app, /^Update/), shows('Mark sold'));
  await shows('Mark sold')();
  expect(await deal()).toMatchObject({ sale: null });

  await button(app, 'Mark sold').click();
  await button(app, 'Sold for $35').click();
  await doubleTap(button(app, 'Rate Sam'), shows('5 stars'));
  await expect(app.getByRole('group', { name: 'Stars for Sam', exact: true })).toBeVisible();
  expect(await deal()).toMatchObject({ given: { stars: null } });
});

test('a double tap on Approve, Assign or Grant access does not reach the next person', async ({ server, openApp }) => {
  const show = await server.show();
  await placeTables(show, [{ label: 'A1', at: { x: 0.5, y: 0.5 } }]);
  for (const name of ['Ace', 'Bay']) {
    const person = await server.person({ name });
    await person.call(contentRoutes.requestAccess, { body: { note: 'A monthly show' } });
    const entry = person.send('show:join', { code: show.code, role: 'vendor', businessName: name });
    await expect(entry).rejects.toMatchObject({ code: 'APPROVAL_PENDING' });
  }
  const roster = async () => (await show.organizer.call(rosterRoutes.read, { params: { id: show.id } })).vendors;

  const app = await openApp(show.organizer, { path: `organizer/${show.id}?tab=vendors`, touch: true });
  await doubleTap(button(app, /^Approve /).first(), () => expect(button(app, /^Approve /)).toHaveCount(1));
  await expect(button(app, /^Approve /)).toBeEnabled();
  expect((await roster()).map(({ status }) => status).sort()).toEqual(['approved', 'pending']);

  await button(app, /^Approve /).click();
  await expect(button(app, /^Approve /)).toBeHidden();
  await app.getByRole('tab', { name: 'Tables' }).click();
  await button(app, 'List').click();
  await button(app, /A1/).click();
  await doubleTap(button(app, /^Assign /).last(), () => expect(button(app, /^Assign /)).toHaveCount(1));
  await expect(button(app, /^Assign /)).toBeEnabled();
  expect((await roster()).flatMap(({ tables }) => tables)).toHaveLength(1);

  const admin = await server.admin();
  const queue = await openApp(admin, { path: 'admin', touch: true });
  await doubleTap(button(queue, /^Grant/).first(), () => expect(button(queue, /^Grant/)).toHaveCount(1));
  await expect(button(queue, /^Grant/)).toBeEnabled();
  expect((await admin.call(adminRoutes.queue)).accessRequests).toHaveLength(1);
});

test('a toast covers no title or control and moves none, on a list, over a footer and with a sheet', async ({
  server,
  openApp,
}) => {
  const { show, vendor, cardId } = await Pair.meet(server);
  for (let at = 0; at < 9; at++) await (await server.collector(show)).ping(show.id, cardId, { variant: `Holo ${at}` });
  const app = await openApp(vendor, { path: 'vendor' });

  async function expectRoomFor(body: string, part: Locator) {
    const place = await part.boundingBox();
    await show.organizer.call(messageRoutes.send, { params: { id: show.id }, body: { audience: 'vendors', body } });
    const toast = app.getByTestId('toast').filter({ hasText: body });
    const covered = await toast.evaluate((own) => {
      const { left, right, top, bottom } = own.getBoundingClientRect();
      const layer = own.closest('[role=dialog]') ?? document.body;
      const under = [];
      for (let x = left + 1; x < right; x += 16)
        for (let y = top + 1; y < bottom; y += 8) under.push(...document.elementsFromPoint(x, y));
      return under
        .filter((found) => layer.contains(found) && !own.contains(found) && found.matches('button, input, h1, h2'))
        .map((found) => found.textContent);
    });
    expect(covered).toEqual([]);
    expect(await part.boundingBox()).toEqual(place);
    await toast.click({ trial: true });
  }

  await expect.poll(() => app.getByTestId('incoming-ping').count()).toBeGreaterThanOrEqual(8);
  await expectRoomFor('Lunch', row(app, 'Holo 5'));
  await button(app, 'Ping alerts').click();
  await expectRoomFor('Tea', app.getByLabel('Alert words'));
  await app.goto('wants');
  await expect(app.getByText('Your list is empty')).toBeVisible();
  await expectRoomFor('Supper', button(app, 'Paste a list'));
});

test('below the status bar, a toast and the pill leave the tabs and the first ping in view', async ({
  server,
  openApp,
}) => {
  const { show, collector, vendor, cardId } = await Pair.meet(server);
  await collector.ping(show.id, cardId, { note: 'first' });
  const app = await openApp(vendor, { path: 'vendor' });
  const edges = async (part: Locator) => {
    const { y, height } = (await part.boundingBox())!;
    return { top: y, bottom: y + height };
  };
  await expect(row(app, 'first')).toBeVisible();
  expect((await edges(app.getByRole('main'))).top).toBe(59);

  await row(app, 'first').getByRole('textbox').click();
  await collector.ping(show.id, cardId);
  await show.organizer.call(messageRoutes.send, {
    params: { id: show.id },
    body: { audience: 'vendors', body: 'Lunch' },
  });
  const [tabs, name] = [await edges(app.getByRole('tablist')), await edges(row(app, 'first').getByText('Charizard'))];
  for (const floating of [button(app, /^1 new/), app.getByTestId('toast')]) {
    await expect.poll(async () => (await edges(floating)).top).toBeGreaterThanOrEqual(tabs.bottom);
  }
  expect((await edges(button(app, /^1 new/))).bottom).toBeLessThanOrEqual(name.top);
  expect((await edges(app.getByTestId('toast'))).top).toBeGreaterThanOrEqual((await edges(row(app, 'first'))).bottom);
});
