// Redraws the app's icons: `npx tsx scripts/draw-icons.ts`.
import { join } from 'node:path';

import sharp from 'sharp';

import { APP_DIR } from './expo';

const [NAVY, BLUE, WHITE] = ['#172033', '#3F6FF3', '#FFFFFF'];

/** A ping: a dot with waves to each side. */
const ping = (color: string): string => `
  <g fill="none" stroke="${color}" stroke-width="24" stroke-linecap="round">
    <circle r="30" fill="${color}" stroke="none"/>
    <path d="M-60-46a76 76 0 0 0 0 92M60-46a76 76 0 0 1 0 92M-102-86a134 134 0 0 0 0 172M102-86a134 134 0 0 1 0 172"/>
  </g>`;

const card = (fill: string, more = ''): string =>
  `<rect x="-185" y="-255" width="370" height="510" rx="44" fill="${fill}" ${more}/>`;

const FAN = `<g transform="translate(-58 6) rotate(-14)">${card(BLUE)}</g>
  <g transform="translate(52 0) rotate(7)">${card(WHITE)}${ping(BLUE)}</g>`;

const FLAT = `<mask id="cut">${card(WHITE)}${ping('#000')}</mask>${card(WHITE, 'mask="url(#cut)"')}`;

const pictures = [
  { name: 'icon', shape: FAN, scale: 1.2, size: 1024, ground: NAVY },
  // Android crops these to the middle two thirds.
  { name: 'mark', shape: FAN, scale: 0.8, size: 1024 },
  { name: 'mark-flat', shape: FLAT, scale: 0.85, size: 1024 },
  { name: 'notification', shape: FLAT, scale: 1.8, size: 96 },
  { folder: 'public', name: 'icon-192', shape: FAN, scale: 1.2, size: 192, ground: NAVY },
  // A launcher may crop this to a circle of four fifths.
  { folder: 'public', name: 'icon-512', shape: FAN, scale: 1, size: 512, ground: NAVY },
];

for (const { folder = 'assets', name, shape, scale, size, ground } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-512 -512 1024 1024">
    <g transform="scale(${scale})">${shape}</g></svg>`;
  const picture = sharp(Buffer.from(svg));
  await (ground ? picture.flatten({ background: ground }) : picture).toFile(join(APP_DIR, `${folder}/${name}.png`));
}
