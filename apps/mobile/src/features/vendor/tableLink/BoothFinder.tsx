import type { Booth, SharedTables } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EmptyView, Button, ItemRow, Panel, Scroll } from '../../../components/ui';
import { SearchList } from '../../shared/floorPlan/SearchList';
import { boothText, tablesLine } from '../../shared/floorPlan/words';
import { BoothPlan } from '../myTable/BoothPlan';

const keyOf = (_booth: Booth, index: number): string => String(index);

/** A booth here has no id, so a moved one is known by its name, and a renamed one by its tables. */
function asItIsNow({ businessName, tables }: Booth, booths: Booth[]): Booth | undefined {
  const isAtSameTables = (booth: Booth): boolean => tables.length > 0 && booth.tables.join() === tables.join();
  const namesakes = booths.filter((booth) => booth.businessName === businessName);
  return namesakes.find(isAtSameTables) ?? namesakes[0] ?? booths.find(isAtSameTables);
}

/** A signed-in vendor starts at their own spot. Anyone else finds theirs by name. */
export function BoothFinder({ shared, own }: { shared: SharedTables; own: Booth | undefined }): ReactElement {
  const { t } = useTranslation('floor');
  // Undefined until the visitor chooses, and null for the list.
  const [picked, setPicked] = useState<Booth | null>();
  const booth = picked === undefined ? own : picked && asItIsNow(picked, shared.vendors);

  if (booth) {
    return (
      <Scroll>
        <BoothPlan booth={booth} floor={shared} own={booth === own} />
        <Button kind="secondary" label={t('map.seeVendors')} onPress={() => setPicked(null)} />
      </Scroll>
    );
  }

  function pick(vendor: Booth): void {
    Keyboard.dismiss();
    setPicked(vendor);
  }
  const empty = <EmptyView icon="storefront-outline" title={t('link.noVendors')} hint={t('link.noVendorsHint')} />;
  return (
    <SearchList label={t('link.findYours')} items={shared.vendors} textOf={boothText} keyOf={keyOf} empty={empty}>
      {(vendor) => (
        <Panel rows>
          <ItemRow title={vendor.businessName} detail={tablesLine(vendor.tables)} onPress={() => pick(vendor)} />
        </Panel>
      )}
    </SearchList>
  );
}
