export const LIGHT_COLORS = {
  header: '#093D28',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#B4D6C0',
  headerControl: '#FFFFFF21',
  headerOutline: '#FFFFFF38',
  /** The colour of the banner image's top edge. */
  banner: '#093D28',
  tabBarButton: '#FFFFFF',
  onTabBarButton: '#0B5132',
  primary: '#0B5132',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDEEDF',
  background: '#F4F6F0',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF1EA',
  onSurface: '#12211A',
  onSurfaceVariant: '#55655B',
  outline: '#7F8F84',
  outlineVariant: '#DCE3D9',
  accent: '#F4C542',
  onAccent: '#3A2C00',
  accentContainer: '#FDF5DA',
  comparison: '#55509E',
  comparisonContainer: '#EEEDFA',
  underPar: '#C0321F',
  overPar: '#1F4E79',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE9E6',
  progress: '#3E9B63',
  inverseSurface: '#12211A',
  inverseOnSurface: '#F4F6F0',
  inversePrimary: '#7FD69F',
  switchThumb: '#FFFFFF',
  backdrop: '#07140D99',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  header: '#0F2C1F',
  banner: '#06150F',
  primary: '#7FD69F',
  onPrimary: '#04281A',
  primaryContainer: '#1D3D2C',
  background: '#0B130F',
  surface: '#151F19',
  surfaceVariant: '#1F2B24',
  onSurface: '#E6EEE8',
  onSurfaceVariant: '#A0B1A6',
  outline: '#718277',
  outlineVariant: '#2B3930',
  accentContainer: '#342C10',
  comparison: '#BDB8F7',
  comparisonContainer: '#242240',
  underPar: '#FF9685',
  overPar: '#9CC6F0',
  error: '#FFB4AB',
  onError: '#44201C',
  errorContainer: '#44201C',
  progress: '#55AF70',
  inverseSurface: '#E6EEE8',
  inverseOnSurface: '#12211A',
  inversePrimary: '#0B5132',
  backdrop: '#000000B3',
};

/** A translucent mid grey, which shows on both light and dark controls. */
export const RIPPLE_COLOR = '#7F8F8459';

/** Background and foreground pairs for buttons, badges and avatars. */
export const TONES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  plain: { background: 'surface', foreground: 'primary' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  disabled: { background: 'outlineVariant', foreground: 'onSurfaceVariant' },
  accent: { background: 'accent', foreground: 'onAccent' },
  comparison: { background: 'comparisonContainer', foreground: 'comparison' },
  destructive: { background: 'error', foreground: 'onError' },
  error: { background: 'errorContainer', foreground: 'error' },
  header: { background: 'headerControl', foreground: 'onHeader' },
} as const satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

export type Tone = keyof typeof TONES;
