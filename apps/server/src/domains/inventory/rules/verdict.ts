/** Whether an item earns the badge. Only a certain match fills in a price, or is answered automatically. */
export type Verdict = 'certain' | 'uncertain' | null;

export const certainIf = (sure: boolean): Verdict => (sure ? 'certain' : 'uncertain');

export const weakest = (...verdicts: Verdict[]): Verdict =>
  verdicts.includes(null) ? null : certainIf(!verdicts.includes('uncertain'));
