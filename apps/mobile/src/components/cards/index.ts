export { AskLine } from './AskLine';
export { CardLine, CardTile } from './CardTile';
export { SlabLabel } from './SlabLabel';
export { TickedCopies } from './TickedCopies';
export { askedCard } from './tileFace';
