import { findInStock, prepareSearch } from '../stockSearch';

const blank = { id: '', variant: null, condition: null, grade: null, qty: 1, price: null };
const rows = [
  { ...blank, name: 'Pokémon Breeder', set: 'Base Set', number: '076/102' },
  { ...blank, name: 'Charizard', set: 'Base Set', number: '004/102', grade: { company: 'PSA', value: 10 } },
  { ...blank, name: '喷火龙GX', set: null, number: '176' },
];

const placesFound = (items: typeof rows, query: string) =>
  findInStock([{ stored: items, items }], query).map(({ item }) => items.indexOf(item as never));

it.each([
  ['', [0, 1, 2]],
  ['POKEMON', [0]],
  ['base 4', [1]],
  ['76', [0]],
  ['zard psa 10', [1]],
  ['火龙', [2]],
  ['mew', []],
])('"%s" finds rows %j', (query, found) => {
  expect(placesFound(rows, query)).toEqual(found);
});

it('a search that comes before the rows are prepared finds them all the same', () => {
  jest.useFakeTimers();
  const many = Array.from({ length: 2500 }, (_, n) => ({ ...blank, name: `Card ${n}x`, set: null, number: null }));
  prepareSearch([{ stored: many, items: many }]);
  jest.advanceTimersToNextTimer();
  const found = (query: string) => placesFound(many, query);
  expect([found('7x'), found('2499x')]).toEqual([[7], [2499]]);
  jest.runAllTimers();
  expect(found('1000x')).toEqual([1000]);
  jest.useRealTimers();
});
