import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, fonts, radii, sizes, space, textSizes, tones } from '../../theme';
import { Stack } from './Stack';
import { Text } from './Text';
import { scalable } from './textScale';

export interface FieldWords {
  label: string;
  /** The label is still spoken. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame(props: FieldWords & { children: ReactNode; grow?: boolean }): ReactElement {
  const { label, hideLabel, hint, error, children, grow } = props;
  return (
    <Stack gap="xs" grow={grow}>
      {!hideLabel && (
        <Text size="detail" medium>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" size="detail" tone="bad">
          {error}
        </Text>
      ) : hint ? (
        <Text size="detail" tone="soft">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.button,
    paddingLeft: space.md,
    borderWidth: 1.5,
    borderColor: colors.line,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.mark, backgroundColor: colors.panel },
  invalid: { borderColor: tones.bad.mark },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingRight: space.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: scalable(textSizes.body.fontSize),
    // The box shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
