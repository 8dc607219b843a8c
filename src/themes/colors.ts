const lightColors = {
  background: '#F4F6F4',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EEE9',
  surfaceSelected: '#FFFFFF',
  surfaceInverse: '#10231A',
  surfaceInverseMuted: '#2D3D35',
  border: '#DDE3DE',
  outline: '#808D85',
  text: '#0F1A13',
  textSecondary: '#55635A',
  textInverse: '#FFFFFF',
  textInverseSecondary: '#A9C2B2',
  primary: '#5FD068',
  primaryMuted: '#B5E8B9',
  onPrimary: '#06230F',
  // A checked box or switch, whose tick or thumb is white.
  control: '#17702F',
  success: '#17702F',
  successBackground: '#E1F6E3',
  warning: '#8A4B00',
  warningBackground: '#FFF0D6',
  danger: '#B3261E',
  dangerBackground: '#FCE6E4',
  info: '#1B5FA8',
  infoBackground: '#E3EFFC',
  // Signatures, QR codes and drawings are ink on paper in both themes.
  paper: '#FFFFFF',
  ink: '#0F1A13',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...lightColors,
  background: '#070A08',
  surface: '#141A16',
  surfaceMuted: '#1E2621',
  surfaceSelected: '#36423A',
  surfaceInverse: '#12301F',
  surfaceInverseMuted: '#2E493A',
  border: '#2A342D',
  outline: '#66746B',
  text: '#F1F5F2',
  textSecondary: '#9DACA2',
  primaryMuted: '#366C3B',
  control: '#2E9E47',
  success: '#6FDB78',
  successBackground: '#14301B',
  warning: '#FFC266',
  warningBackground: '#36260B',
  danger: '#FF9A90',
  dangerBackground: '#3B1714',
  info: '#8EC1FA',
  infoBackground: '#12273F',
};

export const colorsByScheme: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

/** A foreground and a background that have enough contrast together. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
  info: { foreground: 'info', background: 'infoBackground' },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName }
>;

export type Tone = keyof typeof tones;
