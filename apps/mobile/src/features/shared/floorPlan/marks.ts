import type { Floor } from '@card-show/core';

import { isPlaced, type PlacedTable } from './geometry';
import type { Mark } from './Pins';

/** Those of these tables that are on the plan, in the order given. */
export function placedTables({ tables }: Floor, labels: readonly (string | null | undefined)[]): PlacedTable[] {
  const byLabel = new Map(tables.map((table) => [table.label, table]));
  return [...new Set(labels)].map((label) => (label ? byLabel.get(label) : undefined)).filter(isPlaced);
}

export const hasPlan = ({ floorPlan, tables }: Floor): boolean => floorPlan !== null || tables.some(isPlaced);

export const marksOn = (
  tables: PlacedTable[],
  look: Pick<Mark, 'icon' | 'tone'>,
  spoken: (label: string) => string,
): Mark[] => tables.map((table) => ({ table, ...look, spoken: spoken(table.label) }));
