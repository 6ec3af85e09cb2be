import {
  isLiveStatus,
  statedTerms,
  termsOf,
  type AnswerState,
  type IncomingPing,
  type IsoTime,
  type PingResponse,
  type PingStatus,
  type SentPing,
} from '@card-show/core';

import { reputationOf } from '../xp';
import { asOffer } from './offers/read';
import type { StoredAnswer } from './queries/answers';
import type { ShownOffer } from './queries/offers';
import type { Collector, Vendor } from './queries/people';
import type { PingRow } from './schema';

/** The server's clock decides expiry, even in the moment before the timer stores it. */
export const statusAt = (ping: Pick<PingRow, 'status' | 'expiresAt'>, now: IsoTime): PingStatus =>
  isLiveStatus(ping.status) && ping.expiresAt <= now ? 'expired' : ping.status;

export const isLive = (ping: PingRow, now: IsoTime): boolean => isLiveStatus(statusAt(ping, now));

function common({ id, showId, card, note, createdAt, expiresAt }: PingRow) {
  return { id, showId, card, note, createdAt, expiresAt };
}

export function asSent(ping: PingRow, withOffers: PingResponse[], now: IsoTime): SentPing {
  const { reached, notCount, rev } = ping;
  const responses = withOffers.filter(({ ended }) => !ended);
  const endedOffers = withOffers
    .flatMap(({ vendorId, businessName, ended }) => (ended ? { vendorId, businessName, ended } : []))
    .sort((a, b) => a.vendorId.localeCompare(b.vendorId));
  return {
    ...common(ping),
    ...termsOf(ping),
    status: statusAt(ping, now),
    reached,
    responses,
    endedOffers,
    notCount,
    rev,
  };
}

/** Every vendor's phone parses this, so it leaves out what is unknown or not shown. */
export function asIncoming(ping: PingRow, { id, displayName, xp, stars }: Collector): Omit<IncomingPing, 'match'> {
  const { setCode, year, ...card } = ping.card;
  const known = <T extends object>(facts: T): T =>
    Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== null)) as T;
  const collector = { id, displayName, reputation: reputationOf(xp, stars) };
  return { ...common(ping), ...statedTerms(ping), card: known(card), collector, ...(ping.dealer && { dealer: true }) };
}

export const FORMER_VENDOR = 'Former vendor';

const NO_OFFER = { price: null, copy: null, auto: false, accepted: false };

function answerFields({ answer, rev, offer }: StoredAnswer<ShownOffer>) {
  return { ...(offer ? asOffer(offer) : NO_OFFER), answer, rev };
}

export function asOwnAnswer(stored: StoredAnswer): AnswerState {
  return {
    ...answerFields(stored),
    itemId: stored.offer?.itemId ?? null,
    location: stored.offer?.location ?? undefined,
    staffId: stored.staffId ?? undefined,
  };
}

export function asResponse(pingId: string, stored: StoredAnswer<ShownOffer>, vendor: Vendor): PingResponse {
  return { ...answerFields(stored), pingId, ...describeVendor(vendor) };
}

export function describeVendor(
  vendor: Vendor,
): Pick<PingResponse, 'vendorId' | 'businessName' | 'table' | 'reputation'> {
  return {
    vendorId: vendor.vendorId,
    businessName: vendor.businessName ?? FORMER_VENDOR,
    table: vendor.tables[0] ?? null,
    reputation: reputationOf(vendor.xp, vendor.stars),
  };
}
