import type { Socket } from 'socket.io-client';

import type { CardShowServer } from '../app/server';

/** The test servers now running in this process. */
export const runningServers = new Set<CardShowServer>();

/**
 * Waits for every event that the socket's server has published for it, so that "heard nothing" means nothing was sent.
 * It cannot see into another process, nor what is on its way between two servers: poll for those events.
 */
export async function eventsArrived(socket: Socket | undefined): Promise<void> {
  // An acknowledgement comes behind all that was written before it, but overtakes broadcasts that are still queued.
  await Promise.all([...runningServers].map((server) => server.flushBroadcasts()));
  if (socket?.connected) await socket.emitWithAck('flush', {});
}
