import iconv from 'iconv-lite';
import { expect, test } from 'vitest';

import { decodeSheet } from '../decode';

const ROSTER =
  'email,business\na@example.com,Peña Coleccionables\nb@example.com,Søren Cards\nc@example.com,Crème Brûlée\nd@example.com,João\n';
const JAPANESE =
  'name,set,qty\nリザードン,ポケモンカード151,1\nピカチュウ,黒炎の支配者,2\nミュウツー,トリプレットビート,1\n';
const LATE_ACCENT = `name,set,qty\n${'Charizard,Base Set,1\n'.repeat(50_000)}Flabébé,Flashfire,1\n`;

test.each([
  ['win1252', false, ROSTER],
  ['win1252', false, 'name,price\nTeam Rocket’s Meowth,€4\n'],
  ['win1252', false, LATE_ACCENT],
  ['utf8', false, LATE_ACCENT],
  ['macroman', false, ROSTER],
  ['shiftjis', false, JAPANESE],
  ...['utf8', 'utf16le', 'utf16be'].flatMap((encoding) =>
    [ROSTER, JAPANESE].flatMap((text) => [true, false].map((addBOM) => [encoding, addBOM, text] as const)),
  ),
] as const)('every letter survives in %s (byte order mark: %s), case %#', (encoding, addBOM, text) => {
  expect(decodeSheet(iconv.encode(text, encoding, { addBOM })) === text).toBe(true);
});
