import type { Attendance } from '@card-show/core';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Page, Stack, TabStrip } from '../components/ui';
import { BuylistTab } from '../features/vendor/buylist/BuylistTab';
import { RatingsTab } from '../features/shared/deals/RatingsTab';
import { TodayTab } from '../features/vendor/day/TodayTab';
import { MessagesTab } from '../features/vendor/messages/MessagesTab';
import { IncomingTab } from '../features/vendor/incoming/IncomingTab';
import { InventoryTab } from '../features/vendor/inventory/InventoryTab';
import { MyTableTab } from '../features/vendor/myTable/MyTableTab';
import { VendorEntry } from '../features/vendor/entry/VendorEntry';
import { VendorHeader } from '../features/vendor/header/VendorHeader';
import { useAttendance, useIsStaff } from '../hooks/session';
import { WantedHereTab } from '../features/vendor/wantedHere/WantedHereTab';
import { useAppSelector } from '../hooks/store';
import { goTo } from '../lib/navigate';
import type { ScreenProps } from '../lib/routes';
import { selectMessagesBadge, selectVendorBadge } from '../store/badges';
import { selectDealsToRateAsVendor } from '../store/deals';
import { useDealStandingQuery } from '../store/endpoints/deals';
import type { RootState } from '../store/types';

interface VendorTab {
  /** The screen's `tab` parameter. */
  key: 'incoming' | 'inventory' | 'wanted' | 'today' | 'buylist' | 'table' | 'messages' | 'ratings';
  Content: ComponentType;
  badge?: (state: RootState) => number;
}

const INCOMING: VendorTab = { key: 'incoming', Content: IncomingTab, badge: selectVendorBadge };

const TABS: VendorTab[] = [
  INCOMING,
  { key: 'inventory', Content: InventoryTab },
  { key: 'wanted', Content: WantedHereTab },
  { key: 'today', Content: TodayTab },
  { key: 'buylist', Content: BuylistTab },
  { key: 'table', Content: MyTableTab },
  { key: 'messages', Content: MessagesTab, badge: selectMessagesBadge },
  { key: 'ratings', Content: RatingsTab, badge: selectDealsToRateAsVendor },
];

/** Staff do not see the takings. */
const STAFF_TABS = TABS.filter(({ key }) => key !== 'today');

const useTabs = (): VendorTab[] => (useIsStaff() ? STAFF_TABS : TABS);

export function VendorScreen({ route }: ScreenProps<'Vendor'>): ReactElement {
  const attendance = useAttendance();
  const tabs = useTabs();
  if (!attendance?.roles.includes('vendor')) return <VendorEntry />;
  return <VendorPortal attendance={attendance} tab={tabs.find(({ key }) => key === route.params?.tab) ?? INCOMING} />;
}

function VendorPortal({ attendance, tab }: { attendance: Attendance; tab: VendorTab }): ReactElement {
  return (
    <Page scroll={false} header={<VendorHeader attendance={attendance} />}>
      <VendorTabs value={tab.key} />
      <Stack grow>
        <tab.Content />
      </Stack>
    </Page>
  );
}

function VendorTabs({ value }: { value: VendorTab['key'] }): ReactElement {
  const { t } = useTranslation('vendor');
  const tabs = useTabs();
  useDealStandingQuery();
  const counts = useAppSelector((state) => tabs.map(({ badge }) => badge?.(state)), shallowEqual);
  return (
    <TabStrip
      tabs={tabs.map(({ key }, at) => ({ key, label: t(`tabs.${key}`), count: counts[at] }))}
      value={value}
      onChange={(tab) => goTo({ screen: 'Vendor', params: { tab } })}
    />
  );
}
