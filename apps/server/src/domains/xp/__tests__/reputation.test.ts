import { expect, test } from 'vitest';

import { NO_STARS } from '../../auth/schema';
import { reputationOf } from '../reputation';
import { replaceVoice } from '../tally';

const voiceOf = (given: number[]) => given.map((stars) => ({ stars, reasons: [] }));
const tallyOf = (...voices: number[][]) =>
  voices.reduce((tally, given) => replaceVoice(tally, [], voiceOf(given)), NO_STARS);

test('thirty ratings from one account weigh as much as one from another', () => {
  expect(reputationOf(0, tallyOf(Array(30).fill(5), [1]))).toEqual({
    title: 'Rookie',
    average: 3,
    count: 31,
    people: 2,
  });
});

test('an average is rounded once, by whoever shows it', () => {
  expect(reputationOf(0, tallyOf([4, 4, 5])).average).toBe(13 / 3);
});

test('a voice that is counted anew many times leaves no drift', () => {
  let [tally, voice] = [tallyOf([4]), voiceOf([])];
  for (let count = 1; count < 200; count += 1) {
    const longer = [...voice, ...voiceOf([(count % 5) + 1])];
    [tally, voice] = [replaceVoice(tally, voice, longer), longer];
  }
  expect(replaceVoice(tally, voice, [])).toEqual(tallyOf([4]));
});
