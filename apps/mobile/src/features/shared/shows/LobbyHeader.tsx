import { MINUTE, toIso, type Attendance } from '@card-show/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Inline, NavyHeader } from '../../../components/ui';
import { useLocation } from '../../../hooks/device';
import { useAttendance, useMe } from '../../../hooks/session';
import { useJoinShow } from '../../../hooks/shows';
import { useTask } from '../../../hooks/useTask';
import { goTo } from '../../../lib/navigate';
import { useNow } from '../../../lib/useNow';
import type { LobbyStatus } from './lobbyStatus';
import { closedLine } from './showWords';

const SHARE_ROW = { flexGrow: 1 } as const;

/** For You's navy header: where the person is, and the way on from there. */
export function LobbyHeader({ status, action }: { status: LobbyStatus; action?: ReactNode }): ReactElement {
  const { t } = useTranslation('shows');
  const { displayName } = useMe();
  const attendance = useAttendance();
  const { status: location, locate } = useLocation();
  const now = useNow(MINUTE);
  const closed = attendance && closedLine(attendance.show, toIso(now));
  const precise = status.isGuess;
  const canLocate = precise || location === 'unasked' || location === 'unavailable';
  return (
    <NavyHeader
      kicker={t('lobby.hello', { name: displayName })}
      headline={status.headline}
      subline={attendance ? `${closed ?? status.subline} · ${t('showId')} ${attendance.show.code}` : status.subline}
      tone={closed ? 'caution' : status.tone}
      action={action}
    >
      {attendance ? (
        <WaysOn attendance={attendance} />
      ) : (
        canLocate && (
          <Button
            kind={precise ? 'navy' : 'primary'}
            icon="locate"
            label={t(precise ? 'entry.usePrecise' : 'lobby.useLocation')}
            onPress={() => locate({ ask: true, precise })}
          />
        )
      )}
    </NavyHeader>
  );
}

function WaysOn({ attendance: { show, roles } }: { attendance: Attendance }): ReactElement {
  const { t } = useTranslation('shows', { keyPrefix: 'lobby' });
  const joinShow = useJoinShow();
  const collect = useTask(() => joinShow({ code: show.code, role: 'collector' }));
  const isCollector = roles.includes('collector');
  return (
    <Inline wrap>
      {isCollector ? (
        <Button style={SHARE_ROW} icon="search" label={t('search')} onPress={() => goTo({ screen: 'Search' })} />
      ) : (
        <Button
          style={SHARE_ROW}
          icon="storefront-outline"
          label={t('portal')}
          onPress={() => goTo({ screen: 'Vendor' })}
        />
      )}
      <Button
        style={SHARE_ROW}
        kind="navy"
        icon="map-outline"
        label={t('map')}
        onPress={() => goTo({ screen: 'ShowMap' })}
      />
      {!isCollector && (
        <Button style={SHARE_ROW} kind="navy" label={t('alsoCollect')} busy={collect.busy} onPress={collect.run} />
      )}
    </Inline>
  );
}
