import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

type Condition = 'up' | 'cut' | 'stalled' | 'deaf';

/** One device's network: a loopback TCP relay to the test server that a test can break. */
export class Wire {
  url = '';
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
    if (this.condition === 'cut') return void client.destroy();
    const server = connect(Number(new URL(this.serverUrl).port), '127.0.0.1');
    this.forward(client, server, ['up', 'deaf']);
    this.forward(server, client, ['up']);
  }

  private forward(from: Socket, to: Socket, passing: Condition[]): void {
    this.sockets.add(from.setNoDelay());
    from.on('data', (bytes) => passing.includes(this.condition) && to.write(bytes));
    from.on('error', () => from.destroy());
    from.on('close', () => {
      this.sockets.delete(from);
      if (passing.includes(this.condition)) to.end();
    });
  }
}
