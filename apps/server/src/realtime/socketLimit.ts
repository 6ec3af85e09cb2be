import { LIMITS } from '../lib/limits';
import { oncePer } from '../lib/oncePer';
import { Quota } from '../lib/quota';
import { Refusal } from '../lib/refusal';
import type { ClientSocket } from './connections';

const quotaOf = oncePer(() => new Quota(LIMITS.socketsPerAccount));

/** Counts a socket against its account for as long as it lasts, or refuses it. */
export function countSocket(socket: ClientSocket): void {
  if (socket.conn.readyState !== 'open') return;
  const release = quotaOf(socket.nsp).take(socket.data.actor.id);
  if (!release)
    throw new Refusal('RATE_LIMITED', `This account is open in ${LIMITS.socketsPerAccount} places. Close one`);
  // The connection may close before the handshake ends, and then the socket never disconnects.
  socket.conn.once('close', release);
  socket.once('disconnect', () => {
    socket.conn.off('close', release);
    release();
  });
}
