import { isLiveStatus, termsOf, type SentPing } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Button, Gradually, Stack } from '../../../components/ui';
import { useAttendance } from '../../../hooks/session';
import { useAppSelector } from '../../../hooks/store';
import { ROWS_PER_UNFOLD, useUnfolding } from '../../../lib/useUnfolding';
import { fittingOffers } from '../../../store/pings/order';
import { selectHasSetOut, selectUntold } from '../../../store/pings/sentSelectors';
import { AnswerCard } from './AnswerCard';
import { EndedOffers } from './EndedOffers';

const AT_FIRST = 10;

/** The "have" answers, cheapest first, and those that miss the wish after the rest. */
export function Answers({ ping }: { ping: SentPing }): ReactElement {
  const { t } = useTranslation('pings');
  const { endedOffers } = ping;
  const responses = [...new Set([...fittingOffers(ping), ...ping.responses])];
  // Kept, so that one new answer does not draw the others again.
  const asked = { id: ping.id, card: ping.card, ...termsOf(ping) };
  const [ask, setAsk] = useState(asked);
  if (ask.id !== ping.id) setAsk(asked);
  const { limit, isLast, unfold } = useUnfolding(responses.length, AT_FIRST);
  const reachable = useAttendance()?.show.id === ping.showId;
  const untold = useAppSelector((state) => selectUntold(state, ping.id));
  const setOut = useAppSelector((state) => selectHasSetOut(state, ping.id));
  const live = isLiveStatus(ping.status);

  if (responses.length + endedOffers.length === 0) {
    return live ? (
      <EmptyView icon="radio-outline" title={t('status.listening')} hint={t('status.listeningHint')} />
    ) : (
      <EmptyView icon="hourglass-outline" title={t('status.unanswered')} hint={t('status.unansweredHint')} />
    );
  }
  const shown = responses.filter(({ accepted, vendorId }, at) => at < limit || accepted || untold.get(vendorId));
  return (
    <Stack gap="md">
      <Gradually>
        {shown.map((response, at) => (
          <AnswerCard
            key={response.vendorId}
            response={response}
            ask={ask}
            untold={untold.get(response.vendorId)}
            leading={at === 0 && !setOut}
            closed={ping.status === 'closed'}
            reachable={reachable}
          />
        ))}
      </Gradually>
      {shown.length < responses.length && (
        <Button
          kind="quiet"
          label={
            isLast ? t('status.showAll', { count: responses.length }) : t('status.showNext', { count: ROWS_PER_UNFOLD })
          }
          meaning="unfold"
          onPress={unfold}
        />
      )}
      <EndedOffers offers={endedOffers} />
    </Stack>
  );
}
