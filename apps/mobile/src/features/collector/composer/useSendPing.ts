import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { newId } from '../../../lib/ids';
import { goTo } from '../../../lib/navigate';
import { toProblem, type Problem } from '../../../lib/problem';
import { refetchAsked } from '../../../store/pings/actions';
import type { Wish } from '../../../store/pings/unconfirmed';
import { closePing, sendPing } from '../../../store/pings/thunks';

export interface Sender {
  send(wish: Wish): Promise<boolean>;
  busy: boolean;
  problem: Problem | undefined;
  /** Set while the ping waits for the collector to close another. */
  atLimit: { swap(pingId: string): Promise<boolean>; giveUp(): void } | null;
}

/** Sends a ping and puts its status in place of this screen, unless told to `stay`. Render an OpenLimitSheet beside it. */
export function useSendPing(showId: string, onSent?: () => void, { stay = false } = {}): Sender {
  const { t } = useTranslation('pings');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [waiting, setWaiting] = useState<Wish | null>(null);

  const { run, busy, problem } = useTask(
    async (wish: Wish, closeFirst?: string) => {
      setWaiting(null);
      if (closeFirst) await dispatch(closePing(closeFirst));
      try {
        const id = newId();
        const pingId = await dispatch(sendPing(id, showId, wish));
        if (pingId !== id) showToast(t('composer.alreadyOpen'));
        onSent?.();
        if (!stay && navigation.isFocused()) goTo({ screen: 'PingStatus', params: { pingId } }, { replace: true });
      } catch (thrown) {
        if (toProblem(thrown).code !== 'TOO_MANY_OPEN_PINGS') throw thrown;
        dispatch(refetchAsked());
        setWaiting(wish);
      }
    },
    { inline: !stay },
  );

  const atLimit = waiting && { swap: (pingId: string) => run(waiting, pingId), giveUp: () => setWaiting(null) };
  return { send: (wish) => run(wish), busy, problem, atLimit };
}
