export { addItem } from './addItem';
export { clearOldImports } from './clearing';
export { editItem } from './editItem';
export { exportStock } from './exportStock';
export { findPossibleHolders } from './holders';
export { findSuccessors, identifyStockAnew } from './identifyAnew';
export { confirmImport } from './importing/confirm';
export { pickCard } from './importing/pickCard';
export { previewImport } from './importing/preview';
export { warmUpImports } from './importing/thread';
export type { UnlistedCard } from './listing';
export { editList, forgetStockOf, removeList } from './lists';
export { findLowestPrices } from './lowestPrices';
export {
  findItemsAtTable,
  findItemsInStock,
  matchListedRows,
  matchShow,
  matchStock,
  matchVendor,
  type ListedRow,
} from './matching';
export { confirmCopies, markMissing } from './missing';
export { packSources } from './packing/pack';
export { replacePickedCard } from './queries/choices';
export { findLatestMissingIds } from './queries/missing';
export { findListsAtTable, type ListAtTable } from './queries/prices';
export { updateSalePrice } from './queries/sales';
export { unlistedCards, unlistedPartsAt } from './queries/unlisted';
export { readChanges, readInventory, searchStock } from './read';
export { decimalMarkOf, readCardNumber, readPrice, readQty, RowFault, type DecimalMark } from './reading/amounts';
export type { StoredCard, Successor } from './recognition/storedCards';
export { judgeCondition } from './rules/conditions';
export { languageOf } from './rules/languages';
export { indexSets, resolveSet } from './rules/sets';
export { recordSale, sellToWalkUp, undoSale, undoWalkUpSale } from './sales';
export { findSale } from './queries/sales';
