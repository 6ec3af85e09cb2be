export { answerPing } from './answer';
export { answerOpenPings, answerWaitingPings } from './automatic/answer';
export { automaticTerms, findAutomaticCopies, findAutomaticVendors, type AutomaticVendors } from './automatic/copies';
export { readAutoAnswer, setAutoAnswer, setAway } from './automatic/settings';
export { noticeCardView } from './cardViews';
export { closePing, closePingsAt, closePingsOf, expirePings } from './close';
export { forgetPingsOf } from './forget';
export { giveWayToPings } from './giveWay';
export { listIncomingPings } from './incoming';
export { setMuted } from './mutes';
export { OwnParts, PingList } from './pingList';
export { dropClaimsOf, expireClaims, setHeld } from './offers/claims';
export { readCopyFacts } from './offers/copyFacts';
export { correctOffers } from './offers/correct';
export { clearPhotosOfGoneCopies, readPhoto, removeOfferPhoto, setOfferPhoto } from './offers/photos';
export { asOffer, listCopiesFor, listEarlierOffers } from './offers/read';
export {
  acceptOffer,
  awaitsVendor,
  canAcceptAt,
  changeOffer,
  copyOf,
  endOffer,
  followsStock,
  freeCopy,
  isOpen,
  makeOffer,
  sayGotIt,
  setOut,
  stopComing,
  takeBackAcceptance,
  termsAnswered,
} from './offers/rules';
export { applyToOffers, followClaims, saveOffers } from './offers/save';
export { readPresence } from './presence';
export { findClaims } from './queries/claims';
export { findMuted, findVendorsMuting } from './queries/mutes';
export { findOfferOnPing, findOffers, shownOffer, type ShownOffer } from './queries/offers';
export { findVendors } from './queries/people';
export { findPing } from './queries/pings';
export { sendPing } from './send';
export { listSentPings } from './sent';
export { forgetAbandonedPings, settlePing } from './settle';
export { describeVendor, FORMER_VENDOR } from './views';
