import { accountRoutes } from '@card-show/core';
import type { FastifyInstance } from 'fastify';

const ENDS_SESSION = [accountRoutes.signOut, accountRoutes.signOutEverywhere, accountRoutes.deleteAccount];

/** A browser stores none of an account's replies, unless the route says so. Those go when its owner signs out. */
export function keepAccountsOutOfCaches(app: FastifyInstance): void {
  app.addHook('onRequest', ({ method, routeOptions: { config, url } }, reply, done) => {
    if (!config.public) reply.header('cache-control', 'no-store');
    if (ENDS_SESSION.some((route) => route.path === url && route.method === method)) {
      reply.header('clear-site-data', '"cache"');
    }
    done();
  });
}
