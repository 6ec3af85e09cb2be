import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, QueryView } from '../../components/ui';
import {
  useDecideAccessMutation,
  useDecideSubmissionMutation,
  useReviewQueueQuery,
} from '../../store/endpoints/content';
import { showDates } from '../shared/shows/showWords';
import { Application } from './Application';

export function SubmissionQueue(): ReactNode {
  const { t } = useTranslation('admin');
  const queue = useReviewQueueQuery();
  const [decide] = useDecideSubmissionMutation();
  return (
    <QueryView
      query={queue}
      isEmpty={({ submissions }) => submissions.length === 0}
      empty={<EmptyView icon="calendar-outline" title={t('shows.empty')} hint={t('shows.emptyHint')} />}
    >
      {({ submissions }) =>
        submissions.map((show) => (
          <Application
            key={show.id}
            queue="shows"
            name={show.name}
            summary={`${show.venue}\n${showDates(show)}`}
            sender={`${t('from', { ...show.from, email: show.from.email ?? '' })}\n${t('shows.contact', { contact: show.contact })}`}
            decide={(status) => decide({ params: { id: show.id }, body: { status, seen: show } }).unwrap()}
          />
        ))
      }
    </QueryView>
  );
}

export function AccessQueue(): ReactNode {
  const { t } = useTranslation('admin', { keyPrefix: 'access' });
  const queue = useReviewQueueQuery();
  const [decide] = useDecideAccessMutation();
  return (
    <QueryView
      query={queue}
      isEmpty={({ accessRequests }) => accessRequests.length === 0}
      empty={<EmptyView icon="person-add-outline" title={t('empty')} hint={t('emptyHint')} />}
    >
      {({ accessRequests }) =>
        accessRequests.map(({ id, note, from }) => (
          <Application
            key={id}
            queue="access"
            name={from.displayName}
            summary={note}
            sender={from.email}
            decide={(status) => decide({ params: { id }, body: { status, seen: { note } } }).unwrap()}
          />
        ))
      }
    </QueryView>
  );
}
