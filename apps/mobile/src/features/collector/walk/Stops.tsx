import type { Stop, WalkGoal, WantOffer } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Beside, Divider, EmptyView, Gradually, Inline, List, Panel, Stack, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { tableLabel } from '../../../lib/pingLabel';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { selectWalk, type WalkLine } from '../../../store/walk/slice';
import { colors, radii, space } from '../../../theme';
import { GoalChoice } from './GoalChoice';
import { LineRow } from './LineRow';
import { SwapSheet } from './SwapSheet';
import { WalkPlan } from './WalkPlan';
import { totalLine } from './words';

interface Props {
  showId: string;
  offers: WantOffer[];
  plans: Record<WalkGoal, Stop<WalkLine>[]>;
}

/** The stops ahead, under the choice of goal and the plan. */
export function Stops({ showId, offers, plans }: Props): ReactElement {
  const { t } = useTranslation('walk');
  const { goal, past, current } = useAppSelector(selectWalk);
  const [opened, setOpened] = useState<WalkLine>();
  const ahead = plans[goal];
  const firstNumber = past.length + (current ? 2 : 1);
  const header = (
    <Stack gap="md">
      <GoalChoice goal={goal} plans={plans} />
      <WalkPlan showId={showId} ahead={ahead} />
      <Text size="detail" tone="soft">
        {t('swap.hint')}
      </Text>
    </Stack>
  );
  return (
    <>
      <List
        data={ahead}
        keyExtractor={({ vendorId }) => vendorId}
        renderItem={({ item, index }) => <StopPanel stop={item} number={firstNumber + index} onOpen={setOpened} />}
        ListHeaderComponent={ahead.length > 0 ? header : null}
        ListEmptyComponent={<EmptyView icon="walk" title={t('noStops.title')} hint={t('noStops.hint')} />}
      />
      {opened && <SwapSheet line={opened} offers={offers} ahead={ahead} onClose={() => setOpened(undefined)} />}
    </>
  );
}

function StopPanel(props: { stop: Stop<WalkLine>; number: number; onOpen: (line: WalkLine) => void }): ReactElement {
  const { table, lines } = props.stop;
  const currency = useAppSelector(selectCurrency);
  return (
    <Panel testID="stop">
      <Inline gap="md">
        <View style={styles.number}>
          <Text medium tone="white">
            {props.number}
          </Text>
        </View>
        <Beside style={styles.fill} aside={<Text size="heading">{totalLine(lines, currency)}</Text>}>
          <Text size="heading">{tableLabel(table)}</Text>
          <Text size="detail" tone="soft">
            {lines[0].businessName}
          </Text>
        </Beside>
      </Inline>
      <Divider />
      <Gradually>
        {lines.map((line) => (
          <LineRow key={line.wantId} line={line} onOpen={props.onOpen} />
        ))}
      </Gradually>
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  number: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
