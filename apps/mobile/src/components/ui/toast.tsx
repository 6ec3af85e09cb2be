import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';

import { toProblem } from '../../lib/problem';
import { useReducedMotion } from '../../lib/useReducedMotion';
import { colors, HEADER_TEXT_SCALE, radii, shadows, sizes, space, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';

interface ToastOptions {
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

const SHOWN_MS = 4000;
let container: ToastContainer | null = null;

/** A passing message at the top of the screen. It takes the place of the one before. */
export function showToast(message: string, options: ToastOptions = {}): void {
  container?.hideAll();
  container?.show(message, { data: options });
  AccessibilityInfo.announceForAccessibility([message, options.detail].filter(Boolean).join('. '));
}

/** Shows why something failed. Fits `.catch(showFailure)`. */
export const showFailure = (thrown: unknown): void => showToast(toProblem(thrown).message, { tone: 'bad' });

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <ToastContainer
      ref={(mounted) => {
        container = mounted;
      }}
      placement="top"
      // Below the title bar, so that Back and the header's buttons stay in reach.
      offsetTop={insets.top + sizes.touch + space.md}
      duration={SHOWN_MS}
      animationDuration={still ? 0 : 150}
      renderToast={({ message, data, onHide }) => <ToastCard {...data} message={message} onHide={onHide} />}
    />
  );
}

function ToastCard(props: ToastOptions & { message: string; onHide: () => void }): ReactElement {
  const { message, detail, tone = 'accent', icon = TONE_ICONS[tone], onPress, onHide } = props;
  const width = Math.min(useWindowDimensions().width, sizes.column) - 2 * space.md;
  return (
    <View role="status" testID="toast" style={[styles.frame, { width }]}>
      <Pressable
        role="button"
        style={styles.card}
        onPress={() => {
          onHide();
          onPress?.();
        }}
      >
        <Icon name={icon} size={24} color={tones[tone].text} />
        <View style={styles.words}>
          <Text medium numberOfLines={4} maxFontSizeMultiplier={HEADER_TEXT_SCALE}>
            {message}
          </Text>
          {!!detail && (
            <Text size="detail" tone="soft" numberOfLines={3} maxFontSizeMultiplier={HEADER_TEXT_SCALE}>
              {detail}
            </Text>
          )}
        </View>
        {onPress && <Icon name="chevron-forward" tone="soft" />}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: space.gutter, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.button,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  words: { flex: 1, minWidth: 0 },
});
