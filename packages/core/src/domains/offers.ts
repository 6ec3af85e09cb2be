import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { idField, idParams } from '../protocol/fields';
import { route } from '../protocol/route';
import { cardSchema } from './cards';
import { matchedRowSchema } from './stock';

export const OFFER_RULES = {
  /** How many of an offer's former prices can still be accepted. */
  pricesKept: 20,
  /** How many of a vendor's earlier offers are listed, newest first. */
  earlierListed: 500,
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
});
export type Offer = z.infer<typeof offerSchema>;

const earlierOfferSchema = offerSchema.extend({ pingId: idField, card: cardSchema, anyPrinting: z.boolean() });
export type EarlierOffer = z.infer<typeof earlierOfferSchema>;

export const offerRoutes = {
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
  ALREADY_SOLD: [409, 'This card is marked as sold'],
} as const satisfies RefusalTable;
