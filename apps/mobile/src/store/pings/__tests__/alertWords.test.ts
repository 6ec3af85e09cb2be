import { charizard } from '../../../testing/pings';
import { wordFinder } from '../alertWords';

test.each([
  ['mahomes', 'Patrick Mahomes II', true],
  ['Mahomes Patrick', 'Patrick Mahomes II', true],
  ['Patrick Ewing', 'Patrick Mahomes II', false],
  ['Mew', 'Mewtwo', false],
  ['Acuna', 'Ronald Acuña Jr.', true],
  ['Misty', "Misty's Gyarados", true],
  ['oneal', 'Shaquille O’Neal', true],
  ['Spiderman', 'The Amazing Spider-Man', true],
  ['Luffy', 'Monkey.D.Luffy', true],
  ['ブラッキー', 'ブラッキーVMAX', true],
  ['base set', 'Pikachu', true],
  ['PSA 10 Pikachu', 'Pikachu', true],
  ['PSA 9', 'Pikachu', false],
])('"%s" in a ping for a PSA 10 %s: %s', (word, name, isNamed) => {
  const ping = { card: { ...charizard, name }, grade: { company: 'PSA', value: 10 } };
  expect(wordFinder(['Umbreon', word])(ping)).toBe(isNamed ? word : undefined);
});

test('a Japanese card is found by its English name', () => {
  expect(wordFinder(['Umbreon'])({ card: { ...charizard, name: 'ブラッキー', nameEn: 'Umbreon' } })).toBe('Umbreon');
});
