import type { MapVendor, Ware } from '@card-show/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyView, Button, Scroll, Text } from '../../../components/ui';
import { colors } from '../../../theme';
import { sellersOf, wareLabel } from '../directory/wareWords';
import { FloorPlan } from '../floorPlan/FloorPlan';
import { hasPlan, marksOn, placedTables } from '../floorPlan/marks';
import { ChoiceDetails, HeadingDetails, type Choice, type MapProps } from './Details';
import type { Heading } from './heading';

interface Props extends MapProps {
  heading: Heading | undefined;
  choice: Choice | undefined;
  /** The tables that sell this are marked. */
  ware: Ware | undefined;
  /** The label of the table that a list asked to see. A tap on the plan leaves the camera where it is. */
  centred: string | undefined;
  /** Back to the destination, if there is one. */
  onResume: () => void;
  onChoose: (choice: Choice | undefined) => void;
  onSeeVendors: () => void;
}

/** The plan, over the details of the destination or of what was tapped. */
export function PlanView({
  heading,
  choice,
  ware,
  centred,
  onChoose,
  onResume,
  onSeeVendors,
  ...mapProps
}: Props): ReactElement {
  const { t } = useTranslation(['floor', 'directory']);
  const { map, otherOffers } = mapProps;
  const goal = heading?.table;
  const [chosen] = placedTables(map, [choice?.label]);

  const pins = [
    ...marksOn(chosen && chosen.id !== goal?.id ? [chosen] : [], { icon: 'storefront', tone: 'neutral' }, (label) =>
      t('plan.chosen', { label }),
    ),
    ...marksOn(goal ? [goal] : [], { icon: 'navigate', tone: 'accent' }, (label) => t('plan.destination', { label })),
  ];
  const marks = useMemo(() => {
    if (ware) {
      const selling = placedTables(
        map,
        sellersOf(ware, map.vendors).flatMap(({ tables }) => tables),
      );
      return marksOn(selling, { icon: 'pricetag', tone: 'accent' }, (label) =>
        t('directory:tableSells', { label, ware: wareLabel(ware) }),
      );
    }
    const tables = placedTables(
      map,
      otherOffers.map(({ table }) => table?.label),
    ).filter(({ id }) => id !== goal?.id);
    return marksOn(tables, { icon: 'checkmark', tone: 'good' }, (label) => t('plan.alsoHas', { label }));
  }, [map, otherOffers, goal?.id, ware, t]);

  const details = choice ? (
    <ChoiceDetails {...mapProps} choice={choice} onClose={onResume} />
  ) : (
    heading && <HeadingDetails {...mapProps} heading={heading} />
  );
  const count = map.vendors.length;

  if (!hasPlan(map)) {
    return (
      <Scroll>
        {details}
        <EmptyView
          icon="map-outline"
          title={t('map.noPlan')}
          hint={count > 0 ? t('map.noPlanHint') : t('map.noVendors')}
        >
          {count > 0 && <Button kind="secondary" label={t('map.seeVendors')} onPress={onSeeVendors} />}
        </EmptyView>
      </Scroll>
    );
  }
  return (
    <>
      <FloorPlan
        hasLane
        floor={map}
        pins={pins}
        marks={marks}
        focus={placedTables(map, [centred])[0] ?? goal}
        home={goal ?? chosen}
        onTap={({ table }) => onChoose(table && table.id !== goal?.id ? { label: table.label } : undefined)}
      />
      <View style={styles.details}>
        <Scroll key={choice?.vendorId ?? choice?.label} snug>
          {details ?? <Summary vendors={map.vendors} ware={ware} onSeeVendors={onSeeVendors} />}
        </Scroll>
      </View>
    </>
  );
}

function Summary({
  vendors,
  ware,
  onSeeVendors,
}: Pick<Props, 'ware' | 'onSeeVendors'> & { vendors: MapVendor[] }): ReactElement {
  const { t } = useTranslation(['directory', 'floor']);
  if (ware) {
    const sellers = t('sellers', { count: sellersOf(ware, vendors).length, ware: wareLabel(ware) });
    return <Button kind="quiet" size="small" label={t('seeList', { sellers })} onPress={onSeeVendors} />;
  }
  const [count, total] = [vendors.filter(({ absent }) => !absent).length, vendors.length];
  const joined = count < total ? t('answering', { count, total }) : t('floor:map.vendorCount', { count });
  return (
    <Text size="detail" tone="soft" centered>
      {count > 0 ? joined : t('floor:map.noVendors')}
    </Text>
  );
}

const styles = StyleSheet.create({ details: { maxHeight: '34%', backgroundColor: colors.panel } });
