import { binderRoutes, buylistRoutes } from '@card-show/core';
import type { Locator } from '@playwright/test';

import { expect, expectAccessible, storedOn, test, type AppPage, type TestServer } from './support';
import { hallOf, pinch, placeTables, planOf, touch, uploadPlan } from './support/floor';

async function middleOf(part: Locator) {
  const { x, y, width, height } = (await part.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function distance(a: Locator, b: Locator) {
  const [from, to] = [await middleOf(a), await middleOf(b)];
  return Math.hypot(from.x - to.x, from.y - to.y);
}

const marker = (app: AppPage, name: string) => app.getByRole('img', { name: `Table ${name}` });
const expectCentred = (app: AppPage, pin: Locator) => expect.poll(() => distance(pin, planOf(app))).toBeLessThan(2);

/** A hall with a plan, where two vendors have answered a collector's ping. */
async function answeredPing(server: TestServer) {
  const show = await server.show();
  await uploadPlan(show);
  await placeTables(show, hallOf(5, 12));
  const mint = await server.vendor(show, { businessName: 'Mint Corner', table: 'B12' });
  const slab = await server.vendor(show, { businessName: 'Slab Café', table: 'C10' });
  const collector = await server.collector(show, { name: 'Cleo' });
  const card = await server.card(collector, show);
  const { id: pingId } = await collector.ping(show.id, card.id);
  await mint.send('ping:answer', { pingId, answer: 'have', price: 120 });
  await slab.send('ping:answer', { pingId, answer: 'have', price: 135 });
  return { show, mint, slab, collector, card, pingId, path: `map?pingId=${pingId}&vendorId=${mint.id}` };
}

test('Navigate centres the table, marks the others who have the card, and can change course', async ({
  server,
  openApp,
}) => {
  const { collector, slab, pingId } = await answeredPing(server);
  const app = await openApp(collector, { path: `pings/${pingId}` });
  await app.getByRole('button', { name: /^Navigate.*Mint Corner/ }).click();

  await expect(app.getByRole('heading', { name: 'Table B12' })).toBeVisible();
  await expectCentred(app, marker(app, 'B12, your destination'));
  await expect(marker(app, 'C10, also has the card')).toBeInViewport();
  await expectAccessible(app);

  // With motion allowed, the plan glides there.
  await app.emulateMedia({ reducedMotion: 'no-preference' });
  await app.getByRole('button', { name: 'Navigate to Slab Café' }).click();
  await expect(app.getByRole('heading', { name: 'Table C10' })).toBeVisible();
  await expectCentred(app, marker(app, 'C10, your destination'));
  await expect.poll(async () => (await slab.events('ping:answered')).at(-1)?.myAnswer.accepted).toBe(true);
});

test('the plan follows a drag, a pinch, a double tap, the wheel, the keys and its buttons', async ({
  server,
  openApp,
}) => {
  const { collector, path } = await answeredPing(server);
  const app = await openApp(collector, { path });
  const [pin, other] = [marker(app, 'B12, your destination'), marker(app, 'C10, also has the card')];
  await other.waitFor();
  await expectCentred(app, pin);
  const middle = await middleOf(planOf(app));
  const atFirst = await distance(pin, other);
  const magnification = async () => (await distance(pin, other)) / atFirst;
  async function recentre() {
    await app.getByRole('button', { name: 'Centre on table B12' }).click();
    await expectCentred(app, pin);
    await expect.poll(magnification).toBeCloseTo(1, 1);
  }

  await touch(
    app,
    [0, 20, 40, 60, 80].map((by) => [{ x: middle.x + by, y: middle.y - by }]),
  );
  await expect.poll(async () => (await middleOf(pin)).x - middle.x).toBeGreaterThan(40);
  await recentre();

  await touch(app, pinch(middle, 80, 200));
  await expect.poll(magnification).toBeGreaterThan(1.4);
  expect(await distance(pin, planOf(app))).toBeLessThan(20);
  await recentre();

  await app.mouse.dblclick(middle.x, middle.y);
  await expect.poll(magnification).toBeGreaterThan(2);
  await recentre();

  await app.mouse.move(middle.x, middle.y);
  await app.mouse.wheel(0, -120);
  await expect.poll(magnification).toBeGreaterThan(1.2);
  await recentre();

  await planOf(app).press('ArrowLeft');
  await expect.poll(async () => (await middleOf(pin)).x - middle.x).toBeCloseTo(80, 0);
  await recentre();

  await app.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(magnification).toBeCloseTo(1.7, 1);
  await app.getByRole('button', { name: 'Show the whole plan' }).click();
  await expect.poll(magnification).toBeLessThan(1);

  const { x, y } = await middleOf(other);
  await app.mouse.click(x, y);
  await expect(marker(app, 'C10, selected')).toBeVisible();
  await expect(app.getByText('Has it for $135')).toBeVisible();
});

test('the map and its picture open offline after a restart, though never opened before', async ({
  server,
  openApp,
}) => {
  const { collector, pingId } = await answeredPing(server);
  const app = await openApp(collector, { path: `pings/${pingId}` });
  const navigate = app.getByRole('button', { name: /^Navigate.*Mint Corner/ });
  await navigate.waitFor();
  await expect.poll(() => storedOn(app)).toMatch(/^(?=.*data:image\/webp)(?=.*E12)(?=.*notCount)/s);

  app.network.cut();
  await app.restart();
  await navigate.click();
  await expectCentred(app, marker(app, 'B12, your destination'));
  await expect(planOf(app).locator('img')).toHaveJSProperty('naturalWidth', 1200);
  await app.getByRole('tab', { name: 'Vendors' }).click();
  await expect(app.getByRole('button', { name: /^Slab Café/ })).toBeVisible();
});

test('with no plan, or no table, Navigate says what it knows', async ({ server, openApp }) => {
  const show = await server.show();
  const collector = await server.collector(show);
  const app = await openApp(collector, { path: 'map' });
  await expect(app.getByText('No vendors have joined')).toBeVisible();
  await expectAccessible(app);

  const seated = await server.vendor(show, { businessName: 'Mint Corner', table: 'B12' });
  await app.goto(`map?vendorId=${seated.id}`);
  await expect(app.getByRole('heading', { name: 'Table B12' })).toBeVisible();
  await expect(app.getByText('Look for the sign on table B12.')).toBeVisible();

  const roaming = await server.vendor(show, { businessName: 'Slab Café' });
  await app.goto(`map?vendorId=${roaming.id}`);
  await expect(app.getByRole('heading', { name: 'Slab Café' })).toBeVisible();
  await expect(app.getByText('This vendor has no table yet.')).toBeVisible();
});

test('a collector finds a vendor, and tells them once that they are bringing a wanted card', async ({
  server,
  openApp,
}) => {
  const { show, slab, collector, card } = await answeredPing(server);
  await slab.call(buylistRoutes.fill, { params: { id: show.id, slot: 2 }, body: { cardId: card.id } });
  const app = await openApp(collector, { path: 'map' });
  await expect(app.getByText('2 vendors are here')).toBeVisible();

  await app.getByRole('tab', { name: 'Vendors' }).click();
  await expect(app.getByRole('button', { name: /^Mint Corner Table/ })).toBeVisible();
  await expectAccessible(app);
  await app.getByLabel('Find a vendor or table').fill('cafe');
  await expect(app.getByRole('button', { name: /^Mint Corner Table/ })).toBeHidden();
  await app.getByRole('button', { name: 'Show Slab Café on the map' }).click();
  await expectCentred(app, marker(app, 'C10, selected'));

  await app.getByRole('tab', { name: 'Most wanted' }).click();
  const bring = app.getByRole('button', { name: "I'm bringing this" });
  await expect(bring).toHaveCount(1);
  await expectAccessible(app);
  await bring.click();
  await expect(app.getByText('On your way', { exact: true })).toBeVisible();
  await app.reload();
  await app.getByRole('tab', { name: 'Most wanted' }).click();
  await expect(app.getByText('On your way', { exact: true })).toBeVisible();
  expect(await slab.events('message:new')).toMatchObject([{ title: 'Cleo is on the way' }]);
});

test('binders are browsed by region and marked on the plan', async ({ server, openApp }) => {
  const { show, collector } = await answeredPing(server);
  for (const body of [
    { title: 'Starters', region: 'Kanto', table: 'A3' },
    { title: 'Legendary beasts', region: 'Johto', table: 'C10' },
  ]) {
    await show.organizer.call(binderRoutes.add, { params: { id: show.id }, body });
  }
  const app = await openApp(collector, { path: 'map' });
  await app.getByRole('tab', { name: 'Binders' }).click();
  await expect(marker(app, 'A3, has a binder')).toBeVisible();
  await expectAccessible(app);

  await app.getByRole('radio', { name: 'Johto' }).click();
  await expect(marker(app, 'A3, has a binder')).toBeHidden();
  await expect(app.getByText('Starters')).toBeHidden();
  await app.getByRole('button', { name: /Legendary beasts/ }).click();
  await expectCentred(app, marker(app, 'C10, selected'));
});
