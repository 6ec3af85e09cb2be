import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NATIVE_DRIVER, useReducedMotion } from '../../lib/useReducedMotion';
import { colors, radii, sizes, space } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  /** The close button, a drag down, a tap outside, Escape or Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

const RISE = 240;
const DISMISS = { distance: 80, speed: 800 };

/** A bottom sheet. Its children mount when it opens, so a form inside starts fresh each time. */
export function Sheet({ visible, ...props }: Props): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, children }: Omit<Props, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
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

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      settle();
      if (translationY > DISMISS.distance || velocityY > DISMISS.speed) onClose();
    });

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[styles.outside, { minHeight: insets.top + sizes.touch }]}
          />
          <Animated.View style={[styles.sheet, { transform: [{ translateY: drop }] }]}>
            <GestureDetector gesture={drag}>
              <View collapsable={false}>
                <View style={styles.grip} />
                <View style={styles.head}>
                  <Text role="heading" aria-level={2} size="heading" style={styles.fill}>
                    {title}
                  </Text>
                  <IconButton icon="close" tone="soft" label={t('close')} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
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
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.gutter, paddingRight: space.sm },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.xs },
});
