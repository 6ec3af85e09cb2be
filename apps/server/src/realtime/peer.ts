import { SECOND } from '@card-show/core';

const GAP_PATIENCE_MS = 2 * SECOND;
const SILENCE_MS = 5 * SECOND;

/** Puts one other process's numbered messages back in order, and notices when some will never come. */
export class Peer<Message> {
  private readonly early = new Map<number, Message>();
  private heardAt = 0;
  private waitingSince: number | undefined;

  constructor(private next: number) {}

  /** Returns the messages that are now due. */
  receive(sequence: number, message: Message, now: number): Message[] {
    this.heardAt = now;
    if (sequence < this.next) return [];
    this.early.set(sequence, message);
    return this.takeDue(now);
  }

  /** Gives up on messages that are long overdue. Returns those behind the gap, or null if there is none to give up on. */
  skipGap(now: number): Message[] | null {
    if (this.waitingSince === undefined || now - this.waitingSince < GAP_PATIENCE_MS) return null;
    this.next = Math.min(...this.early.keys());
    return this.takeDue(now);
  }

  isSilent(now: number): boolean {
    return now - this.heardAt > SILENCE_MS;
  }

  private takeDue(now: number): Message[] {
    const due: Message[] = [];
    for (; this.early.has(this.next); this.next += 1) {
      due.push(this.early.get(this.next) as Message);
      this.early.delete(this.next);
    }
    if (this.early.size === 0) this.waitingSince = undefined;
    else if (due.length > 0 || this.waitingSince === undefined) this.waitingSince = now;
    return due;
  }
}
