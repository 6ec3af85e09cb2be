import type { Binder, ShowMap } from '@card-show/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyView, ChoiceRow, List, Stack } from '../../../components/ui';
import { space } from '../../../theme';
import { BinderRow } from './BinderRow';
import { FloorPlan } from '../floorPlan/FloorPlan';
import { hasPlan, marksOn, placedTables } from '../floorPlan/marks';

/** The show's binders by region, with those of the chosen region marked on the plan. */
export function BinderBrowser({ map, onChoose }: { map: ShowMap; onChoose: (label: string) => void }): ReactElement {
  const { t } = useTranslation('floor');
  const [picked, setPicked] = useState<string | null>(null);
  const regions = [...new Set(map.binders.map((binder) => binder.region))];
  const region = regions.find((name) => name === picked) ?? null;
  const binders = useMemo(() => map.binders.filter((binder) => !region || binder.region === region), [map, region]);
  const marks = useMemo(() => {
    const tables = placedTables(
      map,
      binders.map(({ table }) => table),
    );
    return marksOn(tables, { icon: 'book', tone: 'caution' }, (label) => t('plan.binder', { label }));
  }, [map, binders, t]);

  if (regions.length === 0)
    return <EmptyView icon="book-outline" title={t('binders.none')} hint={t('binders.noneHint')} />;

  const options = [
    { value: null, label: t('binders.allRegions') },
    ...regions.map((value) => ({ value, label: value })),
  ];
  const row = (binder: Binder): ReactElement => {
    const { table } = binder;
    return <BinderRow binder={binder} onPress={table === null ? undefined : () => onChoose(table)} />;
  };
  return (
    <>
      <View style={styles.regions}>
        <ChoiceRow label={t('binders.region')} hideLabel scroll options={options} value={region} onChange={setPicked} />
      </View>
      {hasPlan(map) && (
        <FloorPlan hasLane floor={map} marks={marks} onTap={({ table }) => table && onChoose(table.label)} />
      )}
      <Stack grow>
        <List data={binders} keyExtractor={({ id }) => id} renderItem={({ item }) => row(item)} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ regions: { paddingHorizontal: space.gutter, paddingVertical: space.xs } });
