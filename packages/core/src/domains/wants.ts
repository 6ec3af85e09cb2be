import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import { emptyReply, idField, priceField } from '../protocol/fields';
import { route } from '../protocol/route';
import { conditionRank } from '../rules/conditions';
import { askFields, askSchema, MAX_ASKED_QTY, oneWayOfGrading, termsOf, UNGRADED, type AskTerms } from './asks';
import { categorySchema } from './cards';
import { foundCardSchema } from './catalog';
import { sheetQuery } from './fileLayout';

export const WANT_RULES = { maxCards: 500, maxTextLength: 250_000, maxFileBytes: 1_000_000 } as const;

const TOO_MANY = `A want list holds up to ${WANT_RULES.maxCards} cards`;

/** One card on a collector's want list. No vendor may see `maxPrice`, which is for one copy. */
export const wantSchema = askSchema.required().extend({
  id: idField,
  cardId: z.string(),
  card: foundCardSchema,
  maxPrice: z.number().nullable(),
  /** How many copies they have got. With `qty` of them, it is ticked off. */
  got: z.number(),
});
export type Want = z.infer<typeof wantSchema>;

export const copiesStillWanted = ({ qty, got }: Pick<Want, 'qty' | 'got'>): number => Math.max(0, qty - got);

/** Wherever a screen says how many cards, each copy counts, as in a 60-card deck. */
export const countCards = (lines: { qty?: number | null }[]): number =>
  lines.reduce((sum, { qty }) => sum + (qty ?? 1), 0);

export const cardsToFind = (wants: Pick<Want, 'qty' | 'got'>[]): number =>
  wants.reduce((sum, want) => sum + copiesStillWanted(want), 0);

const wantFields = z.object({
  ...askFields,
  condition: askFields.condition.refine(
    (condition) => !condition || !!conditionRank(condition),
    'Name a condition such as Near Mint or Lightly Played',
  ),
  maxPrice: priceField.nullish(),
});

const wantDraftSchema = wantFields.check(oneWayOfGrading);
export type WantDraft = z.infer<typeof wantDraftSchema>;

const wantIds = z.array(idField).max(WANT_RULES.maxCards, TOO_MANY);

/** What is left out stays as it is. */
const wantEditSchema = wantFields
  .extend({ got: z.int().min(0).max(MAX_ASKED_QTY) })
  .partial()
  .extend({ ids: wantIds })
  .check(oneWayOfGrading);
export type WantEdit = z.infer<typeof wantEditSchema>;

/** Asking for one way of grading drops the others. */
export function editedWant<W extends AskTerms & Pick<Want, 'maxPrice' | 'got'>>(want: W, edit: Partial<WantEdit>): W {
  const { maxPrice = want.maxPrice, got = want.got, grade, minGrade, rawOrGraded } = edit;
  return {
    ...want,
    ...termsOf({ ...want, ...((grade || minGrade || rawOrGraded) && UNGRADED), ...edit }),
    maxPrice,
    got,
  };
}

/** One wanted card of a pasted list. `card` is null where `text` could not be read, and `words` would search for it. */
const wantLineSchema = askSchema.required().extend({
  text: z.string(),
  words: z.string(),
  /** Why it could not be read, where it is not that no card fits. */
  problem: z.string().optional(),
  card: foundCardSchema.nullable(),
  maxPrice: z.number().nullable(),
});
export type WantLine = z.infer<typeof wantLineSchema>;

const wantPreviewSchema = z.object({
  lines: z.array(wantLineSchema),
  /** The first of the lines that want nothing: headings, complete sets, and lists of what the writer has. */
  skipped: z.array(z.string()),
});
export type WantPreview = z.infer<typeof wantPreviewSchema>;

const wantList = z.object({ wants: z.array(wantSchema) });
const ofCategory = z.object({ category: categorySchema.nullish() });

export const wantRoutes = {
  list: route({
    method: 'GET',
    path: '/wants',
    summary: "The caller's want list, in the order in which it was added",
    reply: wantList,
  }),
  add: route({
    method: 'POST',
    path: '/wants',
    summary: 'Add cards to the want list, and return all of it. A card that is there already takes the new quantity',
    body: z.object({ wants: z.array(wantDraftSchema).max(WANT_RULES.maxCards, TOO_MANY) }),
    reply: wantList,
  }),
  edit: route({
    method: 'PATCH',
    path: '/wants',
    summary: "Make one change to some of the caller's wants",
    body: wantEditSchema,
    reply: emptyReply,
  }),
  remove: route({
    method: 'POST',
    path: '/wants/remove',
    summary: "Take cards off the caller's want list",
    body: z.object({ ids: wantIds }),
    reply: emptyReply,
  }),
  preview: route({
    method: 'POST',
    path: '/wants/previews',
    summary: 'Read a pasted list into cards, changing nothing',
    body: ofCategory.extend({ text: z.string().max(WANT_RULES.maxTextLength, `That text is too long. ${TOO_MANY}`) }),
    reply: wantPreviewSchema,
  }),
  previewFile: route({
    method: 'POST',
    path: '/wants/file-previews',
    summary: 'Read a text, CSV or XLSX file into cards, changing nothing',
    query: ofCategory.extend(sheetQuery.shape),
    upload: { maxBytes: WANT_RULES.maxFileBytes },
    reply: wantPreviewSchema,
  }),
};

export const wantRefusals = {
  TOO_MANY_WANTS: [409, TOO_MANY],
  BAD_WANT_FILE: [400, "We couldn't read that file. Choose a text, CSV or XLSX file"],
} as const satisfies RefusalTable;
