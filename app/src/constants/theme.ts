import type { TextStyle, ViewStyle } from 'react-native';

export const palette = {
  ground: '#000000',
  sheet: '#141414',
  card: '#1a1a1a',
  raised: '#2b2b2b',
  fill: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.76)',
  track: '#5c5c5c',
  accent: '#E50914',
  // The fill red has only 3.6:1 contrast on a card.
  accentText: '#ff4d55',
  text: '#ffffff',
  secondary: '#d4d4d4',
  muted: '#a3a3a3',
  gold: '#FFD700',
  digital: '#5ab0ff',
  rerelease: '#c09bff',
} as const;

export type PaletteColor = keyof typeof palette;

/** Backgrounds for missing pictures. White text has at least 4.5:1 contrast on each. */
export const fallbackGradients = [
  ['#a2452f', '#4f5219'],
  ['#2f6f9b', '#1d2260'],
  ['#86309c', '#521a42'],
  ['#257a48', '#174f50'],
  ['#9c2f55', '#52301a'],
  ['#4a45ad', '#431a57'],
] as const;

export const typography = {
  display: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: '800',
    letterSpacing: -0.8,
  },
  tabTitle: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '800',
    letterSpacing: -0.6,
  },
  pageTitle: {
    fontSize: 24,
    lineHeight: 29,
    fontWeight: '800',
    letterSpacing: -0.5,
  },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  lead: { fontSize: 16, lineHeight: 23 },
  body: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

/** How far the user's text size enlarges text. Headings are large already, and compact text has little room. */
export const maxFontScale = { body: 2, heading: 1.5, compact: 1.25 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  tag: 4,
  poster: 8,
  card: 12,
  sheet: 20,
  pill: 999,
} as const;

export const layout = {
  touchTarget: 44,
  controlHeight: 50,
  headerHeight: 64,
  tabBarHeight: 62,
  actionBarHeight: 74,
  maxContentWidth: 600,
  posterAspectRatio: 2 / 3,
} as const;

/** Keeps a page or a sheet to a readable width on a tablet. */
export const contentColumnStyle: ViewStyle = {
  flex: 1,
  alignSelf: 'center',
  width: '100%',
  maxWidth: layout.maxContentWidth,
};

/** For a TextInput that fills a row. */
export const inputTextStyle: TextStyle = {
  flex: 1,
  minHeight: layout.touchTarget,
  color: palette.text,
  fontSize: typography.lead.fontSize,
};

/** Appends an alpha channel to a #rrggbb `color`. */
export function applyOpacity(color: string, opacity: number) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
