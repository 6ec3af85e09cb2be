export { assignTable, unassignTable } from './assign';
export { boothColumns, byBusinessName, heldTables } from './booths';
export { openTableLink, readOwnBooth, readTableLink, replaceTableLink } from './link';
export { sharedByShow } from './revision';
export { placeTables, readFloor, readLayout, removeTables, renameTable } from './tables';
