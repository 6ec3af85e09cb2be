import type { Show } from '@card-show/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttendance } from '../../../hooks/session';
import { useJoinShow } from '../../../hooks/shows';
import { goTo } from '../../../lib/navigate';
import { JoinBanner } from './JoinBanner';
import { ShowIdForm } from './ShowIdForm';
import { ShowList } from './ShowList';
import type { Lobby } from './useLobby';

const openJoinScreen = ({ code }: Show): void => goTo({ screen: 'Join', params: { code } });

/** The top of For You: the three ways into a show. The children stand above the last, which is a long list. */
export function ShowFinder({ lobby, children }: { lobby: Lobby; children?: ReactNode }): ReactElement {
  const { t } = useTranslation('shows');
  const attendance = useAttendance();
  const joinShow = useJoinShow();
  const { banners, needsCode } = lobby.status;
  return (
    <>
      {banners.map((show) => (
        <JoinBanner key={show.id} show={show} />
      ))}
      {!attendance && (
        <ShowIdForm open={needsCode} action={t('join')} onSubmit={(code) => joinShow({ code, role: 'collector' })} />
      )}
      {children}
      <ShowList lobby={lobby} onChoose={openJoinScreen} />
    </>
  );
}
