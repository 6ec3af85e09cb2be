import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Inline, Text } from '../../../components/ui';
import { colors } from '../../../theme';
import { Meter } from '../reputation/Meter';

/** The share of a file that has been `sent`, and then how many files are `ahead` of it. */
export function UploadProgress({ sent, ahead = 0 }: { sent: number; ahead?: number }): ReactElement {
  const { t } = useTranslation('inventory');
  const percent = Math.floor(sent * 100);
  const working = percent < 100 ? t('sending', { percent }) : t('reading');
  const words = ahead > 0 ? t('waiting', { count: ahead }) : working;
  return (
    <>
      <Meter
        share={sent}
        role="progressbar"
        aria-label={words}
        aria-valuenow={percent}
        aria-valuemin={0}
        aria-valuemax={100}
      />
      <Inline>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text tone="soft">{words}</Text>
      </Inline>
    </>
  );
}
