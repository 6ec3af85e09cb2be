import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

import { expect, onTestFinished, test, vi } from 'vitest';

import type { Connection } from '../apps/mobile/src/services/network/connection';
import { createSocketConnection } from '../apps/mobile/src/services/network/socketConnection';

// A browser opens no other WebSocket to a host while one is still waiting for its handshake (RFC 6455, 4.1).
test.each<[string, (connection: Connection) => unknown]>([
  ['times out', () => vi.advanceTimersByTime(8000)],
  ['is replaced', (connection) => connection.hurry()],
  ['is given up', (connection) => connection.close()],
])('a handshake that is never answered is closed when it %s', async (_name, end) => {
  const silentProxy = createServer((socket) => socket.on('error', () => undefined).resume());
  await once(silentProxy.listen(0, '127.0.0.1'), 'listening');
  const connection = createSocketConnection(`http://127.0.0.1:${(silentProxy.address() as AddressInfo).port}`);
  onTestFinished(() => {
    vi.useRealTimers();
    connection.close();
    silentProxy.close();
  });

  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  connection.open('token', { onUp: vi.fn(), onDown: vi.fn(), onEvent: vi.fn(), onRejected: vi.fn() });
  const [attempt] = (await once(silentProxy, 'connection')) as [Socket];
  end(connection);
  vi.useRealTimers();
  await expect.poll(() => attempt.destroyed, { timeout: 3000 }).toBe(true);
});
