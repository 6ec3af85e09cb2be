import { accountRoutes, contentRoutes, raffleRoutes, showRoutes } from '@card-show/core';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { refusedProblem } from '../../lib/problem';
import { MemoryServer } from '../../testing/memoryServer';
import { renderApp } from '../../testing/renderApp';
import { asCollector, sampleMe, sampleShow } from '../../testing/samples';

const button = (name: string) => screen.findByRole('button', { name });

test('signs in after a wrong code, and keeps the token', async () => {
  const server = new MemoryServer()
    .onRoute(accountRoutes.requestCode, () => ({}))
    .onRoute(accountRoutes.me, () => sampleMe())
    .onRoute(accountRoutes.verifyCode, ({ body }) => {
      if (body.code !== '000000') throw refusedProblem({ code: 'WRONG_CODE' });
      return { token: 'fresh' };
    });
  const { disk } = await renderApp({ me: null, server });

  await userEvent.paste(await screen.findByLabelText('Email'), 'sam@example.com');
  await userEvent.press(await button('Send code'));
  await userEvent.paste(await screen.findByLabelText('One-time code'), '111111');
  await userEvent.press(await button('Sign in'));
  expect(await screen.findByText('That code is wrong or has expired')).toBeOnTheScreen();

  await userEvent.paste(screen.getByLabelText('One-time code'), '000000');
  await userEvent.press(await button('Sign in'));
  expect(await button('For You')).toBeSelected();
  expect(disk.items.get('session-token')).toBe('fresh');
});

test('shows the banner while the link is down', async () => {
  const { server } = await renderApp();
  await act(async () => server.setOnline(false));
  expect(screen.getByTestId('link-banner')).toHaveTextContent(/Reconnecting…/);
  await act(async () => server.setOnline(true));
  expect(screen.queryByTestId('link-banner')).toBeNull();
});

test('returns to For You when the show ends', async () => {
  const { server } = await renderApp({ me: sampleMe({ attendance: asCollector }) });
  await userEvent.press(await button('Settings'));
  expect(await button('Settings')).toBeSelected();

  await act(async () => server.emit('show:ended', { showId: sampleShow.id }));
  expect(await button('For You')).toBeSelected();
  expect(await screen.findByText('Harbor City Card Show has ended')).toBeOnTheScreen();
});

describe('after a reconnection', () => {
  const lists: object[] = [showRoutes.list, contentRoutes.sponsors, raffleRoutes.list];
  const timesAsked = ({ calls }: MemoryServer) =>
    lists.map((list) => calls.filter(({ route }) => route === list).length);

  // A list that had failed would be fetched again wherever it is.
  function renderWithLists() {
    const server = new MemoryServer()
      .onRoute(showRoutes.list, () => ({ shows: [] }))
      .onRoute(contentRoutes.sponsors, () => ({ sponsors: [] }))
      .onRoute(raffleRoutes.list, () => ({ raffles: [] }));
    return renderApp({ server, me: sampleMe({ attendance: asCollector }) });
  }

  async function reconnect(server: MemoryServer) {
    await act(async () => server.setOnline(false));
    server.calls.length = 0;
    await act(async () => server.setOnline(true));
    await waitFor(() => expect(server.calls.map(({ route }) => route)).toContain(accountRoutes.me));
  }

  test('For You catches up only while it is in view', async () => {
    const { server } = await renderWithLists();
    await userEvent.press(await button('Settings'));
    await reconnect(server);
    expect(timesAsked(server)).toEqual([0, 0, 0]);
    await userEvent.press(await button('For You'));
    await waitFor(() => expect(timesAsked(server)).toEqual([1, 1, 1]));

    await reconnect(server);
    await waitFor(() => expect(timesAsked(server)).toEqual([1, 1, 1]));
  });

  test('vendor entry catches up on the shows', async () => {
    const { server } = await renderWithLists();
    await userEvent.press(await button('Vendor'));
    await reconnect(server);
    await waitFor(() => expect(timesAsked(server)).toEqual([1, 0, 0]));
  });
});
