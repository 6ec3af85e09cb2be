import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge, Icon, labelWithCount, showToast, Tappable, Text, type IconName } from '../components/ui';
import { UnderPill, useMenuLift } from '../components/ui/clearance';
import { LeaveSheet } from '../features/shared/leave/LeaveSheet';
import { MyPingsShortcut } from '../features/collector/myPings/MyPingsShortcut';
import { useAttendance } from '../hooks/session';
import { useAppSelector } from '../hooks/store';
import type { TabParams } from '../lib/routes';
import { useKeyboardOpen } from '../lib/useKeyboardOpen';
import { selectVendorBadge } from '../store/badges';
import { colors, PRESSED_OPACITY, radii, shadows, sizes, space } from '../theme';

const ICONS = { ForYou: 'home', Search: 'search', Vendor: 'storefront', Settings: 'settings' } as const;

export function FloatingMenu({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const attendance = useAttendance();
  const vendorBadge = useAppSelector(selectVendorBadge);
  const bottom = useMenuLift();
  const [leavingShowId, setLeavingShowId] = useState<string>();
  if (useKeyboardOpen()) return null;

  return (
    <View style={[styles.dock, { bottom }]}>
      {use(UnderPill) && <MyPingsShortcut />}
      <View role="navigation" aria-label={t('menu.label')} style={styles.menu}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const current = index === state.index;
          return (
            <MenuItem
              key={route.key}
              label={t(`menu.${name}`)}
              icon={current ? ICONS[name] : `${ICONS[name]}-outline`}
              current={current}
              count={name === 'Vendor' ? vendorBadge : 0}
              onPress={() => navigation.navigate(name, route.params)}
            />
          );
        })}
        <MenuItem
          label={t('menu.leave')}
          icon="exit-outline"
          onPress={() => (attendance ? setLeavingShowId(attendance.show.id) : showToast(t('leave.notAtShow')))}
        />
      </View>
      {attendance && attendance.show.id === leavingShowId && (
        <LeaveSheet attendance={attendance} onClose={() => setLeavingShowId(undefined)} />
      )}
    </View>
  );
}

interface ItemProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  current?: boolean;
  count?: number;
}

function MenuItem({ label, icon, onPress, current, count }: ItemProps): ReactElement {
  const tone = current ? 'accent' : 'soft';
  return (
    <Tappable
      role="button"
      aria-label={labelWithCount(label, count)}
      aria-current={current && 'page'}
      accessibilityState={{ selected: current }}
      onPress={onPress}
      style={({ pressed }) => [styles.item, current && styles.current, pressed && styles.pressed]}
    >
      <Icon name={icon} size={22} tone={tone} />
      <Text size="fine" tone={tone} medium numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <CountBadge count={count} style={styles.badge} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  menu: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.column - 2 * space.md,
    height: sizes.menu,
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.marquee,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radii.marquee - space.xs },
  current: { backgroundColor: colors.tint },
  pressed: { opacity: PRESSED_OPACITY },
  badge: { position: 'absolute', top: 0, left: '54%' },
});
