import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import { batcher } from './batcher';

/** A reply that is serialized and compressed once, however many people get it. */
export interface Packed<Value> {
  etag: string;
  json: Buffer;
  gzipped: Buffer;
  /** Never set: it ties the bytes to a route's reply type. */
  of?: Value;
}

/** A crowd takes at most a fifth of the database's time. */
const REST = 4;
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

  async function refresh(): Promise<Packed<Value>> {
    // The revision first: a change that lands in between then makes the next caller read again.
    const revision = await readRevision();
    if (revision === undefined || last?.revision !== revision)
      last = { revision, packed: await pack(await read(), last?.packed) };
    return last.packed;
  }

  const readForAll = async (callers: unknown[]): Promise<Packed<Value>[]> =>
    Array(callers.length).fill(await refresh());
  const ask = batcher(Infinity, readForAll, ({ tookMs }) => tookMs * REST);
  return () => ask(null);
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
