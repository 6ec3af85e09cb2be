import type { PlanPoint } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/ui';
import { useReducedMotion } from '../../../lib/useReducedMotion';
import { colors, radii, shadows, space } from '../../../theme';
import type { CameraRig } from './CameraRig';
import { cameraOn, middleOf, wholePlan, zoomed } from './geometry';

const STEP = 1.7;

/** All that the gestures do, for a mouse, a switch or one hand. */
export function PlanControls({ rig, home }: { rig: CameraRig; home?: PlanPoint & { label: string } }): ReactElement {
  const { t } = useTranslation('floor');
  const still = useReducedMotion();
  const zoomBy = (factor: number): void =>
    rig.glideTo(zoomed(rig.camera, factor, middleOf(rig.stage), rig.stage), still);
  return (
    <View style={styles.controls}>
      <IconButton icon="remove" label={t('plan.zoomOut')} onPress={() => zoomBy(1 / STEP)} />
      <IconButton icon="add" label={t('plan.zoomIn')} onPress={() => zoomBy(STEP)} />
      <IconButton
        icon="scan-outline"
        label={t('plan.whole')}
        onPress={() => rig.glideTo(wholePlan(rig.stage), still)}
      />
      {home && (
        <IconButton
          icon="locate"
          tone="accent"
          label={t('plan.centre', { label: home.label })}
          onPress={() => rig.glideTo(cameraOn(home, rig.stage), still)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
});
