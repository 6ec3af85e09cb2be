import { MINUTE, pingRoutes, type FoundCard, type SentPing } from '@card-show/core';

import { giveStock } from '../apps/server/src/testing/stock';
import {
  expect,
  expectAccessible,
  storedOn,
  test,
  type AppPage,
  type Person,
  type TestServer,
  type TestShow,
} from './support';
import { hallOf, placeTables } from './support/floor';

async function openHall(server: TestServer) {
  const show = await server.show();
  const collector = await server.collector(show, { name: 'Sam' });
  const mint = await server.vendor(show, { businessName: 'Mint Corner', table: 'B12' });
  const slab = await server.vendor(show, { businessName: 'Slab City', table: 'C3' });
  return { show, collector, mint, slab, card: await server.card(collector, show) };
}

const composer = (card: FoundCard) => `compose?card=${encodeURIComponent(JSON.stringify(card))}`;
const button = (app: AppPage, name: string | RegExp) => app.getByRole('button', { name });
const headline = (app: AppPage) => app.getByRole('heading', { level: 1 });
const rows = (app: AppPage) => app.getByTestId('incoming-ping');

const openRow = (app: AppPage, hasText: string) =>
  rows(app).filter({ hasText }).getByRole('button', { expanded: false }).click();

const sentBy = async (collector: Person, show: TestShow) =>
  (await collector.call(pingRoutes.list, { params: { id: show.id }, query: { role: 'collector' } }))
    .pings as SentPing[];

async function searchForCharizard(app: AppPage) {
  await app.getByLabel('Search cards').fill('charizard base 4/102');
  await button(app, /^Charizard.*Base Set · 4\/102/).click();
}

test('acceptance 3: both vendors get a push, and see the ping in their list', async ({ server, openApp }) => {
  const { collector, mint, slab } = await openHall(server);
  const vendors = [await openApp(mint, { path: 'vendor' }), await openApp(slab, { path: 'vendor' })];
  for (const vendor of vendors) {
    await expect(vendor.getByText('No pings right now')).toBeVisible();
    await vendor.menu('For You');
  }

  const app = await openApp(collector, { path: 'search' });
  await searchForCharizard(app);
  await app.getByRole('radio', { name: 'Near Mint' }).click();
  await app.getByLabel('Note').fill('Cash in hand');
  await expect(app.getByText('12/140')).toBeVisible();
  await expectAccessible(app);
  await Promise.all([
    ...vendors.map((vendor) => expect(vendor.getByTestId('toast')).toContainText('Sam wants Charizard')),
    button(app, 'Send ping').click(),
  ]);
  await expect(headline(app)).toHaveText('Waiting for answers');
  await expect(app.getByText('Sent to 2 vendors · 2 online now')).toBeVisible();
  await expectAccessible(app);

  for (const vendor of vendors) {
    await button(vendor, 'Vendor, 1 new').click();
    await expect(rows(vendor)).toHaveText([/Charizard.*Base Set.*Near Mint.*Cash in hand.*Sam.*Rookie/]);
    await expect(button(vendor, 'Vendor, 1 new')).toBeHidden();
  }
  await expect(headline(vendors[0]!)).toHaveText("You're live at table B12");
  await expectAccessible(vendors[0]!);
});

test('acceptance 6: the collector sees the price and table, and Navigate highlights it', async ({
  server,
  openApp,
}) => {
  const { show, collector, mint, slab, card } = await openHall(server);
  await placeTables(show, hallOf(3, 12));
  await giveStock(server.ctx, slab, card, { price: 400 });
  const ping = await collector.ping(show.id, card.id);
  const app = await openApp(collector, { path: `pings/${ping.id}` });
  const [mintApp, slabApp] = [await openApp(mint, { path: 'vendor' }), await openApp(slab, { path: 'vendor' })];

  await expect(rows(slabApp)).toContainText('In your inventory (qty 1)');
  await button(slabApp, 'Have · $400').click();
  await mintApp.getByLabel('Price for Charizard').fill('349,50');
  await button(mintApp, 'Have · $349.50').click();
  await expect(headline(app)).toHaveText('2 vendors have it');
  await expect(app.getByTestId('answer')).toHaveText([
    /Mint Corner.*\$349\.50.*Table B12/,
    /Slab City.*\$400.*Table C3/,
  ]);
  await expectAccessible(app);

  await button(app, 'Navigate to Mint Corner').click();
  await expect(headline(app)).toHaveText('Table B12');
  await expect(app.getByRole('img', { name: 'Table B12, your destination' })).toBeInViewport({ ratio: 1 });
  await expect(rows(mintApp)).toContainText('Sam is on the way');

  await button(app, 'I got it').click();
  await expect(headline(app)).toHaveText('2 vendors had it');
  await expect(button(app, 'Rate Mint Corner')).toBeInViewport();
  await expect(app.getByTestId('answer').first()).toContainText('You chose this vendor');
  await expect(rows(slabApp)).toHaveCount(0);
});

test('a grade typed into the search is the grade that is pinged', async ({ server, openApp }) => {
  const { show, collector } = await openHall(server);
  const app = await openApp(collector, { path: 'search' });
  await app.getByLabel('Search cards').fill('bgs 9.5 charizard base 4/102');
  await expect(app.getByText('Pick a card to ask for it in BGS 9.5.')).toBeVisible();
  await button(app, /^Charizard.*Base Set · 4\/102/).click();
  await expect(app.getByRole('radio', { name: 'BGS' })).toBeChecked();
  await button(app, 'Send ping').click();
  await expect(headline(app)).toHaveText('Waiting for answers');
  expect(await sentBy(collector, show)).toMatchObject([{ grade: { company: 'BGS', value: 9.5 } }]);
});

test('acceptance 12: offline, Search shows the banner and Send ping is disabled', async ({ server, openApp }) => {
  const { show, collector } = await openHall(server);
  const app = await openApp(collector, { path: 'search' });
  await searchForCharizard(app);
  await button(app, 'Back').click();
  await app.menu('For You');

  app.network.cut();
  await app.menu('Search');
  await expect(app.getByTestId('link-banner')).toContainText('Reconnecting…');
  await button(app, /^Charizard.*Base Set · 4\/102/).click();
  await expect(button(app, 'Send ping')).toBeDisabled();

  app.network.restore();
  await expect(button(app, 'Send ping')).toBeEnabled();
  expect(await sentBy(collector, show)).toEqual([]);
});

test('a ping whose acknowledgement is lost turns out to have been sent, once', async ({ server, openApp }) => {
  const { show, collector, mint, card } = await openHall(server);
  const app = await openApp(collector, { path: composer(card) });
  await expect(button(app, 'Send ping')).toBeEnabled();
  app.network.loseReplies();
  await button(app, 'Send ping').click();
  await expect(headline(app)).toHaveText('Checking…');
  const [ping] = await sentBy(collector, show);
  await mint.send('ping:answer', { pingId: ping!.id, answer: 'have', price: 40 });

  app.network.restore();
  await expect(headline(app)).toHaveText('1 vendor has it');
  expect(await sentBy(collector, show)).toHaveLength(1);
});

test('a ping that never arrived is not sent later, even after a restart', async ({ server, openApp }) => {
  const { show, collector, card } = await openHall(server);
  const app = await openApp(collector, { path: composer(card) });
  await app.getByLabel('Note').fill('Any wear is fine');
  await expect(button(app, 'Send ping')).toBeEnabled();
  app.network.stall();
  await button(app, 'Send ping').click();
  await expect(headline(app)).toHaveText('Checking…');
  await app.waitForFunction(() => localStorage.getItem('persist:outbox')?.includes('Any wear'));
  app.network.cut();
  await app.restart();
  await expect(headline(app)).toHaveText('Checking…');

  app.network.restore();
  await expect(headline(app)).toHaveText('Not sent');
  expect(await sentBy(collector, show)).toEqual([]);
  await button(app, 'Send again').click();
  await expect(headline(app)).toHaveText('Waiting for answers');
  expect(await sentBy(collector, show)).toMatchObject([{ note: 'Any wear is fine' }]);
});

test('Navigate works offline, and the vendor is told on reconnecting', async ({ server, openApp }) => {
  const { show, collector, mint, card } = await openHall(server);
  const ping = await collector.ping(show.id, card.id);
  await mint.send('ping:answer', { pingId: ping.id, answer: 'have', price: 40 });
  const app = await openApp(collector, { path: `pings/${ping.id}` });
  await expect(headline(app)).toHaveText('1 vendor has it');
  await expect.poll(() => storedOn(app)).toContain('Mint Corner');

  app.network.cut();
  await expect(button(app, 'Close ping')).toBeDisabled();
  await app.restart();
  await button(app, 'Navigate to Mint Corner').click();
  await expect(headline(app)).toHaveText('Table B12');
  await button(app, 'Back').click();
  await expect(app.getByText("We'll tell them you're coming")).toBeVisible();
  expect(await mint.events('deal:new')).toEqual([]);

  app.network.restore();
  await expect(app.getByText("They know you're coming")).toBeVisible();
  expect(await mint.events('deal:new')).toHaveLength(1);
});

test('a vendor who loses the link in mid-answer catches up, and keeps a half-typed price', async ({
  server,
  openApp,
}) => {
  const { show, collector, mint, card } = await openHall(server);
  const ping = (variant: string) => collector.ping(show.id, card.id, { variant });
  const [closing] = [await ping('closing'), await ping('typing'), await ping('answering')];
  const app = await openApp(mint, { path: 'vendor', viewport: { width: 390, height: 1400 } });
  const row = (note: string) => rows(app).filter({ hasText: note });
  await openRow(app, 'typing');
  await row('typing').getByRole('textbox').fill('12,');

  app.network.loseReplies();
  await row('answering').getByRole('button', { name: /^Have/ }).click();
  await expect(headline(app)).toHaveText('Reconnecting…');
  await expect(row('typing').getByRole('button', { name: /^Have/ })).toBeDisabled();
  await collector.send('ping:close', { pingId: closing.id });
  await ping('missed');

  app.network.restore();
  await expect(row('answering')).toContainText('You have it');
  await expect(row('missed')).toBeVisible();
  await expect(row('closing')).toBeHidden();
  await app.getByRole('tab', { name: 'Inventory' }).click();
  await app.getByRole('tab', { name: 'Incoming' }).click();
  await openRow(app, 'typing');
  await expect(row('typing').getByRole('textbox')).toHaveValue('12,');
});

test('rows hold still while the vendor types, whatever arrives, closes or is answered', async ({ server, openApp }) => {
  const { show, collector, mint, card } = await openHall(server);
  const ping = (variant: string) => collector.ping(show.id, card.id, { variant });
  const [, answered, closed] = [await ping('typing'), await ping('answered'), await ping('closed')];
  const app = await openApp(mint, { path: 'vendor', viewport: { width: 390, height: 1400 } });
  const price = rows(app).filter({ hasText: 'typing' }).getByRole('textbox');
  await openRow(app, 'typing');
  await price.click();
  await app.keyboard.type('1');
  const place = await price.boundingBox();

  await mint.send('ping:answer', { pingId: answered.id, answer: 'have', price: 1250.5 });
  await collector.send('ping:accept', { pingId: answered.id, vendorId: mint.id });
  await collector.send('ping:close', { pingId: closed.id });
  await Promise.all([ping('first new'), ping('second new')]);
  await expect(button(app, /^2 new/)).toBeVisible();
  await expect(rows(app).filter({ hasText: 'closed' })).toContainText('No longer open');
  await app.keyboard.type('5');
  await expect(price).toHaveValue('15');
  expect(await price.boundingBox()).toEqual(place);

  await button(app, /^2 new/).click();
  await expect(rows(app).filter({ hasText: 'second new' })).toBeVisible();
  await expect(rows(app).filter({ hasText: 'closed' })).toBeHidden();
  await expect(price).toHaveValue('15');
});

test('in a long list, a half-typed price stays with its ping, and new pings wait for the vendor', async ({
  server,
  openApp,
}) => {
  const { show, collector, mint, card } = await openHall(server);
  const pikachu = await server.card(collector, show, 'pikachu');
  for (let person = 0; person < 6; person++) {
    const other = await server.collector(show);
    for (let sent = 0; sent < 5; sent++) await other.ping(show.id, pikachu.id, { variant: `Number ${person}.${sent}` });
  }
  await giveStock(server.ctx, mint, card, { price: 90, condition: 'Near Mint' }, { price: 40, condition: 'Damaged' });
  await collector.ping(show.id, card.id, { condition: 'Near Mint' });
  const app = await openApp(mint, { path: 'vendor' });
  await expect(button(app, 'Have · $90')).toBeInViewport();
  await expectAccessible(app);
  const typed = rows(app).filter({ hasText: 'Number 5.4' }).getByRole('textbox');
  await openRow(app, 'Number 5.4');
  await typed.fill('8');

  await app.getByTestId('incoming-list').hover();
  await expect(async () => {
    await app.mouse.wheel(0, 3000);
    await expect(rows(app).filter({ hasText: 'Number 0.0' })).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await openRow(app, 'Number 0.0');
  await expect(rows(app).filter({ hasText: 'Number 0.0' }).getByRole('textbox')).toHaveValue('');

  await collector.ping(show.id, pikachu.id);
  await button(app, '1 new').click();
  await expect(app.getByLabel('Price for Charizard')).toBeInViewport();
  await expect(typed).toHaveValue('8');

  await button(app, 'Ping alerts').click();
  await app.getByRole('radio', { name: 'Categories' }).click();
  await app.getByRole('switch', { name: 'Pause alerts' }).click();
  await expectAccessible(app);
  await expect(app.getByText('32 to answer · Alerts paused')).toBeVisible();
});

test('the sixth ping offers to close one, and an expired ping goes again in one tap', async ({ server, openApp }) => {
  const { show, collector, card } = await openHall(server);
  const pikachu = await server.card(collector, show, 'pikachu');
  for (let sent = 0; sent < 5; sent++) await collector.ping(show.id, pikachu.id);
  const app = await openApp(collector, { path: composer(card) });
  await button(app, 'Send ping').click();
  await expect(app.getByRole('dialog')).toContainText('You have 5 open pings');
  await expect(app.getByRole('dialog')).toContainText(pikachu.set!);
  await expectAccessible(app);
  await button(app, /^Close and send: Pikachu/)
    .first()
    .click();
  await expect(headline(app)).toHaveText('Waiting for answers');

  await server.advance(15 * MINUTE);
  await expect(headline(app)).toHaveText('Ping expired');
  await button(app, 'Send again').click();
  await expect(headline(app)).toHaveText('Waiting for answers');

  await button(app, 'Back').click();
  await button(app, 'My pings · 1 open').click();
  await expect(app.getByTestId('my-ping').first()).toContainText('Waiting for answers');
  await expectAccessible(app);
});
