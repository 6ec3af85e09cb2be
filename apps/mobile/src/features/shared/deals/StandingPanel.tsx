import { RATING_RULES, type ShowRole, type Standing } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Inline, Panel, Stack, Text } from '../../../components/ui';
import { formatCount } from '../../../lib/format';
import { space, tones } from '../../../theme';
import { formatAverage } from '../reputation/average';
import { Meter } from '../reputation/Meter';
import { Star } from './Stars';

const BEST_FIRST = [...RATING_RULES.stars].reverse();

/** The average of the ratings received in one role, with their count and spread. */
export function StandingPanel({ role, standing }: { role: ShowRole; standing: Standing }): ReactElement {
  const { t } = useTranslation(['deals', 'xp']);
  const { reputation, spread } = standing;
  const ratings = (count: number): string => t('standing.count', { count, number: formatCount(count) });

  if (reputation.average === null) {
    return (
      <Panel testID="standing">
        <Inline gap="md">
          <Star filled={false} size={28} />
          <Stack gap="xs" grow>
            <Text size="heading">{t('xp:reputation.unrated')}</Text>
            <Text size="detail" tone="soft">
              {t(`standing.unrated.${role}`)}
            </Text>
          </Stack>
        </Inline>
      </Panel>
    );
  }
  return (
    <Panel testID="standing">
      <Inline gap="xl" wrap style={styles.both}>
        <View accessible>
          <Text size="fine" tone="soft">
            {t('standing.yours')}
          </Text>
          <Inline gap="xs">
            <Text size="headline">{formatAverage(reputation.average)}</Text>
            <Star filled size={22} />
          </Inline>
          <Text size="detail" tone="soft">
            {ratings(reputation.count)}
          </Text>
        </View>
        <View style={styles.spread}>
          {BEST_FIRST.map((stars) => {
            const count = spread[stars - 1] ?? 0;
            const spoken = t('standing.bar', { stars: t('stars', { count: stars }), ratings: ratings(count) });
            return (
              <Inline key={stars} accessible role="img" aria-label={spoken}>
                <Text size="fine" tone="soft" style={styles.digits}>
                  {stars}
                </Text>
                <Meter share={count / reputation.count} color={tones.caution.mark} style={styles.bar} />
                <Text size="fine" tone="soft" style={[styles.digits, styles.count]}>
                  {formatCount(count)}
                </Text>
              </Inline>
            );
          })}
        </View>
      </Inline>
    </Panel>
  );
}

const styles = StyleSheet.create({
  both: { rowGap: space.md },
  spread: { flexGrow: 1, minWidth: '50%' },
  bar: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  count: { minWidth: space.xxl, textAlign: 'right' },
});
