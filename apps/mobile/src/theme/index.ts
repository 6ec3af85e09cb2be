import type { TextStyle } from 'react-native';

import { fonts } from './fonts';

export const colors = {
  page: '#F5F7FB',
  panel: '#FFFFFF',
  field: '#EDF1F7',
  line: '#DCE3EF',
  /** The edge of a control, at 3:1 on a panel. */
  outline: '#7C879B',
  text: '#172033',
  textSoft: '#5E5E5E',
  white: '#FFFFFF',
  navy: '#172033',
  navyRaised: '#232F47',
  navySoft: '#8FA9F8',
  /** For marks and highlights only: white on it is under 4.5:1. */
  mark: '#3F6FF3',
  /** Behind text, or as text. */
  accent: '#2F59D6',
  accentPressed: '#2447B0',
  tint: '#E9EFFF',
  scrim: 'rgba(23, 32, 51, 0.55)',
} as const;

/** Each tone has a mark (dots, icons), a ground, and text that is readable on that ground and on white. */
export const tones = {
  neutral: { mark: colors.navySoft, ground: colors.field, text: colors.textSoft },
  accent: { mark: colors.mark, ground: colors.tint, text: colors.accent },
  good: { mark: '#10B981', ground: '#E7F8F1', text: '#06412E' },
  caution: { mark: '#E2902A', ground: '#FBEFD9', text: '#8A560F' },
  bad: { mark: '#D9453F', ground: '#FCEAEA', text: '#8A211D' },
} as const;
export type Tone = keyof typeof tones;

/** A card tile's colours. Ink is readable on the ground, and white on the ink. */
export const categoryTints = {
  pokemon: { ground: '#F6E7A9', edge: '#D9C265', ink: '#634E00' },
  'one-piece': { ground: '#F5D3CF', edge: '#DFA39C', ink: '#862C24' },
  lorcana: { ground: '#DAD9F7', edge: '#AEACE4', ink: '#403C94' },
  mtg: { ground: '#E6DACB', edge: '#C2AD94', ink: '#58402A' },
  sports: { ground: '#D5E8C8', edge: '#A3C58D', ink: '#33591F' },
  funko: { ground: '#F6D5E6', edge: '#DFA3C1', ink: '#822857' },
  comics: { ground: '#CFE5F7', edge: '#97C0E2', ink: '#1B527E' },
  'video-games': { ground: '#D5DBE5', edge: '#A6B1C3', ink: '#333F55' },
  yugioh: { ground: '#E7D4F1', edge: '#C4A1D7', ink: '#612E7D' },
  'dragon-ball': { ground: '#FADBBB', edge: '#E6AE76', ink: '#843F05' },
  riftbound: { ground: '#C8E8E6', edge: '#89C4C0', ink: '#115956' },
  unknown: { ground: colors.field, edge: colors.line, ink: colors.textSoft },
} as const;

/** The sheen across a foil card's tile. */
export const foilBands = {
  plain: { borderTopColor: '#FFFFFF66', backgroundColor: '#FFFFFFD9', borderBottomColor: '#FFFFFF66' },
  rainbow: { borderTopColor: '#FF8FC7', backgroundColor: '#8FF5C0', borderBottomColor: '#8FB8FF' },
} as const;

/** The frames of the grading companies' labels. Any other company's is grey. */
export const slabLabels = new Map<string, TextStyle>([
  ['PSA', { borderColor: '#C8372F' }],
  ['BGS', { borderColor: '#A8862F', backgroundColor: '#F6EBC8' }],
  ['CGC', { borderColor: '#2A7FB8' }],
  ['SGC', { borderColor: colors.navy }],
]);

export { fonts };

export const textSizes = {
  headline: { fontSize: 34, lineHeight: 41, fontFamily: fonts.medium, letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontFamily: fonts.medium },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fonts.medium },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fonts.regular },
  detail: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  fine: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
} as const satisfies Record<string, TextStyle>;
export type TextSize = keyof typeof textSizes;

/** How far text may grow where it is large already, or pinned over the content whose room it takes. */
export const HEADER_TEXT_SCALE = 1.5;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radii = { control: 8, panel: 12, sheet: 16, marquee: 24, pill: 999 } as const;

export const sizes = { touch: 48, button: 52, answerButton: 72, menu: 64, column: 480, wideColumn: 1040 } as const;

export const shadows = { floating: '0 4px 16px rgba(23, 32, 51, 0.16)' } as const;

export const PRESSED_OPACITY = 0.6;
