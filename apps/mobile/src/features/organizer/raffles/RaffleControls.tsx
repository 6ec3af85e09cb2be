import type { ManagedRaffle } from '@card-show/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, Button, Inline, Notice, Panel, Stack, Tag, Text } from '../../../components/ui';
import {
  useDrawRaffleMutation,
  useOpenRaffleMutation,
  useRemoveRaffleMutation,
} from '../../../store/endpoints/raffles';

type Action = 'open' | 'draw' | 'remove' | 'cancel';

const discards = (action: Action): boolean => action === 'remove' || action === 'cancel';

const STAGES = {
  draft: { tone: 'neutral', actions: ['remove', 'open'] },
  open: { tone: 'good', actions: ['cancel', 'draw'] },
  drawn: { tone: 'accent', actions: [] },
} as const;

interface Props {
  raffle: ManagedRaffle;
  readOnly: boolean;
}

export const RaffleControls = memo(function RaffleControls({ raffle, readOnly }: Props): ReactElement {
  const { t } = useTranslation('raffles');
  const { id, prize, status, entries, absent, winnerName } = raffle;
  const { tone, actions } = STAGES[status];
  const [asking, setAsking] = useState<Action>();
  const [open] = useOpenRaffleMutation();
  const [draw] = useDrawRaffleMutation();
  const [remove] = useRemoveRaffleMutation();
  return (
    <Panel testID="raffle">
      <Inline>
        <Stack gap="xs" grow>
          <Text size="heading">{prize}</Text>
          {status !== 'draft' && (
            <Text size="detail" tone="soft">
              {t('manage.entries', { count: readOnly ? entries + absent : entries })}
            </Text>
          )}
          {absent > 0 && !readOnly && (
            <Text size="detail" tone="soft">
              {t('manage.absent', { count: absent })}
            </Text>
          )}
        </Stack>
        {readOnly && status === 'open' ? (
          <Tag label={t('status.notDrawn')} />
        ) : (
          <Tag tone={tone} label={t(`status.${status}`)} />
        )}
      </Inline>
      {!!winnerName && <Notice tone="good" icon="trophy-outline" message={t('manage.winner', { name: winnerName })} />}
      {actions.length > 0 && !readOnly && (
        <Inline>
          {actions.map((action) => (
            <Button
              key={action}
              grow
              kind={discards(action) ? 'secondary' : 'primary'}
              label={t(`manage.${action}.label`)}
              spoken={t('manage.spoken', { action: t(`manage.${action}.label`), prize })}
              onPress={() => setAsking(action)}
            />
          ))}
        </Inline>
      )}
      {asking && (
        <AskSheet
          visible
          kind={discards(asking) ? 'danger' : 'primary'}
          title={t(`manage.${asking}.title`)}
          body={t(`manage.${asking}.body`, { prize })}
          confirmLabel={t(`manage.${asking}.label`)}
          cancelLabel={asking === 'cancel' ? t('manage.keep') : undefined}
          onConfirm={() => ({ open, draw, remove, cancel: remove })[asking]({ params: { id } }).unwrap()}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Panel>
  );
});
