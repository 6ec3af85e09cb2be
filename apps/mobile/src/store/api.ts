import {
  cachedKinds,
  isShowKind,
  tableKinds,
  type CachedKind,
  type Change,
  type PageOf,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@card-show/core';
import { createNextState } from '@reduxjs/toolkit';
import {
  createApi,
  defaultSerializeQueryArgs,
  type BaseQueryFn,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryCacheKey,
  type QueryDefinition,
  type TagDescription,
} from '@reduxjs/toolkit/query/react';

import { toProblem, type Problem } from '../lib/problem';
import type { Call, Upload } from '../services/network/transport';
import type { Services } from '../services/types';
import { tableChanged } from './actions';
import { replyCopied, selectOfflineCopy } from './offlineCopies';

/** Listens for changes that the session's connection does not carry. Returns a way to stop. */
export type WhileCached<R extends Route> = (
  input: RouteInput<R>,
  services: Services,
  refetch: () => void,
) => () => void;

interface ReadOptions<R extends Route> {
  whileCached?: WhileCached<R>;
  /** Keeps the last reply on the device, to show until a fresh one comes: offline, and after a restart. */
  offline?: boolean;
}

type BaseQuery = BaseQueryFn<Call, unknown, Problem>;

const baseQuery: BaseQuery = async (call, { extra, signal }) => {
  try {
    return { data: await (extra as Services).transport.request(call, signal) };
  } catch (thrown) {
    return { error: toProblem(thrown) };
  }
};

/** Each domain injects its endpoints. The tags are the kinds and ids that the server names in `data:changed`. */
export const api = createApi({
  baseQuery,
  tagTypes: cachedKinds,
  // One slow request must not hold back other refetches. A query invalidated in flight runs again when it lands.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** A query keeps its data when a refetch is refused, so a table's replies are dropped outright on leaving it. */
export const apiReducer: typeof api.reducer = (state, action) => {
  const cache = api.reducer(state, action);
  if (!tableChanged.match(action)) return cache;
  return createNextState(cache, ({ queries, provided }) => {
    for (const [key, query] of Object.entries(queries))
      if (provided.keys[key as QueryCacheKey]?.some(({ type }) => tableKinds.includes(type))) delete query?.data;
  });
};

type Builder = EndpointBuilder<BaseQuery, CachedKind, 'api'>;
type Input<R extends Route> = RouteInput<R> & (R extends { upload: object } ? Upload : unknown);
// eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- RTK Query's way to say "no argument".
type Argument<R extends Route> = unknown extends Input<R> ? void : Input<R>;

type AnyQuery = Required<QueryDefinition<unknown, BaseQuery, CachedKind, unknown, 'api'>>;
type OnQueryStarted = AnyQuery['onQueryStarted'];
type CacheEntry = Parameters<AnyQuery['onCacheEntryAdded']>[1];

/** Gives a query that starts with nothing its offline copy, to show while it fetches or if it fails, and copies each reply. */
const withOfflineCopy =
  (route: Route, kinds: readonly CachedKind[]): OnQueryStarted =>
  async (arg, { dispatch, getState, getCacheEntry, queryFulfilled }) => {
    const { endpointName = '', data } = getCacheEntry();
    const cacheKey = defaultSerializeQueryArgs({ endpointName, queryArgs: arg, endpointDefinition: {} as never });
    const value = data === undefined && selectOfflineCopy(getState() as never, cacheKey);
    // An earlier release's copy may lack what today's screens read.
    if (value && route.reply?.safeParse(value).success)
      dispatch(api.util.upsertQueryEntries([{ endpointName, arg, value }] as never, { keepRequestState: true }));
    const reply = await queryFulfilled.catch(() => undefined);
    const ofTable = kinds.some((kind) => tableKinds.includes(kind)) || undefined;
    if (reply && !getCacheEntry().isUninitialized) dispatch(replyCopied({ cacheKey, data: reply.data, ofTable }));
  };

export type Tag = TagDescription<CachedKind>;

/** The id in the tag of a query that is not about one show, such as the list of an organizer's shows. */
const ANY_SHOW = 'any';

/** The tags of the queries that these changes outdate. */
export const tagsOf = (changes: Change[]): Tag[] =>
  changes.flatMap(({ kind: type, id }): Tag[] =>
    id
      ? [
          { type, id },
          { type, id: ANY_SHOW },
        ]
      : [type],
  );

export const tagsFor = (kinds: readonly CachedKind[], showId = ANY_SHOW): Tag[] =>
  kinds.map((type) => (isShowKind(type) ? { type, id: showId } : type));

/** A query for a route, fetched again when one of these kinds changes. Under `/shows/:id`, that means at that show. */
export const read = <R extends Route>(
  build: Builder,
  route: R,
  kinds: readonly CachedKind[],
  { offline, whileCached }: ReadOptions<R> = {},
): QueryDefinition<Argument<R>, BaseQuery, CachedKind, RouteReply<R>, 'api'> =>
  build.query<RouteReply<R>, Argument<R>>({
    query: (input: unknown) => ({ ...(input as object), route }),
    onQueryStarted: offline ? withOfflineCopy(route, kinds) : undefined,
    async onCacheEntryAdded(input: RouteInput<R>, { extra, dispatch, cacheEntryRemoved }: CacheEntry) {
      const stop = whileCached?.(input, extra as Services, () => dispatch(api.util.invalidateTags([...kinds])));
      await cacheEntryRemoved;
      stop?.();
    },
    providesTags: (_reply: unknown, _error: unknown, input: { params: { id: string } }) =>
      tagsFor(kinds, route.path.startsWith('/shows/:id') ? input.params.id : undefined),
  } as never);

/** A list that loads page by page. Its argument is the route's query without `before`. */
export const readPages = <Item, Query extends object>(
  build: Builder,
  route: Route,
  kinds: readonly CachedKind[],
): InfiniteQueryDefinition<Query, number | null, BaseQuery, CachedKind, PageOf<Item>, 'api'> =>
  build.infiniteQuery<PageOf<Item>, Query, number | null>({
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ next }) => next },
    query: ({ queryArg, pageParam }) => ({ route, query: { ...queryArg, before: pageParam ?? undefined } }),
    providesTags: tagsFor(kinds),
  });

/** A mutation for a route. This device fetches these kinds without waiting to be told, also after a time-out. */
export const write = <R extends Route>(
  build: Builder,
  route: R,
  changes: readonly CachedKind[] = [],
): MutationDefinition<Argument<R>, BaseQuery, CachedKind, RouteReply<R>, 'api'> =>
  build.mutation<RouteReply<R>, Argument<R>>({
    query: (input: unknown) => ({ ...(input as object), route }),
    invalidatesTags: changes,
  } as never);
