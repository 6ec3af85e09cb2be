import { SECOND } from '@card-show/core';

import { hasDiskSpace } from './dataDir';

const PATIENCE_MS = 1.5 * SECOND;
/** A database that has answered anyone this lately is only busy. */
const LATELY_MS = 0.5 * SECOND;
/** SQLSTATEs: disk full, I/O error, and a server that is read-only. */
const CANNOT_WRITE = ['53100', '58030', '25006'];
/** It needs new space, which a change to an existing table might not. */
const TRIAL_WRITE = 'create temporary table trial on commit drop as select generate_series(1, 2000)';

/** Tells whether the database can serve, for writing as well as reading. */
export class DatabaseHealth {
  private hasFailedWrite = false;
  private answeredAt = -Infinity;

  constructor(
    private readonly execute: (statement: string) => Promise<unknown>,
    /** The folder of an embedded database. */
    private readonly dataDir: string | undefined,
  ) {}

  noteAnswer(): void {
    this.answeredAt = performance.now();
  }

  noteFailure(sqlState: string | undefined): void {
    this.hasFailedWrite ||= CANNOT_WRITE.includes(sqlState ?? '');
  }

  /** What is wrong, or null. It resolves in time even if the database hangs. */
  findFault(): Promise<string | null> {
    return new Promise((resolve) => {
      const giveUp = (): void => resolve('The database does not answer');
      const timer = setTimeout(() => (this.isOnlyBusy() ? resolve(null) : giveUp()), PATIENCE_MS);
      void this.check()
        .then(resolve, giveUp)
        .finally(() => clearTimeout(timer));
    });
  }

  private isOnlyBusy(): boolean {
    return !this.hasFailedWrite && performance.now() - this.answeredAt < LATELY_MS;
  }

  private async check(): Promise<string | null> {
    if (this.dataDir && !(await hasDiskSpace(this.dataDir))) return "The database's disk is full";
    await this.execute('select 1');
    this.hasFailedWrite &&= await this.execute(TRIAL_WRITE).then(
      () => false,
      () => true,
    );
    return this.hasFailedWrite ? 'The database cannot write' : null;
  }
}
