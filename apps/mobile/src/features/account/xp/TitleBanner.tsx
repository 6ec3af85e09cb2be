import { levelOf, SECOND, type Title } from '@card-show/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, AppState, StyleSheet, View } from 'react-native';

import { Icon, InLane, Tappable, Text } from '../../../components/ui';
import { useReducedMotion } from '../../../lib/useReducedMotion';
import { colors, radii, sizes, space } from '../../../theme';
import { Confetti } from './Confetti';
import { Medal } from './Medal';
import { SpringIn } from './SpringIn';

const SHOWN_MS = 6 * SECOND;

/** A new title. It goes at a tap or by itself. */
export function TitleBanner({ title, onSeen }: { title: Title; onSeen: () => void }): ReactElement {
  const { t } = useTranslation('xp');
  const still = useReducedMotion();
  const headline = t('celebration.headline', { title: t(`titles.${title}`) });

  // Time that passes in a pocket doesn't count as seen.
  const onTimeUp = useEffectEvent(() => AppState.currentState !== 'background' && onSeen());
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(headline);
    const timer = setTimeout(() => onTimeUp(), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [headline]);
  const detail = t('celebration.detail', { level: levelOf(title) });

  return (
    <>
      {!still && <Confetti />}
      <InLane kind="title">
        <SpringIn>
          <View role="status" testID="celebration" style={styles.frame}>
            <Tappable
              role="button"
              aria-label={`${headline} ${detail} ${t('celebration.dismiss')}`}
              onPress={onSeen}
              style={({ pressed }) => [styles.banner, pressed && styles.pressed]}
            >
              <Medal title={title} />
              <View style={styles.words}>
                <Text size="heading" tone="white" maxFontSizeMultiplier={1.5}>
                  {headline}
                </Text>
                <Text size="detail" tone="white" maxFontSizeMultiplier={1.5}>
                  {detail}
                </Text>
              </View>
              <Icon name="close" tone="white" />
            </Tappable>
          </View>
        </SpringIn>
      </InLane>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: sizes.column - 2 * space.md },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.xs,
    paddingRight: space.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  pressed: { backgroundColor: colors.accentPressed },
  words: { flex: 1, minWidth: 0 },
});
