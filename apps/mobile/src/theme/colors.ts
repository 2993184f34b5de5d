export const dayColors = {
  background: '#F3FAF9',
  card: '#FFFFFF',
  border: '#E0EBEC',
  /** Outline of fields and inactive chart marks. */
  outline: '#BCCDD1',
  text: '#0C2530',
  textSecondary: '#4A626C',
  primary: '#0B7A75',
  primaryDeep: '#0A6873',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF6F2',
  chart: '#17AFA6',
  windowHighlight: '#FFB93842',
  bestHour: '#FFF6E3',
  sun: '#D98A00',
  warm: '#FFB938',
  warning: '#8A5200',
  warningContainer: '#FFF1D6',
  error: '#B4303F',
  errorContainer: '#FDE7E9',
  neutralContainer: '#EAF2F2',
  gradientStart: '#C4EDF3',
  gradientEnd: '#FFF3D9',
  /** Translucent fill of controls that float over the scene. */
  glass: '#FFFFFFB8',
  pressed: '#0C253014',
  shadow: '#0C3A4014',
  shadowStrong: '#0C3A402B',
  scrim: '#04121A',
  inverseSurface: '#0C2530',
  inverseText: '#EAF5F6',
  inversePrimary: '#5EDCD0',
};

export type ThemeColors = typeof dayColors;
export type ColorRole = keyof ThemeColors;

export const nightColors: ThemeColors = {
  background: '#08161F',
  card: '#112531',
  border: '#1F3946',
  outline: '#3A5664',
  text: '#EAF5F6',
  textSecondary: '#9DB4BD',
  primary: '#5EDCD0',
  primaryDeep: '#46C6CC',
  onPrimary: '#06262A',
  primaryContainer: '#143C42',
  chart: '#3CC4BA',
  windowHighlight: '#FFB93842',
  bestHour: '#272F2C',
  sun: '#FFCB70',
  warm: '#FFB938',
  warning: '#FFCB70',
  warningContainer: '#3B2F17',
  error: '#FF9CA6',
  errorContainer: '#41222B',
  neutralContainer: '#1A323F',
  gradientStart: '#12394A',
  gradientEnd: '#1F3050',
  glass: '#FFFFFF24',
  pressed: '#EAF5F61A',
  shadow: '#00000000',
  shadowStrong: '#00000073',
  scrim: '#000000',
  inverseSurface: '#EAF5F6',
  inverseText: '#0C2530',
  inversePrimary: '#0B7A75',
};

export type Tone = 'positive' | 'warning' | 'error' | 'neutral';

/** The one table from a status tone to its colour roles. */
export const toneRoles: Record<Tone, { foreground: ColorRole; container: ColorRole }> = {
  positive: { foreground: 'primary', container: 'primaryContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  neutral: { foreground: 'textSecondary', container: 'neutralContainer' },
};

/** Replaces the alpha channel of a `#RRGGBB` or `#RRGGBBAA` colour; `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color.slice(0, 7)}${alpha.padStart(2, '0')}`;
}
