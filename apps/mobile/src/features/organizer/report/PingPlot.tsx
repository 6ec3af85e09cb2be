import type { ShowReport } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Inline, Stack, Text, useTextScale } from '../../../components/ui';
import { formatClock, formatCount } from '../../../lib/format';
import { colors, space } from '../../../theme';
import { hoursByDay } from './hoursByDay';

/** A bar for each hour, whose dark part is the pings that were answered. */
export function PingPlot({ hours, timeZone }: { hours: ShowReport['pingsByHour']; timeZone: string }): ReactElement[] {
  const { t } = useTranslation('reports');
  const scale = useTextScale();
  const most = Math.max(...hours.map(({ pings }) => pings));
  return hoursByDay(hours, timeZone).map(([day, ofDay]) => (
    <Stack key={day} gap="xs">
      <Text size="detail" medium>
        {day}
      </Text>
      {ofDay.map(({ hour, pings, answered }) => (
        <Inline
          key={hour}
          accessible
          role="img"
          aria-label={t('show.hour', { hour: formatClock(hour, timeZone), pings, answered })}
        >
          <Text size="fine" tone="soft" style={[styles.digits, { width: 60 * scale }]}>
            {formatClock(hour, timeZone)}
          </Text>
          <View style={styles.bar}>
            <View style={{ width: `${(100 * answered) / most}%`, backgroundColor: colors.accent }} />
            <View style={{ width: `${(100 * (pings - answered)) / most}%`, backgroundColor: colors.navySoft }} />
          </View>
          <Text size="fine" style={[styles.digits, { width: 8 * formatCount(most).length * scale }]}>
            {formatCount(pings)}
          </Text>
        </Inline>
      ))}
    </Stack>
  ));
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'], textAlign: 'right' },
  bar: { flex: 1, flexDirection: 'row', height: space.lg, borderLeftWidth: 1, borderLeftColor: colors.outline },
});
