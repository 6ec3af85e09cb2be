export { answerWanted } from './answerWanted';
export { finishStop } from './finishStop';
export { listWantOffers } from './offers';
export { deletePricedCardsAtShowsOverBy, forgetPricedCardsOf } from './queries/pricedCards';
export { areWantsShown, findShowsSeeingWantsOf, writeWantsShown } from './queries/shown';
export { startStop } from './startStop';
export { listWantedHere, showWants } from './wantedHere';
