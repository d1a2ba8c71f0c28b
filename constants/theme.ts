export const TONES = ['blue', 'red', 'amber', 'green', 'purple', 'grey'] as const;
export type Tone = (typeof TONES)[number];

const light = {
  page: '#f8f9fa',
  card: '#ffffff',
  chip: '#ecf0f1',
  outline: '#7f8c8d',
  text: '#2c3e50',
  grey: '#646f70',
  blue: '#1e72ab',
  red: '#c0392b',
  amber: '#986008',
  green: '#1c7c45',
  purple: '#8e44ad',
  tints: {
    grey: '#ecf0f1',
    blue: '#e6f2fa',
    red: '#fce9e7',
    amber: '#fdf3e1',
    green: '#e5f9ed',
    purple: '#f2eaf6',
  },
  onFill: '#ffffff',
  headerTop: '#1e72ab',
  headerBottom: '#185a88',
  hit: '#fff3cd',

  // The same in both schemes.
  onHeader: '#ffffff',
  headerButton: 'rgba(0, 0, 0, 0.2)',
  currentHit: '#f39c12',
  decoration: '#3498db',
  scrim: 'rgba(0, 0, 0, 0.6)',
  black: '#000000',
  paper: '#ffffff',
  paleChip: '#ecf0f1',
};

export type Palette = typeof light;
export type Colour = Exclude<keyof Palette, 'tints'>;

const dark: Palette = {
  ...light,
  page: '#111a22',
  card: '#1a252f',
  chip: '#2c3e50',
  text: '#ecf0f1',
  grey: '#a3b1b2',
  blue: '#64b1e4',
  red: '#f1948a',
  amber: '#f39c12',
  green: '#2ecc71',
  purple: '#c39bd3',
  tints: {
    grey: '#2c3e50',
    blue: '#1f3a4e',
    red: '#3f2c31',
    amber: '#413a2a',
    green: '#1e433b',
    purple: '#312e47',
  },
  onFill: '#111a22',
  headerTop: '#185a88',
  headerBottom: '#12405f',
  hit: '#5c4a12',
};

export const PALETTES = { light, dark };

export const SPACE = { tight: 4, small: 8, between: 12, card: 16, gutter: 20, section: 24 };
export const RADIUS = { tag: 8, control: 12, card: 16, chip: 20, sheet: 30 };
export const TOUCH_TARGET = 44;
export const SHADOW = '0 2px 8px rgba(0, 0, 0, 0.08)';

/** Keeps lines readable on a tablet. */
export const COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPE = {
  display: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  value: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
};
