import { serveThread } from '../lib/threads';
import { problemAsValue } from './problem';
import { readSheet, type SheetLayout } from './readSheet';
import type { SheetRows } from './rows';

const api = {
  read: (bytes: Uint8Array, layout: SheetLayout<string>): SheetRows<string> | { problem: string } =>
    problemAsValue(() => readSheet(bytes, layout)),
};
export type SheetApi = typeof api;

serveThread(api);
