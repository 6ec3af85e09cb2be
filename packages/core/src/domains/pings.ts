import * as z from 'zod';

import type { CommandTable, RefusalTable } from '../protocol/command';
import { emptyReply, idField, idParams, priceField, textField, timeValue } from '../protocol/fields';
import { route } from '../protocol/route';
import { MINUTE } from '../rules/time';
import { askFields, askSchema, oneWayOfGrading } from './asks';
import { showRoleSchema } from './attendance';
import { cardIdField, cardSchema, type Card } from './cards';
import { tableRefSchema } from './floor';
import { matchSchema, type Match } from './stock';
import { OFFER_RULES, offerEndingSchema, offerSchema } from './offers';
import { reputationSchema } from './xp';
import { staffIdValue } from './staff';

export const PING_RULES = {
  lifetimeMs: 15 * MINUTE,
  maxOpen: 5,
  maxPerWindow: 30,
  windowMs: 10 * MINUTE,
  noteLength: 140,
  searchNoticeGapMs: 10 * MINUTE,
  /** How many of a collector's pings at one show are listed, newest first. */
  historyLength: 200,
} as const;

export const pingStatusSchema = z.enum(['open', 'answered', 'closed', 'expired']);
export type PingStatus = z.infer<typeof pingStatusSchema>;

/** A ping with one of these can be answered until its time is up, and counts toward the limit. */
export const LIVE_STATUSES: readonly PingStatus[] = ['open', 'answered'];
export const isLiveStatus = (status: PingStatus): boolean => LIVE_STATUSES.includes(status);

const pingBase = askSchema.extend({
  id: idField,
  showId: idField,
  note: z.string().nullable(),
  createdAt: timeValue,
  expiresAt: timeValue,
});

/**
 * Every change to a ping or to one of its answers takes the ping's next `rev`.
 * Of two accounts of the same thing, the one with the higher `rev` is newer.
 */
const rev = z.number();

/** An answer that is or was "have" carries its offer. */
const answerBase = offerSchema
  .partial()
  .required({ price: true, accepted: true })
  .extend({ answer: z.enum(['have', 'not', 'withdrawn']), rev });

/** As its vendor sees it, with the stock item on offer and where it is. */
const answerState = answerBase.extend({
  itemId: z.string().nullish(),
  location: z.string().optional(),
  staffId: staffIdValue,
});
export type AnswerState = z.infer<typeof answerState>;

export const pingResponseSchema = answerBase.required({ copy: true, auto: true }).extend({
  pingId: idField,
  vendorId: idField,
  businessName: z.string(),
  table: tableRefSchema.nullable(),
  reputation: reputationSchema,
});
export type PingResponse = z.infer<typeof pingResponseSchema>;

const endedOfferSchema = z.object({ vendorId: idField, businessName: z.string(), ended: offerEndingSchema });
export type EndedOffer = z.infer<typeof endedOfferSchema>;

/** A ping as its collector sees it. `responses` holds the "have" answers, cheapest first. */
export const sentPingSchema = pingBase.extend({
  status: pingStatusSchema,
  /** Vendors attending when it was sent. */
  reached: z.number(),
  responses: z.array(pingResponseSchema),
  endedOffers: z.array(endedOfferSchema),
  notCount: z.number(),
  rev,
});
export type SentPing = z.infer<typeof sentPingSchema>;

/** A live ping as one vendor sees it. Unknown facts are absent, and so is `myAnswer` until they answer. */
export const incomingPingSchema = pingBase.extend({
  card: cardSchema.omit({ setCode: true, year: true }).partial().required({ id: true, category: true, name: true }),
  collector: z.object({ id: idField, displayName: z.string(), reputation: reputationSchema }),
  /** Its sender was selling at the show. */
  dealer: z.literal(true).optional(),
  match: matchSchema.nullable(),
  myAnswer: answerState.optional(),
});
export type IncomingPing = z.infer<typeof incomingPingSchema>;

export const pingDraftSchema = z
  .object({
    id: idField,
    showId: idField,
    ...askFields,
    note: textField(PING_RULES.noteLength).nullish(),
  })
  .check(oneWayOfGrading);
export type PingDraft = z.infer<typeof pingDraftSchema>;

const pingRef = z.object({ pingId: idField });
const answered = z.object({ myAnswer: answerState });

export const pingCommands = {
  'ping:send': { payload: pingDraftSchema, reply: z.object({ id: idField, ping: sentPingSchema }) },
  'ping:answer': {
    payload: pingRef.extend({
      answer: z.enum(['have', 'not']),
      price: priceField.nullish(),
      itemId: idField.nullish(),
      /** Left out, these two stay as they were for the same copy. */
      condition: askFields.condition,
      note: textField(OFFER_RULES.noteLength).nullish(),
      /** The sender saw nobody's answer yet. If someone else at the table has just made an offer, that one stands. */
      first: z.boolean().optional(),
    }),
    reply: answered,
  },
  'ping:withdraw': { payload: pingRef, reply: answered },
  /**
   * With `gotIt`, the collector has the card in hand: from `vendorId`, or else from the last vendor they set out for.
   * That vendor is asked whether it was sold, unless `gotIt` is false.
   */
  'ping:close': {
    payload: pingRef.extend({ gotIt: z.boolean().optional(), vendorId: idField.optional() }),
    reply: z.object({ status: pingStatusSchema }),
  },
} satisfies CommandTable;

export interface PingEvents {
  /** To every attending vendor but the sender. A list, so that a burst travels together. */
  'ping:new': IncomingPing[];
  /** To the collector's own devices. */
  'ping:sent': SentPing;
  /** To the collector, when an answer is given, and whenever it or its offer changes. */
  'ping:response': PingResponse & { status: PingStatus; notCount: number };
  /** The same moments, to that vendor's own devices. */
  'ping:answered': { pingId: string; myAnswer: AnswerState };
  /** Both go to the collector and to all vendors, and are final. */
  'ping:closed': { pingId: string };
  'ping:expired': { pingId: string };
  /** To vendors who stock a card that some collector opened. */
  'search:notice': { card: Card; match: Match; at: string };
}

export const pingRoutes = {
  list: route({
    method: 'GET',
    path: '/shows/:id/pings',
    summary: "A vendor's live pings, oldest first, or a collector's own, newest first",
    params: idParams,
    query: z.object({ role: showRoleSchema }),
    reply: z.object({ now: timeValue, pings: z.union([z.array(incomingPingSchema), z.array(sentPingSchema)]) }),
  }),
  settle: route({
    method: 'POST',
    path: '/pings/:id/settle',
    summary: 'Resolve a send that timed out: returns the ping, or null and refuses that id from then on',
    params: idParams,
    reply: z.object({ ping: sentPingSchema.nullable() }),
  }),
  presence: route({
    method: 'GET',
    path: '/shows/:id/presence',
    summary: 'How many vendors attend a show, and how many of them are connected',
    params: idParams,
    reply: z.object({ vendors: z.number(), online: z.number() }),
  }),
  viewCard: route({
    method: 'POST',
    path: '/shows/:id/card-views',
    summary: 'A collector opened a card: vendors who stock it get a quiet notice',
    params: idParams,
    body: z.object({ cardId: cardIdField }),
    reply: emptyReply,
  }),
};

export const pingRefusals = {
  TOO_MANY_OPEN_PINGS: [409, `You have ${PING_RULES.maxOpen} open pings. Close one to send another`],
  PING_RATE_LIMITED: [429, `You can send ${PING_RULES.maxPerWindow} pings in ten minutes. Wait a little`],
  PING_ID_USED: [409, 'That ping was not sent. Send it again'],
  NO_SUCH_PING: [404, "We couldn't find that ping"],
  NOT_YOUR_PING: [403, 'Only the collector who sent this ping can do that'],
  OWN_PING: [403, "You can't answer your own ping"],
  PING_OVER: [409, 'This ping has closed or expired'],
  NO_ANSWER: [409, "You haven't answered this ping"],
} as const satisfies RefusalTable;
