import type { CodeRequest, IsoTime, Role } from '@card-show/core';
import type { Logger } from 'pino';

import type { Db } from '../db/database';
import type { Delivery, PendingEvents } from './events';

/** The signed-in person behind a request or a command. */
export interface Actor {
  id: string;
  email: string;
  roles: Role[];
  sessionId: string;
}

/** A person with the vendor whom they act for: themselves, unless they are at a show as that vendor's staff. */
export interface Seller extends Actor {
  vendorId: string;
  /** For staff, the one show at which they act for the vendor. */
  staffAt?: string;
}

/** One transaction. It runs again if PostgreSQL picks it as a deadlock's victim, so it touches nothing else. */
export interface Transaction {
  tx: Db;
  now: IsoTime;
  events: PendingEvents;
  /** For work in a transaction of its own. The caller's reply waits for it, and does not depend on its success. */
  afterCommit(work: (ctx: Context) => Promise<unknown>): void;
}

/** How one-time codes are given out and checked. */
export interface SignInCodes {
  /** `asker` tells those who ask apart, from the widest sign to the narrowest, so that they can take turns. */
  issue(ctx: Context, email: string, asker: readonly string[]): Promise<CodeRequest>;
  redeem(ctx: Context, email: string, code: string): Promise<boolean>;
}

/** All that a domain function may reach. A domain that keeps a service, as the catalogue does, adds it in its `context.ts`. */
export interface Context {
  /** For reads outside a transaction. Inside one it would wait for ever on the embedded database. */
  db: Db;
  codes: SignInCodes;
  log: Logger;
  /** The address that links to this server start with, with no slash at the end. */
  publicUrl(): string;
  now(): IsoTime;
  transact<T>(transaction: (transaction: Transaction) => Promise<T>): Promise<T>;
  /** For what follows from data that is committed already. */
  publish(deliveries: Delivery[]): void;
  /** Resolves once this process has written the broadcast that it is busy with, if any. */
  broadcastWritten(): Promise<void>;
  /** Why the database cannot serve just now, or null. */
  findDatabaseFault(): Promise<string | null>;
  vendorsOnline(showId: string): number;
  onClose(release: () => Promise<void> | void): void;
}

/** Work that every server process does on a timer, so it must be safe to run in several at once. */
export interface Job {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<unknown>;
}
