export { searchCards } from './searchCards';
