import type { AnswerState, IncomingPing } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemRow, Sheet, showFailure } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { cardTitle, joinFacts } from '../../../lib/cardLabel';
import { isUnanswered } from '../../../store/pings/incomingSelectors';
import { collectorMuted, collectorUnmuted, isMuted, selectPingPreferences } from '../../../store/pings/preferences';
import { answerPing } from '../../../store/pings/thunks';
import { useHold } from './HoldButton';
import { OfferDetails } from './OfferDetails';

/** The rarer things to do about a ping. It closes by itself when the ping does. */
export function MoreSheet({ ping, onClose }: { ping: IncomingPing; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['vendor', 'offers', 'pings']);
  const dispatch = useAppDispatch();
  const online = useOnline();
  const preferences = useAppSelector(selectPingPreferences);
  const [detailing, setDetailing] = useState(false);
  const { collector, myAnswer } = ping;
  const hold = useHold({ offers: myAnswer ? [myAnswer] : [], name: collector.displayName });
  const canOffer = online && !myAnswer?.sold;
  const offer = myAnswer?.answer === 'have' ? myAnswer : undefined;
  const told = joinFacts(
    !ping.match && offer?.copy?.condition,
    offer?.note && t('pings:quote', { note: offer.note }),
    offer?.photoId && t('offers:photo.ready'),
  );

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
      {detailing ? (
        <OfferDetails ping={ping} onSent={onClose} />
      ) : (
        <View>
          {canOffer && (
            <ItemRow
              icon="camera-outline"
              title={t(`offers:details.${told ? 'change' : ping.match ? 'open' : 'openUnlisted'}`)}
              detail={told}
              onPress={() => setDetailing(true)}
            />
          )}
          {canOffer && myAnswer?.answer === 'have' && (
            <ItemRow
              icon={hold.isHeld ? 'lock-open-outline' : 'lock-closed-outline'}
              title={hold.words}
              onPress={() => hold.toggle().then(onClose)}
            />
          )}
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
      )}
    </Sheet>
  );
}
