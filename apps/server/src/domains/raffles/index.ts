export { enterRaffle } from './enter';
export { forgetRaffleEntriesOf } from './queries';
export { listManagedRaffles, listRaffles } from './read';
export { createRaffle, drawRaffle, openRaffle, removeRaffle } from './run';
