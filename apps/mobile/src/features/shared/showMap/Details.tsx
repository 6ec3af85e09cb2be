import type { MapVendor, PingResponse, ShowMap } from '@card-show/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Divider, IconButton, Inline, ItemRow, Notice, Stack, Tag, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { joinFacts } from '../../../lib/cardLabel';
import { formatMoney } from '../../../lib/format';
import { priceLabel, tableLabel } from '../../../lib/pingLabel';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { placedTables } from '../floorPlan/marks';
import { tablesLine } from '../floorPlan/words';
import type { Heading } from './heading';
import { VendorLine, WantedList } from './VendorParts';

/** What was tapped: a table on the plan, or a vendor in a list, who may have none. */
export interface Choice {
  label: string | undefined;
  vendorId?: string;
}

export interface MapProps {
  showId: string;
  map: ShowMap;
  /** "Have" answers other than the destination's. */
  otherOffers: PingResponse[];
  onNavigate: (offer: PingResponse) => void;
}

function OtherOffer({
  offer,
  children,
  onNavigate,
}: Pick<MapProps, 'onNavigate'> & { offer: PingResponse; children: ReactNode }): ReactElement {
  const { t } = useTranslation('floor');
  return (
    <Inline>
      <Stack gap="xs" grow>
        {children}
      </Stack>
      <Button
        kind="secondary"
        size="small"
        label={t('map.navigate')}
        spoken={t('map.navigateTo', { name: offer.businessName })}
        onPress={() => onNavigate(offer)}
      />
    </Inline>
  );
}

/** Under the plan while the collector walks: who is there, and who else has the card. */
export function HeadingDetails({
  heading,
  showId,
  otherOffers,
  onNavigate,
}: Omit<MapProps, 'map'> & { heading: Heading }): ReactElement {
  const { t } = useTranslation('floor');
  const currency = useAppSelector(selectCurrency);
  const { vendor, offer, label, caution } = heading;
  const known = vendor ?? (offer && { ...offer, id: offer.vendorId, tables: label ? [label] : [] });
  return (
    <>
      <Notice tone="caution" icon="information-circle-outline" message={caution} />
      {known && <VendorLine vendor={known} />}
      {otherOffers.length > 0 && (
        <Stack gap="sm">
          <Divider />
          <Text size="detail" tone="soft" medium>
            {t('map.alsoHave')}
          </Text>
          {otherOffers.map((other) => (
            <OtherOffer key={other.vendorId} offer={other} onNavigate={onNavigate}>
              <Text medium>{other.businessName}</Text>
              <Text size="detail" tone="soft">
                {joinFacts(tableLabel(other.table), priceLabel(other.price, currency, other.qty))}
              </Text>
            </OtherOffer>
          ))}
        </Stack>
      )}
      {vendor && <WantedList showId={showId} vendor={vendor} titled />}
    </>
  );
}

function ChosenVendor({
  vendor,
  close,
  ...mapProps
}: MapProps & { vendor: MapVendor; close: ReactNode }): ReactElement {
  const { t } = useTranslation('floor');
  const currency = useAppSelector(selectCurrency);
  const offer = mapProps.otherOffers.find(({ vendorId }) => vendorId === vendor.id);
  const hasIt =
    offer?.price == null ? t('map.hasIt') : t('map.hasItFor', { price: formatMoney(offer.price, currency) });
  return (
    <>
      <VendorLine vendor={vendor} trailing={close} />
      {offer && (
        <OtherOffer offer={offer} onNavigate={mapProps.onNavigate}>
          <Tag tone="good" icon="checkmark" label={hasIt} />
        </OtherOffer>
      )}
      <WantedList showId={mapProps.showId} vendor={vendor} titled />
    </>
  );
}

/** Everyone and everything at the chosen table. */
export function ChoiceDetails({
  choice,
  onClose,
  ...mapProps
}: MapProps & { choice: Choice; onClose: () => void }): ReactElement {
  const { t } = useTranslation('floor');
  const { label, vendorId } = choice;
  const vendors = mapProps.map.vendors.filter(({ id, tables }) =>
    vendorId ? id === vendorId : tables.some((held) => held === label),
  );
  const binders = mapProps.map.binders.filter(({ table }) => table === label);
  const close = <IconButton icon="close" tone="soft" label={t('map.deselect')} onPress={onClose} />;
  return (
    <>
      {vendors.length === 0 && (
        <ItemRow title={tablesLine(label ? [label] : [])} detail={t('map.nobodyAt')} trailing={close} />
      )}
      {vendors.map((vendor, index) => (
        <ChosenVendor key={vendor.id} {...mapProps} vendor={vendor} close={index === 0 && close} />
      ))}
      {vendorId && !placedTables(mapProps.map, [label])[0] && (
        <Notice tone="neutral" message={label ? t('map.lookForSign', { label }) : t('map.askForVendor')} />
      )}
      {binders.map(({ id, title, region }) => (
        <ItemRow key={id} icon="book-outline" title={title} detail={region} />
      ))}
    </>
  );
}
