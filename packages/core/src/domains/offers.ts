import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { emptyReply, idField, idParams, timeValue } from '../protocol/fields';
import { route } from '../protocol/route';
import { MINUTE } from '../rules/time';
import { cardSchema } from './cards';
import { IMAGE_LIMITS } from './images';
import { matchedRowSchema } from './stock';

export const OFFER_RULES = {
  /** How many of an offer's former prices can still be accepted. */
  pricesKept: 20,
  /** How many of a vendor's earlier offers are listed, newest first. */
  earlierListed: 500,
  /** How many of a vendor's matching copies there are to pick from. */
  copiesListed: 100,
  noteLength: 140,
  holdMs: 15 * MINUTE,
  /** How long someone who tapped Navigate counts as being on the way. */
  comingMs: 15 * MINUTE,
  maxPhotos: 300,
  maxMuted: 200,
} as const;

/** What a collector is told of a stock item. Its quantity, list price and location stay with the vendor. */
export const offeredCopySchema = matchedRowSchema.pick({
  name: true,
  set: true,
  number: true,
  variant: true,
  condition: true,
  grade: true,
  cert: true,
});
export type OfferedCopy = z.infer<typeof offeredCopySchema>;

/** `soldOut` also covers a copy that was removed from the stock, or left at home. */
export const offerEndingSchema = z.enum(['withdrawn', 'soldOut', 'vendorLeft']);
export type OfferEnding = z.infer<typeof offerEndingSchema>;

/** One copy that a vendor offers to one collector. */
export const offerSchema = z.object({
  offerId: idField,
  /** How many of the copies asked for the vendor has. */
  qty: z.number(),
  /** For each copy. Null for "ask at the table", and once the offer has ended. */
  price: z.number().nullable(),
  /** Null for a card that is not in the vendor's stock. */
  copy: offeredCopySchema.nullable(),
  /** It comes from the stock list, and no person has looked at it. */
  auto: z.boolean(),
  /** The collector tapped Navigate, and has not taken that back. */
  accepted: z.boolean(),
  /** The price that they saw then. */
  acceptedPrice: z.number().nullable(),
  /** This collector bought it. */
  sold: z.boolean(),
  ended: offerEndingSchema.nullable(),

  // Each of the rest is absent where it does not apply.
  note: z.string().optional(),
  photoId: idField.optional(),
  /** When the list behind an automatic offer was imported, or begun. */
  listedAt: timeValue.optional(),
  /** The collector accepted a short while ago, and has neither closed the ping nor left the show. */
  onTheWay: z.literal(true).optional(),
  /** The vendor is holding the copy for this collector. */
  heldUntil: timeValue.optional(),
  /** The collector said "I got it", and the vendor has yet to say whether it was sold. */
  gotIt: z.literal(true).optional(),
  /** How many other people are on the way to the same copy. */
  othersComing: z.number().optional(),
  /** Every copy is held for someone else, or someone else has said "I got it". */
  spokenFor: z.literal(true).optional(),
});
export type Offer = z.infer<typeof offerSchema>;

const earlierOfferSchema = offerSchema.extend({ pingId: idField, card: cardSchema, anyPrinting: z.boolean() });
export type EarlierOffer = z.infer<typeof earlierOfferSchema>;

const photoSizeSchema = z.enum(['full', 'thumbnail']);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

const holdSchema = z.object({ held: z.boolean() });
const mutedSchema = z.object({ muted: z.array(z.object({ id: idField, displayName: z.string() })) });

export const offerRoutes = {
  copies: route({
    method: 'GET',
    path: '/pings/:id/copies',
    summary: "The calling vendor's copies that match a ping, beyond the few that come with it",
    params: idParams,
    reply: z.object({ rows: z.array(matchedRowSchema) }),
  }),
  holdOnPing: route({
    method: 'PUT',
    path: '/pings/:id/hold',
    summary: 'Hold the copy that the caller offered on a ping for its collector for 15 minutes, or release it',
    params: idParams,
    body: holdSchema,
    reply: offerSchema,
  }),
  hold: route({
    method: 'PUT',
    path: '/offers/:id/hold',
    summary: "Hold or release an offered copy, by the offer's id",
    params: idParams,
    body: holdSchema,
    reply: offerSchema,
  }),
  setPhoto: route({
    method: 'PUT',
    path: '/offers/:id/photo',
    summary: "Add a photo to the caller's offer, and to their other offers of the same stock item",
    params: idParams,
    upload: { maxBytes: IMAGE_LIMITS.bytes },
    reply: offerSchema,
  }),
  removePhoto: route({
    method: 'DELETE',
    path: '/offers/:id/photo',
    summary: 'Delete the photo of an offered copy',
    params: idParams,
    reply: offerSchema,
  }),
  photo: route({
    method: 'GET',
    path: '/photos/:id',
    summary: 'A photo of a copy, for its vendor and for those who were offered that copy',
    params: idParams,
    query: z.object({ size: photoSizeSchema.default('full') }),
  }),
  muted: route({
    method: 'GET',
    path: '/me/muted',
    summary: 'The collectors whom the caller has muted, latest first',
    reply: mutedSchema,
  }),
  setMuted: route({
    method: 'PUT',
    path: '/me/muted/:id',
    summary: 'Mute a collector, which frees every copy that is set aside for them, or unmute them',
    params: idParams,
    body: z.object({ muted: z.boolean() }),
    reply: emptyReply,
  }),
  earlier: route({
    method: 'GET',
    path: '/shows/:id/earlier-offers',
    summary: "The calling vendor's offers that can still be accepted, though their pings are over",
    params: idParams,
    reply: z.object({ offers: z.array(earlierOfferSchema) }),
  }),
};

export const offerRefusals = {
  NO_HAVE_ANSWER: [409, 'That vendor no longer has this card'],
  PRICE_NOT_OFFERED: [409, 'The vendor has not offered that price. Look at their answer again'],
  COPY_NOT_IN_STOCK: [409, 'Your stock has no such copy of this card. Choose another'],
  NO_OFFER: [404, 'You have no open offer here. Tap Have first'],
  COPY_SPOKEN_FOR: [409, 'That copy is set aside for someone else. Release it first'],
  TOO_MANY_PHOTOS: [409, `You can keep photos of ${OFFER_RULES.maxPhotos} copies. Remove one first`],
  ALREADY_SOLD: [409, 'This card is marked as sold'],
} as const satisfies RefusalTable;
