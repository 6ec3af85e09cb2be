import type { Rank } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack, Text } from '../../../components/ui';
import { joinFacts } from '../../../lib/cardLabel';
import { formatCount } from '../../../lib/format';
import { colors } from '../../../theme';
import { counted } from './average';
import { Meter } from './Meter';

/** `people` is how many have rated the title's holder. */
export function TitleProgress({
  rank,
  people,
  onNavy,
}: {
  rank: Rank;
  people?: number;
  onNavy?: boolean;
}): ReactElement {
  const { t } = useTranslation('xp');
  const { next } = rank;
  const wayToNext = next
    ? t('toNext', { xp: formatCount(next.missing), title: t(`titles.${next.title}`) })
    : t('atTop');
  return (
    <Stack gap="sm">
      <Meter
        role="progressbar"
        aria-label={t('progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(rank.progress * 100)}
        share={rank.progress}
        {...(onNavy && { color: colors.navySoft, track: colors.navyRaised })}
      />
      <Text size="detail" tone={onNavy ? 'navySoft' : 'soft'}>
        {joinFacts(wayToNext, !!people && t('reputation.ratedBy', { people: counted('people', people) }))}
      </Text>
    </Stack>
  );
}
