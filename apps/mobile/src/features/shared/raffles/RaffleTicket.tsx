import type { AttendeeRaffle } from '@card-show/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Panel, Tag, Text } from '../../../components/ui';
import { useMe, useOnline } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { sendCommand } from '../../../store/server';
import { TICKET_TONES, ticketStatus } from './ticketStatus';

const ICONS = { open: 'ticket-outline', entered: 'checkmark', won: 'trophy-outline', drawn: 'trophy-outline' } as const;

/** One raffle as someone at the show sees it: Enter, and then the result. */
export const RaffleTicket = memo(function RaffleTicket({ raffle }: { raffle: AttendeeRaffle }): ReactElement {
  const { t } = useTranslation(['raffles', 'common']);
  const dispatch = useAppDispatch();
  const online = useOnline();
  const me = useMe();
  const [accepted, setAccepted] = useState(false);
  const enter = useTask(
    async () => {
      await dispatch(sendCommand('raffle:enter', { raffleId: raffle.id }));
      setAccepted(true);
    },
    { inline: true },
  );
  const status = ticketStatus({ ...raffle, entered: raffle.entered || accepted }, me.id);
  return (
    <Panel testID="raffle">
      <Tag
        tone={TICKET_TONES[status]}
        icon={ICONS[status]}
        label={t(`ticket.${status}`, { name: raffle.winnerName ?? '' })}
      />
      <Text size="title">{raffle.prize}</Text>
      <Text role="status" aria-live="polite" size="detail" tone="soft">
        {t(`hints.${status}`)}
      </Text>
      {status === 'open' && (
        <>
          <Notice tone="caution" message={online ? undefined : t('common:reconnecting')} />
          <Notice message={enter.problem?.message} />
          <Button
            label={t('enter')}
            spoken={t('enterFor', { prize: raffle.prize })}
            disabled={!online}
            busy={enter.busy}
            onPress={enter.run}
          />
        </>
      )}
    </Panel>
  );
});
