import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toProblem } from '../../lib/problem';
import { colors, radii, space } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  /** The button that does it. */
  children?: ReactNode;
}

/** The empty state. */
export function EmptyView({ icon, title, hint, children }: Props): ReactElement {
  return (
    <View style={styles.blank}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} tone="accent" />
      </View>
      <Text size="heading" centered>
        {title}
      </Text>
      {!!hint && (
        <Text size="detail" tone="soft" centered>
          {hint}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** The failed and offline states, each with a retry. */
export function LoadFailed({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const { kind, message } = toProblem(error);
  const words: Props =
    kind === 'offline'
      ? { icon: 'cloud-offline-outline', title: t('loadOffline'), hint: t('loadOfflineHint') }
      : { icon: 'alert-circle-outline', title: t('loadFailed'), hint: message };
  return (
    <EmptyView {...words}>
      <Button kind="secondary" label={t('retry')} onPress={onRetry} />
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl, paddingHorizontal: space.gutter },
  disc: {
    width: 56,
    height: 56,
    marginBottom: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  actions: { maxWidth: '100%', marginTop: space.sm, gap: space.sm },
});
