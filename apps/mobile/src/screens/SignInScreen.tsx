import { useEffect } from 'react';

import { goBack } from '../lib/navigate';

/** RequireSignIn shows sign-in in this screen's place. Once it is reached, its work is done. */
export function SignInScreen(): null {
  useEffect(goBack, []);
  return null;
}
