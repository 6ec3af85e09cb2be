import { describe, expect, it } from 'vitest';

import { cardKey, foldText, nameKey, numberKey } from '../cardText';

describe('foldText', () => {
  it.each([
    ['  Pokémon   BREEDER ', 'pokemon breeder'],
    ['Vraska’s Contempt', 'vraskas contempt'],
    ['Ｄ－ＨＥＲＯ ディスクガイ', 'd hero ディスクガイ'],
    ['ﾋﾟｶﾁｭｳ', 'ピカチュウ'],
    ['Nidoran♀', 'nidoran f'],
  ])('%s → %s', (text, words) => expect(foldText(text)).toBe(words));
});

describe('nameKey', () => {
  it.each([
    ['Æther Rift', 'Aether Rift'],
    ["Lim-Dûl's Vault", 'lim duls vault'],
    ['Nidoran♀', 'Nidoran F'],
    ['Evil★Twins Ki-sikil & Lil-la', 'Evil Twins Ki-sikil and Lil-la'],
    ['Jinx, Loose Cannon', 'Jinx - Loose Cannon'],
    ['Monkey.D.Luffy', 'Monkey D. Luffy'],
    ['Umbreon ☆', 'Umbreon Star'],
    ['Ditto ◇', 'Ditto Prism Star'],
    ['Unown [!]', 'Unown !'],
  ])('%s is %s', (a, b) => expect(nameKey(a)).toBe(nameKey(b)));

  it.each([
    ['Nidoran♀', 'Nidoran♂'],
    ['叶伊布GX', '冰伊布GX'],
    ['ピ', 'ヒ'],
    ['Umbreon ☆', 'Umbreon'],
    ['Unown !', 'Unown ?'],
    ['Magnet Warrior Σ+', 'Magnet Warrior Σ'],
    ['_____', '???'],
  ])('%s is not %s', (a, b) => expect(nameKey(a)).not.toBe(nameKey(b)));
});

describe('numberKey', () => {
  it.each([
    ['004/102', '4'],
    ['#4', '4'],
    ['000', '0'],
    ['100', '100'],
    ['074a', '74a'],
    ['TG01/TG30', 'tg1'],
    ['001/SV-P', '1'],
    ['OP01-120', 'op1-120'],
    ['MM2-42', 'mm2-42'],
    ['BP01-EN032', 'bp1en32'],
    ['120★', '120*'],
    ['301*/298', '301*'],
    ['21 // 4', '21-4'],
    ['-1', '-1'],
    ['23.1', '23-1'],
    ['½', '0-5'],
    ['０２５', '25'],
    ['-', ''],
    [null, ''],
  ])('%s → %s', (number, key) => expect(numberKey(number)).toBe(key));
});

it('cardKey joins name, set and number', () => {
  expect(cardKey({ name: 'Charizard', set: 'Base Set', number: '004/102' })).toBe('charizard|baseset|4');
  expect(cardKey({ name: 'Charizard' })).toBe('charizard||');
});
