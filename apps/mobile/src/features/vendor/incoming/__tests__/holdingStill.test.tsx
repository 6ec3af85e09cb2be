import { MINUTE } from '@card-show/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { incomingPing, PingServer } from '../../../../testing/pings';
import { renderPart } from '../../../../testing/render';
import { asVendor, sampleMe } from '../../../../testing/samples';
import { IncomingTab } from '../IncomingTab';
import { HOLD_MS } from '../useGrip';

jest.mock('expo-keep-awake');

let server: PingServer;
beforeEach(async () => {
  server = new PingServer({ vendor: [incomingPing('Mew')] });
  await renderPart(<IncomingTab />, { me: sampleMe({ attendance: asVendor }), server });
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

const rowCount = () => screen.getAllByTestId('incoming-ping').length;

async function arrive(card: string, thenWaitMs: number) {
  act(() => server.emit('ping:new', [incomingPing(card, { createdAt: new Date().toISOString() })]));
  await act(() => jest.advanceTimersByTimeAsync(thenWaitMs));
}

test('no ping takes the place of a row whose price field is in use, even once that ping is closed', async () => {
  fireEvent(screen.getByLabelText('Price for Mew'), 'focus');
  await arrive('Mewtwo', MINUTE);
  act(() => server.emit('ping:closed', { pingId: 'Mew' }));
  await arrive('Ditto', MINUTE);
  expect(screen.getByTestId('incoming-ping')).toHaveTextContent(/No longer open/);

  await act(async () => fireEvent.press(screen.getByRole('button', { name: '2 new' })));
  expect(rowCount()).toBe(2);
});

test('under three pings a second the rows rest between moves, and none is left out', async () => {
  const lengths = new Set<number>();
  for (let sent = 0; sent < 6; sent++) {
    await arrive(`Card ${sent}`, 333);
    lengths.add(rowCount());
  }
  expect(lengths.size).toBeLessThanOrEqual(3);
  await act(() => jest.advanceTimersByTimeAsync(HOLD_MS.stream));
  expect(rowCount()).toBe(7);
});
