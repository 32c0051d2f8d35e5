import { Platform, type TextStyle, type ViewStyle } from 'react-native';

export * from './palette';

export const radii = { tag: 8, control: 12, card: 16, sheet: 20, pill: 999 } as const;
export const space = { tight: 4, small: 8, gap: 12, card: 14, gutter: 16, wide: 24 } as const;

export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 560;
export const WIDE_COLUMN_WIDTH = 1080;
/** The soft gradient of the paywall and of Today's main card. */
export const GLOW = ['#0B3B36', '#1A1A1A'] as const;

type FontWeight = '400' | '600' | '700' | '800';

/** Phones load one file for each weight; the web loads one variable font. */
export function inter(fontWeight: FontWeight): TextStyle {
  return Platform.OS === 'web'
    ? { fontFamily: 'Inter, system-ui, sans-serif', fontWeight }
    : { fontFamily: `Inter${fontWeight}` };
}

/** Lets a browser leave a block of about this height undrawn until it is scrolled near. */
export function skippedOffScreen(height: number): ViewStyle {
  const skipped = { contentVisibility: 'auto', containIntrinsicHeight: `auto ${height}px` };
  return Platform.OS === 'web' ? (skipped as ViewStyle) : {};
}

/** How far type grows with the system's text size. What is large already grows less. */
export const textGrowth = { hero: 1.3, title: 1.4, section: 1.7, text: 2, control: 1.4 } as const;

export const typeScale = {
  hero: { ...inter('800'), fontSize: 32, lineHeight: 38, fontVariant: ['tabular-nums'] },
  title: { ...inter('700'), fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  section: { ...inter('700'), fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { ...inter('700'), fontSize: 16, lineHeight: 20 },
  row: { ...inter('600'), fontSize: 15, lineHeight: 20 },
  body: { ...inter('400'), fontSize: 15, lineHeight: 22 },
  small: { ...inter('400'), fontSize: 13, lineHeight: 18 },
  smallStrong: { ...inter('600'), fontSize: 13, lineHeight: 18 },
  tag: { ...inter('600'), fontSize: 12, lineHeight: 16 },
  label: {
    ...inter('700'),
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
