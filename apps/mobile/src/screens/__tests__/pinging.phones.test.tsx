import { MINUTE } from '@card-show/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { goBack, goTo } from '../../lib/navigate';
import { refusedProblem } from '../../lib/problem';
import { charizard, haveAnswer, PingServer, sentPing } from '../../testing/pings';
import { renderApp } from '../../testing/renderApp';
import { asCollector, sampleMe } from '../../testing/samples';

const start = (server: PingServer) => renderApp({ me: sampleMe({ attendance: asCollector }), server });
const press = (name: string | RegExp, role: 'button' | 'radio' = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const compose = () => act(async () => goTo({ screen: 'Composer', params: { card: charizard } }));

test('a ping carries the variant, the grade and the note, which survive going back and a refusal', async () => {
  const server = new PingServer();
  await start(server);
  await compose();
  await press('Shadowless Holo', 'radio');
  await press('Near Mint', 'radio');
  await press('Graded', 'radio');
  await press('BGS', 'radio');
  await press('9.5', 'radio');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'No cracks');
  await act(async () => goBack());
  await compose();

  server.onCommand('ping:send', () => Promise.reject(refusedProblem({ code: 'PING_RATE_LIMITED' })));
  await press('Send ping');
  expect(screen.getByText(/30 pings in ten minutes/)).toBeVisible();
  server.onCommand('ping:send', ({ id }) => ({ id, ping: sentPing(id) }));
  await press('Send ping');
  expect(server.commands.at(-1)?.payload).toMatchObject({
    cardId: charizard.id,
    variant: 'Shadowless Holo',
    grade: { company: 'BGS', value: 9.5 },
    condition: null,
    note: 'No cracks',
  });
  expect(await screen.findByText('Waiting for answers')).toBeVisible();
});

test("an answer alerts the collector on another screen, and the countdown follows the server's clock", async () => {
  const server = new PingServer({ collector: [sentPing('p')] });
  server.clockAheadMs = -30 * MINUTE;
  server.lists.collector = [sentPing('p', { expiresAt: new Date(Date.now() - 20 * MINUTE).toISOString() })];
  await start(server);
  act(() => server.emit('ping:response', haveAnswer('p', 'Mint Corner', 2)));
  expect(await screen.findByText('Mint Corner has Charizard')).toBeOnTheScreen();

  await press('My pings · 1 open, 1 new');
  await act(async () => fireEvent.press(screen.getByTestId('my-ping')));
  expect(screen.getByRole('heading', { name: '1 vendor has it' })).toBeVisible();
  expect(screen.getByText(/^(10:00|[89]:\d\d)$/)).toBeVisible();
});
