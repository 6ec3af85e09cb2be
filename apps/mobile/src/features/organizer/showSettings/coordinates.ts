import { positionSchema, type Position } from '@card-show/core';

const DECIMAL = String.raw`(-?\d+\.\d+)`;

/** In order of trust: a link's pin, its query, and only then the middle of its view. */
const IN_LINKS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `(?:geo:|[?&](?:q|ll|query|coordinate)=)${DECIMAL}(?:,|%2C)\\+?${DECIMAL}`,
  `@${DECIMAL},${DECIMAL}`,
  `#map=\\d+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const angle = (sides: string): string =>
  String.raw`([+-]?)(${NUMBER})\s*(?:[°º]\s*(?:(${NUMBER})\s*['′’]\s*(?:(${NUMBER})\s*["″”])?)?)?\s*([${sides}])?`;
const TYPED = new RegExp(String.raw`^\(?${angle('NS')}(?:\s*[,;]\s*|\s+)${angle('EW')}\)?$`, 'i');

function toDegrees([sign, whole, minutes = '0', seconds = '0', side = '']: (string | undefined)[]): number {
  const size = Number(whole) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === '-' || /[SW]/i.test(side) ? -size : size;
}

function readPair(text: string): number[] {
  const linked = IN_LINKS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (linked) return linked.slice(1).map(Number);
  // "41,8512" is one number with a decimal comma, and must not pass for a pair.
  const dotted = text.includes('.') ? text : text.replace(/(\d),(\d)/g, '$1.$2');
  const parts = TYPED.exec(dotted);
  return parts ? [toDegrees(parts.slice(1, 6)), toDegrees(parts.slice(6))] : [];
}

/** A position as maps copy it: decimal degrees, degrees with minutes and seconds, or a link that holds them. */
export function parseCoordinates(text: string): Position | null {
  const [lat, lng] = readPair(text.trim().replace(/[−–]/g, '-'));
  return positionSchema.safeParse({ lat, lng }).data ?? null;
}

/** To about 10 cm. */
export const writeCoordinates = ({ lat, lng }: Position): string =>
  [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(', ');
