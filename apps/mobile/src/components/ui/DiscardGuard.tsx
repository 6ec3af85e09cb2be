import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet } from './AskSheet';

/** Asks before the screen is left, `when` it holds something typed and unsaved. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'discard' });
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <AskSheet
      visible={leaving !== null}
      title={t('title')}
      body={t('body')}
      confirmLabel={t('confirm')}
      cancelLabel={t('keep')}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
