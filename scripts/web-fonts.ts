import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import subsetFont from 'subset-font';

import { appRequire } from './expo';

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const INTER = '@expo-google-fonts/inter';

/** Latin letters with their accents, punctuation and currency signs. */
const LATIN = /[\x20-\u017f\u2010-\u2027\u20a9-\u20b9]/g;
const FIRST_CHARACTERS = String.fromCharCode(...Array(0x2100).keys());

function iconsNamedIn(source: string): string {
  const codes = Object.entries(appRequire(`${ICONS}/glyphmaps/Ionicons.json`) as Record<string, number>);
  const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  const named = codes.filter(([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')));
  return String.fromCodePoint(...named.map(([, code]) => code));
}

/** Cuts the fonts down to what the app's source can draw, and declares them in the exported page. */
export async function addFonts(webDir: string, source: string): Promise<void> {
  const letters = [...new Set([...(FIRST_CHARACTERS.match(LATIN) ?? []), ...source])].join('');
  const fonts = [
    { family: 'Inter_400Regular', file: `${INTER}/400Regular/Inter_400Regular.ttf`, text: letters, display: 'swap' },
    { family: 'Inter_500Medium', file: `${INTER}/500Medium/Inter_500Medium.ttf`, text: letters, display: 'swap' },
    { family: 'ionicons', file: `${ICONS}/Fonts/Ionicons.ttf`, text: iconsNamedIn(source), display: 'block' },
  ];
  let rules = '';
  for (const { family, file, text, display } of fonts) {
    const font = await subsetFont(readFileSync(appRequire.resolve(file)), text, { targetFormat: 'woff2' });
    const path = `assets/${family}.${createHash('sha256').update(font).digest('hex').slice(0, 16)}.woff2`;
    writeFileSync(join(webDir, path), font);
    rules += `@font-face{font-family:${family};src:url(/app/${path});font-display:${display}}`;
  }
  const page = join(webDir, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `<style>${rules}</style></head>`));
}
