import type { Position } from '../protocol/fields';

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

export const isInsideFence = (position: Position, fence: Fence): boolean =>
  metresBetween(position, fence) <= fence.radiusM;

/** A draft made from a submission lies at 0, 0 until its organizer says where the venue is. */
export const hasVenuePosition = ({ lat, lng }: Position): boolean => lat !== 0 || lng !== 0;
