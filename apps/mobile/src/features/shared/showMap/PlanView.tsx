import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyView, Button, Scroll, Text } from '../../../components/ui';
import { colors } from '../../../theme';
import { FloorPlan } from '../floorPlan/FloorPlan';
import { hasPlan, marksOn, placedTables } from '../floorPlan/marks';
import { ChoiceDetails, HeadingDetails, type Choice, type MapProps } from './Details';
import type { Heading } from './heading';

interface Props extends MapProps {
  heading: Heading | undefined;
  choice: Choice | undefined;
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
  centred,
  onChoose,
  onResume,
  onSeeVendors,
  ...mapProps
}: Props): ReactElement {
  const { t } = useTranslation('floor');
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
    const tables = placedTables(
      map,
      otherOffers.map(({ table }) => table?.label),
    ).filter(({ id }) => id !== goal?.id);
    return marksOn(tables, { icon: 'checkmark', tone: 'good' }, (label) => t('plan.alsoHas', { label }));
  }, [map, otherOffers, goal?.id, t]);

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
        floor={map}
        pins={pins}
        marks={marks}
        focus={placedTables(map, [centred])[0] ?? goal}
        home={goal ?? chosen}
        onTap={({ table }) => onChoose(table && table.id !== goal?.id ? { label: table.label } : undefined)}
      />
      <View style={styles.details}>
        <Scroll key={choice?.vendorId ?? choice?.label} snug>
          {details ?? (
            <Text size="detail" tone="soft" centered>
              {count > 0 ? t('map.vendorCount', { count }) : t('map.noVendors')}
            </Text>
          )}
        </Scroll>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ details: { maxHeight: '34%', backgroundColor: colors.panel } });
