import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { colors, fonts, sizes, space, textSizes } from '../../theme';
import { FieldFrame, fieldStyles } from './FieldFrame';
import { scalable } from './textScale';
import { fromWallClock, toWallClock, type DateTimeFieldProps } from './wallClock';

export function DateTimeField({ value, onChange, timeZone, optional, ...words }: DateTimeFieldProps): ReactElement {
  // A half-typed year is no time yet, and must not be wiped under the typist.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <FieldFrame {...words}>
      <View style={[fieldStyles.box, typed !== null && fieldStyles.focused, !!words.error && fieldStyles.invalid]}>
        <input
          type="datetime-local"
          aria-label={words.label}
          aria-invalid={!!words.error}
          aria-required={!optional}
          max="2999-12-31T23:59"
          value={typed ?? (value ? toWallClock(value, timeZone) : '')}
          onChange={({ target }) => {
            setTyped(target.value);
            onChange(fromWallClock(target.value, timeZone));
          }}
          onBlur={() => setTyped(null)}
          style={inputStyle}
        />
      </View>
    </FieldFrame>
  );
}

const inputStyle = {
  flex: 1,
  minWidth: 0,
  height: sizes.touch,
  padding: `0 ${space.md}px 0 0`,
  border: 0,
  outline: 0,
  background: 'transparent',
  color: colors.text,
  fontFamily: fonts.regular,
  // The browser's own control cannot wrap.
  fontSize: scalable(textSizes.body.fontSize, 1.35),
};
