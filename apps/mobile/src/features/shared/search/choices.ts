import type { Category, Grade } from '@card-show/core';

import type { pings } from '../../../lib/i18n/strings/pings';

export type Condition = keyof typeof pings.conditions;

interface Choices {
  conditions: Condition[];
  companies: string[];
  grades: number[];
  /** The slab that is asked for most. */
  usual: Grade;
}

const halfSteps = (from: number, to: number): number[] =>
  Array.from({ length: (from - to) * 2 + 1 }, (_, step) => from - step / 2);

const CARDS: Choices = {
  conditions: ['nearMint', 'lightlyPlayed', 'moderatelyPlayed', 'heavilyPlayed'],
  companies: ['PSA', 'BGS', 'CGC', 'SGC', 'TAG', 'ACE'],
  grades: halfSteps(10, 1),
  usual: { company: 'PSA', value: 10 },
};

const COMIC_GRADES = [10, 9.9, 9.8, 9.6, 9.4, 9.2, ...halfSteps(9, 2), 1.8, ...halfSteps(1.5, 0.5)];

const OTHERS: Partial<Record<Category, Choices>> = {
  sports: { ...CARDS, conditions: ['nearMint', 'excellent', 'veryGood'] },
  funko: { ...CARDS, conditions: ['mintBox', 'wornBox', 'loose'], companies: ['PSA'] },
  comics: {
    conditions: ['nearMint', 'veryFine', 'fine', 'veryGood'],
    companies: ['CGC', 'CBCS', 'PSA', 'PGX'],
    grades: COMIC_GRADES,
    usual: { company: 'CGC', value: 9.8 },
  },
  'video-games': {
    conditions: ['sealed', 'complete', 'loose'],
    companies: ['WATA', 'CGC', 'PSA'],
    grades: COMIC_GRADES,
    usual: { company: 'WATA', value: 9.8 },
  },
};

/** Each hobby has its own words for condition, and its own graders. */
export const choicesFor = (category: Category): Choices => OTHERS[category] ?? CARDS;
