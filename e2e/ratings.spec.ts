import { DAY, inventoryRoutes, showRoutes, xpRoutes } from '@card-show/core';

import { Pair, xpOf } from '../apps/server/src/testing';
import { expect, expectAccessible, test, type AppPage } from './support';

const button = (app: AppPage, name: string | RegExp) => app.getByRole('button', { name });
const shown = (app: AppPage, testId: string) => app.getByTestId(testId).filter({ visible: true });
const tapStars = (app: AppPage, name: string) => app.getByRole('dialog').getByRole('button', { name }).click();

async function rate(app: AppPage, stars: string) {
  await tapStars(app, stars);
  await button(app, 'Done').click();
}

test('acceptance 9: a collector with 95 XP attends a new show, has 105 XP and becomes a Regular', async ({
  server,
  openApp,
}) => {
  const pair = await Pair.meet(server);
  const person = pair.collector;
  await pair.deals(9);
  await person.send('show:leave', { showId: pair.show.id });
  for (let shows = 1; shows < 5; shows += 1) {
    const show = await server.show();
    await server.collector(show, { person });
    await person.send('show:leave', { showId: show.id });
  }
  const { code } = await server.show({ name: 'Lakeside Card Expo' });

  const app = await openApp(person, { path: 'settings' });
  await expect(shown(app, 'xp-summary')).toContainText(/Rookie.*Level 1 · 95 XP.*5 XP to Regular/);
  await app.menu('For You');
  await app.getByRole('textbox', { name: 'Show ID' }).fill(code);
  await app.getByRole('button', { name: 'Join', exact: true }).click();

  await expect(app.getByTestId('celebration')).toContainText("You're now a Regular");
  await expect(app.getByTestId('confetti')).toHaveCount(0);
  await app.menu('Settings');
  await expect(shown(app, 'xp-summary')).toContainText(/Regular.*Level 2 · 105 XP.*195 XP to Grinder/);

  await shown(app, 'xp-summary').click();
  await expect(shown(app, 'xp-entry').first()).toContainText(/Joined a show.*Lakeside Card Expo.*\+10 XP/s);
  await expect(app.getByTestId('celebration')).toBeHidden();
  await expectAccessible(app);
  await app.getByRole('tab', { name: 'How to earn XP' }).click();
  await expect(app.getByText('up to 50 XP a day')).toBeVisible();
  await expectAccessible(app);
});

test('from a ping to a sale, two ratings and a new title', async ({ server, openApp }) => {
  const pair = await Pair.meet(server);
  for (const pingId of await pair.deals(3)) await pair.rate(pair.vendor, pingId, 5);
  const file = 'name,set,number,qty,price\nCharizard,Base Set,4,2,40';
  await pair.vendor.call(inventoryRoutes.confirm, { params: await pair.vendor.call(inventoryRoutes.upload, { file }) });
  const vendor = await openApp(pair.vendor, { path: 'vendor' });
  const collector = await openApp(pair.collector, { path: 'search' });

  await collector.getByLabel('Search cards').fill('charizard base set 4');
  await button(collector, /^Charizard.*Base Set · 4\/102/).click();
  await button(collector, 'Send ping').click();
  const incoming = shown(vendor, 'incoming-ping');
  await expect(incoming.getByRole('img', { name: 'Rookie, 5.0 stars from 1 person' })).toBeVisible();
  await Promise.all([expect(collector.getByTestId('xp-pill')).toContainText('+5 XP'), button(vendor, /^Have/).click()]);
  await expect(shown(collector, 'answer')).toContainText('Rookie · New');
  await button(collector, 'Navigate to Mint Corner').click();

  await expect(incoming).toContainText('Sam is on the way');
  await button(vendor, 'Mark sold').click();
  await expect(incoming).toContainText('In your inventory (qty 1)');
  await vendor.getByRole('tab', { name: 'Ratings, 1 new' }).click();
  const deal = shown(vendor, 'deal');
  await expect(deal).toContainText(/Sam.*\$40.*Charizard.*Sold for \$40.*Stock lowered by 1/);
  await button(vendor, 'Undo the sale').click();
  await expect(deal.getByRole('button', { name: 'Mark sold' })).toBeVisible();
  await expectAccessible(vendor);

  await button(vendor, 'Say how it went with Sam').click();
  await button(vendor, 'Sold for $40').click();
  await expectAccessible(vendor);
  await Promise.all([expect(vendor.getByTestId('xp-pill')).toContainText('+20 XP'), rate(vendor, '5 stars')]);
  await expect(vendor.getByText('Nothing to rate')).toBeVisible();

  await button(collector, 'Back').click();
  await button(collector, 'Rate Mint Corner').click();
  await rate(collector, '4 stars');
  await expect(vendor.getByTestId('celebration')).toContainText("You're now a Regular");
  await expect(shown(vendor, 'standing')).toContainText(/4\.0.*1 person/);
  await expect(shown(collector, 'rating-prompt')).toContainText('You rated Mint Corner');
  await expect(shown(collector, 'answer').getByRole('img', { name: /4\.0 stars from 1 person/ })).toBeVisible();
  await button(collector, 'I got it').click();
  await expect(button(collector, 'I got it')).toBeHidden();
  await vendor.getByRole('tab', { name: 'Incoming' }).click();
  await expect(incoming).toHaveCount(0);
  expect(await xpOf(pair.vendor)).toBe(100);
});

test('a vendor rates the buyer from the sold row, even as the ping closes', async ({ server, openApp }) => {
  const pair = await Pair.meet(server);
  const pingId = await pair.accept(await pair.answered(40));
  const app = await openApp(pair.vendor, { path: 'vendor' });
  await button(app, 'Mark sold').click();
  await button(app, 'Rate Sam').click();
  await pair.collector.send('ping:close', { pingId });
  await expect(app.getByTestId('incoming-ping')).toHaveCount(0);
  await tapStars(app, '5 stars');
  await expect.poll(() => xpOf(pair.vendor)).toBe(20);
});

test('an unrated deal is announced on For You, and at the edge of the tabs', async ({ server, openApp }) => {
  const pair = await Pair.meet(server);
  await pair.deal(40);
  const collector = await openApp(pair.collector);
  await button(collector, /Deals and ratings.*Waiting for your rating/).click();
  await expect(button(collector, 'Rate Mint Corner')).toBeVisible();

  const vendor = await openApp(pair.vendor, { path: 'vendor' });
  await button(vendor, 'More tabs, 1 new').click();
  await expect(vendor.getByRole('tab', { name: 'Ratings, 1 new' })).toBeInViewport({ ratio: 0.9 });
  await expect(button(vendor, 'More tabs')).toBeHidden();
});

test('a title earned offline is celebrated on return, and only once', async ({ server, openApp }) => {
  const pair = await Pair.meet(server);
  const pingIds = await pair.deals(5);
  for (const pingId of pingIds) await pair.rate(pair.vendor, pingId, 3);
  const app = await openApp(pair.vendor, { path: 'settings' });
  await app.emulateMedia({ reducedMotion: 'no-preference' });
  await expect(shown(app, 'xp-summary')).toContainText('Level 1 · 0 XP');

  app.network.cut();
  for (const pingId of pingIds) await pair.rate(pair.collector, pingId, 5);
  app.network.restore();
  await expect(app.getByTestId('confetti')).toBeAttached();
  await expect.poll(async () => (await pair.vendor.call(xpRoutes.status)).uncelebrated).toBeNull();

  const status = app.waitForResponse('**/me/xp');
  await app.restart();
  await status;
  await expect(shown(app, 'xp-summary')).toContainText('Level 2 · 100 XP');
  await expect(app.getByTestId('celebration')).toHaveCount(0);
});

test('a deal can be rated after the show ends, changed for 24 hours, and then locks', async ({ server, openApp }) => {
  const pair = await Pair.meet(server);
  const pingId = await pair.accept(await pair.answered(40));
  await pair.vendor.send('ping:answer', { pingId, answer: 'have', price: 55 });
  await pair.collector.send('ping:close', { pingId, gotIt: false });
  await pair.rate(pair.vendor, pingId, 3);
  await pair.show.organizer.call(showRoutes.end, { params: { id: pair.show.id } });

  const app = await openApp(pair.collector, { path: 'settings', viewport: { width: 320, height: 640 } });
  await button(app, /Deals and ratings.*Waiting for your rating/).click();
  const deal = shown(app, 'deal');
  await expect(deal).toContainText(/\$40.*They now ask \$55.*left to rate/);
  await expectAccessible(app);

  await button(app, 'Rate Mint Corner').click();
  await button(app, 'Skip to the stars').click();
  app.network.cut();
  await expect(app.getByText('You can rate as soon as the connection is back.')).toBeVisible();
  app.network.restore();
  await rate(app, '4 stars');
  await app.getByRole('radio', { name: 'Given' }).click();
  await expect(deal).toContainText(/2[34] h left to change your rating/);
  await button(app, 'Change rating of Mint Corner').click();
  await rate(app, '2 stars');
  await expect(deal.getByRole('img', { name: '2 stars' })).toBeVisible();
  expect(await xpOf(pair.vendor)).toBe(0);

  await button(app, 'Change rating of Mint Corner').click();
  await server.advance(DAY);
  await tapStars(app, '5 stars');
  await expect(app.getByRole('alert')).toContainText('Ratings lock after 24 hours');
  await app.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(deal).toContainText('Your rating is locked');
  await expect(button(app, 'Change rating')).toHaveCount(0);
});

test('a long list of deals loads page by page', async ({ server, openApp }) => {
  const pair = await Pair.meet(server);
  await pair.deal(7);
  await pair.deals(24);
  const app = await openApp(pair.vendor, { path: 'deals' });
  await expect(app.getByRole('radio', { name: 'To rate (25)' })).toBeChecked();

  await shown(app, 'deal').first().hover();
  await expect(async () => {
    await app.mouse.wheel(0, 2000);
    await expect(shown(app, 'deal').filter({ hasText: '$7' })).toBeVisible({ timeout: 500 });
  }).toPass();
});
