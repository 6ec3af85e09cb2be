import type { Stop } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { newId } from '../../../lib/ids';
import { goTo } from '../../../lib/navigate';
import { setOff } from '../../../store/walk/commands';
import { selectWalk, type WalkLine } from '../../../store/walk/slice';
import { placeOf } from './words';

/** Sets off for the first stop ahead, or returns to the one under way. */
export function SetOffButton({ ahead }: { ahead: Stop<WalkLine>[] }): ReactElement | null {
  const { t } = useTranslation('walk');
  const dispatch = useAppDispatch();
  const { current, past } = useAppSelector(selectWalk);
  const stop = current ?? ahead[0];
  if (!stop) return null;
  const verb = past.length > 0 ? 'goOn' : 'start';

  function go(): void {
    dispatch(setOff(ahead, newId()));
    goTo({ screen: 'Stop' });
  }
  return <Button icon="walk" label={t(current ? 'backTo' : verb, { place: placeOf(stop) })} onPress={go} />;
}
