import * as z from 'zod';

import { XP_RULES, type Title, type XpReason } from '../rules/xp';

export const titleSchema = z.enum(XP_RULES.titles.map(({ name }) => name));

/** What others see of a person in one role. `average` is null before the first rating. */
export const reputationSchema = z.object({ title: titleSchema, average: z.number().nullable(), count: z.number() });
export type Reputation = z.infer<typeof reputationSchema>;

export interface XpEvents {
  /** `amount` is negative when an edited rating takes its award back. */
  'xp:changed': { amount: number; reason: XpReason; xp: number; title: Title };
}
