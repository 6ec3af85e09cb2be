import * as z from 'zod';

import { categories } from './cards';

export const wareTags = [
  'vintage',
  'modern',
  'japanese',
  'singles',
  'slabs',
  'sealed',
  'dollar-boxes',
  'autographs',
  'memorabilia',
  'toys',
  'art',
  'supplies',
] as const;
export type WareTag = (typeof wareTags)[number];

/** What a table can say that it sells: the categories, and a few tags. */
export const wares = [...categories, ...wareTags] as const;
export type Ware = (typeof wares)[number];

export const sellsValue = z.array(z.enum(wares));
export const sellsField = sellsValue.overwrite((chosen) => wares.filter((ware) => chosen.includes(ware)));
export const sellsSchema = z.object({ sells: sellsField });
