import type { Category } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Panel, Text } from '../../../components/ui';
import { useAttendance } from '../../../hooks/session';
import { goTo } from '../../../lib/navigate';
import { useShowMapQuery } from '../../../store/endpoints/floor';
import { tablesLine } from '../floorPlan/words';
import { sellersOf, wareLabel } from './wareWords';

/** For a card that has no offer. It reads the map that the device keeps, so that waiting on a ping fetches nothing. */
export function TablesThatSell({ showId, category }: { showId: string; category: Category }): ReactElement | null {
  const { t } = useTranslation('directory');
  const skip = useAttendance()?.show.id !== showId;
  const sellers = sellersOf(category, useShowMapQuery({ params: { id: showId } }, { skip }).currentData?.vendors ?? []);
  if (sellers.length === 0) return null;
  const tables = [...new Set(sellers.flatMap((vendor) => vendor.tables))];
  return (
    <Panel title={t('sellers', { count: sellers.length, ware: wareLabel(category) })}>
      {tables.length > 0 && <Text medium>{tablesLine(tables)}</Text>}
      <Text size="detail" tone="soft">
        {t('askInPerson')}
      </Text>
      <Button
        kind="secondary"
        icon="map-outline"
        label={t('seeTables')}
        onPress={() => goTo({ screen: 'ShowMap', params: { sells: category } })}
      />
    </Panel>
  );
}
