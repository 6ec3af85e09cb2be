// The first load: only signing in. `firstLoad.test.ts` lists all that this file may reach without `import()`.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { BaseNavigationContainer } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '../components/ui/toast';
import { SignInSteps } from '../features/account/signIn/SignInSteps';
import { i18n } from '../lib/i18n/basics';
import { SERVER_URL } from '../services/network/address';
import { createTransport } from '../services/network/transport';
import { createSignIn } from '../services/signIn';
import { SIGNED_OUT_TOKENS_KEY, TOKEN_KEY } from '../services/storage/keys';
import { secretStorage } from '../services/storage/secretStorage';
import { fetchWholeApp } from './web/fetchWholeApp';
import { Opening } from './web/Opening';

const device = { transport: createTransport(SERVER_URL), storage: { secret: secretStorage, small: AsyncStorage } };
const query = Object.fromEntries(new URLSearchParams(location.search));
const invited = location.pathname.startsWith('/app/staff/');

/** A table link needs no account, and a sign-out that the server has not heard of is sent by the whole app. */
async function startsWithSignIn(): Promise<boolean> {
  const tokens = await Promise.all([TOKEN_KEY, SIGNED_OUT_TOKENS_KEY].map((key) => secretStorage.getItem(key)));
  return !tokens.some(Boolean) && !location.pathname.startsWith('/app/tables/');
}

export function App(): ReactElement {
  const [signingIn, setSigningIn] = useState<boolean>();
  const [signIn] = useState(() => createSignIn(device, () => setSigningIn(false)));
  const [failed, setFailed] = useState(false);
  const [fetched] = useState(() => fetchWholeApp(() => setFailed(true)));
  const [wholeApp, setWholeApp] = useState<ReactElement>();

  useEffect(() => {
    startsWithSignIn().then(setSigningIn, () => setSigningIn(false));
  }, []);
  useEffect(() => {
    if (signingIn === false) void fetched.then(({ openWholeApp }) => openWholeApp()).then(setWholeApp);
  }, [signingIn, fetched]);

  if (wholeApp) return wholeApp;
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <BaseNavigationContainer>
          {signingIn ? <SignInSteps signIn={signIn} query={query} invited={invited} /> : <Opening failed={failed} />}
        </BaseNavigationContainer>
        <ToastHost />
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
