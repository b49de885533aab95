export const lightColors = {
  background: '#FBFBF9',
  surface: '#F0F0EC',
  line: '#E3E4E0',
  text: '#121417',
  muted: '#5F656C',
  accent: '#2149D9',
  onAccent: '#FFFFFF',
  cover: '#232B3A',
  neutral: '#B4B8BD',
  gain: '#0A7547',
  loss: '#C0242E',
  warning: '#8F5400',
  warningFill: '#F0A92E',
  accentTint: '#E6EAF7',
  gainTint: '#E0EEE5',
  lossTint: '#F7E3E2',
  warningTint: '#F9EDD6',
  switchThumb: '#FFFFFF',
} as const;

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, `#${string}`>;

export const darkColors: Colors = {
  background: '#0C0E11',
  surface: '#1A1D22',
  line: '#24282E',
  text: '#F3F4F5',
  muted: '#9AA1A9',
  accent: '#8CA6FF',
  onAccent: '#0C0E11',
  cover: '#D9DEE6',
  neutral: '#4B525B',
  gain: '#52D69B',
  loss: '#FF8083',
  warning: '#F4BB55',
  warningFill: '#F4BB55',
  accentTint: '#1C2234',
  gainTint: '#162A24',
  lossTint: '#331F22',
  warningTint: '#31291C',
  switchThumb: '#FFFFFF',
};

/** The colours for text on `background`, `surface` and the tints. */
export type Tone = 'text' | 'muted' | 'accent' | 'gain' | 'loss' | 'warning';

export type Status = 'info' | 'success' | 'warning' | 'danger';

export const statusColors: Record<Status, { tone: Tone; fill: ColorName }> = {
  info: { tone: 'accent', fill: 'accentTint' },
  success: { tone: 'gain', fill: 'gainTint' },
  warning: { tone: 'warning', fill: 'warningTint' },
  danger: { tone: 'loss', fill: 'lossTint' },
};
