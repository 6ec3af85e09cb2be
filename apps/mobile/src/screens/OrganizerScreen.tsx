import { showPhase } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Button, Page, QueryView } from '../components/ui';
import { ShowCard } from '../features/shared/shows/ShowCard';
import { useMe } from '../hooks/session';
import { useShowClock } from '../hooks/shows';
import { goTo } from '../lib/navigate';
import { useOwnShowsQuery } from '../store/endpoints/shows';

export function OrganizerScreen(): ReactElement {
  const { t } = useTranslation(['organizer', 'shows']);
  const mayCreate = useMe().roles.includes('organizer');
  const query = useOwnShowsQuery();
  const now = useShowClock();
  const empty = mayCreate ? (
    <EmptyView icon="calendar-outline" title={t('none')} hint={t('noneHint')} />
  ) : (
    <EmptyView icon="calendar-outline" title={t('noAccess')} hint={t('noAccessHint')}>
      <Button label={t('submit')} onPress={() => goTo({ screen: 'SubmitShow' })} />
    </EmptyView>
  );
  return (
    <Page
      title={t('portal')}
      footer={mayCreate && <Button icon="add" label={t('create')} onPress={() => goTo({ screen: 'ShowSettings' })} />}
    >
      <QueryView query={query} isEmpty={({ shows }) => shows.length === 0} empty={empty}>
        {({ shows }) =>
          shows.map((show) => (
            <ShowCard
              key={show.id}
              show={show}
              phase={showPhase(show, now)}
              note={`${t('shows:showId')} ${show.code}`}
              onPress={() => goTo({ screen: 'OrganizerShow', params: { showId: show.id } })}
            />
          ))
        }
      </QueryView>
    </Page>
  );
}
