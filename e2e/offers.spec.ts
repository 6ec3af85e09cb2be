import { giveStock } from '../apps/server/src/testing/stock';
import { expect, expectAccessible, test, type AppPage } from './support';

const button = (app: AppPage, name: string | RegExp) => app.getByRole('button', { name });
const shot = (app: AppPage, n: string) =>
  app.waitForTimeout(500).then(() => app.screenshot({ path: `/tmp/team/shots/pings-${n}.png` })); //SHOT

test('the picked copy is offered and sold, and a second collector is not sent after it', async ({
  server,
  openApp,
}) => {
  const show = await server.show();
  const [sam, robin] = [await server.collector(show), await server.collector(show, { name: 'Robin' })];
  const mint = await server.vendor(show, { table: 'B12' });
  const card = await server.card(sam, show);
  await giveStock(
    server.ctx,
    mint,
    card,
    { condition: 'Heavily Played', price: 40 },
    { condition: 'Near Mint', price: 200 },
    { condition: 'Lightly Played', price: 140, qty: 2 },
    { condition: 'Mint', price: 300, qty: 4 }, //SHOT
  );
  const ping = await sam.ping(show.id, card.id);
  const collector = await openApp(sam, { path: `pings/${ping.id}` });
  const vendor = await openApp(mint, { path: 'vendor' });
  const rowOf = (name: string) => vendor.getByTestId('incoming-ping').filter({ hasText: name });

  await vendor.getByRole('radio', { name: /Near Mint/ }).click();
  await vendor.getByLabel('Price for Charizard').fill('190');
  await button(vendor, 'Have · $190').click();
  await expect(collector.getByTestId('answer')).toContainText(/\$190.*Near Mint/);

  await button(collector, 'Navigate to Mint Corner').click();
  await expect(rowOf('Sam')).toContainText('Sam is on the way');
  await button(collector, 'Back').click();
  await shot(collector, '1');
  await shot(vendor, '2'); //SHOT
  await button(collector, 'Not going to Mint Corner').click();
  await expect(rowOf('Sam')).not.toContainText('on the way');

  const { id: pingId } = await robin.ping(show.id, card.id, { condition: 'Near Mint' });
  for (const price of [180, 200]) await mint.send('ping:answer', { pingId, answer: 'have', price });
  await robin.send('ping:accept', { pingId, vendorId: mint.id, price: 180 });
  await expect(rowOf('Robin')).toContainText('is on the way at $180');
  await button(vendor, 'Mark sold').click();
  await expectAccessible(vendor);
  await shot(vendor, '3'); //SHOT
  await button(vendor, 'Sold for $180').click();
  await expect(vendor.getByText('Stock lowered by 1: Charizard · Near Mint')).toBeVisible();
  await shot(vendor, '4'); //SHOT

  await expect(collector.getByTestId('ended-offers')).toContainText(/Mint Corner.*Sold out/);
  await expect(collector.getByTestId('answer')).toHaveCount(0);
  await expectAccessible(collector);
  await shot(collector, '5');
  await mint.send('ping:answer', { pingId: ping.id, answer: 'have', price: 40 });
  await sam.send('ping:close', { pingId: ping.id });
  await vendor.getByRole('radio', { name: 'Answered' }).click();
  await shot(vendor, '6');
  await button(vendor, /earlier offer/).click();
  await shot(vendor, '7');
  await vendor
    .getByRole('dialog')
    .getByRole('button', { name: /^Withdraw/ })
    .click();
  await expect(vendor.getByText('None is open now.')).toBeVisible();
  await vendor.keyboard.press('Escape');
  await vendor.getByRole('tab', { name: /Ratings/ }).click();
  await shot(vendor, '8'); //SHOT
});
