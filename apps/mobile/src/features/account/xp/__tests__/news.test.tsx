import { xpRoutes, type Title } from '@card-show/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MemoryServer } from '../../../../testing/memoryServer';
import { renderPart } from '../../../../testing/render';
import { sampleMe } from '../../../../testing/samples';
import { Celebration } from '../Celebration';
import { XpPill } from '../XpPill';

test('awards in a row add up, and one that is taken back says so', async () => {
  const { server } = await renderPart(<XpPill />);
  const change = (amount: number, xp: number) =>
    act(async () => server.emit('xp:changed', { amount, xp, reason: 'goodRating', title: 'Rookie' }));

  await change(20, 20);
  await change(20, 40);
  expect(screen.getByText('+40 XP Good rating')).toBeOnTheScreen();
  await change(-20, 20);
  expect(screen.getByText('−20 XP Rating lowered')).toBeOnTheScreen();
});

test('a title dismissed offline stays dismissed, and the server hears of it on reconnecting', async () => {
  let uncelebrated: Title | null = 'Grinder';
  const server = new MemoryServer()
    .onRoute(xpRoutes.status, () => ({ xp: 300, pingXpToday: 0, uncelebrated }))
    .onRoute(xpRoutes.celebrate, ({ body }) => {
      if (body.title === uncelebrated) uncelebrated = null;
      return {};
    });
  await renderPart(<Celebration />, { server, me: sampleMe({ xp: 300, title: 'Grinder' }) });
  const banner = await screen.findByText("You're now a Grinder");
  expect(uncelebrated).toBe('Grinder');

  await act(async () => server.setOnline(false));
  fireEvent.press(banner);
  await act(async () => server.setOnline(true));
  await waitFor(() => expect(uncelebrated).toBeNull());
  expect(screen.queryByTestId('celebration')).toBeNull();
});
