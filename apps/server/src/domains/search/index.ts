export { describeCard } from './describeCard';
export { findCard } from './findCard';
export { forgetDescribedCardsOf } from './queries';
export { searchCards } from './searchCards';
export { openSearch, type SearchThread } from './searchThread';
