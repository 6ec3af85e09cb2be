import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';

import { authenticate } from '../domains/auth';
import type { Context } from '../context/context';
import { countAnonymousRequest, countRequest, LIMITS } from '../lib/limits';
import { Refusal } from '../lib/refusal';
import { addEndpoint } from './api';
import { dropStalledBodies, limitBodiesInMemory } from './bodies';
import { keepAccountsOutOfCaches } from './browserCache';
import { refusalFor, refuseUnreadable } from './errors';
import { gzipReplies } from './gzip';
import { serveOpenApi } from './openapi';
import { endpoints } from './routes';
import { closePromptly } from './shutdown';
import { serveWebApp } from './web';

/** Not limited by address, or one device could shut its whole venue out. Sign-in has limits for each email. */
const NEEDED_TO_SIGN_IN = /^\/($|app|auth\/)/;

export interface HttpOptions {
  /** The exported web app. Without it, only the API is served. */
  webDir?: string;
  /** The proxies whose X-Forwarded headers are believed. */
  trustProxy?: string;
}

export async function buildHttp(ctx: Context, { webDir, trustProxy }: HttpOptions): Promise<FastifyInstance> {
  const refuse = (error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply => {
    const refusal = refusalFor(error, request, ctx.log);
    return reply.status(refusal.status).send(refusal.body);
  };
  const app = Fastify({
    bodyLimit: LIMITS.jsonBodyBytes,
    frameworkErrors: refuse,
    clientErrorHandler: refuseUnreadable,
    trustProxy,
    return503OnClosing: false,
  });
  closePromptly(app);
  dropStalledBodies(app.server);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(refuse);
  const noSuchRoute = (): Promise<never> => Promise.reject(new Refusal('NOT_FOUND', 'No such route'));
  app.setNotFoundHandler(noSuchRoute);

  // Many clients name JSON on every POST, also on those that take no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );

  gzipReplies(app);
  // Fastify's plugin for it would parse these options again for every request.
  const secure = helmet({
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'media-src': ['blob:'],
        'font-src': ["'self'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  keepAccountsOutOfCaches(app);

  app.decorateRequest('actor', null);
  app.addHook('onRequest', async (request) => {
    // Here, since Fastify would read the body before it calls the handler.
    if (request.is404) return countAnonymousRequest(ctx, request.ip, request.socket.remotePort).then(noSuchRoute);
    if (request.routeOptions.config.public) {
      if (NEEDED_TO_SIGN_IN.test(request.routeOptions.url ?? '')) return;
      return countAnonymousRequest(ctx, request.ip, request.socket.remotePort);
    }
    request.actor = await authenticate(ctx, /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1]);
    return countRequest(ctx, request.actor.id);
  });
  limitBodiesInMemory(app);

  // The route's pattern and not its address, which can hold a share link's token or a search.
  app.addHook('onResponse', async ({ method, routeOptions, actor, ip }, { statusCode, elapsedTime }) => {
    ctx.log.info(
      { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime), user: actor?.id, ip },
      'request',
    );
  });

  await serveOpenApi(app);
  for (const endpoint of endpoints) addEndpoint(app, ctx, endpoint);
  if (webDir) await serveWebApp(app, webDir);
  return app;
}
