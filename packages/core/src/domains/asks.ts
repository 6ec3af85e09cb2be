import * as z from 'zod';

import { textField } from '../protocol/fields';
import { nameKey, numberKey } from '../rules/cardText';
import { cardIdField, cardSchema, gradeSchema, variantField, type Card } from './cards';

export const MAX_ASKED_QTY = 99;

const termsSchema = z.object({
  /** Any printing of that name, in its game and language. In sports, any card of that player. */
  anyPrinting: z.boolean(),
  qty: z.number(),
  variant: z.string().nullable(),
  /** One company's grade. At most one of this and the next two is stated, and with none the card is raw. */
  grade: gradeSchema.nullable(),
  /** This grade or better, from any company. */
  minGrade: z.number().nullable(),
  rawOrGraded: z.boolean(),
  /** The lowest condition. It orders the matching rows, and never takes away a badge. */
  condition: z.string().nullable(),
});
export type AskTerms = z.infer<typeof termsSchema>;

export const UNGRADED = { grade: null, minGrade: null, rawOrGraded: false };

/** One raw copy of this printing, in any variant and condition. */
export const PLAIN_TERMS: AskTerms = {
  anyPrinting: false,
  qty: 1,
  variant: null,
  ...UNGRADED,
  condition: null,
};

/** What a collector is after, in a ping, a want or a deal's line. A term that is left out is the plain one. */
export const askSchema = termsSchema.partial().extend({ card: cardSchema });
export type Ask = z.infer<typeof askSchema>;

type SomeTerms = { [Term in keyof AskTerms]?: AskTerms[Term] | null };
const TERMS = Object.keys(PLAIN_TERMS) as (keyof AskTerms)[];

/** Only the terms that are not the plain ones. */
export const statedTerms = (some: SomeTerms): Partial<AskTerms> =>
  Object.fromEntries(
    TERMS.filter((term) => some[term] && some[term] !== PLAIN_TERMS[term]).map((term) => [term, some[term]]),
  );

/** Every term, and nothing else of what holds them. */
export const termsOf = (some: SomeTerms): AskTerms => ({ ...PLAIN_TERMS, ...statedTerms(some) });

const QTY_RANGE = `Ask for 1 to ${MAX_ASKED_QTY} copies`;

/** An ask as a client sends it. Check the object that holds these with `oneWayOfGrading`. */
export const askFields = {
  cardId: cardIdField,
  anyPrinting: z.boolean().nullish(),
  qty: z.int(QTY_RANGE).min(1, QTY_RANGE).max(MAX_ASKED_QTY, QTY_RANGE).nullish(),
  variant: variantField.nullish(),
  grade: gradeSchema.nullish(),
  minGrade: gradeSchema.shape.value.nullish(),
  rawOrGraded: z.boolean().nullish(),
  condition: textField(40).nullish(),
};

export const oneWayOfGrading = z.refine<SomeTerms>(
  ({ grade, minGrade, rawOrGraded }) => [grade, minGrade, rawOrGraded].filter(Boolean).length <= 1,
  { path: ['minGrade'], error: 'Ask for one grade, a grade or better, or raw or graded, not for several of them' },
);

type NamedCard = Pick<Card, 'id' | 'category' | 'name'> & Partial<Card>;

/** Equal for the printings of one name, game and language. A comic's name is its series, so its issue counts too. */
export const anyPrintingKey = ({ category, language, name, number }: NamedCard): string =>
  [category, language ?? 'en', nameKey(name), category === 'comics' ? numberKey(number) : ''].join('|');

/** Equal for two asks that the same stock matches. */
export function askKey(ask: SomeTerms & { card: NamedCard }): string {
  const { anyPrinting, variant, grade, minGrade, rawOrGraded } = termsOf(ask);
  const card = anyPrinting ? anyPrintingKey(ask.card) : ask.card.id;
  return [card, variant?.toLowerCase(), grade?.company, grade?.value, minGrade, rawOrGraded].join('|');
}
