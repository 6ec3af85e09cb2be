import type { Attendance } from '@card-show/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Panel, QueryView, Scroll, Text } from '../../../components/ui';
import { useAttendance, useIsStaff, useOwnVendorId } from '../../../hooks/session';
import { goTo } from '../../../lib/navigate';
import { useShowMap } from '../../shared/showMap/useShowMap';
import { TeamPanel } from '../staff/TeamPanel';
import { BoothPlan } from './BoothPlan';
import { WhatYouSell } from './WhatYouSell';

export function MyTableTab(): ReactElement | null {
  const attendance = useAttendance();
  return attendance?.booth ? <MyTable showId={attendance.show.id} held={attendance.booth} /> : null;
}

function MyTable({ showId, held }: { showId: string; held: NonNullable<Attendance['booth']> }): ReactElement {
  const { t } = useTranslation('floor');
  const vendorId = useOwnVendorId();
  const isStaff = useIsStaff();
  const team = useAttendance()?.team;
  const query = useShowMap(showId);
  const booth = useMemo(() => ({ ...held, tables: held.tables.map(({ label }) => label) }), [held]);
  return (
    <Scroll>
      <BoothPlan booth={booth} floor={query.currentData} own />
      <TeamPanel showId={showId} team={team} />
      {!isStaff && (
        <Panel rows>
          <WhatYouSell showId={showId} sells={held.sells} />
        </Panel>
      )}
      <QueryView query={query}>
        {({ vendors }) => {
          const names = vendors
            .filter(({ id, tables }) => id !== vendorId && tables.some((label) => booth.tables.includes(label)))
            .map(({ businessName }) => businessName);
          return names.length > 0 && <Text tone="soft">{t('booth.sharedWith', { names: names.join(', ') })}</Text>;
        }}
      </QueryView>
      <Button
        kind="secondary"
        icon="map-outline"
        label={t('booth.openMap')}
        onPress={() => goTo({ screen: 'ShowMap' })}
      />
    </Scroll>
  );
}
