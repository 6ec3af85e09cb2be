import type { Route } from '@card-show/core';

import type { Actor, Seller } from '../context/context';
import { asSeller, requireNotStaff } from '../domains/shows';
import { on, type Call, type Endpoint, type Result } from './api';

/** `on` for a route at which staff act as their vendor. */
export const forTable = <R extends Route>(
  route: R,
  handle: (call: Call<R> & { seller: Seller }) => Promise<Result<R>>,
): Endpoint => on(route, async (call) => handle({ ...call, seller: await asSeller(call.ctx.db, call.actor as Actor) }));

/** `on` for a vendor's route that is closed to staff. */
export const forVendorOnly = <R extends Route>(route: R, handle: (call: Call<R>) => Promise<Result<R>>): Endpoint =>
  forTable(route, (call) => {
    requireNotStaff(call.seller);
    return handle(call);
  });
