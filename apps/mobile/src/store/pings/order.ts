import { shortfallsOf, type IsoTime, type PingResponse, type SentPing } from '@card-show/core';

// Times and ids are plain ASCII, and `localeCompare` is slow on Hermes.
const ascending = <T extends string | number>(a: T, b: T): number => Number(a > b) - Number(a < b);

interface Dated {
  id: string;
  createdAt: IsoTime;
}

export const newestFirst = (a: Dated, b: Dated): number => ascending(b.createdAt, a.createdAt) || ascending(a.id, b.id);

export const byVendor = (a: { vendorId: string }, b: { vendorId: string }): number => ascending(a.vendorId, b.vendorId);

/** Answers with no price come last. */
export const cheapestFirst = (a: PingResponse, b: PingResponse): number =>
  ascending(a.price ?? Infinity, b.price ?? Infinity) || byVendor(a, b);

/** A ping's offers that meet the wish and are not set aside for someone else, cheapest first. */
export const fittingOffers = (ping: SentPing): PingResponse[] =>
  ping.responses.filter((offer) => !offer.spokenFor && shortfallsOf(offer, ping).length === 0);
