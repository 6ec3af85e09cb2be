import { MINUTE, type Sponsor, type SponsorKind } from '@card-show/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Gradually, Panel, QueryView } from '../../../components/ui';
import { useInView } from '../../../hooks/inView';
import { useNow } from '../../../lib/useNow';
import { useSponsorsQuery } from '../../../store/endpoints/content';
import { sponsorPhase } from './phase';
import { SponsorCard } from './SponsorCard';
import { SponsorCarousel } from './SponsorCarousel';

/** For You's carousel, ads box and Community Spotlight. A part with nothing to show is left out. */
export function SponsorShelf(): ReactNode {
  const { t } = useTranslation('content');
  useInView('sponsors');
  const query = useSponsorsQuery();
  const now = useNow(MINUTE);
  // What was fetched earlier, or kept for offline use, may have run out since.
  const current = query.currentData?.sponsors.filter((sponsor) => sponsorPhase(sponsor, now) !== 'over') ?? [];
  const placed = (kind: SponsorKind): Sponsor[] => current.filter((sponsor) => sponsor.kind === kind);
  const banners = placed('carousel');
  return (
    <QueryView query={query}>
      {() => (
        <>
          {banners.length > 0 && <SponsorCarousel sponsors={banners} />}
          <SponsorBox title={t('sponsored')} sponsors={placed('adbox')} />
          <SponsorBox title={t('spotlight')} sponsors={placed('spotlight')} />
        </>
      )}
    </QueryView>
  );
}

function SponsorBox({ title, sponsors }: { title: string; sponsors: Sponsor[] }): ReactElement | null {
  if (sponsors.length === 0) return null;
  return (
    <Panel title={title}>
      <Gradually>
        {sponsors.map((sponsor) => (
          <SponsorCard key={sponsor.id} sponsor={sponsor} />
        ))}
      </Gradually>
    </Panel>
  );
}
