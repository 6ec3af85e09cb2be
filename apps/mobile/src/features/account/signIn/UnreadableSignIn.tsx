import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, NavyHeader, Page } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { forgetSession, restoreSession } from '../../../store/session/thunks';

/** The keychain would not give up the token. All that the phone keeps stays until the person signs out. */
export function UnreadableSignIn(): ReactElement {
  const { t } = useTranslation(['device', 'signIn', 'common']);
  const dispatch = useAppDispatch();
  const retry = useTask(() => dispatch(restoreSession()));
  const forget = useTask(() => dispatch(forgetSession()));
  return (
    <Page
      header={<NavyHeader kicker={t('common:appName')} headline={t('keychain.title')} subline={t('keychain.body')} />}
    >
      <Button label={t('common:retry')} busy={retry.busy} onPress={retry.run} />
      <Button kind="quiet" label={t('signIn:signOut')} onPress={forget.run} />
    </Page>
  );
}
