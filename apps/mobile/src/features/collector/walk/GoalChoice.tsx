import { WALK_GOALS, type Stop, type WalkGoal } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Inline, Tappable, Text, useTextScale } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { goalChosen, type WalkLine } from '../../../store/walk/slice';
import { colors, PRESSED_OPACITY, radii, space } from '../../../theme';
import { totalLine } from './words';

const LEAST_WIDTH = 128;

/** Cheapest or fewest tables, each with its total and its number of stops. */
export function GoalChoice({
  goal,
  plans,
}: {
  goal: WalkGoal;
  plans: Record<WalkGoal, Stop<WalkLine>[]>;
}): ReactElement {
  const { t } = useTranslation('walk');
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const flexBasis = LEAST_WIDTH * useTextScale();
  return (
    <View role="radiogroup" aria-label={t('goals.label')} style={styles.row}>
      {WALK_GOALS.map((option) => {
        const isChosen = option === goal;
        const tone = isChosen ? 'accent' : 'soft';
        return (
          <Tappable
            key={option}
            role="radio"
            aria-checked={isChosen}
            onPress={() => dispatch(goalChosen(option))}
            style={({ pressed }) => [
              styles.option,
              { flexBasis },
              isChosen && styles.chosen,
              pressed && styles.pressed,
            ]}
          >
            <Inline gap="xs">
              <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} size={18} tone={tone} />
              <Text size="detail" medium tone={tone}>
                {t(`goals.${option}`)}
              </Text>
            </Inline>
            <Text size="title">
              {totalLine(
                plans[option].flatMap(({ lines }) => lines),
                currency,
              )}
            </Text>
            <Text size="detail">{t('stops', { count: plans[option].length })}</Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    gap: 2,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
  },
  chosen: { borderColor: colors.mark, backgroundColor: colors.tint },
  pressed: { opacity: PRESSED_OPACITY },
});
