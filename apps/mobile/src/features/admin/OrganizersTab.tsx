import type { ReviewQueue } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, Button, ItemRow, Notice, Panel } from '../../components/ui';
import { useMe } from '../../hooks/session';
import { useReviewQueueQuery, useRevokeOrganizerMutation } from '../../store/endpoints/content';
import { AccessQueue } from './queues';

/** Requests for organizer access, and those who have it. */
export function OrganizersTab(): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'organizers' });
  const { id: myId } = useMe();
  const others = useReviewQueueQuery().data?.organizers.filter(({ id }) => id !== myId) ?? [];
  const [revoke] = useRevokeOrganizerMutation();
  const [chosen, setChosen] = useState<ReviewQueue['organizers'][number]>();
  return (
    <>
      <AccessQueue />
      {others.length > 0 && (
        <Panel title={t('title')}>
          {others.map((organizer) => (
            <ItemRow
              key={organizer.id}
              title={organizer.displayName}
              detail={organizer.email ?? undefined}
              trailing={
                <Button
                  kind="secondary"
                  size="small"
                  label={t('remove')}
                  spoken={t('removeNamed', { name: organizer.displayName })}
                  onPress={() => setChosen(organizer)}
                />
              }
            />
          ))}
        </Panel>
      )}
      {chosen && (
        <AskSheet
          visible
          title={t('removeTitle', { name: chosen.displayName })}
          body={t('removeBody', { email: chosen.email ?? '' })}
          confirmLabel={t('confirm')}
          onConfirm={() => revoke({ params: { id: chosen.id } }).unwrap()}
          onClose={() => setChosen(undefined)}
        >
          {chosen.shows > 0 && (
            <Notice tone="caution" icon="warning-outline" message={t('showsEnd', { count: chosen.shows })} />
          )}
        </AskSheet>
      )}
    </>
  );
}
