import type { ReactElement } from 'react';

import { Page } from '../components/ui';
import { InboxButton } from '../features/inbox/InboxButton';
import { RaffleBanner } from '../features/raffles/RaffleBanner';
import { Errands } from '../features/shows/Errands';
import { LobbyHeader } from '../features/shows/LobbyHeader';
import { ShowFinder } from '../features/shows/ShowFinder';
import { useLobby } from '../features/shows/useLobby';
import { SponsorShelf } from '../features/sponsors/SponsorShelf';
import { SubmitShowRow } from '../features/submissions/SubmitShowRow';

export function ForYouScreen(): ReactElement {
  const lobby = useLobby();
  return (
    <Page header={<LobbyHeader status={lobby.status} action={<InboxButton />} />}>
      <RaffleBanner />
      <Errands />
      <ShowFinder lobby={lobby} />
      <SponsorShelf />
      <SubmitShowRow />
    </Page>
  );
}
