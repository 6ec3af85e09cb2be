import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const NAMED_FILES = /^(favicon\.ico|icon-\d+\.png|manifest\.json|service-worker\.js)$/;

/** Serves the exported web app under `/app`, clear of the API's paths. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });
  const options = { config: { public: true }, schema: { hide: true } };
  for (const url of ['/', '/app']) app.get(url, options, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', options, ({ params: { '*': path } }, reply) => {
    // These have a hash of their content in their names.
    if (/^(_expo|assets)\//.test(path)) return reply.sendFile(path, { immutable: true, maxAge: '1y' });
    return reply.sendFile(NAMED_FILES.test(path) ? path : 'index.html');
  });
}
