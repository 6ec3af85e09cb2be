import { verifyCodeSchema } from '@card-show/core/basics';
import { useEffect, useState, type ReactElement } from 'react';

import type { AwaitedCode, SignIn } from '../../../services/signIn';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { LinkStep } from './LinkStep';

interface Props {
  signIn: SignIn;
  /** Of the address that opened the app, which may be an email's link. */
  query: object | undefined;
  /** That address is a staff invitation. */
  invited: boolean;
}

/** From an email to a session. On the web this is the first load, so it uses no store, and imports only `basics`. */
export function SignInSteps({ signIn, query, invited }: Props): ReactElement | null {
  const link = verifyCodeSchema.safeParse(query).data;
  const [declinedCode, setDeclinedCode] = useState<string>();
  const [email, setEmail] = useState('');
  const [awaited, setAwaited] = useState<AwaitedCode | null>();
  useEffect(() => {
    void signIn.awaitedCode().then(setAwaited);
  }, [signIn]);
  if (awaited === undefined) return null;

  function startOver(from: { email: string }): void {
    setEmail(from.email);
    setDeclinedCode(link?.code);
    setAwaited(null);
    void signIn.stopAwaiting();
  }
  if (link && link.code !== declinedCode)
    return <LinkStep key={link.code} signIn={signIn} link={link} onAskForCode={() => startOver(link)} />;
  if (!awaited) return <EmailStep signIn={signIn} email={email} invited={invited} onAsked={setAwaited} />;
  return <CodeStep signIn={signIn} awaited={awaited} onAsked={setAwaited} onChangeEmail={() => startOver(awaited)} />;
}
