import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { colors, fonts, HEADER_TEXT_SCALE, textSizes, tones, type TextSize } from '../../theme';
import { scalable } from './textScale';

export const textColors = {
  plain: colors.text,
  soft: colors.textSoft,
  white: colors.white,
  navySoft: colors.navySoft,
  neutral: tones.neutral.text,
  accent: tones.accent.text,
  good: tones.good.text,
  caution: tones.caution.text,
  bad: tones.bad.text,
} as const;
export type TextTone = keyof typeof textColors;

interface Props extends TextProps {
  size?: TextSize;
  tone?: TextTone;
  medium?: boolean;
  centered?: boolean;
}

export function Text({ size = 'body', tone = 'plain', medium, centered, style, ...rest }: Props): ReactElement {
  const { fontSize, lineHeight } = textSizes[size];
  const limit = rest.maxFontSizeMultiplier ?? (size === 'headline' ? HEADER_TEXT_SCALE : undefined);
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={limit}
      style={[
        textSizes[size],
        { fontSize: scalable(fontSize, limit), lineHeight: scalable(lineHeight, limit) },
        { color: textColors[tone], flexShrink: 1, minWidth: 0 },
        medium && { fontFamily: fonts.medium },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
