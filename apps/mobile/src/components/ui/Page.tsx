import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '../../lib/navigate';
import { useKeyboardOpen } from '../../lib/useKeyboardOpen';
import { colors, HEADER_TEXT_SCALE, sizes, space } from '../../theme';
import { UnderMenu, useBottomClearance } from './clearance';
import { IconButton } from './IconButton';
import { Lane } from './lane';
import { checkForMoves, CHECKS_FOR_MOVES } from './tapGuard';
import { Text } from './Text';

/** Lets a keyboard scroll an area that holds no control. */
export const KEYBOARD_SCROLLABLE = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

interface Props {
  /** A plain title bar, with a back button on screens above the tabs. */
  title?: string;
  /** At the right of the title bar. */
  action?: ReactNode;
  /** A NavyHeader, in place of the title bar. It scrolls with a page that scrolls. */
  header?: ReactNode;
  /** False where the children scroll by themselves (List, Scroll, the map). They then fill the page, with no gutter. */
  scroll?: boolean;
  /** Uses the width of a large window. */
  wide?: boolean;
  /** Pinned under the content: the screen's main action. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every screen. */
export function Page({ title, action, header, scroll = true, wide, footer, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const focused = useIsFocused();
  useLayoutEffect(checkForMoves, [focused]);
  // Just above a keyboard is the field in use, so the lane goes to the top.
  const isTyping = useKeyboardOpen();
  const navyTop = !!header && insets.top > 0;
  return (
    <View style={styles.page}>
      {focused && <StatusBar style={navyTop ? 'light' : 'dark'} />}
      <View style={[{ height: insets.top }, navyTop && styles.navy]} />
      <View role="main" style={[styles.column, { maxWidth: wide ? sizes.wideColumn : sizes.column }]}>
        {title !== undefined && <TitleBar title={title} action={action} />}
        {scroll ? (
          <Scroll header={header} clear={!footer}>
            {children}
          </Scroll>
        ) : (
          <>
            {header}
            <View style={styles.fill} onLayout={checkForMoves}>
              {children}
            </View>
          </>
        )}
        {focused && (
          <Lane place="page" floating={isTyping} style={!footer && !isTyping && { paddingBottom: clearance }} />
        )}
        {!!footer && <View style={[styles.footer, { paddingBottom: clearance }]}>{footer}</View>}
      </View>
    </View>
  );
}

interface ScrollProps {
  children?: ReactNode;
  header?: ReactNode;
  /** False above a footer, which keeps clear of the menu itself. */
  clear?: boolean;
  /** Only as tall as its content, up to its parent's limit. */
  snug?: boolean;
}

/** Scrolling content with the gutter and gaps, ending clear of the floating menu. */
export function Scroll({ header, clear = true, snug, children }: ScrollProps): ReactElement {
  const clearance = useBottomClearance();
  return (
    <ScrollView
      {...KEYBOARD_SCROLLABLE}
      {...CHECKS_FOR_MOVES}
      keyboardShouldPersistTaps="handled"
      style={!snug && styles.fill}
    >
      {header}
      <View style={[styles.content, clear && { paddingBottom: clearance + space.sm }]}>{children}</View>
    </ScrollView>
  );
}

function TitleBar({ title, action }: { title: string; action: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isTab = use(UnderMenu);
  return (
    <View style={[styles.bar, isTab && styles.tabBar]}>
      {!isTab && <IconButton icon="chevron-back" label={t('back')} onPress={goBack} />}
      <Text role="heading" aria-level={1} size="title" maxFontSizeMultiplier={HEADER_TEXT_SCALE} style={styles.fill}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, backgroundColor: colors.page },
  navy: { backgroundColor: colors.navy },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touch + space.sm,
    paddingTop: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  tabBar: { paddingLeft: space.gutter },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingVertical: space.lg },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
