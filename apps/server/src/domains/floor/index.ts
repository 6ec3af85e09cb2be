export { assignTable, assignTablesByLabel, unassignTable } from './assign';
export { openTableLink, readOwnBooth, readTableLink, replaceTableLink, requireLinkedShow } from './link';
export {
  boothColumns,
  byBusinessName,
  findBooth,
  findDirectory,
  findEntriesAsStaff,
  findOwnEntries,
  findRoster,
  heldTables,
} from './queries/booths';
export { copyTables, findTableByLabel, findTables, freeTablesOf, shareTablesOf } from './queries/tables';
export { changeFloor } from './changes';
export { placeTables, readFloor, readLayout, removeTables, renameTable } from './tables';
