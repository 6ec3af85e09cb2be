import { expect, test } from 'vitest';

import { splitAskedGrade } from '../askedGrade';

test.each([
  ['psa 10 charizard base', 'PSA', 10, 'charizard base'],
  ['griffey BGS9.5', 'BGS', 9.5, 'griffey'],
  ['amazing spider-man 300 cgc 9.8', 'CGC', 9.8, 'amazing spider-man 300'],
  ['charizard tag 10', 'TAG', 10, 'charizard'],
  ['umbreon ace 9', 'ACE', 9, 'umbreon'],
  ['jordan beckett 9.5 gem mint', 'BGS', 9.5, 'jordan'],
  ['zelda wata 9.6', 'WATA', 9.6, 'zelda'],
  ['ＰＳＡ ９ リザードン', 'PSA', 9, 'リザードン'],
])('"%s" asks for %s %d', (search, company, value, words) => {
  const { grade, rest } = splitAskedGrade(search);
  expect(grade).toEqual({ company, value });
  expect(rest.trim()).toBe(words);
});

test.each([
  'charizard 10',
  'psa 4/102',
  'psa 1999',
  'psa 11',
  'psa 10.5',
  'watanabe 9',
  'portgas d ace 2',
  'ace 10',
  'tag team 9',
])('"%s" asks for no grade', (search) => {
  expect(splitAskedGrade(search)).toEqual({ grade: null, rest: search });
});
