import { hasVenuePosition, type OwnShow } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Columns, ItemRow, Notice, Panel, QueryView, Scroll, showToast, Text } from '../../../components/ui';
import { useTask } from '../../../hooks/useTask';
import { formatCount, formatDayAndTime } from '../../../lib/format';
import { goTo } from '../../../lib/navigate';
import { useHeadcountQuery, useOwnShowQuery, usePublishShowMutation } from '../../../store/endpoints/shows';
import { ShowFacts } from '../../shared/shows/ShowFacts';
import { writeCoordinates } from '../showSettings/coordinates';
import { CoOrganizers } from './CoOrganizers';
import { CopyShow } from './CopyShow';
import { EndShow } from './EndShow';
import { JoinCode } from './JoinCode';
import { ReopenShow } from './ReopenShow';

const editSettings = ({ id }: OwnShow): void => goTo({ screen: 'ShowSettings', params: { showId: id } });

export function OverviewTab({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('organizer');
  const query = useOwnShowQuery({ params: { id: showId } });
  return (
    <Scroll>
      <QueryView query={query}>
        {(show) => (
          <Columns
            first={
              <>
                {show.status !== 'ended' && <VendorEntryWarning show={show} />}
                {show.status === 'draft' && <Publish show={show} />}
                {show.status === 'ended' && <Notice tone="neutral" message={t('overview.ended')} />}
                {show.status === 'ended' && <ReopenShow show={show} />}
                {show.status === 'live' && <Headcount showId={showId} />}
                {show.status === 'live' && <JoinCode show={show} />}
              </>
            }
            second={
              <>
                <Summary show={show} />
                <CoOrganizers show={show} />
                <CopyShow show={show} />
                {show.status !== 'ended' && <EndShow show={show} />}
              </>
            }
          />
        )}
      </QueryView>
    </Scroll>
  );
}

function Publish({ show }: { show: OwnShow }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'overview' });
  const [publishShow] = usePublishShowMutation();
  const { run, busy, problem } = useTask(
    async () => {
      await publishShow({ params: { id: show.id } }).unwrap();
      showToast(t('published'));
    },
    { inline: true },
  );
  const isReady = hasVenuePosition(show);
  return (
    <Panel title={t('draft')}>
      <Text tone="soft">{t(isReady ? 'draftHint' : 'needsPlace')}</Text>
      <Notice message={problem?.message} />
      {isReady ? (
        <Button label={t('publish')} busy={busy} onPress={run} />
      ) : (
        <Button label={t('setUp')} onPress={() => editSettings(show)} />
      )}
    </Panel>
  );
}

/** With neither a window nor a passcode, even a listed vendor has to ask, and a full hall makes hundreds of requests. */
function VendorEntryWarning({ show }: { show: OwnShow }): ReactElement | null {
  const { t } = useTranslation('organizer', { keyPrefix: 'overview' });
  if (show.passwordlessFrom || show.hasPasscode) return null;
  return (
    <Notice tone="caution" icon="key-outline" message={t('noWayIn')}>
      <Button kind="secondary" size="small" label={t('setUpEntry')} onPress={() => editSettings(show)} />
    </Notice>
  );
}

function Headcount({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'overview' });
  const counts = useHeadcountQuery({ params: { id: showId } }).currentData;
  const row = (count: 'vendors' | 'collectors' | 'waiting', tab: string): ReactElement => (
    <ItemRow
      title={t(count)}
      trailing={<Text size="heading">{counts ? formatCount(counts[count]) : '–'}</Text>}
      onPress={() => goTo({ screen: 'OrganizerShow', params: { showId, tab } })}
    />
  );
  return (
    <Panel rows title={t('now')}>
      {!!counts?.waiting && row('waiting', 'vendors')}
      {row('vendors', 'vendors')}
      {row('collectors', 'attendees')}
    </Panel>
  );
}

function Summary({ show }: { show: OwnShow }): ReactElement {
  const { t } = useTranslation('organizer');
  const { passwordlessFrom: from, passwordlessTo: to, timeZone, radiusM: radius } = show;
  const notSet = t('overview.notSet');
  const fence = t('overview.fenceDetail', { radius, centre: writeCoordinates(show) });
  const window = from && to ? `${formatDayAndTime(from, timeZone)} – ${formatDayAndTime(to, timeZone)}` : notSet;
  return (
    <>
      <Panel rows title={t('settings.title')}>
        <ShowFacts show={show} />
        <ItemRow icon="location-outline" title={t('settings.fence')} detail={hasVenuePosition(show) ? fence : notSet} />
        <ItemRow icon="time-outline" title={t('settings.window')} detail={window} />
        <ItemRow
          icon="key-outline"
          title={t('settings.passcode')}
          detail={show.hasPasscode ? t('overview.isSet') : notSet}
        />
        <ItemRow icon="map-outline" title={t('settings.plan')} detail={show.floorPlan ? t('overview.isSet') : notSet} />
      </Panel>
      {show.status !== 'ended' && (
        <Button kind="secondary" icon="create-outline" label={t('overview.edit')} onPress={() => editSettings(show)} />
      )}
    </>
  );
}
