import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

/** A reply that is serialized and compressed once, however many people get it. */
export interface Packed<Value> {
  etag: string;
  json: Buffer;
  gzipped: Buffer;
  /** Never set: it ties the bytes to a route's reply type. */
  of?: Value;
}

/** The pause after a read, in multiples of its length: a crowd takes at most a fifth of the database's time. */
const REST = { factor: 4, maxMs: 1000 };
const MAX_KEYS = 100;

async function pack<Value>(value: Value, former?: Packed<Value>): Promise<Packed<Value>> {
  const json = Buffer.from(JSON.stringify(value));
  const etag = `W/"${createHash('sha256').update(json).digest('base64url').slice(0, 22)}"`;
  return former?.etag === etag ? former : { etag, json, gzipped: await promisify(gzip)(json) };
}

function sharedRead<Value>(
  read: () => Promise<Value>,
  readRevision: () => Promise<string> | undefined,
): () => Promise<Packed<Value>> {
  let last: { revision: string | undefined; packed: Packed<Value> } | undefined;
  let next: Promise<Packed<Value>> | undefined;
  let rested: Promise<unknown> = Promise.resolve();

  async function refresh(): Promise<Packed<Value>> {
    // The revision first: a change that lands in between then makes the next caller read again.
    const revision = await readRevision();
    if (revision === undefined || last?.revision !== revision)
      last = { revision, packed: await pack(await read(), last?.packed) };
    return last.packed;
  }

  function begin(): Promise<Packed<Value>> {
    // Whoever comes from here on may know of a change that this read misses.
    next = undefined;
    const began = performance.now();
    const reading = refresh();
    const rest = (): Promise<void> => sleep(Math.min(REST.maxMs, (performance.now() - began) * REST.factor));
    rested = reading.then(rest, rest);
    return reading;
  }

  return () => (next ??= rested.then(begin));
}

/**
 * Lets everyone who is waiting for the same key share one read. It begins after they asked, so no reply is stale,
 * whichever server process made the last change. With `revisionOf`, the read is skipped while that stays the same.
 */
export function sharedReads<Value>(
  read: (key: string) => Promise<Value>,
  revisionOf?: (key: string) => Promise<string>,
): (key: string) => Promise<Packed<Value>> {
  const readers = new LRUCache<string, () => Promise<Packed<Value>>>({
    max: MAX_KEYS,
    memoMethod: (key) =>
      sharedRead(
        () => read(key),
        () => revisionOf?.(key),
      ),
  });
  return (key) => readers.memo(key)();
}
