import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PRESSED_OPACITY, sizes, space } from '../../theme';
import { Icon, Stack, Stepper, Tappable } from '../ui';

interface Props {
  /** Zero is unticked. */
  value: number;
  /** What a tick stands for. */
  expected: number;
  max?: number;
  onChange: (copies: number) => void;
  children: ReactNode;
}

/** A card with a tick, and a count where it may be several copies. */
export function TickedCopies({ value, expected, max = expected, onChange, children }: Props): ReactElement {
  const { t } = useTranslation('walk');
  const ticked = value > 0;
  return (
    <Stack gap="xs">
      <Tappable
        role="checkbox"
        aria-checked={ticked}
        onPress={() => onChange(ticked ? 0 : expected)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Stack grow>{children}</Stack>
        <Icon name={ticked ? 'checkmark-circle' : 'ellipse-outline'} size={28} tone={ticked ? 'accent' : 'soft'} />
      </Tappable>
      {ticked && max > 1 && <Stepper label={t('copies')} value={value} min={1} max={max} onChange={onChange} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.touch },
  pressed: { opacity: PRESSED_OPACITY },
});
