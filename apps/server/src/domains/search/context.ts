import type { SearchThread } from './searchThread';

declare module '../../context/context' {
  interface Context {
    searcher: SearchThread;
  }
}
