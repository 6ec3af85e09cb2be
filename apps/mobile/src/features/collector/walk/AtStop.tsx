import type { Stop } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Beside, Divider, Gradually, IconButton, NavyHeader, Page, Panel, Scroll, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppSelector } from '../../../hooks/store';
import { joinFacts } from '../../../lib/cardLabel';
import { goBackTo } from '../../../lib/navigate';
import { priceLabel } from '../../../lib/pingLabel';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { currentLines, linesToGet, type CurrentLine, type Hall } from '../../../store/walk/plan';
import { selectWalk, type CurrentStop, type WalkLine } from '../../../store/walk/slice';
import { OfferTags } from '../../shared/offers/OfferCard';
import { claimTags, type OfferTag } from '../../shared/offers/offerTags';
import { ReputationLabel } from '../../shared/reputation/ReputationLabel';
import { VendorLink } from '../../shared/reputation/VendorLink';
import { LineRow } from './LineRow';
import { StopActions } from './StopActions';
import { SwapSheet } from './SwapSheet';
import { WalkPlan } from './WalkPlan';
import { describeTelling, nextLine, placeOf, totalLine } from './words';

interface Props {
  showId: string;
  stop: CurrentStop;
  ahead: Stop<WalkLine>[];
  hall: Hall;
}

/** Where to go next, and what to ask for there. */
export function AtStop({ showId, stop, ahead, hall }: Props): ReactElement {
  const { t } = useTranslation('walk');
  const currency = useAppSelector(selectCurrency);
  const number = useAppSelector(selectWalk).past.length + 1;
  const [opened, setOpened] = useState<WalkLine>();

  function tagsOf(line: CurrentLine): OfferTag[] {
    if (line.sold) return [{ tone: 'good', icon: 'checkmark', label: t('stop.soldToYou') }];
    if (line.dropped) {
      const next = ahead.find(({ lines }) => lines.some(({ wantId }) => wantId === line.wantId));
      const label = joinFacts(t(`stop.${line.dropped}`), next && t('stop.nowAt', { place: placeOf(next) }));
      return [{ tone: 'caution', icon: 'swap-horizontal', label }];
    }
    const { price } = stop.offers?.[line.wantId] ?? line;
    const repriced = {
      tone: 'caution',
      icon: 'pricetag',
      label: t('stop.repriced', { price: priceLabel(price, currency, line.qty) }),
    } as const;
    return [...(price === line.price ? [] : [repriced]), ...claimTags(line, 'collector')];
  }

  const header = (
    <NavyHeader
      back
      compact
      kicker={t('stop.progress', { number, total: number + ahead.length })}
      headline={nextLine(stop)}
      {...describeTelling(stop, useOnline())}
      action={
        <IconButton icon="list" tone="white" label={t('stop.whole')} onPress={() => goBackTo({ screen: 'Walk' })} />
      }
    />
  );
  return (
    <Page scroll={false} header={header} footer={<StopActions key={stop.id} stop={stop} hall={hall} />}>
      <Scroll key={stop.id} clear={false}>
        <WalkPlan showId={showId} ahead={ahead} />
        <Panel>
          <Beside aside={<Text size="title">{totalLine(linesToGet(stop), currency)}</Text>}>
            <VendorLink vendorId={stop.vendorId} name={stop.lines[0].businessName}>
              <ReputationLabel reputation={stop.lines[0].reputation} />
            </VendorLink>
          </Beside>
          <Divider />
          <Gradually>
            {currentLines(stop).map((line) => (
              <LineRow key={line.wantId} line={line} onOpen={setOpened}>
                <OfferTags tags={tagsOf(line)} />
              </LineRow>
            ))}
          </Gradually>
        </Panel>
      </Scroll>
      {opened && <SwapSheet line={opened} offers={hall.offers} ahead={ahead} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}
