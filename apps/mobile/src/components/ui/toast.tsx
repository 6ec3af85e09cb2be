import { useLayoutEffect, useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
// The toast alone: the library's container lays two empty SafeAreaViews over the screen, which take taps.
import Toast from 'react-native-toast-notifications/lib/module/toast';

import { toProblem } from '../../lib/problem/basics';
import { useKeyboardOpen } from '../../lib/useKeyboardOpen';
import { useReducedMotion } from '../../lib/useReducedMotion';
import { colors, HEADER_TEXT_SCALE, radii, shadows, sizes, space, tones, type Tone } from '../../theme';
import { useMenuLift } from './clearance';
import { Icon, type IconName } from './Icon';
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
let host:
  | { show(toast: ShownToast): void; setTabs: Dispatch<SetStateAction<View | null>>; setLow(low: boolean): void }
  | undefined;

/** A passing message. It takes the place of the one before. */
export function showToast(message: string, options: ToastOptions = {}): void {
  host?.show({ ...options, message, id: String(++shown) });
  AccessibilityInfo.announceForAccessibility([message, options.detail].filter(Boolean).join('. '));
}

/** Shows why something failed. Fits `.catch(showFailure)`. */
export const showFailure = (thrown: unknown): void => showToast(toProblem(thrown).message, { tone: 'bad' });

/** Names the tabs that are on screen, which no toast may cover. Returns what to call when they leave. */
export function keepToastsOff(tabs: View | null): () => void {
  host?.setTabs(tabs);
  return () => host?.setTabs((latest) => (latest === tabs ? null : latest));
}

/** For a screen whose top is all controls: toasts sit above the menu. Returns what to call when it leaves. */
export function keepToastsLow(): () => void {
  host?.setLow(true);
  return () => host?.setLow(false);
}

export function ToastHost(): ReactElement | null {
  const [toast, setToast] = useState<ShownToast>();
  const [tabs, setTabs] = useState<View | null>(null);
  const [low, setLow] = useState(false);
  const keyboardOpen = useKeyboardOpen();
  useLayoutEffect(() => {
    host = { show: setToast, setTabs, setLow };
    return () => (host = undefined);
  }, []);
  if (!toast) return null;
  const forget = (): void => setToast((latest) => (latest === toast ? undefined : latest));
  return <PlacedToast key={toast.id} toast={toast} tabs={tabs} low={low && !keyboardOpen} onGone={forget} />;
}

interface PlacedProps {
  toast: ShownToast;
  tabs: View | null;
  low: boolean;
  onGone(): void;
}

/** Below the title bar, so that Back and the header's buttons stay in reach, and below the tabs if they are there. */
function PlacedToast({ toast, tabs, low, onGone }: PlacedProps): ReactElement {
  const underTitle = useSafeAreaInsets().top + sizes.touch + space.md;
  const aboveMenu = useMenuLift() + sizes.menu + space.sm;
  const still = useReducedMotion();
  const [open, setOpen] = useState(true);
  const [height, setHeight] = useState<number>(sizes.button);
  const [strip, setStrip] = useState<{ top: number; bottom: number }>();
  useLayoutEffect(() => {
    tabs?.measureInWindow((_x, top, _width, tall) => setStrip({ top, bottom: top + tall }));
  }, [tabs]);
  const collides = tabs && strip && strip.top < underTitle + height && strip.bottom > underTitle;
  const hide = (): void => setOpen(false);
  return (
    <View
      style={[styles.dock, low ? { bottom: aboveMenu } : { top: collides ? strip.bottom + space.xs : underTitle }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Toast
        id={toast.id}
        message={toast.message}
        open={open}
        placement={low ? 'bottom' : 'top'}
        swipeEnabled
        duration={SHOWN_MS}
        animationDuration={still ? 0 : 150}
        onHide={hide}
        onDestroy={onGone}
        renderToast={() => <ToastCard {...toast} onHide={hide} />}
      />
    </View>
  );
}

function ToastCard(props: ToastOptions & { message: string; onHide: () => void }): ReactElement {
  const { message, detail, tone = 'accent', icon = TONE_ICONS[tone], onPress, onHide } = props;
  const cover = useCover();
  const width = Math.min(useWindowDimensions().width, sizes.column) - 2 * space.md;
  return (
    <View ref={cover} role="status" testID="toast" style={{ width }}>
      <Tappable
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
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  words: { flex: 1, minWidth: 0 },
});
