import type { Catalog } from './catalog';

declare module '../../context/context' {
  interface Context {
    catalog: Catalog;
  }
}
