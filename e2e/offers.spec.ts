import { giveStock } from '../apps/server/src/testing/stock';
import { expect, expectAccessible, test, type AppPage } from './support';

const button = (app: AppPage, name: string | RegExp) => app.getByRole('button', { name });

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
  await button(collector, 'Not going to Mint Corner').click();
  await expect(rowOf('Sam')).not.toContainText('on the way');

  const { id: pingId } = await robin.ping(show.id, card.id, { condition: 'Near Mint' });
  for (const price of [180, 200]) await mint.send('ping:answer', { pingId, answer: 'have', price });
  await robin.send('ping:accept', { pingId, vendorId: mint.id, price: 180 });
  await expect(rowOf('Robin')).toContainText('is on the way at $180');
  await button(vendor, 'Mark sold').click();
  await expectAccessible(vendor);
  await button(vendor, 'Sold for $180').click();
  await expect(vendor.getByText('Stock lowered by 1: Charizard · Near Mint')).toBeVisible();
  await expect(rowOf('Robin')).toContainText(/Sold\s*\$180/);

  await expect(collector.getByTestId('ended-offers')).toContainText(/Mint Corner.*Sold out/);
  await expect(collector.getByTestId('answer')).toHaveCount(0);
  await expectAccessible(collector);
});
