import type { Deal, DealLine } from '@card-show/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { askedCard, CardLine } from '../../../components/cards';
import { AskSheet, Beside, Button, IconButton, Inline, Panel, showToast, Text } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { cardTitle, joinFacts } from '../../../lib/cardLabel';
import { formatMoney } from '../../../lib/format';
import { goTo } from '../../../lib/navigate';
import { askDetails, copyLabel, priceLabel } from '../../../lib/pingLabel';
import { useUnfolding } from '../../../lib/useUnfolding';
import { useVisitsQuery } from '../../../store/endpoints/offers';
import { selectIncomingPings, selectVendorShowId } from '../../../store/pings/incomingSelectors';
import { collectorMuted } from '../../../store/pings/preferences';
import { sayWhetherSold } from '../../../store/pings/visits';
import { colors, space } from '../../../theme';
import { describeOffer } from '../../shared/deals/describeDeal';
import { PricePaidSheet } from '../../shared/deals/PricePaidSheet';
import { OfferTags } from '../../shared/offers/OfferCard';
import { claimTags } from '../../shared/offers/offerTags';
import { isToPull, linesByLocation } from '../pullList/pulledCards';
import { RecordLine } from '../../shared/reputation/RecordLine';
import { HoldButton } from './HoldButton';

const AT_FIRST = 4;

const saysGotIt = ({ lines }: Deal): boolean => lines.some(({ offer }) => offer.gotIt);

/** People who are coming, or have been, and whose ping is not in the list. "Sold to …?" stays until it is answered. */
export function Visits(): ReactElement {
  const { t } = useTranslation('vendor');
  const showId = useAppSelector(selectVendorShowId);
  const deals = useVisitsQuery(showId ? { params: { id: showId } } : skipToken).currentData?.deals ?? [];
  const visits = useAppSelector(
    (state) =>
      deals
        .filter(({ pingId }) => !selectIncomingPings(state).some(({ id }) => id === pingId))
        .filter(({ id }) => !sayWhetherSold.selectWaiting(state).some(({ dealId }) => dealId === id))
        .sort((a, b) => Number(saysGotIt(a)) - Number(saysGotIt(b))),
    shallowEqual,
  );
  const { limit, unfold } = useUnfolding(visits.length, AT_FIRST);
  return (
    <>
      {visits.slice(0, limit).map((deal) => (
        <Visit key={deal.id} deal={deal} />
      ))}
      {limit < visits.length && <Button kind="quiet" label={t('earlier.more')} onPress={unfold} />}
    </>
  );
}

function Visit({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation('offers');
  const dispatch = useAppDispatch();
  const [muting, setMuting] = useState(false);
  const { name } = deal.partner;
  const offers = deal.lines.map(({ offer }) => offer);
  const lines = linesByLocation(deal).filter((line) => deal.lines.length === 1 || isToPull(line));
  const gotIt = saysGotIt(deal);
  const waiting = offers.some(({ onTheWay }) => onTheWay) ? 'visit.coming' : 'visit.heldFor';
  const repriced = describeOffer(deal);
  const aside = gotIt ? (
    <IconButton
      icon="volume-mute-outline"
      tone="soft"
      label={t('visit.mute', { name })}
      onPress={() => setMuting(true)}
    />
  ) : (
    <HoldButton offers={offers.filter(({ ended, sold }) => !ended && !sold)} name={name} />
  );
  return (
    <Panel testID="visit" gap="sm" style={styles.visit}>
      <Beside aside={aside}>
        <Text size="heading">{t(gotIt ? 'visit.soldTo' : waiting, { name })}</Text>
      </Beside>
      <RecordLine record={deal.partner} />
      {lines.length > 1 ? (
        <SeveralLines lines={lines} />
      ) : (
        lines[0] && <VisitLine line={lines[0]} currency={deal.show.currency} />
      )}
      {!!repriced && (
        <Text size="detail" tone="caution">
          {repriced}
        </Text>
      )}
      <SaleButtons deal={deal} />
      <AskSheet
        visible={muting}
        title={t('visit.muteTitle', { name })}
        body={t('visit.muteBody')}
        confirmLabel={t('visit.mute', { name })}
        onConfirm={() => dispatch(collectorMuted({ id: deal.collectorId, displayName: name }))}
        onClose={() => setMuting(false)}
      />
    </Panel>
  );
}

/** Their prices and places are in the pull list, whose button must stay in sight. */
function SeveralLines({ lines }: { lines: DealLine[] }): ReactElement {
  const { t } = useTranslation('walk');
  const count = lines.reduce((sum, { offer }) => sum + offer.qty, 0);
  const tags = new Map(lines.flatMap(({ offer }) => claimTags(offer, 'vendor')).map((tag) => [tag.label, tag]));
  return (
    <>
      <Text numberOfLines={2}>
        <Text medium>{t('cards', { count })}</Text>
        {`: ${lines.map(({ card }) => cardTitle(card)).join(', ')}`}
      </Text>
      <OfferTags tags={[...tags.values()]} />
    </>
  );
}

function VisitLine({ line, currency }: { line: DealLine; currency: string }): ReactElement {
  const { card, offer, price, location } = line;
  const { copy, qty } = offer;
  return (
    <>
      <CardLine card={askedCard(line, copy)} variant={copy?.variant}>
        <Text medium>
          {joinFacts(cardTitle(card), qty > 1 && `×${qty}`, price !== null && priceLabel(price, currency, qty))}
        </Text>
        <Text size="detail" tone="soft">
          {joinFacts(!line.anyPrinting && askDetails(line), copy && copyLabel(copy, line))}
        </Text>
        {!!location && (
          <Text size="detail" tone="accent" medium>
            {location}
          </Text>
        )}
      </CardLine>
      <OfferTags tags={claimTags(offer, 'vendor')} />
    </>
  );
}

function SaleButtons({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation(['offers', 'deals', 'walk']);
  const dispatch = useAppDispatch();
  const [askingPrice, setAskingPrice] = useState(false);
  const { currency } = deal.show;
  // With no figure, or with two, one tap would record a guess.
  const agreed = !deal.offer.available || deal.price === deal.offer.price ? deal.price : null;

  async function say(sold: boolean, price?: number): Promise<void> {
    const about = joinFacts(cardTitle(deal.card), deal.partner.name);
    dispatch(sayWhetherSold.queue({ dealId: deal.id, about, sold, price }));
    if (sold) showToast(t('deals:sale.done'), { tone: 'good', detail: t('visit.afterSale') });
  }

  return (
    <Inline wrap>
      {saysGotIt(deal) && <Button grow kind="secondary" label={t('visit.notSold')} onPress={() => say(false)} />}
      {deal.pingId ? (
        <Button
          grow
          style={styles.sold}
          label={
            agreed === null ? t('deals:sale.mark') : t('deals:sale.soldFor', { price: formatMoney(agreed, currency) })
          }
          onPress={() => (agreed === null ? setAskingPrice(true) : say(true))}
        />
      ) : (
        <Button
          grow
          style={styles.sold}
          icon="list"
          label={t('walk:pull.open')}
          onPress={() => goTo({ screen: 'PullList', params: { dealId: deal.id } })}
        />
      )}
      {askingPrice && (
        <PricePaidSheet
          suggested={deal.price ?? deal.offer.price}
          currency={currency}
          onSave={(price) => say(true, price)}
          onClose={() => setAskingPrice(false)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  visit: { marginVertical: space.xs + 2, paddingTop: space.sm, borderColor: colors.accent },
  sold: { flexGrow: 2, paddingHorizontal: space.sm },
});
