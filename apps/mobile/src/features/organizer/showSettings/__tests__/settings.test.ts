import { parseCoordinates } from '../coordinates';
import { settingsSchema, settingsValues } from '../settingsValues';

test.each([
  '41.8512, -87.617',
  ' 41.8512,-87.617 ',
  '41.8512 -87.617',
  '(41.8512, −87.617)',
  '41,8512; -87,617',
  '41,8512, -87,617',
  '41.8512° N, 87.617° W',
  '41.8512N 87.617w',
  `41°51'04.3"N 87°37'01.2"W`,
  '41° 51.072′ N, 87° 37.02′ W',
  'geo:41.8512,-87.617',
  'https://maps.example/@41.8512,-87.617,17z',
  'https://maps.example/place/Hall/@41.9,-87.7,12z/data=!3d41.8512!4d-87.617',
  'https://maps.example/?ll=41.8512%2C-87.617',
  'https://maps.example/#map=17/41.8512/-87.617',
])('reads the position in %s', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(41.8512, 4), lng: expect.closeTo(-87.617, 4) });
});

test.each([
  '',
  '41.8512',
  '41,8512',
  '41,85',
  '91, 10',
  '10, 181',
  '2301 S King Dr',
  '87.617W, 41.8512N',
  'https://maps.example/x7Yq',
])('finds no position in "%s"', (text) => expect(parseCoordinates(text)).toBeNull());

describe('the settings form', () => {
  const typed = {
    ...settingsValues(),
    name: 'Lakeside',
    startsAt: '2030-05-04T09:00:00.000Z',
    endsAt: '2030-05-04T17:00:00.000Z',
    centre: '41.8512, -87.617',
  };
  const faults = (changes: object) =>
    settingsSchema.safeParse({ ...typed, ...changes }).error?.issues.map(({ path }) => path[0]);

  test.each([
    ['keep', 'typed, then dropped', undefined],
    ['replace', ' holo ', 'holo'],
    ['clear', 'holo', null],
  ])('with "%s" and "%s" sends the passcode %s', (passcodeChoice, vendorPasscode, sent) => {
    expect(settingsSchema.parse({ ...typed, passcodeChoice, vendorPasscode }).vendorPasscode).toBe(sent);
  });

  test('puts each fault beside its field', () => {
    expect(faults({ passcodeChoice: 'replace', vendorPasscode: ' ' })).toEqual(['vendorPasscode']);
    expect(faults({ radiusM: 'far' })).toEqual(['radiusM']);
    expect(faults({ startsAt: null })).toEqual(['startsAt']);
    expect(faults({ endsAt: typed.startsAt })).toEqual(['endsAt']);
    expect(faults({ passwordlessFrom: typed.startsAt })).toEqual(['passwordlessTo']);
    expect(faults({ vendorPasscode: 'x'.repeat(65) })).toEqual(['vendorPasscode']);
  });
});
