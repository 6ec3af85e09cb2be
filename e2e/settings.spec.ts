import { accountRoutes, messageRoutes } from '@card-show/core';

import { expect, expectAccessible, test } from './support';
import { untilListening } from './support/inbox';

test('Settings changes the name, explains permissions, shows the disclaimer and signs out', async ({
  server,
  openApp,
}) => {
  const person = await server.person();
  const app = await openApp(person, { path: 'settings' });
  await expect(app.getByTestId('xp-summary')).toContainText('Rookie');
  await expect(app.getByTestId('permission-location')).toContainText(/Blocked.*To enable it/);
  await expect(app.getByTestId('permission-notifications')).toContainText('Not available');
  await expect(app.getByRole('button', { name: 'Platform admin' })).toBeHidden();
  await expectAccessible(app);

  await app.getByRole('button', { name: 'Change name' }).click();
  const name = app.getByRole('textbox', { name: 'Display name' });
  await name.fill(' ');
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByRole('alert')).toHaveText('Enter a name');
  await name.fill('Noor');
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByText('Noor', { exact: true })).toBeVisible();

  await app.getByRole('button', { name: 'About' }).click();
  await expect(app.getByText(/independent tool and is not affiliated with any card publisher/)).toBeVisible();
  await expect(app.getByText(/^Version \d/)).toBeVisible();
  await expectAccessible(app);
  await app.getByRole('button', { name: 'Back' }).click();

  await app.getByRole('button', { name: 'Sign out', exact: true }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(app.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('a kind of notification that is turned off still counts, without interrupting', async ({ server, openApp }) => {
  const show = await server.show();
  const app = await openApp(await server.collector(show), { path: 'settings' });
  const announce = (body: string) =>
    show.organizer.call(messageRoutes.send, { params: { id: show.id }, body: { audience: 'everyone', body } });
  const toggle = app.getByRole('switch', { name: 'Messages' });
  await untilListening(app);

  await toggle.uncheck();
  await announce('Quietly');
  await expect(app.getByRole('button', { name: /^Inbox/ })).toContainText('1');
  expect(await app.getByTestId('toast').count()).toBe(0);
  await toggle.check();
  await announce('Loudly');
  await expect(app.getByTestId('toast')).toContainText('Loudly');
});

test('deleting the account asks first, then signs out for good', async ({ server, openApp }) => {
  const person = await server.collector(await server.show());
  const app = await openApp(person, { path: 'settings' });
  await app.getByRole('button', { name: 'Delete my account' }).click();
  await expectAccessible(app);
  await app.getByRole('button', { name: 'Delete for good' }).click();

  await expect(app.getByText('Your account was deleted')).toBeVisible();
  await expect(app.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await expect(person.call(accountRoutes.me)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});
