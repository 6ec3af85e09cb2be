export { answerWanted } from './answerWanted';
export { finishStop } from './finishStop';
export { listWantOffers } from './offers';
export { forgetPricedCardsOf } from './queries/pricedCards';
export { areWantsShown, findShowsSeeingWantsOf, writeWantsShown } from './queries/shown';
export { startStop } from './startStop';
export { listWantedHere, showWants } from './wantedHere';
