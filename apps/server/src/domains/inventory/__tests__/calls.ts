import { randomUUID } from 'node:crypto';

import {
  inventoryRoutes as routes,
  type ImportChoice,
  type ItemEdit,
  type ListSettings,
  type WalkUpSale,
} from '@card-show/core';

import type { Person } from '../../../testing';
import { template } from './files';

export const upload = (who: Person, file: string | Buffer) => who.call(routes.upload, { file });
export const confirm = (who: Person, id: string, body?: ImportChoice) =>
  who.call(routes.confirm, { params: { id }, body });
export const importFile = async (who: Person, file: string | Buffer, choice?: ImportChoice) =>
  confirm(who, (await upload(who, file)).id, choice);
export const stock = (who: Person, ...rows: string[]) => importFile(who, template(...rows));
export const current = (who: Person) => who.call(routes.current);
export const edit = (who: Person, id: string, body: ItemEdit) => who.call(routes.editItem, { params: { id }, body });
export const sell = (who: Person, id: string, sale?: Partial<WalkUpSale>) =>
  who.call(routes.sell, { params: { id }, body: { id: randomUUID(), ...sale } });
export const undo = (who: Person, id: string) => who.call(routes.undoSale, { params: { id } });
export const editList = (who: Person, name: string, body: Partial<ListSettings>) =>
  who.call(routes.editList, { params: { name }, body });
export const exportOf = async (who: Person, list?: string) =>
  (await who.call(routes.export, { query: { list } })) as Buffer;

/** Every page. */
export async function itemsOf(who: Person, q = '') {
  const items = [];
  for (let page: number | null = 1; page;) {
    const found = await who.call(routes.items, { query: { q, page } });
    items.push(...found.items);
    page = found.nextPage;
  }
  return items;
}
