import { raffleRoutes } from '@card-show/core';

import { expect, expectAccessible, test } from './support';
import { untilListening } from './support/inbox';

test('acceptance 8: a second raffle entry is rejected, and the draw notifies everyone', async ({ server, openApp }) => {
  const show = await server.show();
  const [kai, vendor] = [await server.collector(show, { name: 'Kai' }), await server.vendor(show)];
  const desk = await openApp(show.organizer, { path: `organizer/${show.id}?tab=raffles` });
  const [entrant, booth] = [await openApp(kai), await openApp(vendor, { path: 'vendor' })];
  await untilListening(entrant, booth);

  await desk.getByRole('button', { name: 'Create raffle' }).click();
  await expect(desk.getByRole('alert')).toHaveText('Enter the prize');
  await desk.getByRole('textbox', { name: 'Prize' }).fill('Sealed booster box');
  await desk.getByRole('button', { name: 'Create raffle' }).click();
  await desk.getByRole('button', { name: 'Open raffle: Sealed booster box' }).click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Open raffle' }).click();

  await entrant.getByTestId('toast').getByText('A raffle is open').click();
  const sheet = entrant.getByRole('dialog');
  await expect(sheet.getByText('Sealed booster box')).toBeVisible();
  await expectAccessible(entrant);

  await desk.getByRole('button', { name: 'Draw winner: Sealed booster box' }).click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Draw winner' }).click();
  await expect(desk.getByRole('dialog').getByRole('alert')).toHaveText('No entries yet');

  await sheet.getByRole('button', { name: 'Enter the raffle' }).click();
  await expect(sheet.getByText("You're entered")).toBeVisible();
  await expect(sheet.getByRole('button', { name: 'Enter the raffle' })).toBeHidden();
  const [raffle] = (await kai.call(raffleRoutes.list, { params: { id: show.id } })).raffles;
  await expect(kai.send('raffle:enter', { raffleId: raffle!.id })).rejects.toMatchObject({ code: 'ALREADY_ENTERED' });
  await expect(desk.getByText('1 entry')).toBeVisible();

  await desk.getByRole('dialog').getByRole('button', { name: 'Draw winner' }).click();
  await booth.getByTestId('toast').getByText('Kai won the raffle').click();
  await expect(booth.getByRole('dialog').getByText('Kai won')).toBeVisible();
  await expect(sheet.getByTestId('raffle').getByText('You won!')).toBeVisible();
  await expect(desk.getByText('Winner: Kai')).toBeVisible();
  await expectAccessible(desk);

  await sheet.getByRole('button', { name: 'Close' }).click();
  await expect(entrant.getByRole('button', { name: /Raffle: Sealed booster box.*You won!/ })).toBeVisible();
});

test('Enter waits for the connection', async ({ server, openApp }) => {
  const show = await server.show();
  const raffle = await show.organizer.call(raffleRoutes.create, { params: { id: show.id }, body: { prize: 'A slab' } });
  await show.organizer.call(raffleRoutes.open, { params: raffle });
  const app = await openApp(await server.collector(show));
  await app.getByRole('button', { name: 'Raffle: A slab' }).click();
  const enter = app.getByRole('button', { name: 'Enter the raffle' });
  await expect(enter).toBeEnabled();

  app.network.cut();
  await expect(enter).toBeDisabled();
  app.network.restore();
  await enter.click();
  await expect(app.getByRole('dialog').getByText("You're entered")).toBeVisible();
});

test('a raffle that opened while the signal was gone reaches someone on another tab', async ({ server, openApp }) => {
  const show = await server.show();
  const app = await openApp(await server.collector(show));
  await untilListening(app);
  await app.menu('Search');

  app.network.cut();
  await expect(app.getByTestId('link-banner')).toBeVisible();
  const raffle = await show.organizer.call(raffleRoutes.create, { params: { id: show.id }, body: { prize: 'A slab' } });
  await show.organizer.call(raffleRoutes.open, { params: raffle });
  app.network.restore();

  await app.getByTestId('toast').getByText('A raffle is open').click();
  await app.getByRole('button', { name: 'Enter the raffle' }).click();
  await expect(app.getByRole('dialog').getByText("You're entered")).toBeVisible();
});
