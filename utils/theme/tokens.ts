const LIGHT_COLORS = {
  background: '#F1F4F6',
  surface: '#FFFFFF',
  surfaceMuted: '#E4E9ED',
  text: '#0E1F2B',
  textMuted: '#4F6270',
  accent: '#0A6288',
  accentSurface: '#DDEEF6',
  onAccent: '#FFFFFF',
  success: '#17693F',
  successSurface: '#DDF1E5',
  warning: '#8A4B00',
  warningSurface: '#FDEBCB',
  danger: '#B3261E',
  dangerSurface: '#FCE4E1',
  scrim: '#0A141B8C',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export type Theme = { colors: Record<ColorName, string>; seriesColors: readonly string[] };

export const LIGHT_THEME: Theme = {
  colors: LIGHT_COLORS,
  seriesColors: [
    '#0A6288',
    '#C2570C',
    '#6D4AC4',
    '#0B7F6B',
    '#B8337A',
    '#7A6A00',
    '#3F5FE0',
    '#4F6270',
  ],
};

export const DARK_THEME: Theme = {
  colors: {
    background: '#0A141B',
    surface: '#14232E',
    surfaceMuted: '#20323F',
    text: '#EDF3F7',
    textMuted: '#9FB2C0',
    accent: '#62BFE8',
    accentSurface: '#12384B',
    onAccent: '#0A141B',
    success: '#6BD39A',
    successSurface: '#123626',
    warning: '#F5BC5C',
    warningSurface: '#3D2C0C',
    danger: '#FF9A8F',
    dangerSurface: '#461B18',
    scrim: '#000000B3',
  },
  seriesColors: [
    '#62BFE8',
    '#FFA15C',
    '#B9A0FF',
    '#4FD6BC',
    '#FF8FC7',
    '#DCCB4E',
    '#8FA6FF',
    '#9FB2C0',
  ],
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

export const FONT_FAMILY = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
};

export const FONT_SIZE = { caption: 13, body: 16, title: 20, heading: 24, display: 30, hero: 34 };

export const MAX_FONT_SCALE = 2;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { field: 10, card: 14, sheet: 24, pill: 999 };

export const TOUCH_SIZE = { minimum: 48, button: 56, row: 64 };

/** Keeps lists and forms at a readable width on a tablet. */
export const MAX_CONTENT_WIDTH = 720;
