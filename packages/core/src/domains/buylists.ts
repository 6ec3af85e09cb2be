import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { emptyReply, idField, idParams } from '../protocol/fields';
import { route } from '../protocol/route';
import { MINUTE } from '../rules/time';
import { cardIdField, cardSchema, gradeSchema, variantField } from './cards';

export const BUYLIST_SLOTS = [1, 2, 3] as const;

/** How many vendors one person may tell that they are on their way. */
export const ON_MY_WAY_RULES = { maxPerWindow: 20, windowMs: 10 * MINUTE, listed: 500 } as const;

/** Just enough to name a printing, and the copy of it where that matters: a full hall wants 3,000 of them. */
export const wantedCardSchema = cardSchema
  .pick({
    id: true,
    name: true,
    nameEn: true,
    set: true,
    number: true,
    rarity: true,
    language: true,
  })
  // A stored card may have no category.
  .extend({
    category: cardSchema.shape.category.optional(),
    variant: z.string().optional(),
    grade: gradeSchema.optional(),
  });
export type WantedCard = z.infer<typeof wantedCardSchema>;

const buylistWishSchema = z.object({
  cardId: cardIdField,
  variant: variantField.nullish(),
  grade: gradeSchema.nullish(),
});
export type BuylistWish = z.infer<typeof buylistWishSchema>;

const slotRange = `Choose a slot from 1 to ${BUYLIST_SLOTS.length}`;
const slotParams = idParams.extend({
  slot: z.coerce.number<number>(slotRange).int(slotRange).min(1, slotRange).max(BUYLIST_SLOTS.length, slotRange),
});

const buylistSlotSchema = z.object({
  slot: z.number(),
  card: wantedCardSchema.nullable(),
  /** How many people have said that they are bringing it. */
  bringing: z.number(),
});
export type BuylistSlot = z.infer<typeof buylistSlotSchema>;

const onMyWaySchema = z.object({ vendorId: idField, cardId: cardIdField });
export type OnMyWay = z.infer<typeof onMyWaySchema>;

export const buylistRoutes = {
  read: route({
    method: 'GET',
    path: '/shows/:id/buylist',
    summary: "The calling vendor's three slots",
    params: idParams,
    reply: z.object({ slots: z.array(buylistSlotSchema) }),
  }),
  fill: route({
    method: 'PUT',
    path: '/shows/:id/buylist/:slot',
    summary: 'Put a card in a slot',
    params: slotParams,
    body: buylistWishSchema,
    reply: emptyReply,
  }),
  clear: route({
    method: 'DELETE',
    path: '/shows/:id/buylist/:slot',
    summary: 'Empty a slot',
    params: slotParams,
    reply: emptyReply,
  }),
  bring: route({
    method: 'POST',
    path: '/shows/:id/on-my-way',
    summary: 'Tell a vendor that you are bringing a card from their list. They hear of it once',
    params: idParams,
    body: onMyWaySchema,
    reply: emptyReply,
  }),
  bringing: route({
    method: 'GET',
    path: '/shows/:id/on-my-way',
    summary: 'What the caller has said they are bringing, newest first',
    params: idParams,
    reply: z.object({ bringing: z.array(onMyWaySchema) }),
  }),
};

export const buylistRefusals = {
  ALREADY_ON_BUYLIST: [409, 'That card is already on your buylist'],
  NO_LONGER_WANTED: [409, 'That vendor is no longer looking for this card'],
  OWN_BUYLIST: [403, "That's your own buylist"],
} as const satisfies RefusalTable;
