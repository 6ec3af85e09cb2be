import { stock } from '../apps/server/src/domains/inventory/__tests__/calls';
import { expect, expectAccessible, test, VENUE } from './support';
import { actAsIosSafari as prepare, type IosSafari } from './support/iosSafari';

declare const ios: IosSafari;

const KEYBOARD = { height: 336, top: 844 - 336 };

test("with Safari's rules, one tap lets later pings sound", async ({ server, openApp }) => {
  const show = await server.show();
  const [vendor, collector] = [await server.vendor(show), await server.collector(show)];
  await stock(vendor, 'Charizard,Base Set,4/102,,,,1,350');
  const app = await openApp(vendor, { prepare });
  await app.menu('Vendor');
  await app.getByTestId('incoming-list').waitFor();
  await collector.ping(show.id, (await server.card(collector, show)).id);
  await expect.poll(() => app.evaluate(() => ios.chimes)).toBe(1);
});

test("with Safari's rules, Incoming stays awake after a tap, and says when it cannot", async ({ server, openApp }) => {
  const app = await openApp(await server.vendor(await server.show()), { path: 'vendor', prepare });
  const isAwake = () => app.evaluate(() => ios.screenAwake);
  await expect(app.getByText('Tap here to keep the screen on')).toBeVisible();
  await expectAccessible(app);
  await app.getByText('Tap here to keep the screen on').click();
  await expect.poll(isAwake).toBe(true);
  await expect(app.getByText('Tap here to keep the screen on')).toBeHidden();

  await app.menu('Settings');
  await expect.poll(isAwake).toBe(false);
  await app.menu('Vendor');
  await expect.poll(isAwake).toBe(true);
  await app.evaluate(() => ios.refuseWakeLocks());
  await expect(app.getByText('The screen may sleep')).toBeVisible();
});

test("with Safari's rules, an Allow still finds the show after a reload", async ({ server, openApp }) => {
  await server.show();
  const app = await openApp(await server.person(), { position: VENUE, prepare });
  await app.getByRole('button', { name: 'Use my location' }).click();
  await app.getByRole('button', { name: 'Continue' }).click();
  await expect(app.getByTestId('join-banner')).toBeVisible();
  await app.restart();
  await expect(app.getByTestId('join-banner')).toBeVisible();
});

test('a browser with no notifications is not told to allow them', async ({ server, openApp }) => {
  const app = await openApp(await server.person(), { path: 'settings', prepare });
  await expect(app.getByTestId('permission-notifications')).toContainText('This browser has none');
  await expect(app.getByTestId('permission-notifications')).not.toContainText('address bar');
});

test("the keypad covers neither Have nor a sheet's field", async ({ server, openApp }) => {
  const show = await server.show();
  const [vendor, collector] = [await server.vendor(show), await server.collector(show)];
  await stock(vendor, 'Charizard,Base Set,4/102,,,,1,350', 'Blastoise,Base Set,2/102,,,,1,90');
  for (const q of ['charizard base set 4', 'blastoise base set 2']) {
    await collector.ping(show.id, (await server.card(collector, show, q)).id);
  }
  const app = await openApp(vendor, { path: 'vendor', prepare });
  const bottomOf = (part: typeof row) => part.boundingBox().then((box) => box!.y + box!.height);
  const row = app.getByTestId('incoming-ping').nth(1);
  const have = row.getByRole('button', { name: /^Have/ });
  await row.getByRole('textbox').click();
  expect(await bottomOf(have)).toBeGreaterThan(KEYBOARD.top);
  await app.evaluate((height) => ios.setKeyboardHeight(height), KEYBOARD.height);
  await expect.poll(() => bottomOf(have)).toBeLessThanOrEqual(KEYBOARD.top);
  await expect(row.getByRole('textbox')).toBeInViewport();
  await expect(app.getByRole('navigation')).toBeHidden();

  await app.evaluate(() => ios.setKeyboardHeight(0));
  await expect(app.getByRole('navigation')).toBeVisible();
  await row.getByRole('button', { name: /^More/ }).click();
  await app.getByRole('dialog').getByRole('button', { name: /note/ }).click();
  const note = app.getByRole('textbox', { name: 'Note' });
  await note.click();
  await app.evaluate((height) => ios.setKeyboardHeight(height), KEYBOARD.height);
  await expect.poll(() => bottomOf(note)).toBeLessThanOrEqual(KEYBOARD.top);
});

test('half-written notes outlive a discarded tab', async ({ server, openApp }) => {
  const show = await server.show();
  const collector = await openApp(await server.collector(show), { path: 'search' });
  const vendor = await openApp(await server.vendor(show), { path: 'vendor' });
  await collector.getByLabel('Search cards').fill('charizard base 4/102');
  await collector.getByRole('button', { name: /^Charizard.*Base Set · 4\/102/ }).click();
  await collector.getByRole('textbox', { name: 'Note' }).fill('Well centered, and');
  await collector.restart();
  await expect(collector.getByRole('textbox', { name: 'Note' })).toHaveValue('Well centered, and');
  await collector.getByRole('button', { name: 'Send ping' }).click();

  async function offerNote() {
    await vendor.getByRole('button', { name: /^More/ }).click();
    await vendor.getByRole('dialog').getByRole('button', { name: /note/ }).click();
    return vendor.getByRole('textbox', { name: 'Note' });
  }
  await (await offerNote()).fill('A small crease at');
  await vendor.restart();
  await expect(await offerNote()).toHaveValue('A small crease at');
});
