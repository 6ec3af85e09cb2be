import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Panel, Stack, Text } from '../../../components/ui';
import { useAttendance } from '../../../hooks/session';
import { useAppSelector } from '../../../hooks/store';
import { goTo } from '../../../lib/navigate';
import { sortByOffers } from '../../../store/walk/plan';
import { selectWalk } from '../../../store/walk/slice';
import { colors } from '../../../theme';
import { useHall } from './useHall';
import { hereLine, nextLine } from './words';

/** On For You: how much of the want list is at this show, or where the collector is heading. */
export function HerePanel(): ReactElement | null {
  const { t } = useTranslation('walk');
  const { current } = useAppSelector(selectWalk);
  const hall = useHall().currentData;
  if (!useAttendance() || !hall) return null;
  const { here, notHere } = sortByOffers(hall);
  if (!current && here + notHere === 0) return null;
  const action = here > 0 ? 'plan' : 'missing';
  return (
    <Panel style={styles.panel}>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} size="title">
          {current ? nextLine(current) : hereLine(hall)}
        </Text>
        {!current && here > 0 && notHere > 0 && (
          <Text size="detail" tone="soft">
            {t('forYou.rest', { count: notHere })}
          </Text>
        )}
      </Stack>
      <Button
        icon={current || here > 0 ? 'walk' : 'radio-outline'}
        label={t(`forYou.${current ? 'resume' : action}`)}
        onPress={() => goTo(current ? { screen: 'Stop' } : { screen: 'Walk' })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { borderColor: colors.mark } });
