import * as z from 'zod';

import type { CommandTable, RefusalTable } from '../protocol/command';
import { emptyReply, idField, idParams, timeValue } from '../protocol/fields';
import { pageOf, pageQuery } from '../protocol/paging';
import { route } from '../protocol/route';
import { showRoleSchema } from './attendance';
import { cardSchema, gradeSchema } from './cards';
import { tableRefSchema } from './floor';
import { reputationSchema } from './xp';

const STAR_RANGE = 'Choose 1 to 5 stars';
export const ratingSchema = z.object({ stars: z.int(STAR_RANGE).min(1, STAR_RANGE).max(5, STAR_RANGE) });

/** An accepted answer, as one of its two sides sees it. */
export const dealSchema = z.object({
  pingId: idField,
  vendorId: idField,
  /** The reader's side. */
  role: showRoleSchema,
  /** The other side: a collector's display name, or a vendor's business name. */
  partner: z.object({ name: z.string(), reputation: reputationSchema }),
  show: z.object({ id: idField, name: z.string(), currency: z.string(), timeZone: z.string() }),
  card: cardSchema,
  variant: z.string().nullable(),
  grade: gradeSchema.nullable(),
  table: tableRefSchema.nullable(),
  createdAt: timeValue,
  /** The price that the collector accepted. It never changes. */
  price: z.number().nullable(),
  /** The vendor's answer as it stands, which they may have changed or withdrawn since. */
  offer: z.object({ available: z.boolean(), price: z.number().nullable() }),
  /** The collector has closed the ping, so nobody is on the way any more. */
  pingClosed: z.boolean(),
  /** For the vendor alone. `stockLowered` is false where their inventory held no match. */
  sale: z.object({ stockLowered: z.boolean() }).nullable(),
  /** The reader's rating. It can be given or changed before `until`; `open` says so by the server's clock. */
  given: z.object({ stars: z.number().nullable(), until: timeValue, open: z.boolean() }),
  receivedStars: z.number().nullable(),
});
export type Deal = z.infer<typeof dealSchema>;

export const dealListSchema = z.enum(['toRate', 'given', 'received', 'all']);
export type DealListName = z.infer<typeof dealListSchema>;

const standingSchema = z.object({
  toRate: z.number(),
  reputation: reputationSchema,
  /** How many ratings of 1 to 5 stars they have received. */
  spread: z.array(z.number()),
});
export type Standing = z.infer<typeof standingSchema>;

export const dealCommands = {
  'ping:accept': { payload: z.object({ pingId: idField, vendorId: idField }), reply: emptyReply },
} satisfies CommandTable;

export interface DealEvents {
  /** To the vendor, once: the collector is coming. */
  'deal:new': Deal;
}

export const dealRoutes = {
  list: route({
    method: 'GET',
    path: '/deals',
    summary: "A page of the caller's deals in one role, newest first",
    query: pageQuery.extend({ role: showRoleSchema, list: dealListSchema }),
    reply: pageOf(dealSchema),
  }),
  standing: route({
    method: 'GET',
    path: '/deals/standing',
    summary: "The caller's reputation in each role, and how many deals wait for their rating",
    reply: z.object({ collector: standingSchema, vendor: standingSchema }),
  }),
  ofPing: route({
    method: 'GET',
    path: '/pings/:id/deals',
    summary: "The caller's latest deals on one ping",
    params: idParams,
    reply: z.object({ deals: z.array(dealSchema) }),
  }),
  rate: route({
    method: 'PUT',
    path: '/pings/:id/ratings/:vendorId',
    summary: "Give or change the caller's rating of the other side of a deal",
    params: idParams.extend({ vendorId: idField }),
    body: ratingSchema,
    reply: dealSchema,
  }),
  setSold: route({
    method: 'PUT',
    path: '/pings/:id/sale',
    summary: "Mark the caller's deal as sold, which lowers their matching stock by one, or undo that",
    params: idParams,
    body: z.object({ sold: z.boolean() }),
    reply: dealSchema,
  }),
};

export const dealRefusals = {
  NO_HAVE_ANSWER: [409, 'That vendor no longer has this card'],
  NO_DEAL: [404, 'There is no deal yet. It begins when the collector taps Navigate'],
  NOT_YOUR_DEAL: [403, "This isn't your deal"],
  SELF_DEAL: [403, "You can't make a deal with yourself, or rate yourself"],
  RATING_LOCKED: [409, "It's too late to change this rating. Ratings lock after 24 hours"],
  RATING_CLOSED: [409, "It's too late to rate this deal. Rating closes 24 hours after the show ends"],
} as const satisfies RefusalTable;
