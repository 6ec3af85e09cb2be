import type { AnswerState, IncomingPing } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemRow, Sheet, showFailure } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { cardTitle } from '../../../lib/cardLabel';
import { isUnanswered } from '../../../store/pings/incomingSelectors';
import { collectorMuted, collectorUnmuted, isMuted, selectPingPreferences } from '../../../store/pings/preferences';
import { answerPing } from '../../../store/pings/thunks';

/** The rarer things to do about a ping. It closes by itself when the ping does. */
export function MoreSheet({ ping, onClose }: { ping?: IncomingPing; onClose: () => void }): ReactElement | null {
  const { t } = useTranslation('vendor');
  const dispatch = useAppDispatch();
  const online = useOnline();
  const preferences = useAppSelector(selectPingPreferences);
  if (!ping) return null;

  const { collector } = ping;
  const muted = isMuted(ping, preferences);
  const change = (answer: AnswerState['answer']) => (): void => {
    onClose();
    dispatch(answerPing({ pingId: ping.id, answer })).catch(showFailure);
  };
  function toggleMute(): void {
    onClose();
    dispatch(muted ? collectorUnmuted(collector.id) : collectorMuted(collector));
  }

  return (
    <Sheet visible title={cardTitle(ping.card)} onClose={onClose}>
      <View>
        {online && ping.myAnswer?.answer === 'have' && (
          <ItemRow icon="close-circle-outline" title={t('more.not')} onPress={change('not')} />
        )}
        {online && !isUnanswered(ping) && (
          <ItemRow icon="arrow-undo-outline" title={t('more.withdraw')} onPress={change('withdrawn')} />
        )}
        <ItemRow
          icon={muted ? 'volume-high-outline' : 'volume-mute-outline'}
          title={t(muted ? 'more.unmute' : 'more.mute', { name: collector.displayName })}
          detail={muted ? undefined : t('more.muteDetail')}
          onPress={toggleMute}
        />
      </View>
    </Sheet>
  );
}
