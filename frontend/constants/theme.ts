export const COLORS = {
  background: '#FFFEF5',
  surfaceMuted: '#F5F0E0',
  border: '#F5F0E0',
  borderStrong: '#E4D9BC',
  card: '#FFFFFF',
  primary: '#FFE566',
  primaryBorder: '#E6C94A',
  selectedRow: '#FFF9E6',
  text: '#5D4E37',
  textStrong: '#3B3226',
  textSecondary: '#75603F',
  textInverse: '#FFFFFF',
  success: '#2F6F5E',
  successSurface: '#E8F5F0',
  danger: '#C0392B',
  dangerSurface: '#FDECEA',
  selection: '#1F6FA8',
  selectionSurface: '#E6F1FA',
  backdrop: 'rgba(59, 50, 38, 0.45)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof COLORS;

export const MAP_COLORS = {
  ring: '#F0F8E8',
  minorGrid: '#E0ECD3',
  majorGrid: '#BFD5AC',
  ringEdge: '#7CA262',
  outline: '#3B3226',
  wing: '#E4572E',
  plank: '#4C93D1',
  contactZone: '#FFD21F',
  tunnel: '#8E6BC8',
  tunnelRib: '#CDBDEB',
  wallPanel: '#D9A066',
  neutralFill: '#FFFFFF',
  startLine: '#3FA66B',
  dogPath: '#B86A1B',
  handlerPath: '#1F6FA8',
  judgePath: '#3B3226',
  printGround: '#FFFFFF',
  printMinorGrid: '#E8E8E8',
  printMajorGrid: '#BDBDBD',
} as const;

export const ILLUSTRATION_COLORS = {
  sky: '#CDEBF5',
  farMeadow: '#B5DB94',
  nearMeadow: '#93C970',
  darkFur: '#4A4038',
  lightFur: '#FFFFFF',
  innerEar: '#F2B5A7',
  pupil: '#241D15',
  tongue: '#F08A8A',
} as const;

export const FONTS = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_800ExtraBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
  headline: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
} as const;

/** The largest factor by which the system's text size setting scales text. */
export const MAX_FONT_SCALE = { content: 2, toolbar: 1.3 } as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = {
  segment: 12,
  card: 14,
  control: 16,
  dialog: 22,
  sheet: 28,
  pill: 999,
} as const;

export const SIZES = {
  borderWidth: 2,
  touchTarget: 44,
  controlHeight: 50,
  formMaxWidth: 560,
  pageMaxWidth: 1240,
} as const;

export const DISABLED_OPACITY = 0.4;

export const SHADOWS = {
  floating: '0px 4px 12px rgba(139, 115, 85, 0.28)',
  panel: '0px -2px 12px rgba(139, 115, 85, 0.16)',
} as const;
