import type { MapVendor } from '@card-show/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Inline, Stack, Text } from '../../../components/ui';
import { space } from '../../../theme';
import { sellsLine } from '../directory/wareWords';
import { tablesLine } from '../floorPlan/words';
import { ReputationLabel } from '../reputation/ReputationLabel';
import { VendorLink } from '../reputation/VendorLink';
import { WantedRow } from './WantedRow';

type Named = Pick<MapVendor, 'id' | 'businessName' | 'tables' | 'reputation' | 'absent' | 'sells'>;

const FACTS = { columnGap: space.md, rowGap: 0 };

export function VendorLine({ vendor, trailing }: { vendor: Named; trailing?: ReactNode }): ReactElement {
  const { t } = useTranslation('directory');
  return (
    <Inline>
      <Stack grow>
        <VendorLink vendorId={vendor.id} name={vendor.businessName}>
          <Inline wrap style={FACTS}>
            <Text size="detail" medium tone={vendor.tables.length > 0 ? 'accent' : 'soft'}>
              {tablesLine(vendor.tables)}
            </Text>
            {vendor.reputation && <ReputationLabel reputation={vendor.reputation} />}
            {vendor.absent && (
              <Text size="detail" tone="soft">
                {t('absent')}
              </Text>
            )}
          </Inline>
          {!!vendor.sells?.length && <Text size="detail">{sellsLine(vendor.sells)}</Text>}
        </VendorLink>
      </Stack>
      {trailing}
    </Inline>
  );
}

export function WantedList({
  showId,
  vendor,
  titled,
}: {
  showId: string;
  vendor: MapVendor;
  titled?: boolean;
}): ReactElement | null {
  const { t } = useTranslation('floor');
  if (vendor.wanted.length === 0) return null;
  return (
    <Stack gap="sm">
      {titled && (
        <Text size="detail" tone="soft" medium>
          {t('wanted.heading')}
        </Text>
      )}
      {vendor.wanted.map((card) => (
        <WantedRow key={`${vendor.id}${card.id}`} {...{ showId, vendor, card }} />
      ))}
    </Stack>
  );
}
