// Worker threads load this file, so nothing in the domain may import the database or another domain.
export { fillBuckets, hashRows, rowsHashed, type Buckets } from './buckets';
export { derivedId } from './cardId';
export { cardAt, cell, COLUMNS, columnValues, idAt, tableBuilder, type CardTable, type ColumnName } from './cardTable';
export { openCatalog, type Catalog, type CatalogOptions } from './catalog';
export { cached, digest, type CacheSlot } from './diskCache';
export { catalogLookups, shelve, type CatalogData, type CatalogLookups, type CatalogSet } from './lookups';
export { failAt, parsePacks, readPacks } from './packs/packFiles';
export { readPackLine, type PackLine } from './packs/packLine';
export { readCardWords, type CardWord } from './cardWords';
export { JAPANESE_SET_NAMES, SET_ALIASES } from './setNames';
