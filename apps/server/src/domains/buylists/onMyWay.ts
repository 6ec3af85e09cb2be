import { addMs, ON_MY_WAY_RULES, type OnMyWay, type WantedCard } from '@card-show/core';

import type { Actor, Context, Transaction } from '../../context/context';
import { Refusal } from '../../lib/refusal';
import { lockPeople } from '../auth';
import { postMessage } from '../messages';
import { isOwnTable, requireAttendance } from '../shows';
import { findStaffOf } from '../staff';
import { deleteOnMyWaysTo, findBringer, findBringing, findWantedCard, insertOnMyWay } from './queries';

const cardLabel = ({ name, set, number, variant, grade }: WantedCard): string =>
  [name, set, number && `#${number}`, variant, grade && `${grade.company} ${grade.value}`].filter(Boolean).join(' · ');

/** "I'm bringing this". The vendor hears of it once. */
export function bringCard(ctx: Context, actor: Actor, showId: string, { vendorId, cardId }: OnMyWay): Promise<void> {
  return ctx.transact(async (transaction) => {
    const { tx, now, events } = transaction;
    await lockPeople(tx, actor.id, vendorId);
    await requireAttendance(tx, actor.id, showId);
    if (await isOwnTable(tx, actor.id, { vendorId, showId })) throw new Refusal('OWN_BUYLIST');

    const wanted = await findWantedCard(tx, { showId, vendorId, cardId });
    if (!wanted) throw new Refusal('NO_LONGER_WANTED');
    if (!wanted.vendorAttends) throw new Refusal('NO_LONGER_WANTED', 'That vendor has left the show');

    const isNew = await insertOnMyWay(tx, { entryId: wanted.entryId, cardId, collectorId: actor.id, createdAt: now });
    if (!isNew) return;
    const { name, noticesSent } = await findBringer(tx, actor.id, addMs(now, -ON_MY_WAY_RULES.windowMs));
    if (noticesSent > ON_MY_WAY_RULES.maxPerWindow) throw new Refusal('RATE_LIMITED');

    const words = { title: `${name} is on the way`, body: `Bringing ${cardLabel(wanted.card)}` };
    const staff = (await findStaffOf(tx, { showId, vendorId })).flatMap(({ id, present }) => (present ? id : []));
    for (const user of [vendorId, ...staff])
      await postMessage(transaction, { user }, { showId, fromId: actor.id, kind: 'on-my-way', ...words });
    events.changed('onMyWay', [actor.id, vendorId]);
  });
}

/** Tells whoever is bringing a card not to: because its vendor is emptying `slot`, or else because they are leaving. */
export async function callOffOnMyWays(
  transaction: Transaction,
  showId: string,
  vendorIds: string[],
  slot?: number,
): Promise<void> {
  const ended = await deleteOnMyWaysTo(transaction.tx, showId, vendorIds, slot);
  for (const { collectorId, vendorId, businessName, card } of ended.filter((each) => each.collectorAttends)) {
    const title = `${businessName} ${slot === undefined ? 'has left the show' : `no longer wants ${card.name}`}`;
    const words = { title, body: `No need to bring ${cardLabel(card)}` };
    await postMessage(transaction, { user: collectorId }, { showId, fromId: vendorId, kind: 'on-my-way', ...words });
    transaction.events.changed('onMyWay', collectorId);
  }
}

export async function readBringing({ db }: Context, actor: Actor, showId: string): Promise<OnMyWay[]> {
  await requireAttendance(db, actor.id, showId);
  return (await findBringing(db, { userId: actor.id, showId })).slice(0, ON_MY_WAY_RULES.listed);
}
