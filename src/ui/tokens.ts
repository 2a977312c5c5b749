export const palette = {
  page: '#FBF3E6',
  card: '#FFFFFF',
  ink: '#3B3026',
  softInk: '#6E6357',
  /** Quiet fills and their edges. */
  sand: '#F1E8D8',
  sandEdge: '#DDD2C1',
  /** Outlines of fields and switches, at 3:1 on a card. */
  outline: '#968A7B',
  /** Marks an error beside text that says the same. */
  alarm: '#C2412F',
  /** A meter's track, which has to show on a tint as well as on a card. */
  groove: 'rgba(140, 100, 40, 0.14)',
  water: '#CDEAF6',
  scrim: 'rgba(59, 48, 38, 0.55)',
} as const;

export const hues = {
  green: { face: '#6FC27B', edge: '#54A862', tint: '#E4F4E6' },
  gold: { face: '#F6C747', edge: '#DDA922', tint: '#FDF1CC' },
  coral: { face: '#F47C6E', edge: '#E0604F', tint: '#FCE5E1' },
  blue: { face: '#5CB8E4', edge: '#3A9FD1', tint: '#E0F2FB' },
  orange: { face: '#F4A65A', edge: '#E08D3C', tint: '#FCEED9' },
  purple: { face: '#A48BF2', edge: '#8A6FE6', tint: '#EEE8FD' },
  pink: { face: '#F58FB8', edge: '#E66FA0', tint: '#FCE5EF' },
  white: { face: palette.card, edge: palette.sandEdge, tint: palette.card },
  sand: { face: palette.sand, edge: palette.sandEdge, tint: palette.sand },
} as const;

export type Hue = keyof typeof hues;

export const space = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 14, md: 20, lg: 26, xl: 30, round: 999 } as const;

export const size = { touch: 48, button: 56, edge: 5 } as const;

/** How wide a screen's content may grow. */
export const measure = { dialog: 440, column: 560, broadColumn: 720, spread: 1120 } as const;

export const shadow = {
  card: { boxShadow: '0 2px 6px rgba(74, 52, 28, 0.08)' },
  floating: { boxShadow: '0 10px 28px rgba(74, 52, 28, 0.18)' },
} as const;

export const typeface = {
  display: 'Fredoka_600SemiBold',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
} as const;

/** Fredoka is for the app's own words. Numbers and anything a user typed are set in Nunito. */
export const textLooks = {
  logo: { fontFamily: typeface.display, fontSize: 58, lineHeight: 70 },
  hero: { fontFamily: typeface.display, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: typeface.display, fontSize: 22, lineHeight: 28 },
  button: { fontFamily: typeface.display, fontSize: 19, lineHeight: 24 },
  heading: { fontFamily: typeface.display, fontSize: 17, lineHeight: 22 },
  giant: { fontFamily: typeface.heavy, fontSize: 64, lineHeight: 80 },
  figure: { fontFamily: typeface.heavy, fontSize: 30, lineHeight: 38 },
  name: { fontFamily: typeface.heavy, fontSize: 21, lineHeight: 28 },
  strong: { fontFamily: typeface.heavy, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: typeface.bold, fontSize: 16, lineHeight: 22 },
  tag: { fontFamily: typeface.heavy, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: typeface.bold, fontSize: 14, lineHeight: 19 },
  fine: { fontFamily: typeface.bold, fontSize: 13, lineHeight: 16 },
} as const;

/** How many times its own size the system may make text. */
export const MOST_TEXT_GROWTH = 2;

export type TextLook = keyof typeof textLooks;
