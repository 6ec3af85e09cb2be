import type { EarlierOffer } from '@card-show/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { askedCard, CardTile } from '../../../components/cards';
import { Button, ItemRow, Sheet, showFailure, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { cardTitle, joinFacts } from '../../../lib/cardLabel';
import { askDetails, copyLabel, priceLabel } from '../../../lib/pingLabel';
import { ROWS_PER_UNFOLD, useUnfolding } from '../../../lib/useUnfolding';
import { useEarlierOffersQuery } from '../../../store/endpoints/pings';
import { selectAnswering } from '../../../store/pings/drafts';
import { selectVendorShowId } from '../../../store/pings/incomingSelectors';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { answerPing } from '../../../store/pings/thunks';

/** The way to withdraw an offer whose ping has left the list. It draws nothing while there are none. */
export function EarlierOffers(): ReactElement {
  const { t } = useTranslation('vendor');
  const showId = useAppSelector(selectVendorShowId);
  const offers = useEarlierOffersQuery(showId ? { params: { id: showId } } : skipToken).currentData?.offers ?? [];
  const { limit, unfold } = useUnfolding(offers.length, ROWS_PER_UNFOLD);
  const [open, setOpen] = useState(false);
  const count = offers.length;
  return (
    <>
      {count > 0 && <ItemRow icon="time-outline" title={t('earlier.count', { count })} onPress={() => setOpen(true)} />}
      <Sheet visible={open} title={t('earlier.title')} onClose={() => setOpen(false)}>
        <Text tone="soft">{t(count > 0 ? 'earlier.hint' : 'earlier.none')}</Text>
        <View>
          {offers.slice(0, limit).map((offer) => (
            <OfferRow key={offer.offerId} offer={offer} />
          ))}
        </View>
        {limit < count && <Button kind="quiet" label={t('earlier.more')} onPress={unfold} />}
      </Sheet>
    </>
  );
}

function OfferRow({ offer }: { offer: EarlierOffer }): ReactElement {
  const { pingId, card, copy, price, accepted } = offer;
  const { t } = useTranslation('vendor');
  const dispatch = useAppDispatch();
  const online = useOnline();
  const currency = useAppSelector(selectCurrency);
  const sending = useAppSelector((state) => selectAnswering(state, pingId));
  return (
    <ItemRow
      leading={<CardTile card={askedCard(offer, copy)} variant={copy?.variant} />}
      title={joinFacts(cardTitle(card), priceLabel(price, currency, offer.qty))}
      detail={joinFacts(accepted && t('earlier.accepted'), copy && copyLabel(copy, offer), askDetails(offer))}
      trailing={
        <Button
          kind="secondary"
          size="small"
          label={t('row.withdraw')}
          spoken={`${t('row.withdraw')}: ${cardTitle(card)}`}
          busy={!!sending}
          disabled={!online}
          onPress={() => dispatch(answerPing({ pingId, answer: 'withdrawn' })).catch(showFailure)}
        />
      }
    />
  );
}
