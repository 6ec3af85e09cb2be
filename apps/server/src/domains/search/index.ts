export type { IdentifiedCard } from './chooseCard';
export { describeCard } from './describeCard';
export { findCard } from './findCard';
export type { CardLookup } from './identify';
export { keepCardIds } from './keepCardIds';
export { forgetDescribedCardsOf } from './queries';
export { searchCards } from './searchCards';
export { openSearch } from './searchThread';
