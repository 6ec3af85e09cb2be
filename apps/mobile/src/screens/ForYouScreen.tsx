import type { ReactElement } from 'react';

import { Page } from '../components/ui';
import { LobbyHeader } from '../features/shows/LobbyHeader';
import { ShowFinder } from '../features/shows/ShowFinder';
import { useLobby } from '../features/shows/useLobby';

export function ForYouScreen(): ReactElement {
  const lobby = useLobby();
  return (
    <Page header={<LobbyHeader status={lobby.status} />}>
      <ShowFinder lobby={lobby} />
    </Page>
  );
}
