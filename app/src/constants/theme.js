export const colors = {
  canvas: '#FAF3E1',
  panel: '#F7EBCA',
  well: '#F5E7C6',
  paper: '#FFFFFF',

  navy: '#1A1A2E',
  band: '#2E2E2E',
  night: '#141414',
  black: '#000000',

  quiet: '#69645E',
  link: '#7A6020',

  // These three have enough contrast only on the dark grounds.
  white: '#FFFFFF',
  brass: '#D4B06A',
  dim: '#9CA3AF',

  positive: '#166F4E',
  positiveGround: '#D1FAE5',
  negative: '#B91C1C',
  negativeGround: '#FEE2E2',
  caution: '#A04A08',
  cautionGround: '#FEF3C7',

  hairline: 'rgba(212, 176, 106, 0.4)',
  edge: 'rgba(26, 26, 46, 0.2)',
  paleBrass: '#E7D2A6',
  glow: 'rgba(212, 176, 106, 0.12)',
  glass: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(20, 20, 20, 0.64)',
  clear: 'transparent',
};

/** For pictures only, never for text or status. */
export const drawingColors = {
  violet: '#4A3674',
  sky: '#3F8DF2',
  sun: '#FFC247',
  coral: '#F4665C',
  mint: '#4FD1A5',
  mist: '#C9C2DC',
};

/** The names in `colors` of each tone's text and ground. */
export const tones = {
  positive: { ink: 'positive', ground: 'positiveGround' },
  negative: { ink: 'negative', ground: 'negativeGround' },
  caution: { ink: 'caution', ground: 'cautionGround' },
  neutral: { ink: 'navy', ground: 'paper' },
};

export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  bold: 'Poppins-Bold',
};

// The lines are tall enough for Devanagari's marks above and below the letter.
export const type = {
  amount: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 60 },
  hero: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  caps: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 18,
    textTransform: 'uppercase',
  },
};

export const MAX_TEXT_SCALE = 1.4;

export const radii = {
  pill: 8,
  field: 12,
  card: 18,
  product: 24,
  sheet: 28,
  tabHeader: 32,
  round: 999,
};

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  gutter: 16,
};

export const sizes = { touch: 48, button: 56 };
