import { type Deal } from '@card-show/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { askedCard, AskLine, CardLine } from '../../../components/cards';
import { Beside, Inline, Notice, Panel, Stack, Tag, Text } from '../../../components/ui';
import { cardDetails, cardTitle, joinFacts } from '../../../lib/cardLabel';
import { formatDayAndTime, formatMoney } from '../../../lib/format';
import { askDetails, tableLabel } from '../../../lib/pingLabel';
import { RecordLine } from '../reputation/RecordLine';
import { DealActions } from './DealActions';
import { describeOffer } from './describeDeal';
import { Verdicts } from './Verdicts';

export const DealCard = memo(function DealCard(props: { deal: Deal; onRate: (deal: Deal) => void }): ReactElement {
  const { t } = useTranslation('deals');
  const { deal } = props;
  const { partner, lines, show, table } = deal;
  const price = deal.sale?.price ?? deal.price;
  return (
    <Panel testID="deal">
      <Beside
        top
        aside={
          <Text {...(price === null ? { size: 'detail', tone: 'soft' } : { size: 'title' })}>
            {price === null ? t('noPrice') : formatMoney(price, show.currency)}
          </Text>
        }
      >
        <Stack gap="xs">
          <Inline wrap>
            <Text size="heading">{partner.name}</Text>
            <OnTheWay deal={deal} />
          </Inline>
          <RecordLine record={partner} />
        </Stack>
      </Beside>
      <Stack gap="sm">
        {lines.map(({ card, offer, ...asked }) => (
          <CardLine
            key={offer.offerId}
            card={askedCard({ ...asked, card }, offer.copy)}
            variant={(offer.copy ?? asked).variant}
          >
            <Text medium>{cardTitle(card)}</Text>
            <Text size="detail" tone="soft">
              {asked.anyPrinting && offer.copy ? cardDetails(offer.copy) : askDetails({ ...asked, card })}
            </Text>
            <AskLine ask={{ ...(offer.copy ?? asked), qty: offer.qty }} />
          </CardLine>
        ))}
        <Text size="fine" tone="soft">
          {joinFacts(
            deal.role === 'collector' && table && tableLabel(table),
            show.name,
            formatDayAndTime(deal.createdAt),
          )}
        </Text>
      </Stack>
      <Notice tone="caution" icon="swap-horizontal" message={describeOffer(deal)} />
      <Verdicts deal={deal} />
      {/* The key keeps a spinner from following a recycled row to another deal. */}
      <DealActions key={deal.id} {...props} />
    </Panel>
  );
});

/** Shown to the vendor until the deal is over. */
function OnTheWay({ deal }: { deal: Deal }): ReactElement | null {
  const { t } = useTranslation('deals');
  const isComing = deal.lines.some(({ offer }) => offer.onTheWay) && !deal.over;
  return deal.role === 'vendor' && isComing ? <Tag tone="accent" icon="walk" label={t('onTheWay')} /> : null;
}
