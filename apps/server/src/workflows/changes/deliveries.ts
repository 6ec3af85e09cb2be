import { isShowKind, type CachedKind } from '@card-show/core';

import { PendingEvents, type ChangeKind, type ChangeNotice, type Delivery, type Written } from '../../context/events';
import type { Db } from '../../db/database';
import { WHO_HEARS } from './whoHears';

type IdsByKind = Map<ChangeKind, Set<string>>;

function addTo(idsByKind: IdsByKind, kind: ChangeKind, ids: string[]): void {
  for (const id of ids) idsByKind.set(kind, (idsByKind.get(kind) ?? new Set<string>()).add(id));
}

/** What was written and all that holds a copy of it, each once. */
async function withCopies(db: Db, written: Written[]): Promise<IdsByKind> {
  const [changed, toFollow]: [IdsByKind, IdsByKind] = [new Map(), new Map()];
  for (const { kind, ids } of written) addTo(toFollow, kind, ids);
  for (const [kind, found] of toFollow) {
    toFollow.delete(kind);
    const ids = [...found].filter((id) => !changed.get(kind)?.has(id));
    if (ids.length === 0) continue;
    addTo(changed, kind, ids);
    for (const [copy, follow] of Object.entries(WHO_HEARS[kind].alsoChanges ?? {}))
      addTo(toFollow, copy as ChangeKind, await follow(db, ids));
  }
  return changed;
}

async function noticesOf(db: Db, kind: CachedKind, ids: string[]): Promise<ChangeNotice[]> {
  const { heardBy = [], paced } = WHO_HEARS[kind];
  const hearersOf = async (some: string[]): Promise<ChangeNotice['to']> =>
    (await Promise.all(heardBy.map((hearers) => hearers(db, some)))).flat();
  if (!isShowKind(kind)) return [{ to: await hearersOf(ids), change: { kind }, paced }];
  return Promise.all(ids.map(async (id) => ({ to: await hearersOf([id]), change: { kind, id }, paced })));
}

/** What to send, and to whom, now that these changes are committed. */
export async function deliveriesFor(db: Db, written: Written[]): Promise<Delivery[]> {
  const values = new PendingEvents();
  const notices: ChangeNotice[] = [];
  for (const [kind, [...ids]] of await withCopies(db, written)) {
    const { heardBy, send } = WHO_HEARS[kind];
    await send?.(db, ids, values);
    if (heardBy) notices.push(...(await noticesOf(db, kind as CachedKind, ids)));
  }
  return notices.length > 0 ? [...values.deliveries, { kind: 'changes', notices }] : values.deliveries;
}
