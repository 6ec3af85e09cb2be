import type { Route } from '@card-show/core';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type * as z from 'zod';

import type { Actor, Context } from '../context/context';
import { LIMITS } from '../lib/limits';
import { fileOf } from './parts';

declare module 'fastify' {
  interface FastifyContextConfig {
    public?: boolean;
    ifLarger?: string;
  }
  interface FastifyRequest {
    actor: Actor | null;
  }
}

type Parsed<R, K extends string> = R extends Record<K, z.ZodType> ? z.output<R[K]> : undefined;

export interface Call<R extends Route> {
  ctx: Context;
  actor: R extends { public: true } ? null : Actor;
  params: Parsed<R, 'params'>;
  query: Parsed<R, 'query'>;
  body: R extends { upload: object } ? Buffer : Parsed<R, 'body'>;
  /** For the headers of a file. */
  reply: FastifyReply;
}

/** A large reply that is JSON already. It skips the route's schema, so its writer answers for its fields. */
export class WrittenJson<Value = never> {
  /** Never set: it ties the bytes to a route's reply type. */
  declare readonly of?: Value;

  constructor(readonly bytes: Buffer) {}
}

/** A route whose reply is `emptyReply` may return nothing. */
export type Result<R> = R extends { reply: z.ZodType }
  ? z.output<R['reply']> extends Record<string, never>
    ? unknown
    : z.output<R['reply']> | WrittenJson<z.output<R['reply']>>
  : Buffer | string;

/** A route of the contract joined to the domain function that serves it. */
export interface Endpoint {
  route: Route;
  handle(call: never): Promise<unknown>;
}

export const on = <R extends Route>(route: R, handle: (call: Call<R>) => Promise<Result<R>>): Endpoint => ({
  route,
  handle,
});

/** Replies pass through the route's schema, which drops any field that the contract does not name. */
export function addEndpoint(app: FastifyInstance, ctx: Context, { route, handle }: Endpoint): void {
  void app.register(async (scope) => {
    if (route.upload) {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, file, done) => done(null, file));
    }
    scope.route({
      method: route.method,
      url: route.path,
      config: { public: route.public, ifLarger: route.upload?.ifLarger },
      bodyLimit: route.public ? LIMITS.publicBodyBytes : route.upload?.maxBytes,
      schema: {
        summary: route.summary,
        ...(route.public && { security: [] }),
        ...(route.params && { params: route.params }),
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body }),
        ...(route.reply && { response: { 200: route.reply } }),
      },
      async handler({ actor, params, query, body }, reply) {
        const call = { ctx, actor, params, query, body: route.upload ? await fileOf(ctx, reply.request) : body, reply };
        const result = await handle(call as never);
        if (!(result instanceof WrittenJson)) return result ?? {};
        reply.type('application/json');
        return result.bytes;
      },
    });
  });
}
