import * as z from 'zod';

import { requiredText, textField } from '../protocol/fields';

export const categories = [
  'pokemon',
  'one-piece',
  'lorcana',
  'mtg',
  'sports',
  'funko',
  'comics',
  'video-games',
  'yugioh',
  'dragon-ball',
  'riftbound',
] as const;
export const categorySchema = z.enum(categories);
export type Category = z.infer<typeof categorySchema>;

/** One printing, as pings, deals and buylists keep it: whole, so that it outlives the pack it came from. */
export const cardSchema = z.object({
  id: z.string(),
  category: categorySchema,
  name: z.string(),
  nameEn: z.string().nullable(),
  set: z.string().nullable(),
  setCode: z.string().nullable(),
  number: z.string().nullable(),
  setSize: z.number().nullable(),
  rarity: z.string().nullable(),
  language: z.string().nullable(),
  year: z.number().nullable(),
});
export type Card = z.infer<typeof cardSchema>;

export const cardIdField = requiredText(100, 'Choose a card');

/** As long as a pack's may be, so that every variant in the catalogue can be asked for. */
export const variantField = textField(500);

export const gradeSchema = z.object({
  company: requiredText(20, 'Choose a grading company').toUpperCase(),
  value: z.number('Enter a grade').min(0.5, 'Grades run from 0.5 to 10').max(10, 'Grades run from 0.5 to 10'),
});
export type Grade = z.infer<typeof gradeSchema>;
