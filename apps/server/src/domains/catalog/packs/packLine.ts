import type { Category, FoundCard } from '@card-show/core';
import * as z from 'zod';

import { derivedId } from '../cardId';

const text = z
  .string()
  .min(1)
  .max(500)
  .regex(/^[^\0\uD800-\uDFFF]*$/u, 'Holds a character that cannot be stored');
const optional = <T extends z.ZodType>(schema: T) => schema.nullable().default(null);

const packLineSchema = z.object({
  name: text,
  set: text,
  setCode: optional(text),
  number: optional(text),
  setSize: optional(z.int().nonnegative()),
  variants: z.array(text).max(500).default([]),
  rarity: optional(text),
  language: text.default('en'),
  nameEn: optional(text),
  year: optional(z.int()),
});

/** One line of a pack, with every key. */
export type PackLine = z.output<typeof packLineSchema>;

/** Throws with the reason when the line is not a printing. */
export function readPackLine(category: Category, line: string): FoundCard {
  const { data, error } = packLineSchema.safeParse(JSON.parse(line));
  if (error) throw new Error(error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; '));
  const { language, set, setCode, number, name, rarity } = data;
  return { id: derivedId([category, language, set, setCode, number, name, rarity]), category, ...data };
}
