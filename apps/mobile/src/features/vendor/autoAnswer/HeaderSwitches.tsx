import { isOpenNow, MINUTE, toIso, type Show } from '@card-show/core';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, showToast, Tappable, Text, type IconName } from '../../../components/ui';
import { useAttendance, useIsStaff, useOnline } from '../../../hooks/session';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { useNow } from '../../../lib/useNow';
import { selectAutoAnswer } from '../../../store/autoAnswer/slice';
import { setAway } from '../../../store/autoAnswer/sync';
import { colors, HEADER_TEXT_SCALE, PRESSED_OPACITY, radii, sizes, space, tones, type Tone } from '../../../theme';
import { AutoAnswerSheet } from './AutoAnswerForm';

/** Whether the stock is answering, and Away. Turning it on goes through the sheet, which says what that shows. */
export function HeaderSwitches({ show }: { show: Show }): ReactElement {
  const { t } = useTranslation(['offers', 'staff']);
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { on = false, away = false } = useAppSelector(selectAutoAnswer) ?? {};
  const isOpen = isOpenNow(show, toIso(useNow(MINUTE)));
  const whenOn = away ? 'isPaused' : isOpen ? 'isOn' : 'isClosed';
  const state = on ? whenOn : 'isOff';
  const isStaff = useIsStaff();
  const name = useAttendance()?.team?.vendor.displayName;
  const [open, setOpen] = useState(false);
  const toggleAway = useTask(() => dispatch(setAway(show.id, !away)));
  return (
    <View style={styles.row}>
      <HeaderPill
        role="button"
        icon={on ? 'flash' : 'flash-off-outline'}
        label={t(`auto.${state}`)}
        tone={state === 'isOn' ? 'good' : undefined}
        onPress={() => (isStaff ? showToast(t('staff:autoAnswers', { name })) : setOpen(true))}
      />
      <HeaderPill
        role="switch"
        aria-checked={away}
        icon={away ? 'pause-circle' : 'pause-circle-outline'}
        label={t('auto.away')}
        tone={away ? 'caution' : undefined}
        disabled={!online || !(on || away)}
        onPress={() => toggleAway.run()}
      />
      <AutoAnswerSheet visible={open} onClose={() => setOpen(false)} />
    </View>
  );
}

type PillProps = ComponentProps<typeof Tappable> & { icon: IconName; label: string; tone?: Tone };

function HeaderPill({ icon, label, tone, ...control }: PillProps): ReactElement {
  return (
    <Tappable
      {...control}
      aria-label={label}
      style={({ pressed }) => [styles.target, (pressed || control.disabled) && { opacity: PRESSED_OPACITY }]}
    >
      <View style={[styles.pill, tone && { backgroundColor: tones[tone].ground }]}>
        <Icon name={icon} size={16} tone={tone ?? 'white'} />
        <Text size="detail" medium tone={tone ?? 'white'} maxFontSizeMultiplier={HEADER_TEXT_SCALE}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // The touch targets reach into the header's padding, which leaves the room to the list.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    // Away stays put when it changes the words beside it.
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginTop: -space.md,
    marginBottom: -space.md,
  },
  target: { minHeight: sizes.touch, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 30,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.navyRaised,
  },
});
