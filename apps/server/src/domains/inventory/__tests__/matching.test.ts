import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';

import { catalogRoutes, inventoryRoutes, nameKey, type Card, type Category, type Want } from '@card-show/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { freshStorage, startTestServer, type Person, type TestServer, type TestShow } from '../../../testing';
import { giveStock } from '../../../testing/stock';
import { findLowestPrices } from '../lowestPrices';
import { matchShow, matchVendor } from '../matching';
import { findListsAtTable } from '../queries/prices';
import { unlistedParts } from '../schema';
import { collectr, tcgplayer, template } from './files';
import { writePacks } from './packs';

const catalogDir = writePacks();
let server: TestServer;
let show: TestShow;
let vendor: Person;
beforeAll(async () => {
  server = await startTestServer({ catalogDir });
  show = await server.show();
  vendor = await server.vendor(show);
});
afterAll(async () => {
  await server.close();
  rmSync(catalogDir, { recursive: true });
});

type Wish = { variant?: string; grade?: string };
type Ping = (on: TestServer) => Want;

function wanting(card: Card, { variant, grade }: Wish): Want {
  const [company, value] = grade?.split(' ') ?? [];
  return { card, variant: variant ?? null, grade: grade ? { company, value: Number(value) } : null };
}

/** The one catalogue printing of this name that has all of the "set|number|rarity|language" given. */
const listed =
  (name: string, details = '', wish: Wish = {}): Ping =>
  (on) => {
    const parts = details.split('|').filter(Boolean);
    const found = on.ctx.catalog
      .printings(nameKey(name))
      .filter(
        (card) =>
          card.name === name &&
          parts.every((part) => [card.set, card.number, card.rarity, card.language].includes(part)),
      );
    expect(found).toHaveLength(1);
    return wanting(found[0], wish);
  };

const described =
  (category: Category, text: string, wish: Wish = {}): Ping =>
  () => {
    const [name, set, number] = text.split('|');
    const unknown = { nameEn: null, setCode: null, setSize: null, rarity: null, language: null, year: null };
    return wanting({ id: randomUUID(), category, name, set: set || null, number: number || null, ...unknown }, wish);
  };

const anyPrinting =
  (ping: Ping): Ping =>
  (on) => ({ ...ping(on), anyPrinting: true });

async function stock(who: Person, file: string) {
  const preview = await who.call(inventoryRoutes.upload, { file });
  expect(preview.errors).toEqual([]);
  await who.call(inventoryRoutes.confirm, { params: preview });
  return preview;
}

/** Each case is a file, the pings that it certainly answers, those that it must not, and those that it only may. */
function badges(title: string, cases: [string, string, Ping[], Ping[], Ping[]?][]) {
  describe(title, () => {
    it.each(cases)('%s', async (_, file, yes, no, perhaps = []) => {
      await stock(vendor, file);
      const wants = [...yes, ...no, ...perhaps].map((ping) => ping(server));
      const own = await matchVendor(server.ctx, vendor.id, wants);
      const verdicts = own.map((match) => (match ? (match.rows[0].uncertain ? 'perhaps' : 'yes') : 'no'));
      expect(verdicts).toEqual([...yes.map(() => 'yes'), ...no.map(() => 'no'), ...perhaps.map(() => 'perhaps')]);
      const prices = await findLowestPrices(server.ctx, await findListsAtTable(server.ctx.db, show.id), wants);
      expect(
        prices.slice(0, yes.length).map((lowest) => lowest.has(vendor.id)),
        'a want list finds them too',
      ).not.toContain(false);
      expect((await matchShow(server.ctx, show.id, wants)).map((found) => found.get(vendor.id) ?? null)).toEqual(own);
      const among = (ids: string[]) => matchShow(server.ctx, show.id, wants, ids);
      expect((await among([randomUUID(), vendor.id])).map((found) => found.get(vendor.id) ?? null)).toEqual(own);
      expect((await among([randomUUID()])).map(({ size }) => size)).toEqual(wants.map(() => 0));
    });
  });
}

const row = (card: string, more = ',,') => template(`${card},${more},1,`);
const charizard = (wish?: Wish) => listed('Charizard', 'Base Set', wish);
const baseSet2 = listed('Charizard', 'Base Set 2');
const feebas = (variant?: string) => listed('Feebas', '', { variant });
const eevee = (variant: string) => listed('Eevee', '', { variant });
const solRing = (variant?: string) => listed('Sol Ring', '263', { variant });
const twins = (rarity: string) => listed('Evil★Twins Ki-sikil & Lil-la', rarity);
const luffy = (variant?: string) => listed('Monkey.D.Luffy', 'Awakening of the New Era', { variant });
const luffyReprint = listed('Monkey.D.Luffy', 'One Piece Card the Best');
const judge = (variant: string) => listed('Aaron Judge (New York Yankees)', '', { variant });
const spiderMan = (details: string, wish?: Wish) => listed('The Amazing Spider-Man', details, wish);
const cinderella = (variant?: string) => listed('Cinderella - Stouthearted', '', { variant });

// prettier-ignore
badges('grades', [
  ['company and grade must both agree', row('Charizard,Base Set,4/102', ',PSA,10'), [charizard({ grade: 'PSA 10' })], [charizard({ grade: 'PSA 9' }), charizard({ grade: 'BGS 10' }), charizard()]],
  ['a raw card answers only a ping with no grade', row('Charizard,Base Set,004/102'), [charizard()], [charizard({ grade: 'PSA 10' }), baseSet2]],
  ["Collectr's wording", collectr('P,Pokemon,Aquapolis,Lugia,149,Secret Rare,Holofoil,PSA 10.0 GEM - MT,Near Mint,5,1,9,0,false,,'), [listed('Lugia', '149', { grade: 'PSA 10' })], [listed('Lugia', '149')]],
  ['in a TCGplayer title', tcgplayer('Pokemon|Base Set|Charizard|004/102|Holo Rare|Near Mint Holofoil|Beckett 9.5 Gem Mint'), [charizard({ grade: 'BGS 9.5' }), charizard({ grade: 'BECKETT 9.5' })], [charizard()]],
  ['in the name', row('Charizard PSA 9,Base Set,4'), [charizard({ grade: 'PSA 9' })], [charizard()]],
]);

// prettier-ignore
badges('names', [
  ['a number after the name', tcgplayer('Pokemon|SV: Scarlet & Violet 151|Charizard ex - 199/165|199/165'), [listed('Charizard ex', '199')], [listed('Charizard ex', '183')]],
  ['a number only in the name', row('Charizard ex #199,151,'), [listed('Charizard ex', '199')], [listed('Charizard ex', '183')]],
  ['a tag', tcgplayer('Pokemon|SWSH07: Evolving Skies|Umbreon VMAX (Alternate Art Secret)|215/203|Secret Rare|Near Mint Holofoil'), [listed('Umbreon VMAX', '215'), listed('Umbreon VMAX', '215', { variant: 'Holo (Rainbow Foil)' })], []],
  ['an accent', row('Pokemon Breeder,Base Set,076/102'), [listed('Pokémon Breeder')], []],
  ['a letter for ♀', row('Nidoran F,Jungle,57/64'), [listed('Nidoran♀')], []],
  ['♂ is not ♀', row('Nidoran♂,,'), [listed('Nidoran♂')], [listed('Nidoran♀')]],
  ['a curly apostrophe', row('Vraska’s Contempt,Ixalan,129'), [listed("Vraska's Contempt")], []],
  ['a ligature, and no number', row('Æther Rift,Invasion,'), [listed('Aether Rift')], []],
  ['both faces', row('Brazen Borrower // Petty Theft,Throne of Eldraine,39'), [listed('Brazen Borrower')], []],
  ['a split card with one slash', row('Fire / Ice,APC,128'), [listed('Fire // Ice')], []],
  ['a dash that is part of the name', tcgplayer('Lorcana TCG|Rise of the Floodborn|Cinderella - Stouthearted|177/204'), [cinderella(), described('lorcana', 'Cinderella - Stouthearted')], [listed('Cinderella - Ballroom Sensation'), described('lorcana', 'Cinderella')]],
  ['a dash for a comma', tcgplayer('Riftbound: League of Legends Trading Card Game|Origins|Jinx - Loose Cannon|251/298'), [listed('Jinx, Loose Cannon')], []],
  ['Chinese, by set code', row('喷火龙GX,CSMPiC,002'), [listed('喷火龙GX')], []],
  ['Chinese letters are not punctuation', row('叶伊布GX,,'), [], [listed('冰伊布GX'), described('pokemon', '冰伊布GX')]],
  ["sellers' words for symbols", tcgplayer('Pokemon|EX Delta Species|Metagross (Delta Species)|11', 'Pokemon|Unseen Forces|Entei Gold Star|113', 'Pokemon|Legends Awakened|Uxie Lv.X|146', 'Pokemon|Neo Destiny|Unown (Z)|60', "YuGiOh|Legacy of Darkness|Gradius's Option|LOD-060|Common"), [listed('Metagross δ'), listed('Entei ☆'), listed('Uxie'), listed('Unown [Z]'), listed("Gradius' Option")], []],
]);

// prettier-ignore
badges('sets and numbers', [
  ['a code after the name', tcgplayer('Magic|Magic 2010 (M10)|Baneslayer Angel|4'), [listed('Baneslayer Angel')], []],
  ["marketplaces' set names", tcgplayer('Magic|Commander: Bloomburrow|Sol Ring|129', 'Magic|10th Edition|Terror|182', 'Pokemon|SM Base Set|Solgaleo GX|89/149', 'Pokemon|SWSH: Sword & Shield Promo Cards|Charizard V - SWSH050|SWSH050'), [listed('Sol Ring', '129'), listed('Terror'), listed('Solgaleo GX'), listed('Charizard V')], [solRing(), charizard()]],
  ['a subset under its main set, and a printed code', template('Mew,Crown Zenith,GG10/GG70,,,,1,', 'Feebas,SSP,41,,,,1,'), [listed('Mew'), feebas()], []],
  ['a reprint that keeps the number', tcgplayer('Magic|The List Reprints|Baneslayer Angel|4', 'Pokemon|Jumbo Cards|Charizard|004/102'), [], [listed('Baneslayer Angel'), charizard()]],
  ['a code in the number', tcgplayer('Magic|The List Reprints|Cloud Elemental|MM2-42'), [described('mtg', 'Cloud Elemental||MM2-42')], [described('mtg', 'Cloud Elemental||242'), described('mtg', 'Cloud Elemental||42')]],
  ['a letter in the number', row('Drowzee,Aquapolis,74a'), [listed('Drowzee', '74a')], [listed('Drowzee', '74')]],
  ['no set, where the set size settles it', row('Charizard,,4/102'), [charizard()], [baseSet2]],
  ['no set, where it could be either', row('Charizard,,4'), [described('pokemon', 'Charizard')], [charizard(), baseSet2]],
  ['another game', tcgplayer('Flesh & Blood TCG|Ixalan|Terror|182'), [], [described('mtg', 'Terror')]],
  ['a figure is not a card', row('Charizard,Pop! Games,'), [], [charizard()]],
  ['a card is not a figure', row('Lugia,Aquapolis,149'), [], [listed('Lugia', 'Pop! Games'), described('funko', 'Lugia')]],
]);

// prettier-ignore
badges('finishes and editions', [
  ['a reverse holo', tcgplayer('Pokemon|SV08: Surging Sparks|Feebas|041/191|Common|Near Mint Reverse Holofoil'), [feebas('Reverse Holo'), feebas()], [feebas('Normal'), feebas('Holo')]],
  ['TCGplayer names every foil', tcgplayer('Pokemon|SV08: Surging Sparks|Feebas|041/191', 'Magic|Commander 2021|Sol Ring|263'), [feebas('Normal'), solRing('Non-foil')], [feebas('Reverse Holo'), solRing('Foil')]],
  ['a row that names no variant', row('Feebas,Surging Sparks,41'), [feebas()], [], [feebas('Normal'), feebas('Reverse Holo')]],
  ['an edition left out is no obstacle', row('Charizard,Base Set,4', 'Holofoil,,'), [charizard({ variant: 'Unlimited Holo' })], [charizard({ variant: 'Reverse Holo' })], [charizard({ variant: 'Shadowless Holo' })]],
  ['an edition in the set', tcgplayer('Pokemon|Base Set (Shadowless)|Charizard|004/102|Holo Rare|Damaged Unlimited Holofoil'), [charizard({ variant: 'Shadowless Holo' })], [charizard({ variant: 'Unlimited Holo' }), charizard({ variant: '1st Edition Shadowless Holo' })]],
  ['TCGplayer names every first edition', tcgplayer('Pokemon|Base Set|Charizard|004/102|Holo Rare|Near Mint Holofoil'), [charizard({ variant: 'Unlimited Holo' })], [charizard({ variant: '1st Edition Shadowless Holo' })]],
  ['a foil pattern', tcgplayer('Pokemon|SV: Prismatic Evolutions|Eevee (Master Ball Pattern)|074/131|Common|Near Mint Holofoil'), [eevee('Reverse Holo (Master Ball Foil)')], [eevee('Reverse Holo'), eevee('Reverse Holo (Poké Ball Foil)'), eevee('Normal')]],
  ['no stamp', row('Umbreon ex,Prismatic Evolutions,60', 'Holo,,'), [listed('Umbreon ex', '', { variant: 'Holo' })], [listed('Umbreon ex', '', { variant: 'Holo (Set Logo Stamp)' })]],
  ['cold foil is foil', tcgplayer('Lorcana TCG|Rise of the Floodborn|Cinderella - Stouthearted|177/204|Super Rare|Near Mint Cold Foil'), [cinderella('Foil')], [cinderella('Normal')]],
]);

// prettier-ignore
badges('rarities', [
  ['between printings of one number', tcgplayer("YuGiOh|Genesis Impact|Evil Twins Ki-sikil & Lil-la (CR)|GEIM-EN017|Collector's Rare|Near Mint 1st Edition"), [twins("Collector's Rare")], [twins('Ultra Rare')]],
  ['written as a variant, with no set', row('Raigeki,,BP01-EN032', 'Starfoil Rare,,'), [listed('Raigeki', 'Starfoil Rare')], [listed('Raigeki', 'Rare'), described('yugioh', 'Raigeki||BP01-EN032', { variant: 'Rare' })]],
  ["in TCGplayer's words, under a set name that the catalogue lacks", tcgplayer('YuGiOh|Rarity Collection 2|Maxx "C" (PUR)|RA02-EN008|Prismatic Ultimate Rare'), [listed('Maxx "C"', 'Ultimate Rare')], [listed('Maxx "C"', 'Secret Rare')]],
  ['a lone printing takes any wording', tcgplayer('Pokemon|Base Set|Charizard|004/102|Holo Rare|Near Mint Holofoil'), [charizard()], []],
]);

// prettier-ignore
badges('languages', [
  ['in the condition', tcgplayer('Magic|Commander 2021|Sol Ring|263|U|Near Mint - Japanese'), [described('mtg', 'Sol Ring')], [solRing()]],
  ['in the title', tcgplayer('Magic|Commander 2021|Sol Ring|263|U|Near Mint|GERMAN Sol Ring'), [], [solRing()]],
  ['Japanese Pokémon under English names', tcgplayer('Pokemon Japan|SV2a: Pokemon Card 151|Charizard ex - 006/165|006/165', "Pokemon Japan|SV2a: Pokemon Card 151|Erika's Invitation - 206/165|206/165"), [listed('リザードンex'), listed('エリカの招待')], [listed('Charizard ex', '006')]],
  ['a Japanese set code, with no language stated', row('Charizard ex,SV2a,6'), [listed('リザードンex')], [listed('Charizard ex', '006')]],
  ['an English name is the English card', row('Cinderella - Stouthearted,Rise of the Floodborn,177'), [cinderella()], [listed('シンデレラ - 勇敢')]],
  ['a tag, and a set named in English', row('Monkey D. Luffy (JP),Awakening of the New Era,OP05-119'), [listed('モンキー・D・ルフィ')], [luffy()]],
]);

// prettier-ignore
badges('other games and collectibles', [
  ['One Piece regular art', tcgplayer('One Piece Card Game|Awakening of the New Era|Monkey.D.Luffy (119)|OP05-119|SEC|Near Mint Foil'), [luffy('Normal')], [luffy('Alternate Art'), luffyReprint]],
  ['One Piece parallel', tcgplayer('One Piece Card Game|Awakening of the New Era|Monkey.D.Luffy (119) (Parallel)|OP05-119|SEC|Near Mint Foil'), [luffy('Alternate Art'), luffy()], [luffy('Normal'), luffy('Alternate Art 2')]],
  ['One Piece by number alone', row('Monkey.D.Luffy,,OP05-119'), [luffy()], [luffyReprint, listed('モンキー・D・ルフィ')]],
  ['One Piece promo of the same number', tcgplayer('One Piece Card Game|Awakening of the New Era: 1st Anniversary Tournament Cards|Monkey.D.Luffy|OP05-119'), [], [luffy()]],
  ['One Piece promo arts', row('Nami,Promotion card,OP01-016', 'Alt Art,,'), [listed('Nami', '', { variant: 'Alternate Art' })], [listed('Nami', '', { variant: 'Alternate Art 2' })]],
  ['a game with one title in two regions', row('Tetris,NES,'), [listed('Tetris', 'NES|en')], [listed('Tetris', 'jp')]],
  ['Dragon Ball', tcgplayer('Dragon Ball Super: Fusion World|Awakened Pulse|Son Goku - FB01-139 (Alternate Art)|FB01-139|Secret Rare|Near Mint Holofoil'), [listed('Son Goku', '', { variant: 'Alternate Art' })], [listed('Son Goku', '', { variant: 'Normal' })]],
  ['sports, with the year apart', 'Year,Brand,Player,Card #\n1989,Upper Deck,Ken Griffey Jr,1\n1986,Fleer,Michael Jordan,57', [listed('Ken Griffey, Jr.'), listed('Michael Jordan')], []],
  ['a sports parallel', row('Aaron Judge,2024 Topps Chrome,99', 'Gold Refractor 12/50,,'), [judge('Gold Refractor /50')], [judge('Base'), judge('Refractor'), judge('Holo Gold Refractor /10')]],
  ['a comic, where only one volume has the issue', row('Amazing Spider-Man,,300', ',CGC,9.8'), [spiderMan('300', { grade: 'CGC 9.8' })], []],
  ['a comic, where two volumes have it', row('Amazing Spider-Man,Amazing Spider-Man,1'), [], [spiderMan('The Amazing Spider-Man (1963)|1'), spiderMan('The Amazing Spider-Man (2022)')]],
  ['a comic with its year', 'Series,Issue\nAmazing Spider-Man (2022),1', [spiderMan('The Amazing Spider-Man (2022)')], [spiderMan('The Amazing Spider-Man (1963)|1')]],
  ['any printing of an issue, in another volume', 'Series,Issue\nAmazing Spider-Man (2022),1', [anyPrinting(spiderMan('The Amazing Spider-Man (1963)|1'))], [anyPrinting(spiderMan('300'))]],
  ['any printing of an issue, in either volume', row('Amazing Spider-Man,Amazing Spider-Man,1'), [anyPrinting(spiderMan('The Amazing Spider-Man (2022)'))], [anyPrinting(spiderMan('300'))]],
  ['any printing of an issue, in a volume with no "The"', 'Series,Issue\nFlash (1987),1', [anyPrinting(listed('The Flash'))], [listed('The Flash')]],
  ['any printing of an issue, in a volume that the catalogue lacks', 'Series,Issue\nThe Flash (2023),1', [anyPrinting(listed('The Flash'))], [listed('The Flash')]],
  ["a figure's look", row('Darth Vader (Unmasked),Star Wars,43'), [listed('Darth Vader (Unmasked)')], [listed('Darth Vader')]],
  ['a chase figure', row('Darth Vader,Funko Pop Star Wars,01', 'Chase,,'), [listed('Darth Vader', '', { variant: 'Chase' })], [listed('Darth Vader', '', { variant: 'Standard' }), listed('Darth Vader (Unmasked)')]],
  ['games by platform', template('Legend of Zelda: Ocarina of Time,N64,,CIB,,,1,', 'Tetris,Gameboy,,,,,1,', 'Halo 3,Xbox 360,,Limited Edition,,,1,'), [listed('The Legend of Zelda - Ocarina of Time'), listed('Tetris', 'Game Boy'), listed('Halo 3', '', { variant: 'Limited Edition' })], [listed('Tetris', 'NES|en'), listed('Halo 3', '', { variant: 'Standard' })]],
]);

// prettier-ignore
badges('described cards', [
  ['by name, or name and set', tcgplayer('Pokemon|SV08: Surging Sparks|Feebas|041/191'), ['feebas', 'Feebas|Surging Sparks', 'Feebas||41'].map((text) => described('pokemon', text)), [...['Feebas|Aquapolis', 'Feebas||42', 'Feeba'].map((text) => described('pokemon', text)), described('mtg', 'Feebas')]],
  ['in a set that the catalogue lacks', row('Pikachu,Gem Pack Vol. 2,07/15'), [described('pokemon', 'PIKACHU|gem pack vol 2|7')], [described('pokemon', 'Pikachu|Gem Pack Vol. 3|7'), described('pokemon', 'Pikachu (Staff)|Gem Pack Vol. 2|7')]],
]);

const lugia = (variant?: string) => listed('Lugia', 'Neo Genesis', { variant });
const umbreon = (number: string) => listed('Umbreon VMAX', number);
const tahngarth = (number: string) => listed('Tahngarth, Talruum Hero', number);
const griffey = (wish?: Wish) => listed('Ken Griffey, Jr.', '', wish);
const bonds = (variant?: string) => listed('Barry Bonds', '', { variant });
const psa9 = { grade: 'PSA 9' };
const label = (...rows: string[]) =>
  ['Year,Set,Card Number,Subject,Variety,Grade Issuer,Grade', ...rows.map((cells) => `${cells},PSA,9`)].join('\n');
const titles = (...cells: string[]) => ['Title', ...cells].join('\n');
const noted = (...notes: string[]) =>
  ['Name,Set,Number,Notes', ...notes.map((note) => `Charizard,Base Set,4,"${note}"`)].join('\n');

// prettier-ignore
badges('rows that only look like the card', [
  ['a first edition is not the other variant', row('Lugia,Neo Genesis,9', '1st Edition Holofoil,,'), [lugia('1st Edition Holo'), lugia()], [lugia('Holo')]],
  ['nor is the other variant a first edition', row('Lugia,Neo Genesis,9', 'Holo,,'), [lugia('Holo')], [lugia('1st Edition Holo')]],
  ['an edition that only one variant has', row('Lugia,Neo Genesis,9', '1st Ed,,'), [lugia('1st Edition Holo')], [lugia('Holo')]],
  ['a proxy, wherever it says so', template('Black Lotus (Proxy),Limited Edition Alpha,232,,,,1,', 'Black Lotus,Alpha,232,Custom,,,1,', 'Black Lotus,Alpha (PROXY),232,,,,1,', 'Black Lotus - Replica,Alpha,232,,,,1,', 'Black Lotus Alpha proxy,,,,,,1,'), [described('mtg', 'Black Lotus (Proxy)')], [listed('Black Lotus'), described('mtg', 'Black Lotus')]],
  ['a real card called Proxy', row('Proxy Dragon,,DUDE-EN099'), [listed('Proxy Dragon')], []],
  ['an unofficial reprint', template('Ken Griffey Jr. (Reprint),1989 Upper Deck,1,,,,1,', 'Ken Griffey Jr.,1989 Upper Deck Reprint,1,,,,1,', '1989 Upper Deck Ken Griffey Jr. #1 PSA 9 reprint,,,,,,1,'), [], [griffey(), griffey(psa9), described('sports', 'Ken Griffey Jr.|1989 Upper Deck|1')]],
  ['an official one', tcgplayer('One Piece Card Game|Premium Booster -The Best-|Monkey.D.Luffy - OP05-119 (Reprint)|OP05-119|SEC|Near Mint Foil'), [luffyReprint, listed('Monkey.D.Luffy', 'One Piece Card the Best', { variant: 'Reprint' })], [luffy()]],
  ['an art with a starred number', tcgplayer('Magic|Planeshift|Tahngarth, Talruum Hero (Alt. Art Foil)|74|R|Near Mint Foil'), [tahngarth('74★')], [tahngarth('74')]],
  ['the regular art beside it', tcgplayer('Magic|Planeshift|Tahngarth, Talruum Hero|74|R|Near Mint Foil'), [tahngarth('74')], [tahngarth('74★')]],
  ["Helvault's foil", 'collector_number,extras,language,name,quantity,set_code,set_name\n263,foil,en,Sol Ring,1,c21,Commander 2021', [solRing('Foil')], [solRing('Normal')]],
  ['an art that the row does not name', row('Monkey.D.Luffy,Awakening of the New Era,OP05-119'), [luffy()], [], [luffy('Alternate Art')]],
  ['no number, and several printings', row('Umbreon VMAX,Evolving Skies,'), [], [], ['95', '214', '215'].map(umbreon)],
  ['no number, and a special art', row('Umbreon VMAX,Evolving Skies,', 'Alt Art,,'), [], [umbreon('95')], ['214', '215'].map(umbreon)],
  ['no number, and a finish that settles it', row('Snorlax,Jungle,', 'Holo,,'), [listed('Snorlax', '11')], [listed('Snorlax', '27')]],
  ['no rarity, where a number has two', row('Raigeki,,BP01-EN032'), [], [], [listed('Raigeki', 'Rare'), listed('Raigeki', 'Starfoil Rare')]],
  ['a set size of another set', row('Charizard,Base Set,4/130'), [], [charizard(), baseSet2]],
  ['a slab under Notes', noted('Case 2, PSA 9'), [charizard(psa9)], [charizard()]],
  ['a hope under Notes', noted('PSA 9 comps at 900', 'could get PSA 9, not a reprint'), [charizard()], [charizard(psa9)]],
  ['a proxy or a language under Notes', noted('proxy for the cube', 'Japanese'), [], [charizard()]],
]);

// prettier-ignore
badges("slabs' labels", [
  ['a finish after the name', label('1999,POKEMON GAME,4,CHARIZARD-HOLO,'), [charizard(psa9), charizard({ ...psa9, variant: 'Unlimited Holo' })], [listed('Charizard', 'Base Set 2', psa9), charizard({ ...psa9, variant: '1st Edition Shadowless Holo' })]],
  ['an art before it', label('2021,POKEMON SWORD & SHIELD EVOLVING SKIES,215,FA/UMBREON VMAX,SECRET'), [listed('Umbreon VMAX', '215', psa9)], [listed('Umbreon VMAX', '214', psa9)]],
  ['a shortened name', label('2022,POKEMON SWORD & SHIELD ASTRAL RADIANCE,198,FA/ORGN.FRM.DIALGA VSTAR,'), [listed('Origin Forme Dialga VSTAR', '', psa9)], []],
  ['an English set code', label('2023,POKEMON MEW EN-151,199,CHARIZARD ex,', '2023,POKEMON MEW EN-151,175,PSYDUCK,'), [listed('Charizard ex', '199', psa9), listed('Psyduck', '', psa9)], [listed('コダック', '', psa9)]],
  ['a code beside a name of its own', label('2026,POKEMON MEP EN-ME BLACK STAR PROMO,044,LITTEN,FIRST PARTNER COLLECTION'), [listed('Litten', '', psa9)], []],
  ['a code that Japan uses too, and a slash for "with"', label('2023,POKEMON SVI EN-SCARLET & VIOLET,244,MIRAIDON EX,', '2023,POKEMON SVP EN-SV BLACK STAR PROMO,085,PIKACHU/GREY FELT HAT,'), ['Miraidon ex', 'Pikachu with Grey Felt Hat'].map((name) => listed(name, '', psa9)), []],
  ['a number with no region', label('2002,YU-GI-OH! LOB-LEGEND OF BLUE EYES WHITE DRAGON,053,RAIGEKI,'), [listed('Raigeki', 'LOB-053', psa9)], [listed('Raigeki', 'LOB-EN053', psa9)]],
  ['a Japanese set code', label('2023,POKEMON JAPANESE SV2a-POKEMON 151,175,PSYDUCK,ART RARE'), [listed('コダック', '', psa9)], [listed('可達鴨', '', psa9), listed('Psyduck', '', psa9)]],
  ['a language that the catalogue lacks', label('2023,POKEMON KOREAN SV2a-POKEMON CARD 151,175,PSYDUCK,'), [], ['コダック', '可達鴨', 'Psyduck'].map((name) => listed(name, '', psa9))],
  ['a Japanese set with no code', label('2022,POKEMON JAPANESE SWORD & SHIELD VSTAR UNIVERSE,205,FA/PIKACHU,'), [listed('ピカチュウ', '', psa9)], []],
  ['a number without its set code', label('2023,ONE PIECE OP05-AWAKENING OF THE NEW ERA,119,MONKEY D. LUFFY,ALTERNATE ART'), [listed('Monkey.D.Luffy', 'Awakening of the New Era', { ...psa9, variant: 'Alternate Art' })], []],
  ['another name at that number', label('2023,POKEMON MEW EN-151,175,GOLDUCK,'), [], [listed('Psyduck', '', psa9)]],
]);

// prettier-ignore
badges('a card in one cell', [
  ['a sports card', titles('1989 Upper Deck Ken Griffey Jr. #1 RC PSA 9'), [griffey(psa9)], [griffey()]],
  ['in any order, with a team and a parallel', titles('Aaron Judge Yankees 2024 Topps Chrome Gold Refractor #99 12/50 🔥'), [judge('Gold Refractor /50')], [judge('Base')]],
  ["a game's card", titles('Charizard Base Set 4/102 Holo', 'PSA 9 Mint Neo Genesis 1st Edition Lugia #9', 'Charizard ex 151 199'), [charizard({ variant: 'Unlimited Holo' }), listed('Lugia', '9', { ...psa9, variant: '1st Edition Holo' }), listed('Charizard ex', '199')], [baseSet2, listed('Charizard ex', '183')]],
  ['a lot, or words that could mean anything', titles('Charizard Base Set 4/102 metal', 'Charizard Base Set 4/102 Japanese', '1989 Upper Deck Ken Griffey Jr. #1 lot', '1989 Upper Deck Ken Griffey Jr. #1 poster', 'Raigeki BP01-EN032 playmat'), [], [charizard(), griffey(), listed('Raigeki', 'Rare')]],
]);

// prettier-ignore
badges('other ways to write a number', [
  ['a Yu-Gi-Oh number names its set', tcgplayer("YuGiOh|Legendary Collection 5D's|Ancient Fairy Dragon|LC5D-EN238", 'YuGiOh|Structure Deck: Master of Pendulum|Dragonpit Magician|SDMP-EN002', "YuGiOh|Legendary Collection 4: Joey's World|Crawling Dragon #2|LCJW-EN141"), ['Ancient Fairy Dragon', 'Dragonpit Magician', 'Crawling Dragon #2'].map((name) => listed(name)), []],
  ['#2 in a name, and no region', template('Crawling Dragon #2,LCJW,,,,,1,', 'Dragonpit Magician,SDMP,SDMP-002,,,,1,'), [listed('Crawling Dragon #2'), listed('Dragonpit Magician')], []],
  ["a reprint under its original's number", row('Charizard,Celebrations: Classic Collection,4/102'), [listed('Charizard', 'CC002')], [charizard()]],
  ['a promo without its prefix', row('Charizard V,SWSH Promos,50'), [listed('Charizard V')], []],
  ['but not half of its digits', row('Charizard V,SWSH Promos,0'), [], [listed('Charizard V')]],
  ["a bundle's promo", tcgplayer('Magic|Unique and Miscellaneous Promos|Opt (XLN Bundle)|65'), [listed('Opt', '65')], [listed('Opt', '65p')]],
  ['a stamped promo', tcgplayer('Magic|Prerelease Cards|Opt|65'), [listed('Opt', '65s')], [listed('Opt', '65'), listed('Opt', '65p')]],
  ['a set that printed no numbers', tcgplayer('Magic|Fourth Edition|Balance|256', 'Magic|Ixalan|Opt|256'), [listed('Balance')], [listed('Opt', '65')]],
  ['the manga art', tcgplayer('One Piece Card Game|Awakening of the New Era|Monkey.D.Luffy (119) (Alternate Art) (Manga)|OP05-119|SEC|Near Mint Foil'), [luffy('Manga Art')], [luffy('Alternate Art'), luffy('Normal')]],
]);

// prettier-ignore
badges('sports cards', [
  ['surname first, and a short year', 'Player,Year,Set,Number\n"Griffey Jr., Ken",89,UD,1\nMICHAEL JORDAN RC,86-87,Fleer,57', [griffey(), listed('Michael Jordan')], []],
  ['a father is not his son', row('Ken Griffey Sr.,1989 Upper Deck,1'), [], [griffey()]],
  ['a parallel after the set', row('Barry Bonds,1986 Topps Traded - Limited Edition (Tiffany),11'), [bonds('Collectors Edition (Tiffany)'), bonds()], [bonds('Base')]],
  ['a sister product', template('Aaron Judge,2024 Topps,99,,,,1,', 'Aaron Judge,2024 Topps Chrome Sapphire,99,,,,1,', 'Bo Jackson,1988 Topps Micro,750,,,,1,'), [], [listed('Aaron Judge (New York Yankees)'), listed('Bo Jackson')]],
  ['an insert with no number', row('Aaron Judge,2024 Topps Chrome,', 'Strokes,,'), [listed('Aaron Judge')], [listed('Aaron Judge (New York Yankees)')]],
  ['another sport, or no product', 'Player,Set,Sport\nBo Jackson,1988 Topps,Football\nMichael Jordan,,Basketball', [described('sports', 'Michael Jordan')], [listed('Bo Jackson'), listed('Michael Jordan')]],
]);

it('takes the spellings of a sports card that the catalogue lacks for one card', async () => {
  const hall = await server.show();
  const files = [
    'Player,Year,Set,Number\n"Wembanyama, Victor",2023,Prizm,136',
    'Player,Year,Set,Number,Sport\nVictor Wembanyama RC,23-24,Prizm,136,NBA',
    row('Victor Wembanyama,2023-24 Panini Prizm,#136'),
    'Player,Year,Set,Number\nVICTOR WEMBANYAMA,2023,Panini Prizm Basketball,136',
    titles('2023-24 Panini Prizm Victor Wembanyama #136 Rookie Spurs'),
    row('Victor Wembanyama,2023 Prizm,136', 'Silver Prizm,,'),
    row('Victor Wembanyama,2023-24 Panini Prizm - Silver Prizms,136'),
    row('Victor Wembanyama,2023 Panini Prizm Draft Picks,136'),
  ];
  const vendors: Person[] = [];
  for (const file of files) await stock(vendors[vendors.push(await server.vendor(hall)) - 1], file);

  const collector = await server.collector(hall);
  const { cards } = await collector.call(catalogRoutes.search, { query: { showId: hall.id, q: 'wembanyama prizm' } });
  const wants = [
    ...cards.map((card) => wanting(card, {})),
    described('sports', '2023 prizm victor wembanyama 136')(server),
  ];
  const badged = (await matchShow(server.ctx, hall.id, wants)).map((matches) =>
    vendors.flatMap(({ id }, at) => (matches.has(id) && !matches.get(id).rows[0].uncertain ? at : [])).join(''),
  );
  expect(badged.sort()).toEqual(['01234', '01234', '56', '7']);

  // The id that 0.1.0 gave the first spelling.
  const cardId = '38249152-8ea7-8e19-ad8f-63d6d3d5ce54';
  await expect(collector.ping(hall.id, cardId)).resolves.toBeDefined();
});

it('takes a ping for a variant of any length that a pack may have', async () => {
  const variant = 'Dark logo on back; '.repeat(26).trim();
  const collector = await server.collector(show);
  await collector.ping(show.id, griffey()(server).card.id, { variant });
  expect((await vendor.events('ping:new')).flat()).toMatchObject([{ variant }]);
});

it('adds up rows of one card, and leaves out those with none in stock', async () => {
  await stock(
    vendor,
    template('Lugia,Aquapolis,149,,,,2,', 'Lugia,Aquapolis,149,,,,3,', 'Feebas,Surging Sparks,41,,,,0,'),
  );
  const wants = [listed('Lugia', '149'), feebas()].map((ping) => ping(server));
  expect(await matchVendor(server.ctx, vendor.id, wants)).toMatchObject([{ qty: 5 }, null]);
});

it('puts a copy in the wished condition first, since its price fills in the answer', async () => {
  const want = charizard()(server);
  const played = [1, 2, 3].map((price) => ({ price, condition: 'Heavily Played' }));
  const copies = [...played, { price: 900, condition: 'NM' }, { price: 400, condition: 'Lightly played' }];
  await giveStock(server.ctx, vendor, want.card, ...copies);
  const wants = ['Near Mint', 'Lightly Played', 'Sealed', null].map((condition) => ({ ...want, condition }));
  const matches = await matchVendor(server.ctx, vendor.id, wants);
  expect(matches.map((match) => [match?.qty, match?.rows[0]?.price])).toEqual(
    [900, 400, 1, 1].map((price) => [5, price]),
  );
});

it('matches stock that was imported before its pack was added', async () => {
  const storage = await freshStorage();
  const before = await startTestServer({ storage });
  const early = await before.person();
  const { recognised } = await stock(early, tcgplayer('Pokemon|EX Delta Species|Metagross (Delta Species)|11/113'));
  await before.close();

  const after = await startTestServer({ storage, catalogDir });
  try {
    expect(recognised).toBe(0);
    expect(await matchVendor(after.ctx, early.id, [listed('Metagross δ')(after)])).toMatchObject([{ qty: 1 }]);
    expect(await after.ctx.db.select().from(unlistedParts)).toEqual([]);
  } finally {
    await after.close();
    await storage.remove();
  }
});
