import { hash } from 'node:crypto';

/**
 * A UUID (version 8) that depends only on the parts. Pings and buylists store these ids, so the recipe must never change.
 */
export function derivedId(parts: readonly (string | null)[]): string {
  const hex = hash('sha256', JSON.stringify(parts));
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-a${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}
