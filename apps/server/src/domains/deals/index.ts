export { acceptAnswer } from './accept';
export { listDeals, listDealsOfPing } from './lists';
export { rateDeal } from './rate';
export { readStanding } from './standing';
export { readDeal, requireDeal } from './views';
