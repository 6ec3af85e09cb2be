import { ensureUser, grantRole, localCodes } from '../domains/auth';
import { buildServer, type CardShowServer, type ServerOptions } from './server';

export const LOCAL_ACCOUNTS = { organizer: 'organizer@example.com', admin: 'admin@example.com' } as const;

/** Local mode: any email signs in with the fixed code, and an organizer and an admin are ready. */
export async function buildLocalServer(options: Omit<ServerOptions, 'mode' | 'codes'>): Promise<CardShowServer> {
  const server = await buildServer({ ...options, mode: 'local', codes: localCodes });
  await server.ctx.transact(async (transaction) => {
    for (const role of ['organizer', 'admin'] as const)
      await grantRole(transaction, await ensureUser(transaction, LOCAL_ACCOUNTS[role]), role);
  });
  return server;
}
