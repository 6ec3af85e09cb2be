import * as z from 'zod';

export const PAGE_LENGTH = 20;

/** `before` is the `next` of the page above, so that rows added meanwhile neither repeat nor hide any. */
export const pageQuery = z.object({ before: z.coerce.number().int().positive().optional() });

export interface PageOf<Item> {
  items: Item[];
  /** Null on the last page. */
  next: number | null;
}

export const pageOf = <Item>(item: z.ZodType<Item, Item>): z.ZodType<PageOf<Item>, PageOf<Item>> =>
  z.object({ items: z.array(item), next: z.number().nullable() });
