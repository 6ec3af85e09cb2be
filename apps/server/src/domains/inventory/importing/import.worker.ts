import type { CatalogData } from '../../catalog';
import { serveThread } from '../../../lib/threads';
import { problemAsValue } from '../../../lib/sheets/problem';
import type { UnlistedCard } from '../listing';
import { identifyBatch, prepareImport, stillUnlisted, type IdentifiedBatch, type PreparedImport } from './prepare';
import { recogniser, type Recogniser } from './recognise';

let catalog: Recogniser;

const api = {
  open(data: CatalogData): void {
    catalog = recogniser(data);
  },
  warmUp: (): void => catalog.prepare(),
  prepare: (bytes: Uint8Array): PreparedImport | { problem: string } => problemAsValue(() => prepareImport(bytes)),
  identify: (batch: string): IdentifiedBatch => identifyBatch(batch, catalog),
  stillUnlisted: (cards: UnlistedCard[]): UnlistedCard[] => stillUnlisted(cards, catalog),
};
export type ImportApi = typeof api;

serveThread(api);
