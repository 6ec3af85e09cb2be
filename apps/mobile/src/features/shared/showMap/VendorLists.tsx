import type { MapVendor } from '@card-show/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, EmptyView, IconButton, Panel } from '../../../components/ui';
import { cardDetails, cardTitle } from '../../../lib/cardLabel';
import { sellsLine } from '../directory/wareWords';
import { SearchList } from '../floorPlan/SearchList';
import { boothText } from '../floorPlan/words';
import { VendorLine, WantedList } from './VendorParts';

interface Props {
  vendors: MapVendor[];
  onChoose: (vendor: MapVendor) => void;
}

const idOf = ({ id }: MapVendor): string => id;

const vendorText = (vendor: MapVendor): string => `${boothText(vendor)} ${sellsLine(vendor.sells)}`;

function ListedVendor({ vendor, onChoose }: Pick<Props, 'onChoose'> & { vendor: MapVendor }): ReactElement {
  const { t } = useTranslation('floor');
  const label = t('wanted.showTable', { name: vendor.businessName });
  const locate = <IconButton icon="map-outline" tone="accent" label={label} onPress={() => onChoose(vendor)} />;
  return <VendorLine vendor={vendor} trailing={locate} />;
}

export function VendorList({ vendors, onChoose, filter }: Props & { filter?: ReactElement }): ReactElement {
  const { t } = useTranslation('floor');
  const empty = <EmptyView icon="storefront-outline" title={t('map.noVendors')} hint={t('map.noVendorsHint')} />;
  return (
    <SearchList label={t('findVendor')} items={vendors} textOf={vendorText} header={filter} keyOf={idOf} empty={empty}>
      {(vendor) => (
        <Panel>
          <ListedVendor vendor={vendor} onChoose={onChoose} />
        </Panel>
      )}
    </SearchList>
  );
}

const wantsText = (vendor: MapVendor): string =>
  [boothText(vendor), ...vendor.wanted.flatMap((card) => [cardTitle(card), cardDetails(card)])].join(' ');

export function MostWanted({ showId, vendors, onChoose }: Props & { showId: string }): ReactElement {
  const { t } = useTranslation('floor');
  const buyers = useMemo(() => vendors.filter(({ wanted }) => wanted.length > 0), [vendors]);
  const empty = <EmptyView icon="flame-outline" title={t('wanted.none')} hint={t('wanted.noneHint')} />;
  return (
    <SearchList label={t('wanted.find')} items={buyers} textOf={wantsText} keyOf={idOf} empty={empty}>
      {(vendor) => (
        <Panel>
          <ListedVendor vendor={vendor} onChoose={onChoose} />
          <Divider />
          <WantedList showId={showId} vendor={vendor} />
        </Panel>
      )}
    </SearchList>
  );
}
