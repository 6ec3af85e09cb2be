import type * as z from 'zod';

/** One HTTP route. The server validates and documents it from this, and the app calls it from this. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` placeholders, filled from `params`. */
  path: string;
  summary: string;
  /** A route needs a login unless it says this. */
  public?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file's bytes rather than JSON. `ifLarger` says what to do with one past the limit. */
  upload?: { maxBytes: number; ifLarger?: string };
  /** Left out where the reply is a file. */
  reply?: z.ZodType;
}

export const route = <const R extends Route>(definition: R): R => definition;

type Sent<R, K extends string> =
  R extends Record<K, z.ZodType>
    ? undefined extends z.input<R[K]>
      ? Partial<Record<K, z.input<R[K]>>>
      : Record<K, z.input<R[K]>>
    : unknown;

/** What a caller passes: `params`, `query` and `body`, where the route has them. */
export type RouteInput<R extends Route> = Sent<R, 'params'> & Sent<R, 'query'> & Sent<R, 'body'>;

export type RouteReply<R extends Route> = R extends { reply: z.ZodType } ? z.output<R['reply']> : unknown;

export function routePath({ path }: Route, params: Record<string, string | number> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
