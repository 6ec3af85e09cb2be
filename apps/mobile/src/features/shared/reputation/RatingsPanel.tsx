import { RATING_RULES, type TrackRecord } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Inline, Panel, Stack, Text } from '../../../components/ui';
import { formatCount } from '../../../lib/format';
import { space, tones } from '../../../theme';
import { counted, formatAverage } from './average';
import { Meter } from './Meter';
import { ReasonTags } from './ReasonTags';
import { Star } from './Stars';

const BEST_FIRST = [...RATING_RULES.stars].reverse();

interface Props {
  record: TrackRecord;
  /** Above the average. */
  label: string;
  /** In its place, before the first rating. */
  unrated: string;
}

/** An average, how many people are behind it, its spread, and the commonest reasons. */
export function RatingsPanel({ record: { reputation, spread, reasons }, label, unrated }: Props): ReactElement {
  const { t } = useTranslation(['deals', 'xp']);

  if (reputation.average === null) {
    return (
      <Panel testID="standing">
        <Inline gap="md">
          <Star filled={false} size={28} />
          <Stack gap="xs" grow>
            <Text size="heading">{t('xp:reputation.unrated')}</Text>
            <Text size="detail" tone="soft">
              {unrated}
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
            {label}
          </Text>
          <Inline gap="xs">
            <Text size="headline">{formatAverage(reputation.average)}</Text>
            <Star filled size={22} />
          </Inline>
          <Text size="detail" tone="soft">
            {counted('people', reputation.people)}
          </Text>
          {reputation.count > reputation.people && (
            <Text size="fine" tone="soft">
              {counted('ratings', reputation.count)}
            </Text>
          )}
        </View>
        <View style={styles.spread}>
          {BEST_FIRST.map((stars) => {
            const count = spread[stars - 1] ?? 0;
            const spoken = t('xp:reputation.bar', {
              stars: t('stars', { count: stars }),
              people: counted('people', count),
            });
            return (
              <Inline key={stars} accessible role="img" aria-label={spoken}>
                <Text size="fine" tone="soft" style={styles.digits}>
                  {stars}
                </Text>
                <Meter share={count / reputation.people} color={tones.caution.mark} style={styles.bar} />
                <Text size="fine" tone="soft" style={[styles.digits, styles.count]}>
                  {formatCount(count)}
                </Text>
              </Inline>
            );
          })}
        </View>
      </Inline>
      <ReasonTags reasons={reasons} />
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
