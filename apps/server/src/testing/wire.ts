import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

type Condition = 'up' | 'cut' | 'stalled' | 'deaf';

/** One device's network: a loopback TCP relay to the test server that a test can break. */
export class Wire {
  url = '';
  /** Lets the app's own files through whatever the condition, as if they were on the device. */
  appInstalled = false;
  private condition: Condition = 'up';
  private readonly sockets = new Set<Socket>();
  private readonly relay = createServer((client) => this.accept(client));

  constructor(private readonly serverUrl: string) {}

  async open(): Promise<this> {
    await once(this.relay.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.relay.address() as AddressInfo).port}`;
    return this;
  }

  /** Connections break at once, and new ones fail. */
  cut(): void {
    this.condition = 'cut';
    this.dropAll();
  }

  /** Nothing gets through and nothing says so, as on dead Wi-Fi. */
  stall(): void {
    this.condition = 'stalled';
  }

  /** What the device sends arrives, but the replies are lost. */
  loseReplies(): void {
    this.condition = 'deaf';
  }

  restore(): void {
    // Bytes have gone missing from the open connections, so they are of no more use.
    if (this.condition !== 'up') this.dropAll();
    this.condition = 'up';
  }

  async close(): Promise<void> {
    this.cut();
    await once(this.relay.close(), 'close');
  }

  private dropAll(): void {
    for (const socket of this.sockets) socket.destroy();
  }

  private accept(client: Socket): void {
    const server = connect(Number(new URL(this.serverUrl).port), '127.0.0.1');
    let exempt = false;
    const passes = (...conditions: Condition[]): boolean => exempt || conditions.includes(this.condition);

    client.on('data', (bytes) => {
      exempt = this.appInstalled && bytes.toString('latin1', 0, 8) === 'GET /app';
      if (passes('up', 'deaf')) server.write(bytes);
      else if (this.condition === 'cut') client.destroy();
    });
    server.on('data', (bytes) => passes('up') && client.write(bytes));
    this.track(client, () => passes('up', 'deaf', 'cut') && server.end());
    this.track(server, () => passes('up', 'cut') && client.end());
  }

  private track(socket: Socket, onClose: () => void): void {
    this.sockets.add(socket.setNoDelay());
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      this.sockets.delete(socket);
      onClose();
    });
  }
}
