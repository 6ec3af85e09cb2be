import { newRaffleSchema } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyView,
  Button,
  FormNotice,
  FormText,
  Gradually,
  Panel,
  QueryView,
  Scroll,
  submitWith,
  useSchemaForm,
} from '../../../components/ui';
import { useCreateOnce } from '../../../hooks/useCreateOnce';
import { useCreateRaffleMutation, useManagedRafflesQuery } from '../../../store/endpoints/raffles';
import { useShowIsOver } from '../overview/useShowIsOver';
import { RaffleControls } from './RaffleControls';

/** The organizer's raffles: create, open, draw. */
export function RafflesTab({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('raffles');
  const isOver = useShowIsOver(showId);
  const params = { id: showId };
  const query = useManagedRafflesQuery({ params });
  const [createRaffle] = useCreateRaffleMutation();
  const form = useSchemaForm(newRaffleSchema, { prize: '' });
  const createOnce = useCreateOnce();
  const submit = submitWith(form, async (raffle) => {
    await createOnce(raffle, (body) => createRaffle({ params, body }));
    form.reset();
  });
  return (
    <Scroll>
      {!isOver && (
        <Panel title={t('manage.newTitle')}>
          <FormText
            form={form}
            name="prize"
            label={t('manage.prize')}
            hint={t('manage.prizeHint')}
            onSubmitEditing={submit}
          />
          <FormNotice form={form} />
          <Button
            kind="secondary"
            icon="add"
            label={t('manage.create')}
            busy={form.formState.isSubmitting}
            onPress={submit}
          />
        </Panel>
      )}
      <QueryView
        query={query}
        isEmpty={({ raffles }) => raffles.length === 0}
        empty={<EmptyView icon="ticket-outline" title={t('none')} hint={isOver ? undefined : t('manage.emptyHint')} />}
      >
        {({ raffles }) => (
          <Gradually>
            {raffles.map((raffle) => (
              <RaffleControls key={raffle.id} raffle={raffle} readOnly={isOver} />
            ))}
          </Gradually>
        )}
      </QueryView>
    </Scroll>
  );
}
