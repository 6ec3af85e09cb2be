import { askKey, copiesStillWanted, termsOf, type Ask } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useTask } from '../../../hooks/useTask';
import { useWants } from '../../../hooks/useWants';
import { goTo } from '../../../lib/navigate';
import { useAddWant } from './useAddWant';

/** Once the card is on the list, it leads there. */
export function AddToWantsButton({ ask }: { ask: Ask }): ReactElement {
  const { t } = useTranslation('wants');
  const online = useOnline();
  const { run, busy } = useTask(useAddWant());
  const key = askKey(ask);
  const listed = useWants().currentData?.find((want) => copiesStillWanted(want) > 0 && askKey(want) === key);

  if (listed && listed.qty >= termsOf(ask).qty)
    return (
      <Button kind="quiet" icon="checkmark" label={t('add.listed')} onPress={() => goTo({ screen: 'WantList' })} />
    );
  return (
    <Button
      kind="tinted"
      icon="list-outline"
      label={t(listed ? 'add.update' : 'add.toList')}
      busy={busy}
      disabled={!online}
      onPress={() => run(ask)}
    />
  );
}
