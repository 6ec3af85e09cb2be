import type { Show } from '@card-show/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttendance } from '../../../hooks/session';
import { useJoinShow } from '../../../hooks/shows';
import { goTo } from '../../../lib/navigate';
import { ShowIdForm } from './ShowIdForm';
import { ShowList } from './ShowList';
import type { Lobby } from './useLobby';

const openJoinScreen = ({ code }: Show): void => goTo({ screen: 'Join', params: { code } });

/** The ways into a show without a join banner: its ID, and the long list, which the children stand above. */
export function ShowFinder({ lobby, children }: { lobby: Lobby; children?: ReactNode }): ReactElement {
  const { t } = useTranslation('shows');
  const attendance = useAttendance();
  const joinShow = useJoinShow();
  const { needsCode } = lobby.status;
  return (
    <>
      {!attendance && (
        <ShowIdForm open={needsCode} action={t('join')} onSubmit={(code) => joinShow({ code, role: 'collector' })} />
      )}
      {children}
      <ShowList lobby={lobby} onChoose={openJoinScreen} />
    </>
  );
}
