import { LIMITS } from '../lib/limits';
import { oncePer } from '../lib/oncePer';
import { Quota } from '../lib/quota';
import { Refusal } from '../lib/refusal';
import type { ClientSocket } from './connections';

const quotasOf = oncePer(() => ({
  accounts: new Quota(LIMITS.socketsPerAccount),
  tableLinks: new Quota(LIMITS.socketsPerTableLink),
}));

/** Counts a socket against its holder for as long as it lasts, or refuses it. */
function count(socket: ClientSocket, quota: Quota, holder: string, refusal?: string): void {
  if (socket.conn.readyState !== 'open') return;
  const release = quota.take(holder);
  if (!release) throw new Refusal('RATE_LIMITED', refusal);
  // The connection may close before the handshake ends, and then the socket never disconnects.
  socket.conn.once('close', release);
  socket.once('disconnect', () => {
    socket.conn.off('close', release);
    release();
  });
}

export function countSocket(socket: ClientSocket): void {
  const refusal = `This account is open in ${LIMITS.socketsPerAccount} places. Close one`;
  count(socket, quotasOf(socket.nsp).accounts, socket.data.actor.id, refusal);
}

export function countTableLinkViewer(socket: ClientSocket, showId: string): void {
  count(socket, quotasOf(socket.nsp).tableLinks, showId);
}
