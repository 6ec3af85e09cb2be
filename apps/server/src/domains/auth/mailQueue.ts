import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@card-show/core';

import { FairQueue } from '../../lib/fairQueue';
import { Refusal } from '../../lib/refusal';

export const MAIL_RULES = {
  /** Emails that are with the mail server at one time. */
  connections: 5,
  maxWaiting: 1000,
  /** The nth retry waits n of these, so 24 retries take five minutes. */
  retryStepMs: SECOND,
  retries: 24,
};
export type MailRules = typeof MAIL_RULES;

interface Turn {
  take(): Promise<unknown>;
  refuse(refusal: Refusal): void;
}

/** SMTP's 4xx replies mean "not now". */
const isTemporary = (error: unknown): boolean =>
  /^4\d\d$/.test(String((error as { responseCode?: number }).responseCode));

const pause = (ms: number): Promise<void> => sleep(ms, undefined, { ref: false });

/** Gives out turns at the mail server, fairly among those who ask. */
export class MailQueue {
  private readonly turns = new FairQueue<Turn>();
  private readonly running = new Set<Promise<unknown>>();
  private isClosed = false;

  constructor(private readonly rules: MailRules) {}

  get waiting(): number {
    return this.turns.size;
  }

  /** Runs `task` when it is this asker's turn. A full queue drops a task of whoever has the most. */
  inTurn<Result>(asker: readonly string[], task: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, refuse) => {
      if (this.isClosed) return refuse(new Refusal('MAIL_FAILED'));
      const take = (): Promise<unknown> =>
        task().then(resolve, (error: unknown) => {
          refuse(error);
          // The connection rests, so that a mail server that is at its limit is not hammered.
          return isTemporary(error) ? pause(this.rules.retryStepMs) : undefined;
        });
      this.turns.add(asker, { take, refuse });
      if (this.turns.size > this.rules.maxWaiting) this.turns.takeSurplus()?.refuse(new Refusal('MAIL_BUSY'));
      this.startNext();
    });
  }

  /** Follows up a try for as long as the mail server says "not now". */
  async retry(lastTry: Promise<unknown>, tryAgain: () => Promise<unknown>, retries = 0): Promise<void> {
    try {
      await lastTry;
    } catch (error) {
      if (!isTemporary(error) || retries === this.rules.retries) throw error;
      await pause((retries + 1) * this.rules.retryStepMs);
      return this.retry(this.inTurn(['retries'], tryAgain), tryAgain, retries + 1);
    }
  }

  /** Refuses what is waiting, and lets what is with the mail server finish. */
  async close(): Promise<void> {
    this.isClosed = true;
    while (this.turns.size > 0) this.turns.takeNext()?.refuse(new Refusal('MAIL_FAILED'));
    await Promise.all(this.running);
  }

  private startNext(): void {
    const turn = this.running.size < this.rules.connections && this.turns.takeNext();
    if (!turn) return;
    const run = turn.take().then(() => {
      this.running.delete(run);
      this.startNext();
    });
    this.running.add(run);
  }
}
