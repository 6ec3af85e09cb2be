import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardQuestion } from './Question';
import { Sheet } from './Sheet';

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
