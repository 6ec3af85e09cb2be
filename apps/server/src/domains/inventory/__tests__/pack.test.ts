import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, it } from 'vitest';

import { openCatalog } from '../../catalog/catalog';
import { identifyRows, prepareImport } from '../importing/prepare';
import { openStockTable } from '../reading/stockTable';
import { recogniser } from '../recognition/recogniser';
import { packExport } from '../pack';
import { tcgplayerFile, tcgplayerRow } from './files';
import { writePacks } from './packs';

const [folder, scratch] = [writePacks(), mkdtempSync(join(tmpdir(), 'card-show-export-'))];
afterAll(() => [folder, scratch].forEach((path) => rmSync(path, { recursive: true })));

const CARDS = [
  'Pokemon|SV08: Surging Sparks|Feebas|041/191|Common',
  'Pokemon|SV08: Surging Sparks|Pikachu ex - 238/191|238/191|Special Illustration Rare|Near Mint Holofoil',
  'Pokemon|SV99: Tomorrow|Eevee|001/100|Common|Near Mint',
  'Pokemon|SV99: Tomorrow|Eevee|001/100|Common|Damaged',
  'Pokemon|SV99: Tomorrow|Eevee (Poke Ball Pattern)|001/100|Common|Near Mint Holofoil',
  'Magic|Fallen Empires|Thallid (Spencer)||C',
];
const NOT_CARDS = ['Pokemon|SV99: Tomorrow|Booster Box|||Unopened', 'Flesh & Blood TCG|Monarch|Prism|MON001'];

function exported(name: string, text: string) {
  writeFileSync(join(scratch, name), text);
  return join(scratch, name);
}

it("adds an export's cards, in stock or not, that the folder lacks, and does the same a second time", async () => {
  const file = exported(
    'My Pricing.csv',
    tcgplayerFile(...[...CARDS, ...NOT_CARDS].map((row) => tcgplayerRow(row, { qty: '0' }))),
  );
  const report = await packExport(file, folder);
  expect(report).toMatchObject({ known: 1, skipped: 2, written: [{ printings: 2 }, { printings: 1 }] });
  expect(await packExport(file, folder)).toEqual(report);

  const lines = readFileSync(join(folder, 'pokemon.my-pricing.jsonl'), 'utf8').trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { name: 'Pikachu ex', set: 'Surging Sparks', setCode: 'sv08', number: '238', setSize: 191, variants: ['Holofoil'] },
    { name: 'Eevee', set: 'SV99: Tomorrow', variants: ['Normal', 'Holofoil (Poke Ball Pattern)'] },
  ]);

  const catalog = await openCatalog({ packDir: folder, cacheDir: scratch });
  const inStock = Buffer.from(tcgplayerFile(...CARDS.map((row) => tcgplayerRow(row))));
  const { recognised } = prepareImport(openStockTable(inStock), (rows) =>
    identifyRows(rows, recogniser(catalog.data)),
  ).summary;
  expect(recognised).toBe(CARDS.length);
});

it('says why a file gives no pack', async () => {
  await expect(packExport(exported('empty.csv', ''), folder)).rejects.toThrow('empty.csv: This file is empty');
  await expect(packExport(exported('names.csv', 'name\nMew'), folder)).rejects.toThrow(
    'no row that names a supported game',
  );
  await expect(packExport(join(scratch, 'absent.csv'), folder)).rejects.toThrow('absent.csv');
});
