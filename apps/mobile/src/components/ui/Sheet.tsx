import { createContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NATIVE_DRIVER, useReducedMotion } from '../../lib/useReducedMotion';
import { colors, HEADER_TEXT_SCALE, radii, sizes, space } from '../../theme';
import { DragDown, GestureRoot } from './gestures';
import { IconButton } from './IconButton';
import { Lane } from './lane';
import { DiscardQuestion } from './Question';
import { CHECKS_FOR_MOVES } from './tapGuard';
import { Tappable, useCover } from './Tappable';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  /** The close button, a drag down, a tap outside, Escape or Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A form inside a sheet tells it whether it holds something typed and unsaved. */
export const TellUnsaved = createContext<((unsaved: boolean) => void) | undefined>(undefined);

const RISE = 240;
/** With less room than this above it, a sheet has its lane at the bottom. */
const LANE_ROOM = 96;
const DISMISS = { distance: 80, speed: 800 };

/** A bottom sheet. Its children mount when it opens, so a form inside starts fresh, and it asks before dropping one. */
export function Sheet({ visible, ...props }: Props): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, children }: Omit<Props, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cover = useCover();
  const [unsaved, setUnsaved] = useState(false);
  const [isTall, setIsTall] = useState(false);
  const [leaving, setLeaving] = useState(false);
  // The question takes the form's place, as iOS has one sheet at a time.
  const asking = leaving && unsaved;
  const heading = asking ? t('discard.title') : title;
  const close = unsaved ? () => setLeaving(!leaving) : onClose;
  const still = useReducedMotion();
  const [drop] = useState(() => new Animated.Value(still ? 0 : RISE));
  const settle = useMemo(
    () => () =>
      Animated.spring(drop, {
        toValue: 0,
        damping: 26,
        stiffness: 280,
        overshootClamping: true,
        useNativeDriver: NATIVE_DRIVER,
      }).start(),
    [drop],
  );
  useEffect(settle, [settle]);

  function release(distance: number, speed: number): void {
    settle();
    if (distance > DISMISS.distance || speed > DISMISS.speed) close();
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={heading} onRequestClose={close}>
      <GestureRoot style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Tappable
            accessible={false}
            tabIndex={-1}
            onPress={close}
            onLayout={({ nativeEvent }) => setIsTall(nativeEvent.layout.height < insets.top + LANE_ROOM)}
            style={[styles.outside, { minHeight: insets.top + sizes.touch }]}
          />
          <Animated.View ref={cover} style={[styles.sheet, { transform: [{ translateY: drop }] }]}>
            <DragDown onMove={(distance) => drop.setValue(Math.max(0, distance))} onRelease={release}>
              <View style={styles.grip} />
              <View style={styles.head}>
                <Text
                  role="heading"
                  aria-level={2}
                  size="heading"
                  maxFontSizeMultiplier={HEADER_TEXT_SCALE}
                  style={styles.title}
                >
                  {heading}
                </Text>
                <IconButton icon="close" tone="soft" label={t('close')} onPress={close} />
              </View>
            </DragDown>
            <ScrollView
              {...CHECKS_FOR_MOVES}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}
            >
              {asking && <DiscardQuestion onDiscard={onClose} onKeep={() => setLeaving(false)} />}
              <View style={[styles.parts, asking && styles.hidden]}>
                <TellUnsaved value={setUnsaved}>{children}</TellUnsaved>
              </View>
            </ScrollView>
            {isTall && <Lane place="sheet" style={{ paddingBottom: insets.bottom + space.sm }} />}
          </Animated.View>
          {!isTall && <Lane floating place="sheet" style={{ top: insets.top }} />}
        </KeyboardAvoidingView>
      </GestureRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.panel,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  title: { flex: 1, paddingVertical: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.gutter, paddingRight: space.sm },
  parts: { gap: space.lg },
  hidden: { display: 'none' },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.xs },
});
