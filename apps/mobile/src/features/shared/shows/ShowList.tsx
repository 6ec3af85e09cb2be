import type { Show } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Button, Gradually, Panel, QueryView, Stack, Text } from '../../../components/ui';
import { useAttendance } from '../../../hooks/session';
import { ROWS_PER_UNFOLD, useUnfolding } from '../../../lib/useUnfolding';
import type { NearbyShow } from './nearbyShows';
import { ShowCard } from './ShowCard';
import { distanceAway } from './showWords';
import type { Lobby } from './useLobby';

const SHOWN_AT_FIRST = 4;

export function ShowList({ lobby, onChoose }: { lobby: Lobby; onChoose: (show: Show) => void }): ReactElement {
  const { t } = useTranslation('shows');
  const joinedId = useAttendance()?.show.id;
  const { query, shows } = lobby;
  const { limit, isLast, unfold } = useUnfolding(shows.length, SHOWN_AT_FIRST);
  const shown = shows.slice(0, limit);

  function noteOn({ show, inside, metres }: NearbyShow): string | undefined {
    if (show.id === joinedId) return t('list.joined');
    if (inside) return t('list.here');
    return metres === null ? undefined : distanceAway(metres);
  }

  const empty = (
    <Panel>
      <EmptyView icon="calendar-outline" title={t('list.empty')} hint={t('list.emptyHint')} />
    </Panel>
  );
  return (
    <Stack gap="md">
      <Text role="heading" aria-level={2} size="heading">
        {t('list.title')}
      </Text>
      <QueryView query={query} isEmpty={() => shows.length === 0} empty={empty}>
        {() => (
          <Gradually>
            {shown.map((nearby) => (
              <ShowCard
                key={nearby.show.id}
                show={nearby.show}
                phase={nearby.live ? 'live' : 'upcoming'}
                note={noteOn(nearby)}
                onPress={onChoose}
              />
            ))}
          </Gradually>
        )}
      </QueryView>
      {shown.length < shows.length && (
        <Button
          kind="quiet"
          size="small"
          label={isLast ? t('list.more', { count: shows.length }) : t('list.next', { count: ROWS_PER_UNFOLD })}
          onPress={unfold}
        />
      )}
    </Stack>
  );
}
