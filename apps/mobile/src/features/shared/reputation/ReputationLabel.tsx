import type { Reputation } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Inline, Text } from '../../../components/ui';
import { tones } from '../../../theme';
import { counted, formatAverage } from './average';

/** "Regular · ★ 4.8 (12 people)", or "Rookie · New" before the first rating. */
export function ReputationLabel({ reputation }: { reputation: Reputation }): ReactElement {
  const { t } = useTranslation('xp');
  const people = counted('people', reputation.people);
  const title = t(`titles.${reputation.title}`);
  const average = reputation.average === null ? null : formatAverage(reputation.average);
  const spoken = average
    ? t('reputation.spoken', { title, average, people })
    : t('reputation.spokenUnrated', { title });
  return (
    <Inline accessible role="img" aria-label={spoken} gap="xs" wrap style={{ flexShrink: 1 }}>
      <Text size="detail" tone="soft">
        {average ? `${title} ·` : `${title} · ${t('reputation.unrated')}`}
      </Text>
      {!!average && (
        <>
          <Icon name="star" size={14} color={tones.caution.mark} />
          <Text size="detail" tone="soft">{`${average} (${people})`}</Text>
        </>
      )}
    </Inline>
  );
}
