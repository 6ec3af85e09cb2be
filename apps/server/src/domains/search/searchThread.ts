import { startThread, type Thread } from '../../lib/threads';
import type { Searcher } from './searcher';

/** Search has a thread of its own, so that no query delays a ping. */
export const startSearchThread = (): Thread<Searcher> => startThread('search', import.meta.url);
