import type { Tone } from '@platetale/shared';
import type { TextStyle } from 'react-native';

export const colors = {
  page: '#040914',
  card: '#0B1324',
  raised: '#131D33',
  hairline: 'rgba(255,255,255,0.08)',
  controlBorder: '#66748C',
  backdrop: 'rgba(0,0,0,0.65)',
  text: '#F1F4F9',
  muted: '#9AA8BD',
  accent: '#FFD23F',
  good: '#2DD4A0',
  caution: '#FFA040',
  bad: '#FF6B6B',
  neutral: '#9AA8BD',
  /** Text on the accent, on `bad` and on a plate. */
  ink: '#0A0A0A',
  plateBand: '#1746B0',
  platePlaceholder: '#646E7E',
} as const;

export type ColorName = keyof typeof colors;

export const fonts = {
  light: 'PlusJakartaSans_300Light',
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;

/** The typeface's contextual alternates would redraw text such as "4x4" with a multiplication sign. */
export const LITERAL_GLYPHS: TextStyle = { fontVariant: ['no-contextual', 'no-common-ligatures'] };

export const typography = {
  figure: { fontFamily: fonts.light, fontSize: 40, lineHeight: 48 },
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  subtitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { small: 6, card: 12, sheet: 20, round: 999 } as const;
export const MIN_TOUCH_TARGET = 48;
export const HEADER_HEIGHT = 60;

/** Returns the translucent fill and border of a badge or banner. */
export function getTint(color: Tone | 'accent'): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: `${colors[color]}1A`, borderColor: `${colors[color]}59` };
}
