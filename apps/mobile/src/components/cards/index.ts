export { AskLine } from './AskLine';
export { CardLine, CardTile } from './CardTile';
export { SlabLabel } from './SlabLabel';
export { askedCard } from './tileFace';
