import { useIsFocused, useRoute } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, NavyHeader, Page, QueryView } from '../../../components/ui';
import { SignedInAs } from '../../../hooks/session';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useMeQuery } from '../../../store/endpoints/accounts';
import { selectMe, selectSessionStatus } from '../../../store/session/slice';
import { beginSignIn, signOut } from '../../../store/session/thunks';
import { NameStep } from './NameStep';
import { SignInSteps } from './SignInSteps';
import { UnreadableSignIn } from './UnreadableSignIn';

/** Shows sign-in in a screen's place until the person is in, so a link that was opened signed out is still followed. */
export function RequireSignIn({ children }: { children: ReactNode }): ReactNode {
  const status = useAppSelector(selectSessionStatus);
  const me = useAppSelector(selectMe);
  const focused = useIsFocused();
  if (status === 'unreadable') return focused && <UnreadableSignIn />;
  if (me && !me.needsName) return <SignedInAs value={me}>{children}</SignedInAs>;
  if (!focused) return null;
  if (status !== 'signedIn') return <SignedOut />;
  return me ? <NameStep /> : <FetchingAccount />;
}

function SignedOut(): ReactElement {
  const dispatch = useAppDispatch();
  const [signIn] = useState(() => dispatch(beginSignIn()));
  const { name, params } = useRoute();
  return <SignInSteps signIn={signIn} query={params} invited={name === 'StaffInvite'} />;
}

function FetchingAccount(): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const dispatch = useAppDispatch();
  const query = useMeQuery();
  return (
    <Page header={<NavyHeader kicker={t('common:appName')} headline={t('opening')} />}>
      <QueryView query={query}>{() => null}</QueryView>
      {query.isError && <Button kind="quiet" label={t('signOut')} onPress={() => dispatch(signOut())} />}
    </Page>
  );
}
