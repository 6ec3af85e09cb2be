import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
// The toast alone: the library's container lays two empty SafeAreaViews over the screen, which take taps.
import Toast from 'react-native-toast-notifications/lib/module/toast';

import { toProblem } from '../../lib/problem/basics';
import { useReducedMotion } from '../../lib/useReducedMotion';
import { colors, HEADER_TEXT_SCALE, radii, sizes, space, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { InLane, isLaneInSheet } from './lane';
import { TONE_ICONS } from './Notice';
import { Tappable, useCover } from './Tappable';
import { Text } from './Text';

interface ToastOptions {
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

type ShownToast = ToastOptions & { id: string; message: string };

const SHOWN_MS = 4000;
let shown = 0;
let show: ((toast: ShownToast) => void) | undefined;

/** A passing message. It takes the place of the one before. */
export function showToast(message: string, options: ToastOptions = {}): void {
  show?.({ ...options, message, id: String(++shown) });
  AccessibilityInfo.announceForAccessibility([message, options.detail].filter(Boolean).join('. '));
}

/** Shows why something failed. Fits `.catch(showFailure)`. */
export const showFailure = (thrown: unknown): void => showToast(toProblem(thrown).message, { tone: 'bad' });

/** Keeps the time itself, since a toast is drawn afresh in the lane of each screen that it outlasts. */
export function ToastHost(): ReactElement | null {
  const [toast, setToast] = useState<ShownToast>();
  const still = useReducedMotion();
  useLayoutEffect(() => {
    show = setToast;
    return () => (show = undefined);
  }, []);
  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const hide = (): void => setToast((latest) => (latest === toast ? undefined : latest));
  return (
    <InLane kind="toast">
      <Toast
        key={toast.id}
        id={toast.id}
        message={toast.message}
        open
        placement="bottom"
        swipeEnabled
        duration={0}
        animationDuration={still ? 0 : 150}
        onHide={hide}
        onDestroy={hide}
        renderToast={() => <ToastCard {...toast} onPress={isLaneInSheet() ? undefined : toast.onPress} onHide={hide} />}
      />
    </InLane>
  );
}

function ToastCard(props: ToastOptions & { message: string; onHide: () => void }): ReactElement {
  const { message, detail, tone = 'accent', icon = TONE_ICONS[tone], onPress, onHide } = props;
  const cover = useCover();
  const width = Math.min(useWindowDimensions().width, sizes.column) - 2 * space.md;
  return (
    <View ref={cover} role="status" testID="toast" style={{ width }}>
      <Tappable
        // One that leads nowhere is only words, though a tap puts it away.
        role={onPress && 'button'}
        tabIndex={onPress ? 0 : -1}
        style={styles.card}
        onPress={() => {
          onHide();
          onPress?.();
        }}
      >
        <Icon name={icon} size={24} color={tone === 'accent' ? colors.navySoft : tones[tone].mark} />
        <View style={styles.words}>
          <Text medium tone="white" numberOfLines={4} maxFontSizeMultiplier={HEADER_TEXT_SCALE}>
            {message}
          </Text>
          {!!detail && (
            <Text size="detail" tone="navySoft" numberOfLines={3} maxFontSizeMultiplier={HEADER_TEXT_SCALE}>
              {detail}
            </Text>
          )}
        </View>
        {onPress && <Icon name="chevron-forward" tone="navySoft" />}
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    // Above a sheet it lies on a navy header.
    borderWidth: 1,
    borderColor: colors.navySoft,
    borderRadius: radii.panel,
    backgroundColor: colors.navy,
  },
  words: { flex: 1, minWidth: 0 },
});
