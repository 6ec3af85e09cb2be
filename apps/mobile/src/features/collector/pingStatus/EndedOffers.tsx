import type { EndedOffer } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Beside, Panel, Text } from '../../../components/ui';

const NAMED = 5;

/** Says what became of the offers that the collector may remember. */
export function EndedOffers({ offers }: { offers: EndedOffer[] }): ReactElement | null {
  const { t } = useTranslation('pings');
  if (offers.length === 0) return null;
  return (
    <Panel testID="ended-offers" gap="xs">
      <Text size="detail" tone="soft" medium>
        {t('ended.title')}
      </Text>
      {offers.slice(0, NAMED).map(({ vendorId, businessName, ended }) => (
        <Beside
          key={vendorId}
          aside={
            <Text size="detail" tone="soft">
              {t(`ended.${ended}`)}
            </Text>
          }
        >
          <Text>{businessName}</Text>
        </Beside>
      ))}
      {offers.length > NAMED && (
        <Text size="detail" tone="soft">
          {t('ended.more', { count: offers.length - NAMED })}
        </Text>
      )}
    </Panel>
  );
}
