import type { Attendance } from '@card-show/core';
import { createSelector } from '@reduxjs/toolkit';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { IconButton, NavyHeader, Sheet } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppSelector } from '../../../hooks/store';
import { isUnanswered, selectRankedPings } from '../../../store/pings/incomingSelectors';
import { selectAlertsPaused } from '../../../store/pings/preferences';
import { HeaderSwitches } from '../autoAnswer/HeaderSwitches';
import { AlertSettings } from './AlertSettings';
import { describeBooth } from './describeBooth';

const selectCounts = createSelector([selectRankedPings], (ranked) => {
  const unanswered = ranked.filter(({ ping, rank }) => isUnanswered(ping) && rank !== 'unsold');
  return { toAnswer: unanswered.length, inStock: unanswered.filter(({ ping }) => ping.match).length };
});

export function VendorHeader({ attendance }: { attendance: Attendance }): ReactElement {
  const figures = useAppSelector(
    (state) => ({ ...selectCounts(state), fetched: state.incoming.showId === attendance.show.id }),
    shallowEqual,
  );
  // Deferred, so that the header is not drawn in the task that takes in a burst.
  return <BoothHeader attendance={attendance} {...useDeferredValue(figures)} />;
}

type Props = ReturnType<typeof selectCounts> & { attendance: Attendance; fetched: boolean };

const BoothHeader = memo(function BoothHeader({ attendance, ...figures }: Props): ReactElement {
  const { t } = useTranslation('vendor');
  const online = useOnline();
  const paused = useAppSelector(selectAlertsPaused);
  const [settingsOpen, setSettingsOpen] = useState(false);
  return (
    <>
      <NavyHeader
        compact
        {...describeBooth({ online, paused, tables: attendance.booth?.tables ?? [], ...figures })}
        action={
          <IconButton
            tone="white"
            icon={paused ? 'notifications-off-outline' : 'options-outline'}
            label={t('settings.title')}
            onPress={() => setSettingsOpen(true)}
          />
        }
      >
        <HeaderSwitches show={attendance.show} />
      </NavyHeader>
      <Sheet visible={settingsOpen} title={t('settings.title')} onClose={() => setSettingsOpen(false)}>
        <AlertSettings />
      </Sheet>
    </>
  );
});
