import { HOUR, toIso } from '@card-show/core';

import { expect, test, VENUE, type AppPage } from './support';
import { planOf } from './support/floor';

const button = (app: AppPage, name: string | RegExp) => app.getByRole('button', { name });
const field = (app: AppPage, name: string) => app.getByRole('textbox', { name, exact: true });
const setTime = (app: AppPage, label: string, hoursFromNow: number) =>
  app
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .fill(toIso(Date.now() + hoursFromNow * HOUR).slice(0, 16));

test('from "Submit your show" to a vendor answering a ping, using only the screens', async ({ openApp }) => {
  test.slow();

  async function signIn(email: string, name: string): Promise<AppPage> {
    const app = await openApp(null, { position: VENUE });
    await field(app, 'Email').fill(email);
    await button(app, 'Send code').click();
    await app.getByLabel('One-time code').fill('000000');
    await button(app, 'Sign in').click();
    await field(app, 'Display name').fill(name);
    await field(app, 'Display name').press('Enter');
    return app;
  }

  const organizer = await signIn('noor@example.com', 'Noor');
  await test.step('a newcomer submits a show, and the admin approves it', async () => {
    await button(organizer, 'Submit your show').click();
    await field(organizer, 'Show name').fill('Lakeside Card Fair');
    await field(organizer, 'Venue').fill('Armory Hall');
    await field(organizer, 'Time zone of the venue').fill('UTC');
    await setTime(organizer, 'Starts', -1);
    await setTime(organizer, 'Ends', 8);
    await button(organizer, 'Submit show').click();

    const admin = await signIn('admin@example.com', 'Ada');
    await admin.menu('Settings');
    await button(admin, 'Platform admin').click();
    await button(admin, 'Approve Lakeside Card Fair').click();
    await button(organizer, /Lakeside Card Fair.*Approved/).click();
  });

  await test.step('its organizer sets it up and publishes it', async () => {
    await button(organizer, 'Set up the show').click();
    await button(organizer, 'Use my location').click();
    await expect(field(organizer, 'Centre')).not.toBeEmpty();
    await setTime(organizer, 'Window opens', -2);
    await setTime(organizer, 'Window closes', 2);
    await button(organizer, 'Save settings').click();
    await button(organizer, 'Publish show').click();
    await expect(organizer.getByTestId('show-code')).toBeVisible();

    await organizer.getByRole('tab', { name: 'Vendors' }).click();
    await button(organizer, 'Add vendor').click();
    await field(organizer, 'Email').fill('vic@example.com');
    await field(organizer, 'Business name').fill('Mint Corner');
    await field(organizer, 'Tables').fill('B12');
    await button(organizer, 'Add to the list').click();

    await organizer.getByRole('tab', { name: 'Tables' }).click();
    await button(organizer, 'Add table').click();
    await field(organizer, 'Table label').fill('B12');
    await planOf(organizer).click();
    await button(organizer, 'Done').click();
    await expect(organizer.getByText('1 table', { exact: true })).toBeVisible();
  });

  const vendor = await signIn('vic@example.com', 'Vic');
  await test.step('the listed vendor walks in', async () => {
    await vendor.menu('Vendor');
    await button(vendor, 'Enter as vendor').click();
    await expect(vendor.getByRole('heading', { name: "You're live at table B12" })).toBeVisible();
  });

  await test.step('a collector pings, the vendor answers, and Navigate finds the table', async () => {
    const collector = await signIn('sam@example.com', 'Sam');
    await button(collector, 'Join Lakeside Card Fair').click();
    await button(collector, 'Find a card').click();
    await collector.getByLabel('Search cards').fill('charizard base 4/102');
    await button(collector, /^Charizard.*Base Set · 4\/102/).click();
    await button(collector, 'Send ping').click();

    await vendor.getByLabel('Price for Charizard').fill('350');
    await button(vendor, 'Have · $350').click();
    await expect(collector.getByTestId('answer')).toHaveText(/Mint Corner.*\$350.*Table B12/);
    await button(collector, 'Navigate to Mint Corner').click();
    await expect(collector.getByLabel('Table B12, your destination')).toBeVisible();
  });
});
