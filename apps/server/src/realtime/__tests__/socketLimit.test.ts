import { tableLinkRoutes } from '@card-show/core';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';

import { LIMITS } from '../../lib/limits';
import { startTestServer } from '../../testing';

test('a table link has only so many viewers, even if they all come at once', async () => {
  const { socketsPerTableLink } = LIMITS;
  Object.assign(LIMITS, { socketsPerTableLink: 3 });
  onTestFinished(() => void Object.assign(LIMITS, { socketsPerTableLink }));
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { id, organizer } = await server.show();
  const { token } = await organizer.call(tableLinkRoutes.read, { params: { id } });

  const options = { auth: { tableLink: token }, forceNew: true, reconnection: false, autoConnect: false };
  const viewers = Array.from({ length: 12 }, () => io(server.url, { ...options, transports: ['websocket'] }));
  onTestFinished(() => viewers.forEach((viewer) => viewer.close()));
  const follow = (viewer) =>
    new Promise((resolve) => {
      viewer.once('connect_error', ({ data }) => resolve(data.code));
      viewer.once('connect', () => resolve('following')).connect();
    });
  const outcomes = await Promise.all(viewers.map(follow));
  expect(outcomes.filter((outcome) => outcome !== 'RATE_LIMITED')).toEqual(Array(3).fill('following'));

  viewers[outcomes.indexOf('following')]!.close();
  const waiting = viewers[outcomes.indexOf('RATE_LIMITED')];
  await expect.poll(() => follow(waiting), { timeout: 10_000 }).toBe('following');
});
