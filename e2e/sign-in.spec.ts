import { emailedCodes, localCodes } from '../apps/server/src/domains/auth';
import { expect, expectAccessible, test, type AppPage } from './support';

async function requestCode(app: AppPage, email: string) {
  await app.getByLabel('Email').fill(email);
  await app.getByRole('button', { name: 'Send code' }).click();
}

async function enterCode(app: AppPage, code: string) {
  await app.getByLabel('One-time code').fill(code);
  await app.getByRole('button', { name: 'Sign in' }).click();
}

test('a newcomer signs in, is asked for a name once, and stays signed in', async ({ openApp }) => {
  const app = await openApp(null);
  await requestCode(app, 'not an email');
  await expect(app.getByText('Enter a valid email address')).toBeVisible();
  await expectAccessible(app);

  await requestCode(app, 'robin.fnich@example.com');
  await enterCode(app, '000000');
  await expect(app.getByLabel('Display name')).toBeVisible();
  await app.getByRole('button', { name: 'Use another email' }).click();

  await requestCode(app, 'robin.finch@example.com');
  await enterCode(app, '123456');
  await expect(app.getByText('That code is wrong or has expired')).toBeVisible();
  await expectAccessible(app);
  await enterCode(app, '000000');

  await expect(app.getByLabel('Display name')).toHaveValue('');
  await app.getByLabel('Display name').fill('Robin');
  await app.getByRole('button', { name: 'Continue' }).click();
  await expect(app.getByRole('navigation')).toBeVisible();

  await app.reload();
  await expect(app.getByRole('navigation')).toBeVisible();
  await expectAccessible(app);
});

test('sign-in spins on a silent server, times out, and can be retried', async ({ openApp }) => {
  const app = await openApp(null);
  await app.getByLabel('Email').waitFor();
  app.network.stall();
  await requestCode(app, 'robin@example.com');
  await expect(app.getByRole('button', { name: 'Send code' })).toHaveAttribute('aria-busy', 'true');
  await expect(app.getByText('The server took too long to answer')).toBeVisible({ timeout: 45_000 });

  app.network.restore();
  await app.getByRole('button', { name: 'Try again' }).click();
  await expect(app.getByLabel('One-time code')).toBeVisible();
});

test('a tab that was discarded while its owner read the email returns to the code', async ({ openApp }) => {
  const app = await openApp(null);
  await requestCode(app, 'robin@example.com');
  await app.getByLabel('One-time code').waitFor();
  await app.restart();
  await enterCode(app, '000000');
  await app.getByLabel('Display name').waitFor();
  await app.getByRole('button', { name: 'Use another email' }).click();
  await expect(app.getByLabel('Email', { exact: true })).toHaveValue('');
});

test('a link opened signed out is followed after sign-in', async ({ server, openApp }) => {
  const { email } = await server.person();
  const app = await openApp(null, { path: 'about' });
  await requestCode(app, email);
  await enterCode(app, '000000');
  await expect(app.getByRole('heading', { name: 'About' })).toBeVisible();
  await app.getByRole('button', { name: 'Back' }).click();
  await expect(app.getByRole('navigation')).toBeVisible();
});

test.describe('with emailed codes', () => {
  test.afterEach(({ server }) => void (server.ctx.codes = localCodes));

  test('slow mail is explained, and the link gets in after a stranger has used up the codes', async ({
    server,
    openApp,
  }) => {
    const email = 'robin+cards@example.com';
    let link = '';
    let release!: () => void;
    const held = new Promise<void>((resolve) => (release = resolve));
    const codes = emailedCodes(({ text }) => held.then(() => (link = /\/app\/(\S+)/.exec(text)![1]!)));
    server.ctx.codes = codes;

    const app = await openApp(null);
    await requestCode(app, email);
    await expect(app.getByText('Your code is in line')).toBeVisible();
    await expect(app.getByLabel('One-time code')).toBeVisible();
    release();
    await expect(app.getByText('Check your email')).toBeVisible();

    for (let n = 0; n < 4; n += 1) await codes.issue(server.ctx, email, ['stranger']);
    for (let n = 0; n < 5; n += 1) await codes.redeem(server.ctx, email, '000000');
    await app.getByRole('button', { name: 'Use another email' }).click();
    await requestCode(app, email);
    await expect(app.getByText('Use the link or the code in the latest one')).toBeVisible();

    const scanner = await openApp(null, { path: link });
    await expect(scanner.getByText(`As ${email}`)).toBeVisible();
    await expectAccessible(scanner);
    await app.goto(link);
    await app.getByRole('button', { name: 'Sign in' }).click();
    await app.getByLabel('Display name').fill('Robin');
    await app.getByRole('button', { name: 'Continue' }).click();
    await expect(app.getByRole('navigation')).toBeVisible();

    await scanner.getByRole('button', { name: 'Sign in' }).click();
    await expect(scanner.getByText('This link was used already')).toBeVisible();
    await scanner.getByRole('button', { name: 'Ask for a new code' }).click();
    await expect(scanner.getByLabel('Email', { exact: true })).toHaveValue(email);
  });
});
