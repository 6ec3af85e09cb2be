import { setImmediate as nextTurn } from 'node:timers/promises';

/** A few milliseconds of writing. */
const SLICE = 128;

/**
 * Writes to a crowd of connections, a slice in each turn of the event loop, so that a broadcast to thousands
 * does not hold up a vendor's answer. Broadcasts go out one after another, in order.
 */
export class Courier {
  private pending = 0;
  /** Resolves once everything so far has been written. */
  idle: Promise<void> = Promise.resolve();

  broadcast<T>(recipients: T[], write: (recipient: T) => void): void {
    if (this.pending === 0 && recipients.length <= SLICE) return recipients.forEach((each) => write(each));
    this.pending += 1;
    this.idle = this.idle.then(async () => {
      for (let from = 0; from < recipients.length; from += SLICE) {
        if (from > 0) await nextTurn();
        for (const recipient of recipients.slice(from, from + SLICE)) write(recipient);
      }
      this.pending -= 1;
    });
  }
}
