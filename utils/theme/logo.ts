export const LOGO_VIEW_BOX = '0 0 100 100';

const BLADE_PATHS = [
  'M48.2 39.4 L48.6 14.0 Q49.4 10.5 50.7 14.0 L54.8 32.5 Q55.4 36.0 51.8 39.4 Z',
  'M55.7 46.2 L77.5 59.3 Q80.2 61.7 76.5 61.1 L58.4 55.4 Q55.1 54.2 53.9 49.4 Z',
  'M46.1 49.4 L23.9 61.7 Q20.4 62.8 22.8 59.9 L36.8 47.1 Q39.5 44.8 44.3 46.2 Z',
];
const HUB_PATH = 'M45.6 45 a4.4 4.4 0 1 1 8.8 0 a4.4 4.4 0 1 1 -8.8 0 Z';
const TOWER_PATH = 'M48.4 51 H51.6 L53.4 87 H46.6 Z';

/** The SVG path of the logo, shared by the screens and the app icons. */
export const LOGO_PATH = [...BLADE_PATHS, HUB_PATH, TOWER_PATH].join(' ');
