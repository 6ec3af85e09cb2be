import { serveThread } from '../../lib/threads';
import { readRosterSheet } from './sheet';

serveThread({ readRosterSheet });
