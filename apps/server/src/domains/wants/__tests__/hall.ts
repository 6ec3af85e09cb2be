import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { nameKey } from '@card-show/core';
import { afterAll, afterEach, beforeAll } from 'vitest';

import { startTestServer, type TestServer } from '../../../testing';
import { jsonLines } from '../../catalog/__tests__/packFolder';

/** name|set|code|number|variants|language|English name */
const PACKS = {
  mtg: `Counterspell|Ice Age|ICE|64
    Counterspell|Modern Horizons 2|MH2|267
    Sol Ring|Commander 2020|C20|252
    Sol Ring|Commander 2021|C21|263
    Llanowar Elves|Dominaria|DOM|168
    Forest|Dominaria|DOM|266
    Swamp|Jumpstart|JMP|20
    Eliminate|Core Set 2021|M21|97
    Eliminate|Core Set 2021|M21|395
    Delver of Secrets|Innistrad|ISD|51
    Fire // Ice|Apocalypse|APC|128
    Ragavan, Nimble Pilferer|Modern Horizons 2|MH2|138`,
  pokemon: `Pikachu|151|sv03.5|025|Normal,Reverse Holo
    Pikachu|Base Set|base1|58
    Pikachu ex|Surging Sparks|sv08|057|Holo
    ピカチュウ|ポケモンカード151|SV2a|025||jp|Pikachu
    Crustle|Destined Rivals|sv10|012
    Crustle|Destined Rivals|sv10|186
    レドームシ|連撃マスター|S5R|037||jp
    天罩蟲|連撃大師|S5R|037||tw
    Garchomp|Mysterious Treasures|dp2|9
    Garchomp LV.X|Majestic Dawn|dp5|97
    Water Energy|Scarlet & Violet Energy|sve|003|Normal,Reverse Holo
    Basic Water Energy|Paldea Evolved|sv02|279`,
  'one-piece': `Nami|Romance Dawn|OP-01|OP01-016
    Nami|Awakening of the New Era|OP-05|OP01-016
    Koby|One Piece Card the Best|PRB-01|P-014
    Koby|Promotion card||P-014
    Sabo|Wings of the Captain|OP-06|OP06-013
    Sabo|Carrying on His Will|OP-13|OP13-120
    Shanks|Romance Dawn|OP-01|OP01-120`,
  lorcana: 'Elsa - Snow Queen|The First Chapter|1|41',
  yugioh: `Forest|Legend of Blue Eyes White Dragon|LOB|LOB-EN046
    Dark Magician|Legend of Blue Eyes White Dragon|LOB|LOB-EN005
    Pot of Greed|OTS Tournament Pack 19|OP19|OP19-EN005`,
  funko: `Pikachu|Pop! Games
    Superboy|Pop! Heroes`,
  comics: `Superboy|Superboy (1949)||82
    Superboy|Superboy (1949)||9
    Superboy|Superboy (1994)||9`,
  sports: `Ken Griffey Jr.|1989 Upper Deck Baseball - Low Series||1
    Ken Griffey Jr.|1990 Topps Baseball||336
    Ken Griffey|1990 Topps Baseball||581
    Frank Thomas|1990 Topps Baseball||414
    Jack Doe|1990 Topps Baseball - Glossy Inserts||415
    John Franco|1996 Upper Deck Baseball - Series 2||400
    Julio Franco|1996 Upper Deck Baseball - Update||492
    Joe Roe|1990 Topps Football||414`,
};

function packLine(line: string) {
  const [name, set, setCode, number, variants, language = 'en', nameEn] = line.trim().split('|');
  return {
    name,
    set,
    setCode: setCode || null,
    year: Number(/^\d{4}/.exec(set)) || null,
    number,
    variants: variants ? variants.split(',') : [],
    language,
    nameEn,
  };
}

/** One server for the file, with a small catalogue whose names recur across sets, games and languages. */
export function useHall() {
  const catalogDir = mkdtempSync(join(tmpdir(), 'card-show-wants-'));
  const hall = {
    server: undefined as unknown as TestServer,
    card: (name: string, set?: string) =>
      hall.server.ctx.catalog
        .printings(nameKey(name))
        .find((card) => card.name === name && card.set === (set ?? card.set))!,
  };
  beforeAll(async () => {
    for (const [category, lines] of Object.entries(PACKS))
      writeFileSync(join(catalogDir, `${category}.jsonl`), jsonLines(...lines.split('\n').map(packLine)));
    hall.server = await startTestServer({ catalogDir });
  });
  afterEach(() => hall.server.disconnectAll());
  afterAll(async () => {
    await hall.server.close();
    rmSync(catalogDir, { recursive: true });
  });
  return hall;
}
