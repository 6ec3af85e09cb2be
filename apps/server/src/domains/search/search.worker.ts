import { serveThread } from '../../lib/threads';
import { Searcher } from './searcher';

serveThread(new Searcher());
