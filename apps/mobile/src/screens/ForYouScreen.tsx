import type { ReactElement } from 'react';

import { Page } from '../components/ui';
import { HerePanel } from '../features/collector/walk/HerePanel';
import { WantListRow } from '../features/collector/wants/WantListRow';
import { InboxButton } from '../features/shared/inbox/InboxButton';
import { RaffleBanner } from '../features/shared/raffles/RaffleBanner';
import { Errands } from '../features/account/settings/Errands';
import { JoinBanner } from '../features/shared/shows/JoinBanner';
import { LobbyHeader } from '../features/shared/shows/LobbyHeader';
import { ShowFinder } from '../features/shared/shows/ShowFinder';
import { useLobby } from '../features/shared/shows/useLobby';
import { SponsorShelf } from '../features/shared/sponsors/SponsorShelf';
import { SubmitShowRow } from '../features/shared/submissions/SubmitShowRow';

export function ForYouScreen(): ReactElement {
  const lobby = useLobby();
  return (
    <Page header={<LobbyHeader status={lobby.status} action={<InboxButton />} />}>
      {lobby.status.banners.map((show) => (
        <JoinBanner key={show.id} show={show} />
      ))}
      <HerePanel />
      <RaffleBanner />
      <Errands />
      <ShowFinder lobby={lobby}>
        <WantListRow />
      </ShowFinder>
      <SponsorShelf />
      <SubmitShowRow />
    </Page>
  );
}
