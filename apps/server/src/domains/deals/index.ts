export { acceptAnswer, takeBack, takeBackDeal } from './accept';
export { listDeals, listDealsOfPing, listVisits, readOwnDeal } from './lists';
export { findParty, lockDeal } from './lock';
export { addLines, openDeal, type AcceptedOffer } from './open';
export { recordOutcome } from './outcome';
export {
  countDealsSince,
  findDealCreatedEarlier,
  findDealRow,
  linkSale,
  type DealRef,
  type FullDeal,
  type FullLine,
} from './queries/deals';
export { rateDeal, rateDealOfPing } from './rate';
export { findHiddenDealIds, readRater, readStanding, xpWithout } from './standing';
export { readDeal, sideOf } from './views';
