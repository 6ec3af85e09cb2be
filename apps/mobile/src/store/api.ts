import { topics, type PageOf, type Route, type RouteInput, type RouteReply, type Topic } from '@card-show/core';
import {
  createApi,
  defaultSerializeQueryArgs,
  type BaseQueryFn,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';

import { toProblem, type Problem } from '../lib/problem';
import type { Call, Upload } from '../services/network/transport';
import type { Services } from '../services/types';
import { replyCopied, selectOfflineCopy } from './offlineCopies';

interface ReadOptions {
  /** Keeps the last reply on the device, to show until a fresh one comes: offline, and after a restart. */
  offline?: boolean;
}

/** When a query catches up after a sync: at once, or when a screen that calls `useCatchUp` for it is in view. */
const CATCH_UPS = ['atOnce', 'inView'] as const;
type CatchUp = (typeof CATCH_UPS)[number];
type Tag = Topic | CatchUp;

type BaseQuery = BaseQueryFn<Call, unknown, Problem>;

const baseQuery: BaseQuery = async (call, { extra, signal }) => {
  try {
    return { data: await (extra as Services).transport.request(call, signal) };
  } catch (thrown) {
    return { error: toProblem(thrown) };
  }
};

/** Each domain injects its endpoints. The tags are the topics that the server names in `data:stale`. */
export const api = createApi({
  baseQuery,
  tagTypes: [...topics, ...CATCH_UPS],
  // One slow request must not hold back other refetches. A query invalidated in flight runs again when it lands.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

type Builder = EndpointBuilder<BaseQuery, Tag, 'api'>;
type Input<R extends Route> = RouteInput<R> & (R extends { upload: object } ? Upload : unknown);
// eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- RTK Query's way to say "no argument".
type Argument<R extends Route> = unknown extends Input<R> ? void : Input<R>;

type OnQueryStarted = QueryDefinition<unknown, BaseQuery, Tag, unknown, 'api'>['onQueryStarted'];

/** Gives a query that starts with nothing its offline copy, to show while it fetches or if it fails, and copies each reply. */
const withOfflineCopy =
  (route: Route): OnQueryStarted =>
  async (arg, { dispatch, getState, getCacheEntry, queryFulfilled }) => {
    const { endpointName = '', data } = getCacheEntry();
    const cacheKey = defaultSerializeQueryArgs({ endpointName, queryArgs: arg, endpointDefinition: {} as never });
    const value = data === undefined && selectOfflineCopy(getState() as never, cacheKey);
    // An earlier release's copy may lack what today's screens read.
    if (value && route.reply?.safeParse(value).success)
      dispatch(api.util.upsertQueryEntries([{ endpointName, arg, value }] as never, { keepRequestState: true }));
    const reply = await queryFulfilled.catch(() => undefined);
    if (reply && !getCacheEntry().isUninitialized) dispatch(replyCopied({ cacheKey, data: reply.data }));
  };

/** A query for a route, refetched when any of its topics goes stale. */
export const read = <R extends Route>(
  build: Builder,
  route: R,
  about: readonly [Topic, ...Topic[]],
  { catchUp = 'atOnce', offline }: ReadOptions & { catchUp?: CatchUp } = {},
): QueryDefinition<Argument<R>, BaseQuery, Tag, RouteReply<R>, 'api'> =>
  build.query<RouteReply<R>, Argument<R>>({
    query: (input: unknown) => ({ ...(input as object), route }),
    onQueryStarted: offline ? withOfflineCopy(route) : undefined,
    providesTags: [...about, { type: catchUp, id: about[0] }],
  } as never);

/** A list that loads page by page. Its argument is the route's query without `before`. */
export const readPages = <Item, Query extends object>(
  build: Builder,
  route: Route,
  about: readonly [Topic, ...Topic[]],
): InfiniteQueryDefinition<Query, number | null, BaseQuery, Tag, PageOf<Item>, 'api'> =>
  build.infiniteQuery<PageOf<Item>, Query, number | null>({
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ next }) => next },
    query: ({ queryArg, pageParam }) => ({ route, query: { ...queryArg, before: pageParam ?? undefined } }),
    providesTags: [...about, 'atOnce'],
  });

/** A mutation for a route. Its topics go stale on failure too, since a time-out may have gone through. */
export const write = <R extends Route>(
  build: Builder,
  route: R,
  changes: readonly Topic[] = [],
): MutationDefinition<Argument<R>, BaseQuery, Tag, RouteReply<R>, 'api'> =>
  build.mutation<RouteReply<R>, Argument<R>>({
    query: (input: unknown) => ({ ...(input as object), route }),
    invalidatesTags: changes,
  } as never);
