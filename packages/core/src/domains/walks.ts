import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { emptyReply, idField, idParams, priceField } from '../protocol/fields';
import { route } from '../protocol/route';
import { MINUTE } from '../rules/time';
import { askSchema, MAX_ASKED_QTY } from './asks';
import { dealSchema } from './deals';
import { offerSchema } from './offers';
import { pingCommands, pingResponseSchema } from './pings';
import { matchSchema } from './stock';
import { WANT_RULES } from './wants';
import { staffIdValue } from './staff';

export const WALK_RULES = {
  /** Automatic offers for one want. What a person has answered comes besides. */
  offersPerWant: 5,
  /** How many different cards one account gets automatic offers for at one show. */
  maxCardsPriced: 1000,
  /** How often a collector can set off for one vendor within `windowMs`. */
  maxStopsPerVendor: 10,
  windowMs: 10 * MINUTE,
  wantedPage: 50,
  maxWantedListed: 1000,
} as const;

const wantOfferSchema = offerSchema.extend({
  ...pingResponseSchema.pick({ vendorId: true, businessName: true, table: true, reputation: true }).shape,
  wantId: idField,
});
export type WantOffer = z.infer<typeof wantOfferSchema>;

const wantOffersSchema = z.object({
  /** In the list's order, and for each want the cheapest first. */
  offers: z.array(wantOfferSchema),
  /** The wants that get no automatic offers, because of `maxCardsPriced`. */
  pastLimit: z.array(idField),
});
export type WantOffers = z.infer<typeof wantOffersSchema>;

const copiesOfWant = z.object({ wantId: idField, qty: z.int().min(1).max(MAX_ASKED_QTY) });
const eachWantOnce = z.refine<{ wantId: string }[]>(
  (lines) => new Set(lines.map(({ wantId }) => wantId)).size === lines.length,
  'Name each want once',
);

const stopLineSchema = copiesOfWant.extend({
  offerId: idField,
  /** As the collector saw it. */
  price: priceField.nullable(),
});
export type StopLine = z.infer<typeof stopLineSchema>;

const stopDraftSchema = z.object({
  /** The client makes it, and it becomes the deal's. */
  id: idField,
  vendorId: idField,
  lines: z.array(stopLineSchema).min(1).max(WANT_RULES.maxCards).check(eachWantOnce),
});
export type StopDraft = z.infer<typeof stopDraftSchema>;

/** `got` is null where the collector skipped the stop, and empty where they came and bought nothing. */
const stopResultSchema = z.object({
  got: z.array(copiesOfWant).max(WANT_RULES.maxCards).check(eachWantOnce).nullable(),
});
export type StopResult = z.infer<typeof stopResultSchema>;

/** A card that collectors at the show have no offer for. It never tells who they are, or what they would pay. */
const wantedItemSchema = askSchema.extend({
  key: z.string(),
  people: z.number(),
  /** How many of them this vendor has not answered. */
  unanswered: z.number(),
  match: matchSchema.nullable(),
  /** What this vendor has answered. */
  answer: offerSchema
    .pick({ price: true, copy: true })
    .extend({ itemId: z.string().nullable(), note: z.string().nullable(), staffId: staffIdValue })
    .nullable(),
});
export type WantedItem = z.infer<typeof wantedItemSchema>;

const wantedHereSchema = z.object({ items: z.array(wantedItemSchema), total: z.number() });
export type WantedHere = z.infer<typeof wantedHereSchema>;

const wantedAnswerSchema = pingCommands['ping:answer'].payload
  .omit({ pingId: true })
  .extend({ key: z.string().max(1000) });
export type WantedAnswer = z.infer<typeof wantedAnswerSchema>;

const wantsShownSchema = z.object({ on: z.boolean() });

export const walkRoutes = {
  offers: route({
    method: 'GET',
    path: '/shows/:id/offers',
    summary: "The offers for the caller's want list. It sends no ping",
    params: idParams,
    reply: wantOffersSchema,
  }),
  startStop: route({
    method: 'POST',
    path: '/shows/:id/stops',
    summary: "Set off for one vendor's offers, as one deal. Those that have ended are left out",
    params: idParams,
    body: stopDraftSchema,
    reply: dealSchema,
  }),
  finishStop: route({
    method: 'PUT',
    path: '/stops/:id/result',
    summary: 'Say which cards the caller got at a stop, which ticks them off, or that they skipped it',
    params: idParams,
    body: stopResultSchema,
    reply: emptyReply,
  }),
  wantsShown: route({
    method: 'GET',
    path: '/me/wants-shown',
    summary: "Whether vendors see the caller's wants that have no offer",
    reply: wantsShownSchema,
  }),
  showWants: route({
    method: 'PUT',
    path: '/me/wants-shown',
    summary: "Show the caller's wants that have no offer to the vendors at their show, with no name, or stop",
    body: wantsShownSchema,
    reply: wantsShownSchema,
  }),
  wanted: route({
    method: 'GET',
    path: '/shows/:id/wanted',
    summary: "What the hall is still looking for: the calling vendor's own stock first, then the most wanted",
    params: idParams,
    query: z.object({
      limit: z.coerce.number<number>().int().min(1).max(WALK_RULES.maxWantedListed).default(WALK_RULES.wantedPage),
    }),
    reply: wantedHereSchema,
  }),
  answerWanted: route({
    method: 'PUT',
    path: '/shows/:id/wanted/answer',
    summary: 'Offer a copy to all who want that card, change the offer, or with "not" withdraw it',
    params: idParams,
    body: wantedAnswerSchema,
    reply: emptyReply,
  }),
};

export const walkRefusals = {
  NOTHING_AT_STOP: [409, 'That vendor no longer offers any of these cards'],
  TOO_MANY_STOPS: [409, 'You have set off for this table too often. Wait a few minutes'],
  NO_LONGER_WANTED: [409, 'Nobody here is looking for that card any more'],
} as const satisfies RefusalTable;
