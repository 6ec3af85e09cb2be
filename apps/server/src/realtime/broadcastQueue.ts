import { setImmediate as nextTurn } from 'node:timers/promises';

/** Under a millisecond of writing. Each of an answer's trips to the database may wait behind one. */
const SLICE = 24;
/** How long an unhurried event waits for another to travel with. */
const LINGER_MS = 100;

/**
 * Writes to a crowd, a slice in each turn of the event loop, so that a broadcast to thousands does not hold up
 * a vendor's answer. Whatever has gathered for a recipient by their turn goes in one write, in order,
 * so the busier the hall, the less each event costs.
 */
export class BroadcastQueue<Recipient, Item> {
  private readonly waiting = new Map<Recipient, Item[]>();
  private round: Promise<void> | undefined;
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly write: (recipient: Recipient, items: Item[]) => void) {}

  broadcast(recipients: Iterable<Recipient>, item: Item, { unhurried = false } = {}): void {
    for (const recipient of recipients) {
      if (!this.waiting.get(recipient)?.push(item)) this.waiting.set(recipient, [item]);
    }
    if (unhurried && this.waiting.size > SLICE) this.timer ??= setTimeout(() => void this.flush(), LINGER_MS);
    else void this.flush();
  }

  /** Resolves once nothing is waiting. The first slice is written before it returns. */
  async flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (!this.round && !this.writeSlice()) this.round = this.writeRest();
    await this.round;
  }

  /** As `flush`, but what is unhurried goes on waiting. */
  async written(): Promise<void> {
    await this.round;
  }

  private async writeRest(): Promise<void> {
    do await nextTurn();
    while (!this.writeSlice());
    this.round = undefined;
  }

  /** Says whether that was the last. */
  private writeSlice(): boolean {
    let left = SLICE;
    for (const [recipient, items] of this.waiting) {
      this.waiting.delete(recipient);
      this.write(recipient, items);
      if ((left -= 1) === 0) break;
    }
    return this.waiting.size === 0;
  }
}
