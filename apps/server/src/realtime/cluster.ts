import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@card-show/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Client, PoolClient, PoolConfig } from 'pg';
import type { Logger } from 'pino';

import { createPool } from '../db/pool';
import type { Delivery } from '../context/events';
import type { Connections, Presence, SocketServer } from './connections';
import { Peer } from './peer';

const CLUSTER_EVENT = 'cluster:message';

interface ClusterMessage {
  deliveries?: Delivery[];
  presence?: Presence;
  leaving?: true;
}

interface Envelope {
  from: string;
  startedAt: number;
  sequence: number;
  message: ClusterMessage;
}

export interface Cluster {
  /** Resolves once this process hears what is published. */
  ready: Promise<void>;
  publish(deliveries: Delivery[]): void;
  vendorIds(showId: string): string[];
  /** Has the next beat tell of this show's presence. A vendor who comes and goes between two beats shows in neither. */
  noteCameOrWent(showId: string): void;
  /** Tells now what the next beat would have. */
  flush(): void;
  close(): Promise<void>;
}

/**
 * Passes deliveries between server processes through PostgreSQL. The adapter may reorder or lose messages,
 * so they are numbered. Our connections resync when some were lost, or a process died and may have had some left to send.
 */
export function joinCluster(
  io: SocketServer,
  connections: Connections,
  postgres: PoolConfig,
  log: Logger,
  presenceChanged: (showIds: string[]) => void,
): Cluster {
  const self = { from: randomUUID(), startedAt: Date.now() };
  const peers = new Map<string, { order: Peer<ClusterMessage>; presence: Presence }>();
  const changedShowIds = new Set<string>();
  let sequence = 0;
  let beats = 0;
  let toldPresence = '';
  let lastPresence: Presence = {};
  let isHeard = false;

  // One connection listens and one publishes. The adapter never gives back a listener that has dropped.
  const pool = createPool({ ...postgres, max: 2 }, log);
  const held = new Set<PoolClient>();
  pool.on('acquire', (client) => held.add(client)).on('release', (_error, client) => held.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => held.has(client) && client.release(true));
    client.once('notification', () => (isHeard = true));
  });
  io.adapter(createAdapter(pool, { errorHandler: ({ message }) => log.warn({ reason: message }, 'relay failed') }));

  function send(message: ClusterMessage): void {
    sequence += 1;
    io.serverSideEmit(CLUSTER_EVENT, JSON.stringify({ ...self, sequence, message } satisfies Envelope));
  }

  function apply(from: string, messages: ClusterMessage[]): void {
    for (const { deliveries = [], presence, leaving } of messages) {
      for (const delivery of deliveries) connections.deliver(delivery);
      const peer = peers.get(from);
      if (peer && presence) peer.presence = presence;
      if (leaving) peers.delete(from);
    }
  }

  io.on(CLUSTER_EVENT, (text: string) => {
    const { from, startedAt, sequence: number, message } = JSON.parse(text) as Envelope;
    let peer = peers.get(from);
    if (!peer) {
      // What an older process sent before this one was listening concerned none of our connections.
      const isOlder = startedAt < self.startedAt && Date.now() - self.startedAt < 5 * SECOND;
      peers.set(from, (peer = { order: new Peer(isOlder ? number : 1), presence: {} }));
      toldPresence = '';
    }
    apply(from, peer.order.receive(number, message, performance.now()));
  });

  function beat(): void {
    let isLost = false;
    for (const [from, { order }] of peers) {
      const behindGap = order.skipGap(performance.now());
      if (behindGap) apply(from, behindGap);
      const isGone = order.isSilent(performance.now()) && peers.delete(from);
      isLost ||= isGone || behindGap !== null;
    }
    if (isLost) void connections.resync();

    const presence = connections.presence();
    const text = JSON.stringify(presence);
    // Repeated now and then, for a process that missed the last change.
    const isNews = text !== toldPresence || (beats += 1) % 10 === 0;
    toldPresence = text;
    send(isNews ? { presence } : {});
    tellOfChanges(presence);
  }

  function tellOfChanges(presence: Presence): void {
    for (const id of Object.keys({ ...lastPresence, ...presence }))
      if (presence[id]?.join() !== lastPresence[id]?.join()) changedShowIds.add(id);
    presenceChanged([...changedShowIds]);
    changedShowIds.clear();
    lastPresence = presence;
  }
  const timer = setInterval(beat, SECOND);

  async function untilHeard(): Promise<void> {
    while (!isHeard && !pool.ending) {
      send({});
      await sleep(25);
    }
  }

  return {
    ready: untilHeard(),
    publish: (deliveries) => send({ deliveries }),
    vendorIds: (showId) => [...peers.values()].flatMap(({ presence }) => presence[showId] ?? []),
    noteCameOrWent: (showId) => void changedShowIds.add(showId),
    flush: () => tellOfChanges(connections.presence()),
    async close() {
      clearInterval(timer);
      send({ leaving: true });
      // The publishing connection takes its queue in order, and a large message takes two turns.
      for (let turn = 0; turn < 2; turn += 1) await pool.query('select 1').catch(() => {});
      await io.sockets.adapter.close();
      // Closing publishes a message too, which must not be left waiting for a connection.
      await pool.query('select 1').catch(() => {});
      // A listener that was just reconnecting is never given back.
      const cutOff = setTimeout(() => held.forEach((client) => void (client as unknown as Client).end()), SECOND);
      await pool.end();
      clearTimeout(cutOff);
    },
  };
}
