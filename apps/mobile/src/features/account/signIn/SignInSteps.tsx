import { useEffect, useState, type ReactElement } from 'react';

import type { SignIn } from '../../../services/signIn';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** From an email to a session. On the web this is the first load, so it uses no store, and imports only `basics`. */
export function SignInSteps({ signIn }: { signIn: SignIn }): ReactElement | null {
  const [step, setStep] = useState<{ email: string; sent: boolean }>();
  useEffect(() => {
    void signIn.awaitedEmail().then((email) => setStep({ email: email ?? '', sent: !!email }));
  }, [signIn]);
  if (!step) return null;

  const { email, sent } = step;
  function changeEmail(): void {
    setStep({ email, sent: false });
    void signIn.stopAwaiting();
  }
  return sent ? (
    <CodeStep signIn={signIn} email={email} onChangeEmail={changeEmail} />
  ) : (
    <EmailStep signIn={signIn} email={email} onSent={(sentTo) => setStep({ email: sentTo, sent: true })} />
  );
}
