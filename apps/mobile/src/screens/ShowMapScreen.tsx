import { isLiveStatus, type PingResponse, type Show } from '@card-show/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { askedCard, CardTile } from '../components/cards';
import { EmptyView, Button, LoadFailed, NavyHeader, Page, QueryView, Scroll } from '../components/ui';
import { tablesLine } from '../features/shared/floorPlan/words';
import { GotItButton } from '../features/shared/pings/GotItButton';
import { HeadingDetails } from '../features/shared/showMap/Details';
import { headingFor } from '../features/shared/showMap/heading';
import { MapViews } from '../features/shared/showMap/MapViews';
import { useShowMap } from '../features/shared/showMap/useShowMap';
import { useAttendance, useOnline } from '../hooks/session';
import { useAppDispatch, useAppSelector } from '../hooks/store';
import { cardTitle, joinFacts } from '../lib/cardLabel';
import { goBackTo, goTo } from '../lib/navigate';
import { priceLabel } from '../lib/pingLabel';
import type { ScreenProps, StackParams } from '../lib/routes';
import { setOutFor } from '../store/pings/acceptances';
import { selectSentPing } from '../store/pings/sentSelectors';

export function ShowMapScreen({ route }: ScreenProps<'ShowMap'>): ReactElement {
  const { t } = useTranslation('floor');
  const show = useAttendance()?.show;
  if (show) return <AtShow show={show} {...route.params} />;
  return (
    <Page title={t('map.title')}>
      <EmptyView icon="map-outline" title={t('map.notAtShow')}>
        <Button label={t('map.findShow')} onPress={() => goTo({ screen: 'ForYou' })} />
      </EmptyView>
    </Page>
  );
}

function AtShow({ show, vendorId, tableId, pingId, sells }: { show: Show } & StackParams['ShowMap']): ReactElement {
  const { t } = useTranslation('floor');
  const dispatch = useAppDispatch();
  const query = useShowMap(show.id);
  const [lastFetchBeforeOpening] = useState(query.fulfilledTimeStamp);
  const ping = useAppSelector((state) => selectSentPing(state, pingId));
  const offers = ping?.responses;
  const otherOffers = useMemo(() => offers?.filter((offer) => offer.vendorId !== vendorId) ?? [], [offers, vendorId]);
  const map = query.currentData;
  // The map follows changes by itself, but in a full hall an offer can be ahead of it.
  const isBestKnown =
    useOnline() && !query.isFetching && !query.error && !offers?.some((offer) => offer.vendorId === vendorId);
  const fresh = isBestKnown || query.fulfilledTimeStamp !== lastFetchBeforeOpening;
  const heading = headingFor({ vendorId, tableId, offers, map, fresh });

  function onNavigate(offer: PingResponse): void {
    dispatch(setOutFor(offer));
    goTo({ screen: 'ShowMap', params: { pingId: offer.pingId, vendorId: offer.vendorId, tableId: offer.table?.id } });
  }

  const headline = heading?.label ? tablesLine([heading.label]) : heading?.businessName;
  const header = headline ? (
    <NavyHeader
      back
      kicker={heading?.label ? heading.businessName : show.name}
      headline={headline}
      picture={
        ping && (
          <CardTile
            card={askedCard(ping, heading?.offer?.copy)}
            variant={heading?.offer?.copy?.variant ?? ping.variant}
          />
        )
      }
      subline={
        ping &&
        joinFacts(
          cardTitle(ping.card),
          heading?.offer && priceLabel(heading.offer.price, show.currency, heading.offer.qty),
        )
      }
    />
  ) : (
    <NavyHeader back compact kicker={show.name} headline={t('map.title')} />
  );
  // The collector is on this screen when they reach the table.
  const footer = ping && isLiveStatus(ping.status) && (
    <GotItButton
      icon="checkmark"
      pingId={ping.id}
      vendorId={vendorId}
      onClosed={() => goBackTo({ screen: 'PingStatus', params: { pingId: ping.id } })}
    />
  );
  const mapProps = { showId: show.id, otherOffers, onNavigate };

  return (
    <Page scroll={false} header={header} footer={footer}>
      {!map && heading && query.error ? (
        <Scroll>
          <HeadingDetails {...mapProps} heading={heading} />
          <LoadFailed error={query.error} onRetry={query.refetch} />
        </Scroll>
      ) : (
        <QueryView query={query} padded>
          {(loaded) => <MapViews key={sells} {...mapProps} sells={sells} map={loaded} heading={heading} />}
        </QueryView>
      )}
    </Page>
  );
}
