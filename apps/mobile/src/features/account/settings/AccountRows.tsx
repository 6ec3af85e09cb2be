import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, ItemRow, Notice, Panel, showToast } from '../../../components/ui';
import { useMe } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { goTo } from '../../../lib/navigate';
import { deleteAccount, signOut, signOutEverywhere } from '../../../store/session/thunks';

export function AccountRows(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { roles } = useMe();
  const [asking, setAsking] = useState<'signOut' | 'everywhere' | 'deletion'>();
  const close = (): void => setAsking(undefined);

  async function erase(): Promise<void> {
    await dispatch(deleteAccount());
    showToast(t('deletion.done'));
  }

  return (
    <Panel rows>
      <ItemRow icon="information-circle-outline" title={t('about.title')} onPress={() => goTo({ screen: 'About' })} />
      <ItemRow icon="log-out-outline" title={t('signOut.label')} onPress={() => setAsking('signOut')} />
      <ItemRow icon="phone-portrait-outline" title={t('everywhere.label')} onPress={() => setAsking('everywhere')} />
      <ItemRow icon="trash-outline" danger title={t('deletion.label')} onPress={() => setAsking('deletion')} />
      <AskSheet
        visible={asking === 'signOut'}
        title={t('signOut.title')}
        body={t('signOut.body')}
        confirmLabel={t('signOut.label')}
        onConfirm={() => dispatch(signOut())}
        onClose={close}
      />
      <AskSheet
        visible={asking === 'everywhere'}
        title={t('everywhere.title')}
        body={t('everywhere.body')}
        confirmLabel={t('everywhere.label')}
        onConfirm={() => dispatch(signOutEverywhere())}
        onClose={close}
      />
      <AskSheet
        visible={asking === 'deletion'}
        title={t('deletion.title')}
        body={t('deletion.body')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={erase}
        onClose={close}
      >
        {roles.includes('organizer') && (
          <Notice tone="caution" icon="warning-outline" message={t('deletion.organizer')} />
        )}
      </AskSheet>
    </Panel>
  );
}
