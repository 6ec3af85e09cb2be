import type { Category, Grade } from '../domains/cards';
import type { Condition } from './conditions';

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
  conditions: ['Near Mint', 'Lightly Played', 'Moderately Played', 'Heavily Played'],
  companies: ['PSA', 'BGS', 'CGC', 'SGC', 'TAG', 'ACE'],
  grades: halfSteps(10, 1),
  usual: { company: 'PSA', value: 10 },
};

const COMIC_GRADES = [10, 9.9, 9.8, 9.6, 9.4, 9.2, ...halfSteps(9, 2), 1.8, ...halfSteps(1.5, 0.5)];

const OTHERS: Partial<Record<Category, Choices>> = {
  sports: { ...CARDS, conditions: ['Near Mint', 'Excellent', 'Very Good'] },
  funko: { ...CARDS, conditions: ['Mint box', 'Worn box', 'Loose'], companies: ['PSA'] },
  comics: {
    conditions: ['Near Mint', 'Very Fine', 'Fine', 'Very Good'],
    companies: ['CGC', 'CBCS', 'PSA', 'PGX'],
    grades: COMIC_GRADES,
    usual: { company: 'CGC', value: 9.8 },
  },
  'video-games': {
    conditions: ['Sealed', 'Complete in box', 'Loose'],
    companies: ['WATA', 'CGC', 'PSA'],
    grades: COMIC_GRADES,
    usual: { company: 'WATA', value: 9.8 },
  },
};

/** Each hobby has its own words for condition, and its own graders. */
export const choicesFor = (category: Category): Choices => OTHERS[category] ?? CARDS;
