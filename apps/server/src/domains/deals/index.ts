export { acceptAnswer, takeBackDeal } from './accept';
export { listDeals, listDealsOfPing, listVisits } from './lists';
export { lockDeal } from './lock';
export { openDeal } from './open';
export { linkSale, type DealRef, type FullDeal, type FullLine } from './queries/deals';
export { rateDeal, rateDealOfPing } from './rate';
export { readStanding } from './standing';
export { readDeal } from './views';
