import { RATING_RULES } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/ui';
import { colors, tones } from '../../../theme';

export function Star({ filled, size }: { filled: boolean; size: number }): ReactElement {
  return (
    <Icon name={filled ? 'star' : 'star-outline'} size={size} color={filled ? tones.caution.mark : colors.outline} />
  );
}

/** A rating to read. */
export function Stars({ stars }: { stars: number }): ReactElement {
  const { t } = useTranslation('deals');
  return (
    <View accessible role="img" aria-label={t('stars', { count: stars })} style={{ flexDirection: 'row' }}>
      {RATING_RULES.stars.map((star) => (
        <Star key={star} filled={star <= stars} size={18} />
      ))}
    </View>
  );
}
