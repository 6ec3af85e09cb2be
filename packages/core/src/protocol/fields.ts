import * as z from 'zod';

import { toOneLine, withoutInvisibles } from '../rules/visibleText';
import { toIso, type IsoTime } from '../rules/time';

export const idField = z.guid('That id is not valid').toLowerCase();
export const idParams = z.object({ id: idField });
export const emptyReply = z.object({});

/** For the body of every create. A repeat with the same id makes nothing, and returns what the first one made. */
export const clientId = { id: idField.optional() };
export type WithClientId<Fields> = Fields & { id?: string };

/** A time from a client, in any offset. It comes out in UTC, so that times compare as strings. */
export const timeField = z.iso
  .datetime({ offset: true, error: 'Enter a date and time', abort: true })
  .refine((time) => /^2\d{3}-/.test(time), { error: 'Enter a year from 2000 on', abort: true })
  .overwrite((time) => toIso(Date.parse(time)));

/** A time in a reply. */
export const timeValue: z.ZodType<IsoTime, IsoTime> = z.string().meta({ format: 'date-time' });

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

const typedText = (max: number, clean: (text: string) => string): z.ZodString =>
  z
    .string()
    .refine((text) => !UNSTORABLE.test(text), 'Remove the invisible characters')
    .overwrite(clean)
    .trim()
    .max(max, `Use at most ${max} characters`);

/** One trimmed line that a person typed, possibly empty. It holds nothing that a reader cannot see. */
export const textField = (max: number): z.ZodString => typedText(max, toOneLine);

/** The same with its line breaks, for a message or a description. */
export const paragraphsField = (max: number): z.ZodString => typedText(max, withoutInvisibles);

export const requiredText = (max: number, missing: string): z.ZodString => textField(max).min(1, missing);

/** A code as people copy it out: in groups, in either case, or in full-width characters. */
export const codeField = (missing: string): z.ZodString =>
  textField(32)
    .overwrite((code) => code.normalize('NFKC').replace(/[\s\p{Pd}]/gu, ''))
    .toUpperCase()
    .min(1, missing);

export const emailField = z.string().trim().toLowerCase().max(254).check(z.email('Enter a valid email address'));

export const MAX_PRICE = 99_999_999;

export const priceField = z
  .number('Enter a price')
  .min(0, 'A price cannot be negative')
  .max(MAX_PRICE, 'That price is too high')
  .overwrite((price) => Math.round(price * 100) / 100);

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

/** Where a device is, give or take `accuracyM` metres. Without that, the position counts as exact. */
export const fixSchema = positionSchema.extend({ accuracyM: z.number().min(0).nullish() });
export type Fix = z.infer<typeof fixSchema>;
