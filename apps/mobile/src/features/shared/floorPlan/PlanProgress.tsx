import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui';
import { usePlanPicture } from '../../../hooks/usePlanPicture';
import { colors, radii, shadows, space } from '../../../theme';

/** Lies over a plan while its picture is on its way. The tables can be used meanwhile. */
export function PlanProgress({ imageId }: { imageId: string }): ReactElement | null {
  const { t } = useTranslation('floor');
  const { progress } = usePlanPicture(imageId);
  if (progress === undefined) return null;
  return (
    <View style={styles.label}>
      <Text size="detail" tone="soft">
        {t('plan.loading', { percent: Math.floor(progress * 100) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
