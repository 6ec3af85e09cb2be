import type { ReactElement } from 'react';

import { Glyph } from './Glyph';
import { textColors, type TextTone } from './Text';

export type IconName = keyof typeof Glyph.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** A theme colour, where no text tone fits. */
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'plain', color = textColors[tone] }: Props): ReactElement {
  return <Glyph aria-hidden name={name} size={size} color={color} />;
}
