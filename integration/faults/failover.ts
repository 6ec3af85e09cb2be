import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

/** A relay to PostgreSQL. Connections from before or during a failover stay open at both ends, and silent for good. */
export async function relayWithFailover(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const [port, host] = [Number(url.port || 5432), url.hostname];
  const sockets: Socket[] = [];
  let isFailingOver = false;

  const relay = createServer({ allowHalfOpen: true }, (client) => {
    const server = connect({ port, host, allowHalfOpen: true });
    for (const socket of [client, server]) sockets.push(socket.setNoDelay().on('error', () => {}));
    if (!isFailingOver) client.pipe(server).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });

  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    databaseUrl: url.href,
    begin() {
      isFailingOver = true;
      for (const socket of sockets) socket.unpipe();
    },
    end: () => void (isFailingOver = false),
  };
}
