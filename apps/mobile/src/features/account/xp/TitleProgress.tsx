import type { Rank } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack, Text } from '../../../components/ui';
import { colors } from '../../../theme';
import { Meter } from '../../shared/reputation/Meter';
import { wayToNext } from './words';

export function TitleProgress({ rank, onNavy }: { rank: Rank; onNavy?: boolean }): ReactElement {
  const { t } = useTranslation('xp');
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
        {wayToNext(rank)}
      </Text>
    </Stack>
  );
}
