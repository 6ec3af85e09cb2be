import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { idField, requiredText, textField } from '../protocol/fields';
import { route } from '../protocol/route';
import { cardSchema, categorySchema } from './cards';

export const CARDS_PER_PAGE = 30;
export const MAX_CARD_PAGES = 20;
export const MAX_QUERY_LENGTH = 120;

export const foundCardSchema = cardSchema.extend({ variants: z.array(z.string()) });
export type FoundCard = z.infer<typeof foundCardSchema>;

export const cardSearchSchema = z.object({
  /** Left out, only the catalogue is searched, and no show's stock. */
  showId: idField.optional(),
  /** Left out, every category is searched. */
  category: categorySchema.optional(),
  q: textField(MAX_QUERY_LENGTH),
  page: z.coerce.number<number>().int().min(1).max(MAX_CARD_PAGES).default(1),
});
export type CardSearch = z.infer<typeof cardSearchSchema>;

export const cardPageSchema = z.object({
  cards: z.array(foundCardSchema),
  nextPage: z.number().nullable(),
  /** No printing has every word of the query, so these are only the nearest. */
  approximate: z.boolean(),
});
export type CardPage = z.infer<typeof cardPageSchema>;

export const describedCardSchema = z.object({
  showId: idField.optional(),
  category: z.enum(categorySchema.options, 'Choose a category'),
  name: requiredText(120, "Enter the card's name"),
  set: textField(120).nullish(),
  number: textField(30).nullish(),
});
export type DescribedCard = z.infer<typeof describedCardSchema>;

/** An acknowledgement that a loaded pack asks for. */
export const creditSchema = z.object({
  title: z.string(),
  text: z.string(),
  links: z.array(z.object({ label: z.string(), url: z.string() })),
});
export type Credit = z.infer<typeof creditSchema>;

export const catalogRoutes = {
  search: route({
    method: 'GET',
    path: '/cards',
    summary: 'Search the catalogue and the stock at a show, best first',
    query: cardSearchSchema,
    reply: cardPageSchema,
  }),
  describe: route({
    method: 'POST',
    path: '/cards',
    summary: 'Describe a card that search lacks',
    body: describedCardSchema,
    reply: foundCardSchema,
  }),
  credits: route({
    method: 'GET',
    path: '/catalog/credits',
    summary: 'The credits and licence notices that the loaded packs ask for',
    reply: z.object({ credits: z.array(creditSchema), notices: z.array(creditSchema) }),
  }),
};

export const catalogRefusals = {
  UNKNOWN_CARD: [404, "We couldn't find that card. Search for it again"],
  TOO_MANY_DESCRIBED: [429, "You've described a lot of cards in the last hour. Try again later"],
} as const satisfies RefusalTable;
