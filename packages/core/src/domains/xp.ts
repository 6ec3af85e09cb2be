import * as z from 'zod';

import { emptyReply, timeValue } from '../protocol/fields';
import { pageOf, pageQuery } from '../protocol/paging';
import { route } from '../protocol/route';
import { RATING_REASONS } from '../rules/ratings';
import { XP_RULES, type Title, type XpReason } from '../rules/xp';

export const titleSchema = z.enum(XP_RULES.titles.map(({ name }) => name));

/** What others see of a person in one role. */
export const reputationSchema = z.object({
  title: titleSchema,
  /** Of each rater's own mean. Null before the first rating. */
  average: z.number().nullable(),
  /** How many ratings they have had, and from how many people. */
  count: z.number(),
  people: z.number(),
});
export type Reputation = z.infer<typeof reputationSchema>;

export const ratingReasonSchema = z.enum(RATING_REASONS, 'Choose one of the listed reasons');

/** A reputation and what is behind it. It names no rater. */
export const trackRecordSchema = z.object({
  reputation: reputationSchema,
  /** How many people's own means round to 1 to 5 stars. */
  spread: z.array(z.number()),
  /** The commonest, first. */
  reasons: z.array(z.object({ reason: ratingReasonSchema, people: z.number() })),
  /** How many shows they have attended in that role. */
  shows: z.number(),
});
export type TrackRecord = z.infer<typeof trackRecordSchema>;

export const xpEntrySchema = z.object({
  id: z.number(),
  reason: z.enum(Object.keys(XP_RULES.awards) as XpReason[]),
  amount: z.number(),
  showName: z.string(),
  /** The card of the ping or deal that earned it. */
  cardName: z.string().nullable(),
  /** It is for a rating that the vendor gave, and not one that they got. */
  forOwnRating: z.boolean(),
  createdAt: timeValue,
});
export type XpEntry = z.infer<typeof xpEntrySchema>;

export const xpStatusSchema = z.object({
  xp: z.number(),
  /** Counts toward the daily cap. "Today" is at the show that they attend, or else where they last earned XP. */
  pingXpToday: z.number(),
  /** A title that they hold and have not been shown yet, on any device. */
  uncelebrated: titleSchema.nullable(),
});
export type XpStatus = z.infer<typeof xpStatusSchema>;

export interface XpEvents {
  /** `amount` is negative when an edited rating takes its award back. XP from hidden stars is told once they are answered. */
  'xp:changed': { amount: number; reason: XpReason; xp: number; title: Title };
}

export const xpRoutes = {
  status: route({
    method: 'GET',
    path: '/me/xp',
    summary: "The caller's XP, today's part of the cap, and any title still to celebrate",
    reply: xpStatusSchema,
  }),
  history: route({
    method: 'GET',
    path: '/me/xp/history',
    summary: "A page of the caller's XP ledger, newest first",
    query: pageQuery,
    reply: pageOf(xpEntrySchema),
  }),
  celebrate: route({
    method: 'PUT',
    path: '/me/xp/celebrated',
    summary: 'Record that the caller has been shown a new title',
    body: z.object({ title: titleSchema }),
    reply: emptyReply,
  }),
};
