export { openCatalog, type Catalog } from './catalog';
export { describeCard } from './described';
export { findCard } from './findCard';
