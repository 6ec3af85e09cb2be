import { serveThread } from '../../lib/threads';
import { decodeList } from './reading/decodeList';

serveThread({ decodeList });
