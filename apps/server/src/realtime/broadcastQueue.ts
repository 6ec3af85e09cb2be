import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

/** Under a millisecond of writing. Each of an answer's trips to the database may wait behind one. */
const SLICE = 24;
/** How long an unhurried event waits for another to travel with. */
const LINGER_MS = 100;
/** Writing may take this share of the thread's time, and may use at once what it left unused in the last `savedMs`. */
const ALLOWANCE = { share: 0.3, savedMs: 2000 };

/**
 * Writes to a crowd, a slice in each turn of the event loop, so that a broadcast to thousands does not hold up
 * a vendor's answer. Whatever has gathered for a recipient by their turn goes in one write, in order,
 * so the busier the hall, the less each event costs. Under a steady stream it slows down, and more gathers.
 */
export class BroadcastQueue<Recipient, Item> {
  private readonly waiting = new Map<Recipient, Item[]>();
  private round: Promise<void> | undefined;
  private timer: NodeJS.Timeout | undefined;
  /** When the allowance will have covered the writing so far, by `performance.now()`. */
  private coveredAt = -Infinity;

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

  private async writeRest(): Promise<void> {
    do {
      const overdrawnMs = this.coveredAt - performance.now();
      await (overdrawnMs > 0 ? sleep(overdrawnMs) : nextTurn());
    } while (!this.writeSlice());
    this.round = undefined;
  }

  /** Says whether that was the last. */
  private writeSlice(): boolean {
    const began = performance.now();
    let left = SLICE;
    for (const [recipient, items] of this.waiting) {
      this.waiting.delete(recipient);
      this.write(recipient, items);
      if ((left -= 1) === 0) break;
    }
    this.coveredAt =
      Math.max(this.coveredAt, began - ALLOWANCE.savedMs) + (performance.now() - began) / ALLOWANCE.share;
    return this.waiting.size === 0;
  }
}
