import type { Fix, Position } from '../protocol/fields';

export interface Fence extends Position {
  radiusM: number;
}

const GLOBE_RADIUS_M = 6_371_008.8;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance in metres. */
export function metresBetween(a: Position, b: Position): number {
  const north = Math.sin(radians(b.lat - a.lat) / 2) ** 2;
  const east = Math.sin(radians(b.lng - a.lng) / 2) ** 2 * Math.cos(radians(a.lat)) * Math.cos(radians(b.lat));
  return 2 * GLOBE_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(north + east)));
}

/** A fix indoors can be this far out. A phone's "approximate location" is out by kilometres. */
const PRECISE_M = 100;

export const isPrecise = ({ accuracyM }: Fix): boolean => (accuracyM ?? 0) <= PRECISE_M;

/** A precise fix that could be inside gets the benefit of the doubt. A rough one must lie wholly inside. */
export function placeFix(fix: Fix, fence: Fence): 'inside' | 'outside' | 'unsure' {
  const beyondM = metresBetween(fix, fence) - fence.radiusM;
  const doubtM = fix.accuracyM ?? 0;
  if (beyondM > doubtM) return 'outside';
  return isPrecise(fix) || beyondM <= -doubtM ? 'inside' : 'unsure';
}

export const isInsideFence = (fix: Fix, fence: Fence): boolean => placeFix(fix, fence) === 'inside';

/** A draft made from a submission lies at 0, 0 until its organizer says where the venue is. */
export const hasVenuePosition = ({ lat, lng }: Position): boolean => lat !== 0 || lng !== 0;
