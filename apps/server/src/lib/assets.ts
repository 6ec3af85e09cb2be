import { fileURLToPath } from 'node:url';

const ROOT = new URL(import.meta.url.endsWith('.ts') ? '../../' : './', import.meta.url);

/** A folder that ships with the server: in `apps/server` of a checkout, and beside the bundle in a package. */
export const assetPath = (folder: 'migrations' | 'catalog' | 'web'): string => fileURLToPath(new URL(folder, ROOT));
