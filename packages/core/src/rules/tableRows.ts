import type { Placement, PlanPoint } from '../domains/floor';

/** The label `steps` further on: B9 → B10, and 008 → 009. Undefined for one that does not end in a number. */
export function labelAfter(label: string, steps = 1): string | undefined {
  const [, prefix, digits] = /^(.*?)(\d{1,9})$/s.exec(label) ?? [];
  if (digits === undefined) return undefined;
  return prefix + String(Number(digits) + steps).padStart(digits.length, '0');
}

/** Numbered tables, evenly spaced, with the first at `from` and the last at `to`. */
export function layRow(firstLabel: string, count: number, from: PlanPoint, to: PlanPoint): Placement[] {
  return Array.from({ length: count }, (_, index) => {
    const along = count === 1 ? 0 : index / (count - 1);
    const between = (start: number, end: number): number => Math.min(1, Math.max(0, start + (end - start) * along));
    return {
      label: labelAfter(firstLabel, index) ?? firstLabel,
      at: { x: between(from.x, to.x), y: between(from.y, to.y) },
    };
  });
}

/** Where the row after this one most likely starts: A1 → B1, and in a hall without letters 101–120 → 121. */
export function nextRowLabel(firstLabel: string, count: number): string {
  const [, letter, rest] = /^([A-Ya-y])(\W?\d+)$/.exec(firstLabel) ?? [];
  if (letter) return String.fromCharCode(letter.charCodeAt(0) + 1) + rest;
  return labelAfter(firstLabel, count) ?? '';
}
