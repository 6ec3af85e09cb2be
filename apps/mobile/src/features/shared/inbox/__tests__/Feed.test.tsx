import { messageRoutes } from '@card-show/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { notify } from '../../../../store/alerts';
import { selectBadgeCount } from '../../../../store/badges';
import { MemoryServer } from '../../../../testing/memoryServer';
import { renderPart } from '../../../../testing/render';
import { Feed } from '../Feed';

test('a failed inbox offers a retry, then lists messages with local alerts, and clears the badge', async () => {
  const server = new MemoryServer();
  const { store } = await renderPart(<Feed />, { server });
  expect(await screen.findByText("Couldn't load this")).toBeTruthy();

  server.onRoute(messageRoutes.inbox, () => ({ messages: [], unread: 0, next: null }));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Nothing here yet')).toBeTruthy();

  await act(async () => {
    const words = { title: 'Harbor City', body: 'Doors close at six', sentAt: '2020-01-01T00:00:00.000Z' };
    server.emit('message:new', { id: 'one', seq: 1, showId: null, kind: 'organizer', ...words });
    store.dispatch(notify({ id: 'two', kind: 'answers', title: 'Mint Corner has it', quiet: true }));
  });
  const [newest, oldest] = await screen.findAllByTestId('message');
  expect(newest).toHaveTextContent(/Mint Corner has it.*New/);
  expect(oldest).toHaveTextContent(/Doors close at six.*New/);
  expect(selectBadgeCount(store.getState())).toBe(0);
});
