import { tileFace } from '../tileFace';

test.each([
  ['215', '215'],
  ['004/102', '004'],
  ['#57', '57'],
  ['TG23', 'TG23'],
  ['OP01-120', '120'],
  ['LOB-EN001', '001'],
  ['SWSH165', '165'],
  ['tvdl154sb', '154'],
  ['Special No. 2', '2'],
  ['PEA-KCBGKR', null],
  ['1000000', null],
  [null, null],
])('the number %s is drawn as %s', (number, drawn) => {
  expect(tileFace({ number }).number).toBe(drawn);
});

test('the three Umbreon VMAX of one set differ by more than their numbers', () => {
  const face = (rarity: string, variant: string) => tileFace({ category: 'pokemon', rarity, variants: [variant] });
  expect(face('Holo Rare VMAX', 'Holo')).toMatchObject({ foil: 'plain', alternateArt: false });
  expect(face('Secret Rare', 'Holo (Rainbow Foil)')).toMatchObject({ foil: 'rainbow', alternateArt: true });
  expect(face('Secret Rare', 'Holo')).toMatchObject({ foil: 'plain', alternateArt: true });
});

test('signs follow the variant, and none is guessed where there are several', () => {
  const card = { variants: ['Normal', '1st Edition Holo'] };
  expect(tileFace(card)).toMatchObject({ foil: null, firstEdition: false });
  expect(tileFace(card, '1st Edition Holo')).toMatchObject({ foil: 'plain', firstEdition: true });
  expect(tileFace({ rarity: 'Holo Rare' }, 'Non-Holo').foil).toBeNull();
  expect(tileFace({}, 'Alternate Art 2').alternateArt).toBe(true);
  expect(tileFace({ category: 'yugioh', rarity: 'Secret Rare' })).toMatchObject({ foil: 'plain', alternateArt: false });
});
