import { RATING_RULES } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '../../../components/ui';
import { joinFacts } from '../../../lib/cardLabel';
import { colors, PRESSED_OPACITY, radii, sizes, space } from '../../../theme';
import { Star } from '../reputation/Stars';

interface Props {
  /** Whom they are for. */
  name: string;
  stars: number | null;
  disabled: boolean;
  /** For a row of a list: small, and without the words. */
  compact?: boolean;
  onPick: (stars: number) => void;
}

export function StarPicker({ name, stars: lit, disabled, compact, onPick }: Props): ReactElement {
  const { t } = useTranslation('deals');
  return (
    <View
      role="group"
      aria-label={joinFacts(t('buyers.group', { name }), !!lit && t('stars', { count: lit }))}
      style={styles.stars}
    >
      {RATING_RULES.stars.map((stars) => (
        <Tappable
          key={stars}
          role="button"
          aria-label={`${t('stars', { count: stars })}, ${t(`meanings.of${stars}`)}`}
          disabled={disabled}
          onPress={() => onPick(stars)}
          style={({ pressed }) => [
            styles.star,
            compact && styles.compact,
            pressed && styles.pressed,
            disabled && styles.disabled,
          ]}
        >
          <Star filled={stars <= (lit ?? 0)} size={compact ? 30 : 40} />
          {!compact && (
            <Text size="fine" tone="soft" maxFontSizeMultiplier={1.3}>
              {t(`meanings.of${stars}`)}
            </Text>
          )}
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  star: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: sizes.answerButton,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touch },
  pressed: { backgroundColor: colors.tint },
  disabled: { opacity: PRESSED_OPACITY },
});
