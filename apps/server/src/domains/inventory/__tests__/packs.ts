import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Printings as "name|set|set code|number/set size|variants|rarity|language|English name|year". */
const PACKS: Record<string, string[]> = {
  pokemon: [
    'Charizard|Base Set|base1|4/102|Unlimited Holo,1st Edition Shadowless Holo,Shadowless Holo|Rare',
    'Charizard|Base Set 2|base4|4/130|Holo',
    'Lugia|Aquapolis|ecard2|149/147|Holo',
    'Charizard ex|151|sv03.5|199/165|Holo',
    'Charizard ex|151|sv03.5|183/165|Holo',
    'Charizard ex|151|sv03.5|006/165|Holo',
    'リザードンex|ポケモンカード151|SV2a|006/165|||jp|Charizard ex',
    'エリカの招待|ポケモンカード151|SV2a|206/165|||jp',
    'Umbreon VMAX|Evolving Skies|swsh7|215/203|Holo (Rainbow Foil)|Secret Rare',
    'Umbreon VMAX|Evolving Skies|swsh7|214/203|Holo|Secret Rare',
    'Umbreon VMAX|Evolving Skies|swsh7|95/203|Holo',
    'Lugia|Neo Genesis|neo1|9/111|Holo,1st Edition Holo',
    'Snorlax|Jungle|base2|11/64|Holo,1st Edition Holo',
    'Snorlax|Jungle|base2|27/64|Normal,1st Edition',
    'Charizard|Celebrations Classic Collection|cel25cc|CC002/25|Holo',
    'Origin Forme Dialga VSTAR|Astral Radiance|swsh10|198/189',
    'Litten|MEP Black Star Promos|mep|044',
    'Mewtwo|Wizards Black Star Promos|basep|3',
    'Miraidon ex|Scarlet & Violet|sv01|244/198',
    'ニャオハ|バトルアカデミー|SVI|001|||jp',
    'Pikachu with Grey Felt Hat|SVP Black Star Promos|svp|085',
    'Psyduck|151|sv03.5|175/165',
    'コダック|ポケモンカード151|SV2a|175/165|||jp|Psyduck',
    '可達鴨|寶可夢卡牌151|SV2a|175/165|||tw|Psyduck',
    'ピカチュウ|VSTARユニバース|S12a|205/172|||jp|Pikachu',
    'Umbreon ex|Prismatic Evolutions|sv08.5|060/131|Holo,Holo (Set Logo Stamp)',
    'Eevee|Prismatic Evolutions|sv08.5|074/131|Normal,Reverse Holo,Reverse Holo (Poké Ball Foil),Reverse Holo (Master Ball Foil)',
    'Pokémon Breeder|Base Set|base1|76/102',
    'Nidoran♀|Jungle|base2|57/64',
    'Nidoran♂|Base Set|base1|55/102',
    'Drowzee|Aquapolis|ecard2|74a/147',
    'Drowzee|Aquapolis|ecard2|74/147',
    '喷火龙GX|对战派对组合 奖励包|CSMPiC|002|||cn',
    '冰伊布GX|对战派对组合 奖励包|CSMPiC|008|||cn',
    'Feebas|Surging Sparks|sv08|041/191|Normal,Reverse Holo',
    'Solgaleo GX|Sun & Moon|sm1|89/149',
    'Metagross δ|Delta Species|ex11|11/113',
    'Entei ☆|Unseen Forces|ex10|113/115',
    'Uxie|Legends Awakened|dp6|146/146',
    'Unown [Z]|Neo Destiny|neo4|60/105',
    'Mew|Crown Zenith Galarian Gallery|swsh12.5gg|GG10/70',
    'Charizard V|SWSH Black Star Promos|swshp|SWSH050',
  ],
  mtg: [
    "Vraska's Contempt|Ixalan|XLN|129",
    'Aether Rift|Invasion|INV|227',
    'Brazen Borrower|Throne of Eldraine|ELD|39',
    'Baneslayer Angel|Magic 2010|M10|4',
    'Sol Ring|Commander 2021|C21|263',
    'Sol Ring|Bloomburrow Commander|BLC|129',
    'Fire // Ice|Apocalypse|APC|128',
    'Black Lotus|Limited Edition Alpha|LEA|232',
    'Tahngarth, Talruum Hero|Planeshift|PLS|74',
    'Tahngarth, Talruum Hero|Planeshift|PLS|74★',
    'Opt|Ixalan|XLN|65',
    'Opt|Ixalan Promos|PXLN|65s',
    'Opt|Ixalan Promos|PXLN|65p',
    'Balance|Fourth Edition|4ED|6|||||1995',
    'Terror|Tenth Edition|10E|182',
  ],
  yugioh: [
    "Evil★Twins Ki-sikil & Lil-la|Genesis Impact|GEIM|GEIM-EN017|1st Edition|Collector's Rare",
    'Evil★Twins Ki-sikil & Lil-la|Genesis Impact|GEIM|GEIM-EN017|1st Edition|Ultra Rare',
    'Raigeki|Battle Pack: Epic Dawn|BP01|BP01-EN032|1st Edition,Unlimited|Rare',
    'Raigeki|Battle Pack: Epic Dawn|BP01|BP01-EN032|1st Edition,Unlimited|Starfoil Rare',
    'Maxx "C"|25th Anniversary Rarity Collection II|RA02|RA02-EN008||Ultimate Rare',
    'Maxx "C"|25th Anniversary Rarity Collection II|RA02|RA02-EN008||Secret Rare',
    "Ancient Fairy Dragon|Legendary Collection 5D's Mega Pack|LC5D|LC5D-EN238||Common",
    "Black Rose Dragon|Legendary Collection 5D's|LC05|LC05-EN004||Ultra Rare",
    'Dragonpit Magician|Master of Pendulum Structure Deck|SDMP|SDMP-EN002||Common',
    "Crawling Dragon #2|Legendary Collection 4: Joey's World Mega Pack|LCJW|LCJW-EN141||Common",
    'Proxy Dragon|Duel Devastator|DUDE|DUDE-EN099||Common',
    'Raigeki|Legend of Blue Eyes White Dragon|LOB|LOB-053',
    'Raigeki|Legend of Blue Eyes White Dragon|LOB|LOB-EN053',
    "Gradius' Option|Legacy of Darkness|LOD|LOD-060||Short Print",
    "Dark Magician|Yugi's Legendary Decks|YGLD|YGLD-ENB02||Ultra Rare",
  ],
  lorcana: [
    'Cinderella - Stouthearted|Rise of the Floodborn|2|177/204|Normal,Foil',
    'Cinderella - Ballroom Sensation|Rise of the Floodborn|2|3/204|Normal,Foil',
    'シンデレラ - 勇敢|Rise of the Floodborn|2|177/204|||jp|Cinderella - Stouthearted',
  ],
  riftbound: ['Jinx, Loose Cannon|Origins|OGN|251/298'],
  'one-piece': [
    'Monkey.D.Luffy|Awakening of the New Era|OP-05|OP05-119|Normal,Alternate Art,Alternate Art 2,Manga Art|Secret Rare',
    'Monkey.D.Luffy|One Piece Card the Best|PRB-01|OP05-119|Alternate Art 4,Reprint|Secret Rare',
    'Nami|Promotion card||OP01-016|Alternate Art,Alternate Art 2',
    'モンキー・D・ルフィ|新時代の主役|OP-05|OP05-119|Normal|Secret Rare|jp|Monkey.D.Luffy',
  ],
  'dragon-ball': ['Son Goku|Fusion World: Awakened Pulse|FB01|FB01-139|Normal,Alternate Art|Secret Rare'],
  sports: [
    'Ken Griffey, Jr.|1989 Upper Deck Baseball - Low Series||1|Base',
    'Aaron Judge|2024 Topps Chrome Baseball - Strokes||S-9|Base',
    'Barry Bonds|1986 Topps Traded Baseball||11T|Base,Collectors Edition (Tiffany)',
    'Bo Jackson|1988 Topps Baseball||750|Base',
    'Michael Jordan|1986-87 Fleer Basketball||57|Base',
    'Aaron Judge (New York Yankees)|2024 Topps Chrome Baseball||99|Base,Refractor,Gold Refractor /50,Holo Gold Refractor /10',
  ],
  comics: [
    'The Amazing Spider-Man|The Amazing Spider-Man (1963)||300',
    'The Amazing Spider-Man|The Amazing Spider-Man (1963)||1',
    'The Amazing Spider-Man|The Amazing Spider-Man (2022)||1',
    'Flash|Flash (1987)||1',
    'The Flash|The Flash (2016)||1',
  ],
  funko: [
    'Darth Vader|Pop! Star Wars|||Standard,Chase',
    'Darth Vader (Unmasked)|Pop! Star Wars|||Standard',
    'Lugia|Pop! Games|||Standard',
  ],
  'video-games': [
    "The Legend of Zelda - Ocarina of Time|Nintendo 64|||Standard,Collector's Edition",
    'Halo 3|Xbox 360|||Standard,Limited Edition',
    'Tetris|NES',
    'Tetris|NES|||||jp',
    'Tetris|Game Boy',
  ],
};

/** Writes the fixture catalogue to a new folder. */
export function writePacks(): string {
  const folder = mkdtempSync(join(tmpdir(), 'card-show-packs-'));
  for (const [category, printings] of Object.entries(PACKS)) {
    const lines = printings.map((printing) => {
      const [name, set, setCode, printed, variants, rarity, language, nameEn, year] = printing
        .split('|')
        .map((part) => part || undefined);
      const [number, size] = printed?.split('/') ?? [];
      const setSize = size ? Number(size) : null;
      return JSON.stringify({
        name,
        set,
        setCode,
        number,
        setSize,
        variants: variants?.split(','),
        rarity,
        language,
        nameEn,
        year: year ? Number(year) : null,
      });
    });
    writeFileSync(join(folder, `${category}.jsonl`), lines.join('\n'));
  }
  return folder;
}
