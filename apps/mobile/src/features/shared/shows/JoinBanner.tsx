import type { Show } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, Notice, Stack, Tappable, Text } from '../../../components/ui';
import { useAttendance } from '../../../hooks/session';
import { useJoinShow } from '../../../hooks/shows';
import { useTask } from '../../../hooks/useTask';
import { colors, radii, space } from '../../../theme';

/** One tap joins the show that the person is standing in. */
export function JoinBanner({ show }: { show: Show }): ReactElement {
  const { t } = useTranslation('shows');
  const elsewhere = useAttendance()?.show;
  const joinShow = useJoinShow();
  const { run, busy, problem } = useTask(() => joinShow({ code: show.code, role: 'collector' }), { inline: true });
  return (
    <Stack gap="sm">
      <Tappable
        role="button"
        testID="join-banner"
        aria-busy={busy}
        onPress={() => void run()}
        style={({ pressed }) => [styles.banner, pressed && styles.pressed]}
      >
        <Icon name="location" size={28} tone="white" />
        <Stack gap="xs" grow>
          <Text size="heading" tone="white">
            {t('joinNamed', { show: show.name })}
          </Text>
          <Text size="detail" tone="white">
            {elsewhere ? t('joining.leaves', { show: elsewhere.name }) : t('bannerDetail', { code: show.code })}
          </Text>
        </Stack>
        {busy ? <ActivityIndicator aria-hidden color={colors.white} /> : <Icon name="arrow-forward" tone="white" />}
      </Tappable>
      <Notice message={problem?.message} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.accent,
  },
  pressed: { backgroundColor: colors.accentPressed },
});
