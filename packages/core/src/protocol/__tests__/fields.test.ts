import { expect, test } from 'vitest';

import { announcementSchema, commands, profileSchema, showCodeField, verifyCodeSchema } from '../..';

const name = (displayName: string) => profileSchema.safeParse({ displayName }).data?.displayName;

test.each([
  '\u200B',
  '\u200D\u200C',
  ' \u2060\uFEFF ',
  '\u3164',
  '\u2800',
  '\uFE0F',
  '\u202E\n',
  '\u00AD',
  '\u{E0041}',
])('a name of nothing but %j is refused', (typed) => expect(name(typed)).toBeUndefined());

test.each([
  ['Al\u202Eex', 'Alex'],
  ['\u2067Alex\u2069\u200F', 'Alex'],
  ['A\u200Bl\u200De\u0007x', 'Alex'],
  ['Alex \r\n\n wants\u2028a\tcard', 'Alex wants a card'],
])('the name %j is kept as %j', (typed, kept) => expect(name(typed)).toBe(kept));

test.each([
  'Zoë ピカチュウ',
  'علی\u200Cرضا',
  '👩🏽\u200D🚀 ❤\uFE0F\u200D🔥 1\uFE0F\u20E3',
  '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}',
])('the name %s keeps what its script needs', (typed) => expect(name(typed)).toBe(typed));

test("a message keeps its lines, and a ping's note becomes one", () => {
  const typed = 'Doors\u202E at 9\r\n\r\nBring cash';
  expect(announcementSchema.parse({ audience: 'vendors', body: typed }).body).toBe('Doors at 9\n\nBring cash');
  expect(commands['ping:send'].payload.shape.note.parse(typed)).toBe('Doors at 9 Bring cash');
});

test.each(['000 000', '000-000', '000\u00A0000\u200B', '００００００'])('%j is the sign-in code 000000', (code) => {
  expect(verifyCodeSchema.parse({ email: 'a@example.com', code }).code).toBe('000000');
});

test.each(['9Y4 FNK', ' 9y4–fnk ', '9 Y 4 F N K'])('%j is the show code 9Y4FNK', (code) => {
  expect(showCodeField.parse(code)).toBe('9Y4FNK');
});
