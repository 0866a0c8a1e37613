const brand = {
  gradientStart: '#4F46E5',
  gradientEnd: '#6D28D9',
  onBrand: '#FFFFFF',
  paper: '#FFFFFF',
  ink: '#000000',
};

const light = {
  ...brand,
  skyTop: '#C7D2FE',
  skyMiddle: '#F3E8FF',
  skyHorizon: '#FFE4D6',
  hillFar: '#C4B5FD',
  hillMiddle: '#A5B4FC',
  hillNear: '#818CF8',
  card: 'rgba(255, 255, 255, 0.8)',
  cardEdge: 'rgba(255, 255, 255, 0.9)',
  bar: 'rgba(250, 249, 255, 0.88)',
  sheet: '#FAF9FF',
  field: '#FFFFFF',
  fieldEdge: '#7F89A3',
  divider: 'rgba(15, 23, 42, 0.1)',
  scrim: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(49, 46, 129, 0.1)',
  text: '#0F172A',
  soft: '#475569',
  accent: '#4338CA',
  accentTint: 'rgba(79, 70, 229, 0.12)',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#78350F',
  warningTint: '#FEF3C7',
  danger: '#A81818',
  dangerTint: '#FEE2E2',
};

export type Palette = typeof light;

const dark: Palette = {
  ...brand,
  skyTop: '#0B1026',
  skyMiddle: '#1E1B4B',
  skyHorizon: '#3B2A63',
  hillFar: '#2B2660',
  hillMiddle: '#1D1B4A',
  hillNear: '#121433',
  card: 'rgba(23, 27, 58, 0.78)',
  cardEdge: 'rgba(255, 255, 255, 0.1)',
  bar: 'rgba(15, 18, 42, 0.9)',
  sheet: '#171B3A',
  field: '#0F122A',
  fieldEdge: '#6B7599',
  divider: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(2, 4, 14, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.25)',
  text: '#F1F5F9',
  soft: '#B6C0D4',
  accent: '#C7D2FE',
  accentTint: '#312E81',
  success: '#BBF7D0',
  successTint: '#14452B',
  warning: '#FDE68A',
  warningTint: '#4A3410',
  danger: '#FECACA',
  dangerTint: '#5F1D2B',
};

export const PALETTES = { light, dark };

/** Each tone has a text colour of the same name and a `<tone>Tint` background. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger';
export type TextColor = Tone | 'text' | 'soft' | 'onBrand';
