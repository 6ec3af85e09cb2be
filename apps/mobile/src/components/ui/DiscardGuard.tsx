import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Question } from './AskSheet';
import { Sheet } from './Sheet';

/** Goes in a Sheet titled `discard.title`. A form in a sheet shows it in its own place, as iOS has one sheet at a time. */
export function DiscardQuestion({ onDiscard, onKeep }: { onDiscard: () => unknown; onKeep: () => void }): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'discard' });
  return (
    <Question
      body={t('body')}
      confirmLabel={t('confirm')}
      cancelLabel={t('keep')}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}

/** Asks before the screen is left, `when` it holds something typed and unsaved. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  const stay = (): void => setLeaving(null);
  return (
    <Sheet visible={leaving !== null} title={t('discard.title')} onClose={stay}>
      <DiscardQuestion onDiscard={() => leaving && navigation.dispatch(leaving)} onKeep={stay} />
    </Sheet>
  );
}
