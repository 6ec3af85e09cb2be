export { clearOldImports } from './clearing';
export { warmUpImports } from './importing/thread';
export { confirmImport, previewImport } from './imports';
export type { UnlistedCard } from './listing';
export { matchShow, matchVendor } from './matching';
export { packExport } from './pack';
export { indexSets } from './rules/sets';
export { currentInventory, forgetStockOf, listStock, returnToStock, takeFromStock } from './stock';
export { inventoriesAt, unlistedCards } from './unlisted';
