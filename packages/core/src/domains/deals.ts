import * as z from 'zod';

import type { CommandTable, RefusalTable } from '../protocol/command';
import { emptyReply, idField, idParams, priceField, timeValue } from '../protocol/fields';
import { pageOf, pageQuery } from '../protocol/paging';
import { route } from '../protocol/route';
import { RATING_REASONS } from '../rules/ratings';
import { askSchema, MAX_ASKED_QTY } from './asks';
import { showRoleSchema } from './attendance';
import { tableRefSchema } from './floor';
import { offerSchema } from './offers';
import { ratingReasonSchema, trackRecordSchema } from './xp';
import { staffIdValue } from './staff';

const STAR_RANGE = 'Choose 1 to 5 stars';
export const ratingSchema = z.object({
  stars: z.int(STAR_RANGE).min(1, STAR_RANGE).max(5, STAR_RANGE),
  /** Left out, those given before stay, as far as they go with these stars. */
  reasons: z.array(ratingReasonSchema).max(RATING_REASONS.length).optional(),
});
export type Rating = z.infer<typeof ratingSchema>;

export const dealOutcomeSchema = z.enum(['sold', 'passed', 'notThere', 'neverCame'], 'Say how the deal went');
export type DealOutcome = z.infer<typeof dealOutcomeSchema>;

/** One side's word on how a deal went. `price` is what was paid for all of it. */
const outcomeWordSchema = z
  .object({ outcome: dealOutcomeSchema, price: priceField.nullish() })
  .refine(({ outcome, price }) => outcome === 'sold' || price == null, {
    path: ['price'],
    error: 'Only a sale has a price',
  });
export type OutcomeWord = z.infer<typeof outcomeWordSchema>;

/** A whole want list, and some other stock. */
export const MAX_DEAL_LINES = 600;

const soldQty = z.int().min(1).max(MAX_ASKED_QTY);

const dealSaleSchema = z.object({
  sold: z.boolean(),
  /** What was paid for the whole deal. Left out, it is the price that the collector accepted. */
  price: priceField.nullish(),
  /** The lines that sold. Left out, they are those that the collector came for or says they got. */
  lines: z
    .array(z.object({ offerId: idField, qty: soldQty }))
    .max(MAX_DEAL_LINES)
    .optional(),
  /** Other stock that sold with them. It joins the deal's lines. */
  extras: z
    .array(z.object({ itemId: idField, qty: soldQty }))
    .max(MAX_DEAL_LINES)
    .optional(),
});
export type DealSale = z.infer<typeof dealSaleSchema>;

/** What the collector asked for. `price` is what they accepted for each copy, and `offer` is as it is now. */
const dealLineSchema = askSchema.extend({
  price: z.number().nullable(),
  offer: offerSchema,
  /** Where the copy is, for the vendor alone. */
  location: z.string().optional(),
  /** The want that it is for, at a stop. */
  wantId: idField.nullish(),
});
export type DealLine = z.infer<typeof dealLineSchema>;

/** One or more accepted offers at one table, as one of the two sides sees them. Its card is its first line's. */
export const dealSchema = askSchema.extend({
  id: idField,
  pingId: idField.nullable(),
  vendorId: idField,
  collectorId: idField,
  /** The reader's side. */
  role: showRoleSchema,
  /** The other side: a collector's display name, or a vendor's business name. */
  partner: trackRecordSchema.extend({ name: z.string() }),
  show: z.object({ id: idField, name: z.string(), currency: z.string(), timeZone: z.string() }),
  lines: z.array(dealLineSchema),
  table: tableRefSchema.nullable(),
  createdAt: timeValue,
  /** The total that the collector accepted. */
  price: z.number().nullable(),
  /** Whether any of its offers has not ended, and the total that the vendor asks now. */
  offer: z.object({ available: z.boolean(), price: z.number().nullable() }),
  /** The collector has said that they are not coming. */
  takenBack: z.boolean(),
  /** The collector has closed the ping, so nobody is on the way any more. */
  pingClosed: z.boolean(),
  /** For the vendor alone. `price` is what was paid, and `stockLowered` is false for a card that was in no list. */
  sale: z.object({ stockLowered: z.boolean(), price: z.number().nullable(), staffId: staffIdValue }).nullable(),
  /** A sale that the vendor recorded, or else the reader's own word, or else the other side's. */
  outcome: z.object({ kind: dealOutcomeSchema, by: showRoleSchema, price: z.number().nullable() }).nullable(),
  /** It has an outcome, or its ping or its walk has ended. Only then does the app ask for stars. */
  over: z.boolean(),
  /** The reader's rating. It can be given or changed before `until`; `open` says so by the server's clock. */
  given: z.object({ stars: z.number().nullable(), until: timeValue, open: z.boolean() }),
  givenReasons: z.array(ratingReasonSchema),
  receivedStars: z.number().nullable(),
  receivedReasons: z.array(ratingReasonSchema),
  /** The other side has rated. Their stars and reasons are left out until the reader has too, or no longer can. */
  receivedHidden: z.boolean(),
});
export type Deal = z.infer<typeof dealSchema>;

export const dealListSchema = z.enum(['toRate', 'given', 'received', 'all']);
export type DealListName = z.infer<typeof dealListSchema>;

/** A person's own track record, without the ratings that are hidden from them. */
const standingSchema = trackRecordSchema.extend({
  toRate: z.number(),
  /** Those of them that are over. */
  due: z.number(),
  hidden: z.number(),
});
export type Standing = z.infer<typeof standingSchema>;

const dealOfPing = z.object({ pingId: idField, vendorId: idField });

export const dealCommands = {
  /** `price` is the one on the collector's screen. Left out, it is the vendor's latest. */
  'ping:accept': { payload: dealOfPing.extend({ price: priceField.nullish() }), reply: emptyReply },
  'ping:take-back': { payload: dealOfPing, reply: emptyReply },
} satisfies CommandTable;

export interface DealEvents {
  /** To the vendor: the collector is coming, or is not after all. */
  'deal:new': Deal;
  'deal:taken-back': Deal;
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
  visits: route({
    method: 'GET',
    path: '/shows/:id/visits',
    summary: "The calling vendor's deals whose collector is on the way, has a hold, or says that they got the card",
    params: idParams,
    reply: z.object({ deals: z.array(dealSchema) }),
  }),
  read: route({
    method: 'GET',
    path: '/deals/:id',
    summary: "One of the caller's deals",
    params: idParams,
    reply: dealSchema,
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
    summary: "Mark the caller's deal on a ping as sold, which lowers the offered copy by one, or undo that",
    params: idParams,
    body: dealSaleSchema,
    reply: dealSchema,
  }),
  rateById: route({
    method: 'PUT',
    path: '/deals/:id/rating',
    summary: "Give or change the caller's rating of the other side, by the deal's id",
    params: idParams,
    body: ratingSchema,
    reply: dealSchema,
  }),
  setOutcome: route({
    method: 'PUT',
    path: '/deals/:id/outcome',
    summary: "Say how a deal went, from either side. Only the vendor's word lowers the stock",
    params: idParams,
    body: outcomeWordSchema,
    reply: dealSchema,
  }),
  setSoldById: route({
    method: 'PUT',
    path: '/deals/:id/sale',
    summary: "Mark the caller's deal as sold, correct the price paid, or undo the sale",
    params: idParams,
    body: dealSaleSchema,
    reply: dealSchema,
  }),
};

export const dealRefusals = {
  NO_DEAL: [404, 'There is no deal yet. It begins when the collector taps Navigate'],
  NOT_YOUR_DEAL: [403, "This isn't your deal"],
  SELF_DEAL: [403, "You can't make a deal with yourself, or rate yourself"],
  DEAL_TAKEN_BACK: [409, 'The collector has taken this deal back'],
  ALREADY_RATED: [409, "You have rated this deal, so it can't be taken back"],
  REMOVED_RATER: [403, "The organizer removed you from that show, so you can't rate its deals"],
  RATING_LOCKED: [409, "It's too late to change this rating. Ratings lock after 24 hours"],
  RATING_CLOSED: [409, "It's too late to rate this deal. Rating closes 24 hours after the show ends"],
} as const satisfies RefusalTable;
