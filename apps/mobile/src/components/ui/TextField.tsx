import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, HEADER_TEXT_SCALE, space, textSizes } from '../../theme';
import { FieldFrame, fieldStyles, type FieldWords } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { scalable } from './textScale';

export interface TextFieldProps extends FieldWords, TextInputProps {
  icon?: IconName;
  /** Inside the box, after the text: a clear button, a unit. */
  trailing?: ReactNode;
  grow?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, hint, error, icon, trailing, grow, style, onFocus, onBlur, ...input } = props;
  const [focused, setFocused] = useState(false);
  // A field with an icon is a search box, whose placeholder is its only visible label and must fit.
  const limit = icon && HEADER_TEXT_SCALE;
  const fontSize = scalable(textSizes.body.fontSize, limit);
  return (
    <FieldFrame {...{ label, hideLabel, hint, error, grow }}>
      <View style={[fieldStyles.box, focused && fieldStyles.focused, !!error && fieldStyles.invalid]}>
        {icon && <Icon name={icon} tone="soft" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.textSoft}
          maxFontSizeMultiplier={limit}
          {...input}
          style={[fieldStyles.input, { fontSize }, input.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
