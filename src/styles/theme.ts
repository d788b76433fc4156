export const colors = {
  background: '#000000',
  sheet: '#141414',
  card: '#1A1A1A',
  control: '#2A2A2A',
  outline: '#3D3D3D',
  accent: '#E50914',
  // `accent` on `background` has a contrast ratio of only 4.4:1, so text uses this tint.
  accentText: '#FF5A63',
  text: '#FFFFFF',
  secondaryText: '#A6A6A6',
  rating: '#FFD700',
  success: '#4ADE80',
  transparent: 'transparent',
  highlight: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.78)',
  backdropScrim: 'rgba(0, 0, 0, 0.62)',
  // Nearly opaque, because Android draws no blur behind it.
  tabBar: 'rgba(20, 20, 20, 0.94)',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 4, thumbnail: 8, card: 12, sheet: 20, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 52 } as const;

export const fonts = {
  display: 'BebasNeue_400Regular',
  regular: 'DMSans_400Regular',
  bold: 'DMSans_700Bold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.display, fontSize: 56, lineHeight: 62 },
  screenTitle: { fontFamily: fonts.display, fontSize: 40, lineHeight: 46 },
  prompt: { fontFamily: fonts.display, fontSize: 30, lineHeight: 36 },
  numeral: { fontFamily: fonts.display, fontSize: 22, lineHeight: 26 },
  filmTitle: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 29 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  captionBold: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const;

export const MOTION_DURATION_MS = 280;

/** Width divided by height. */
export const POSTER_ASPECT_RATIO = 2 / 3;
