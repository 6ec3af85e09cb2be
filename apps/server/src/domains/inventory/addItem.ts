import { HAND_LIST, type Card, type ChangedItem, type NewItem } from '@card-show/core';

import type { Transaction } from '../../context/context';
import { only } from '../../db/columns';
import { lockPeople } from '../auth';
import type { CatalogLookups } from '../catalog';
import { dropEmptyItems } from './dropEmptyItems';
import { findItem, requireRoomForOne, tellDevices } from './editItem';
import { asChangedItem, identifiedWith, identityColumns } from './items';
import type { Listing } from './listing';
import { chooseShown, insertItem } from './queries/items';
import { findLists, insertLists, nextRev } from './queries/lists';
import { insertUnlisted } from './queries/unlisted';
import { asUnlisted } from './recognition/unlisted';
import { companyOf } from './rules/grades';
import { identityOf } from './rules/identity';
import type { ListRow } from './schema';

async function openHandList({ tx, now }: Transaction, catalog: CatalogLookups, vendorId: string): Promise<ListRow> {
  const list = {
    vendorId,
    name: HAND_LIST,
    status: 'current',
    identifiedWith: identifiedWith(catalog),
    createdAt: now,
  } as const;
  return (await findLists(tx, vendorId)).find(({ name }) => name === HAND_LIST) ?? only(await insertLists(tx, [list]));
}

function listingOf(card: Card, { variant, condition, grade }: NewItem): Listing {
  return {
    name: card.name,
    set: card.set ?? undefined,
    number: card.number ?? undefined,
    variant: variant || undefined,
    rarity: card.rarity ?? undefined,
    condition: condition || undefined,
    language: card.language ?? undefined,
    category: card.category,
    grade: grade ? { company: companyOf(grade.company), value: grade.value } : undefined,
  };
}

/** Adds a card to the list of those added by hand. A repeated id changes nothing. */
export async function addItem(
  transaction: Transaction,
  catalog: CatalogLookups,
  vendorId: string,
  card: Card,
  added: NewItem,
): Promise<ChangedItem> {
  const { tx } = transaction;
  await lockPeople(tx, vendorId);
  const repeated = await findItem(tx, vendorId, added.id);
  if (repeated) return asChangedItem(repeated);

  const list = await dropEmptyItems(transaction, await openHandList(transaction, catalog, vendorId));
  await requireRoomForOne(tx, list);
  const isListed = !!catalog.card(card.id);
  const item = await insertItem(tx, {
    listKey: list.key,
    id: added.id,
    vendorId,
    listing: listingOf(card, added),
    cert: added.cert || null,
    location: added.location || null,
    ...identityColumns(identityOf(card, isListed)),
    picked: isListed,
    qty: added.qty,
    typedPrice: added.price,
    rev: await nextRev(tx, list.key, 1),
    shown: true,
  });
  await chooseShown(tx, list.key, [item.id]);
  const unlisted = isListed ? undefined : asUnlisted(item.listing);
  if (unlisted) {
    await insertUnlisted(tx, list.key, [unlisted]);
    transaction.events.changed('inventory', vendorId);
  }
  tellDevices(transaction, vendorId, { item, list });
  return asChangedItem({ item, list });
}
