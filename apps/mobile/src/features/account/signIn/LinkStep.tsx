import type { SignInCode } from '@card-show/core/basics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, NavyHeader, Notice, Page } from '../../../components/ui/basics';
import { useTask } from '../../../hooks/useTask';
import { toProblem, type Problem } from '../../../lib/problem/basics';
import type { SignIn } from '../../../services/signIn';

interface Props {
  signIn: SignIn;
  link: SignInCode;
  onAskForCode: () => void;
}

/** The link is spent by a tap, never by opening it: mail scanners open links too. */
export function LinkStep({ signIn, link, onAskForCode }: Props): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const [problem, setProblem] = useState<Problem>();
  const verify = useTask(() => signIn.verifyCode(link).catch((error: unknown) => setProblem(toProblem(error))));
  const isSpent = problem?.code === 'WRONG_CODE';
  return (
    <Page
      header={<NavyHeader kicker={t('common:appName')} headline={t('linkHeadline')} subline={t('linkFor', link)} />}
    >
      <Notice message={isSpent ? t('linkSpent') : problem?.message} />
      {!isSpent && <Button label={t('verify')} busy={verify.busy} onPress={verify.run} />}
      <Button kind={isSpent ? undefined : 'quiet'} label={t('askForCode')} onPress={onAskForCode} />
    </Page>
  );
}
