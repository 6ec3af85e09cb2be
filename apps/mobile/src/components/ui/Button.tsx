import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, space, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type Meaning } from './Tappable';
import { Text, textColors } from './Text';

const KINDS = {
  primary: { ground: colors.accent, pressed: colors.accentPressed, tone: 'white' },
  secondary: { ground: colors.field, pressed: colors.line, tone: 'plain' },
  tinted: { ground: colors.tint, pressed: colors.line, tone: 'accent' },
  danger: { ground: tones.bad.text, pressed: colors.navy, tone: 'white' },
  quiet: { ground: 'transparent', pressed: colors.tint, tone: 'accent' },
  navy: { ground: colors.navyRaised, pressed: colors.accent, tone: 'white' },
} as const;

const HEIGHTS = { small: sizes.touch, regular: sizes.button, huge: sizes.answerButton } as const;

/** Huge buttons come in pairs and their type is large already. Any larger, and a word would break. */
export const HUGE_TEXT_SCALE = 1.4;

interface Props {
  label: string;
  onPress: () => unknown;
  /** `navy` is for use on the marquee, and `tinted` for an action that every row of a list has. */
  kind?: keyof typeof KINDS;
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row evenly with its neighbours. */
  grow?: boolean;
  /** A fuller label for screen readers, such as "Have Charizard". It holds the label whole, for voice control. */
  spoken?: string;
  /** What it does, where its label changes without that changing, or the other way round. See Tappable. */
  meaning?: Meaning;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, kind = 'primary', size = 'regular', icon, busy, disabled, grow, spoken, style } = props;
  const { ground, pressed: pressedGround, tone } = KINDS[kind];
  return (
    <Tappable
      role="button"
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      meaning={props.meaning ?? spoken ?? label}
      onPress={onPress}
      testID={props.testID}
      style={({ pressed }) => [
        styles.button,
        { minHeight: HEIGHTS[size], backgroundColor: pressed ? pressedGround : ground },
        kind === 'secondary' && styles.edged,
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={textColors[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <Text
        maxFontSizeMultiplier={size === 'huge' ? HUGE_TEXT_SCALE : undefined}
        medium
        centered
        tone={tone}
        size={size === 'huge' ? 'heading' : size === 'small' ? 'detail' : 'body'}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  edged: { borderWidth: 1, borderColor: colors.line },
  grow: { flex: 1, alignSelf: 'stretch', paddingHorizontal: space.sm },
  disabled: { opacity: 0.45 },
});
