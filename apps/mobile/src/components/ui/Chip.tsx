import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, PRESSED_OPACITY, radii, sizes, space } from '../../theme';
import { FieldFrame, type FieldWords } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** A fuller label for screen readers, which holds the visible one. */
  spoken?: string;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
}

export function Chip({
  label,
  spoken,
  onPress,
  selected = false,
  icon,
  role = 'button',
  disabled,
}: ChipProps): ReactElement {
  const tone = selected ? 'white' : 'plain';
  return (
    <Tappable
      role={role}
      aria-label={spoken ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      meaning={role === 'button' && label}
      onPress={onPress}
      style={({ pressed }) => [styles.target, (pressed || disabled) && { opacity: PRESSED_OPACITY }]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text size="detail" tone={tone} medium>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

interface ChoiceRowProps<V> extends FieldWords {
  options: readonly { value: V; label: string }[];
  /** A list makes it a multiple choice. */
  value: V | readonly V[] | null | undefined;
  /** Called with the option that was tapped. */
  onChange: (value: V) => void;
  /** One line that scrolls to the screen's edges, rather than wrapping. */
  scroll?: boolean;
}

export function ChoiceRow<V extends string | number | null>(props: ChoiceRowProps<V>): ReactElement {
  const { options, value, onChange, scroll, ...words } = props;
  const several = Array.isArray(value);
  const chips = (
    <View role={several ? 'group' : 'radiogroup'} aria-label={words.label} style={[styles.row, !scroll && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={several ? 'checkbox' : 'radio'}
          label={option.label}
          selected={several ? value.includes(option.value) : value === option.value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  return (
    <FieldFrame {...words}>
      {scroll ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.bleed}
          contentContainerStyle={styles.inset}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, maxWidth: '100%', justifyContent: 'center', paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: sizes.touch,
    minHeight: 40,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.marquee,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  bleed: { flexGrow: 0, marginHorizontal: -space.gutter },
  inset: { paddingHorizontal: space.gutter },
});
