export { clearOldImports } from './clearing';
export { warmUpImports } from './importing/thread';
export { confirmImport, previewImport } from './imports';
export { matchShow, matchVendor } from './matching';
export { packExport } from './pack';
export { indexSets } from './rules/sets';
export { currentInventory, deleteInventory, listStock, returnToStock, takeFromStock } from './stock';
