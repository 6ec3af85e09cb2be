export { enterRaffle } from './enter';
export { listManagedRaffles, listRaffles } from './read';
export { createRaffle, drawRaffle, openRaffle, removeRaffle } from './run';
