import { rankFor, type MapVendor, type VendorPage } from '@card-show/core';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView, NavyHeader, Page, Panel, QueryView, Text } from '../components/ui';
import { sellsLine } from '../features/shared/directory/wareWords';
import { tablesLine } from '../features/shared/floorPlan/words';
import { counted } from '../features/shared/reputation/average';
import { RatingsPanel } from '../features/shared/reputation/RatingsPanel';
import { TitleProgress } from '../features/shared/reputation/TitleProgress';
import { WantedList } from '../features/shared/showMap/VendorParts';
import { useInView } from '../hooks/inView';
import { useAttendance } from '../hooks/session';
import { joinFacts } from '../lib/cardLabel';
import { formatCount } from '../lib/format';
import { goTo } from '../lib/navigate';
import type { ScreenProps } from '../lib/routes';
import { useShowMapQuery, useVendorPageQuery } from '../store/endpoints/floor';

export function VendorPageScreen({ route: { params } }: ScreenProps<'VendorPage'>): ReactElement {
  const { t } = useTranslation(['xp', 'floor']);
  const id = useAttendance()?.show.id;
  useInView('map');
  const query = useVendorPageQuery(id ? { params: { id, vendorId: params.vendorId } } : skipToken);
  // The map is kept on the device, so its part of the page shows at once, and offline.
  const map = useShowMapQuery(id ? { params: { id } } : skipToken).currentData;
  const vendor = query.currentData ?? map?.vendors.find((listed) => listed.id === params.vendorId);
  const ratings = (
    <QueryView query={query}>
      {(page) => (
        <>
          <RatingsPanel record={page} label={t('vendorPage.average')} unrated={t('vendorPage.unrated')} />
          {page.reputation.count > page.reputation.people && (
            <Text size="fine" tone="soft">
              {t('vendorPage.oneVoice')}
            </Text>
          )}
        </>
      )}
    </QueryView>
  );
  if (!id || !vendor)
    return (
      <Page title={t('vendorPage.title')}>
        {id ? ratings : <EmptyView icon="storefront-outline" title={t('floor:map.notAtShow')} />}
      </Page>
    );

  const showOnMap = (): void => goTo({ screen: 'ShowMap', params: { vendorId: params.vendorId } });
  return (
    <Page
      header={<Header vendor={vendor} page={query.currentData} />}
      footer={
        vendor.tables.length > 0 && <Button icon="map-outline" label={t('vendorPage.showOnMap')} onPress={showOnMap} />
      }
    >
      {ratings}
      {vendor.wanted.length > 0 && (
        <Panel title={t('floor:wanted.heading')}>
          <WantedList showId={id} vendor={vendor} />
        </Panel>
      )}
    </Page>
  );
}

function Header({ vendor, page }: { vendor: MapVendor; page?: VendorPage }): ReactElement {
  const { t } = useTranslation(['xp', 'directory']);
  const { reputation } = vendor;
  const figures = reputation && [
    { label: t('vendorPage.figures.title'), value: t(`titles.${reputation.title}`) },
    { label: t('vendorPage.figures.people'), value: counted('people', reputation.people) },
    { label: t('vendorPage.figures.shows'), value: page ? formatCount(page.shows) : '–' },
  ];
  return (
    <NavyHeader
      back
      kicker={joinFacts(tablesLine(vendor.tables), vendor.absent && t('directory:absent'))}
      headline={vendor.businessName}
      subline={sellsLine(vendor.sells)}
      figures={figures ?? undefined}
    >
      {page && <TitleProgress onNavy rank={rankFor(page.xp)} />}
    </NavyHeader>
  );
}
