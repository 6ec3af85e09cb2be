import type { AnswerState } from '@card-show/core';
import { useTranslation } from 'react-i18next';

import { useColleagueName } from '../../../hooks/session';

/** What the table answered, and who did: the reader, a colleague or the stock list. */
export function useAnswerWords(answer: AnswerState | null | undefined): string {
  const { t } = useTranslation(['vendor', 'offers', 'staff']);
  const name = useColleagueName(answer);
  const has = answer?.answer === 'have';
  if (has && answer.auto) return t('offers:facts.automatic');
  if (name) return t(has ? 'staff:said.have' : 'staff:said.not', { name });
  return t(has ? 'row.saidHave' : 'row.saidNot');
}
