import { refusals } from '@card-show/core';

import { problemOfReply, type Problem, type Refusal } from './basics';

export * from './basics';

/** Without a message of its own, a refusal has its code's usual one. */
export const refusedProblem = (refusal: Refusal): Problem =>
  problemOfReply({ ...refusal, message: refusal.message ?? refusals[refusal.code][1] });
