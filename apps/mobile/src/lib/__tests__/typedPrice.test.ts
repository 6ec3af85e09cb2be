import { priceText, readTypedPrice } from '../typedPrice';

test.each([
  ['', null],
  ['0', 0],
  ['12', 12],
  ['12.5', 12.5],
  ['12,50', 12.5],
  ['12,', 12],
  [',5', 0.5],
  ['1,250', 1250],
  ['4.500', 4.5],
  ['1.250,75', 1250.75],
  ['$ 1,250.75', 1250.75],
  ['１２', 12],
])('"%s" is %s', (text, price) => expect(readTypedPrice(text, 'USD')).toEqual({ price }));

test.each([
  ['4.500', 'EUR', 4500],
  ['4,500', 'EUR', 4.5],
  ['4.50', 'EUR', 4.5],
  ['4.500', 'GBP', 4.5],
  ['4.500', 'JPY', 4500],
  ['4,500', 'JPY', 4500],
])('"%s" in %s is %s', (text, currency, price) => expect(readTypedPrice(text, currency)).toEqual({ price }));

test.each(['4.505', 'abc', '.', '-5', '1.2.3', '1e3'])('"%s" is not a price', (text) =>
  expect(readTypedPrice(text, 'USD')).toEqual({ error: 'Enter a price like 12.50' }),
);

test('a price past the limit is refused as the server would', () =>
  expect(readTypedPrice('100000000', 'USD')).toEqual({ error: 'That price is too high' }));

test.each([null, 0, 0.05, 1.25, 40, 1250.5])('%s reads back as itself', (price) =>
  expect(readTypedPrice(priceText(price), 'EUR')).toEqual({ price }),
);
