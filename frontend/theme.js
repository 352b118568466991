export const colors = {
  text: '#111111',
  textMuted: '#5F6672',
  page: '#F7F7F5',
  card: '#FFFFFF',
  cardBorder: '#EBE9E4',
  input: '#F9FAFB',
  inputBorder: '#D9D9D6',
  controlBorder: '#8A8F98',
  fill: '#EFEEEA',
  track: '#E2E1DC',
  disabled: '#A6A6A4',
  accent: '#F59E0B',
  accentFill: '#FFFBEB',
  accentBorder: '#FCD34D',
  danger: '#B91C1C',
  success: '#15803D',
  inverse: '#111111',
  inverseRaised: '#2A2A2A',
  inverseTrack: '#3D3D3D',
  onInverse: '#FFFFFF',
  onInverseMuted: '#B8BCC4',
  paper: '#F4F1E6',
  paperLine: '#CFC9B4',
  scrim: 'rgba(17, 17, 17, 0.55)',
  shadow: 'rgba(17, 17, 17, 0.22)',
  transparent: 'transparent',
};

export const tones = {
  success: { fill: '#DCFCE7', text: '#166534' },
  info: { fill: '#DBEAFE', text: '#1E40AF' },
  warning: { fill: '#FEF3C7', text: '#92400E' },
  error: { fill: '#FEE2E2', text: '#991B1B' },
  neutral: { fill: '#EFEEEA', text: '#374151' },
  plain: { fill: '#F3F3F0', text: colors.text },
  inverse: { fill: colors.inverse, text: colors.onInverse },
};

export const validityColors = {
  valid: colors.success,
  notYetValid: '#B45309',
  expired: colors.danger,
  revoked: colors.danger,
};

export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 37, letterSpacing: -1 },
  title: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  subtitle: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  control: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
};

export const radii = { small: 8, tile: 14, control: 16, card: 20, permit: 24, sheet: 28, pill: 999 };

export const spacing = { tight: 4, small: 8, medium: 12, card: 16, gutter: 20, section: 24 };

export const sizes = { touchTarget: 44, control: 56 };

export const motion = { durationMs: 220, pressedOpacity: 0.7 };

/** Caps text scaling in fixed chrome (headers, tabs, the permit banner), so that content keeps its room. */
export const MAX_CHROME_FONT_SCALE = 1.3;

/** Body text and inputs scale without a limit. The other styles stop earlier, so that words stay whole in a row. */
export const maxFontScales = {
  display: 1.2,
  title: 1.3,
  subtitle: 1.3,
  heading: 1.6,
  control: 1.5,
  strong: 1.6,
  caption: 1.7,
  captionStrong: 1.6,
  chip: 1.6,
  label: 1.6,
};
