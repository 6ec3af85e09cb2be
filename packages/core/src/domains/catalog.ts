import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { idField, requiredText, textField } from '../protocol/fields';
import { route } from '../protocol/route';
import { cardSchema, categorySchema } from './cards';

export const foundCardSchema = cardSchema.extend({ variants: z.array(z.string()) });
export type FoundCard = z.infer<typeof foundCardSchema>;

export const describedCardSchema = z.object({
  showId: idField,
  category: categorySchema,
  name: requiredText(120, "Enter the card's name"),
  set: textField(120).nullish(),
  number: textField(30).nullish(),
});

export const catalogRoutes = {
  search: route({
    method: 'GET',
    path: '/cards',
    summary: 'Search the catalogue and the stock at a show, best first',
    query: z.object({ showId: idField, category: categorySchema, q: textField(120) }),
    reply: z.object({ cards: z.array(foundCardSchema) }),
  }),
  describe: route({
    method: 'POST',
    path: '/cards',
    summary: 'Describe a card that search lacks',
    body: describedCardSchema,
    reply: foundCardSchema,
  }),
};

export const catalogRefusals = {
  UNKNOWN_CARD: [404, "We couldn't find that card. Search for it again"],
} as const satisfies RefusalTable;
