import * as z from 'zod';

import { idParams, priceField } from '../protocol/fields';
import { route } from '../protocol/route';

/** A choice that is left out goes back to its default. */
export const autoAnswerSchema = z.object({
  on: z.boolean(),
  /** The ceiling: no higher price is shown. */
  maxPrice: priceField.nullable().default(null),
  /** Also answer those who are selling at the show. */
  dealers: z.boolean().default(false),
  /** Say "Have it, ask at the table" for a copy with no price, or one above the ceiling. */
  unpriced: z.boolean().default(false),
});
export type AutoAnswer = z.infer<typeof autoAnswerSchema>;

export const AUTO_ANSWER_OFF: AutoAnswer = { on: false, maxPrice: null, dealers: false, unpriced: false };

/** `away` lasts until the vendor says otherwise, or leaves the show. */
const autoAnswerStateSchema = z.object({
  on: z.boolean(),
  maxPrice: z.number().nullable(),
  dealers: z.boolean(),
  unpriced: z.boolean(),
  away: z.boolean(),
});
export type AutoAnswerState = z.infer<typeof autoAnswerStateSchema>;

/** What these settings offer a copy at: its price, null for "ask at the table", or undefined where they do not offer it. */
export function automaticPrice(
  { on, maxPrice, dealers, unpriced }: AutoAnswer,
  { price, uncertain, missing }: { price: number | null; uncertain?: true; missing?: true },
  toDealer = false,
): number | null | undefined {
  if (!on || uncertain || missing || (toDealer && !dealers)) return undefined;
  if (price !== null && price <= (maxPrice ?? Infinity)) return price;
  return unpriced ? null : undefined;
}

export const autoAnswerRoutes = {
  read: route({
    method: 'GET',
    path: '/me/auto-answer',
    summary: "The caller's settings for automatic answers, and whether they are away",
    reply: autoAnswerStateSchema,
  }),
  set: route({
    method: 'PUT',
    path: '/me/auto-answer',
    summary: "Replace the caller's settings for automatic answers",
    body: autoAnswerSchema,
    reply: autoAnswerStateSchema,
  }),
  setAway: route({
    method: 'PUT',
    path: '/shows/:id/away',
    summary: "Pause the calling vendor's automatic answers, or resume them",
    params: idParams,
    body: z.object({ away: z.boolean() }),
    reply: autoAnswerStateSchema,
  }),
};
