import { fileURLToPath } from 'node:url';

const IN_CHECKOUT = { migrations: '../../migrations', catalog: '../../catalog', web: '../../../mobile/dist' };

/** A folder that ships with the server. In a package, each lies beside the bundle. */
export const assetPath = (folder: keyof typeof IN_CHECKOUT): string =>
  fileURLToPath(new URL(import.meta.url.endsWith('.ts') ? IN_CHECKOUT[folder] : folder, import.meta.url));
