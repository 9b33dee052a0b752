import type { Theme } from '@/utils/theme/tokens';

export function getSeriesColor(theme: Theme, colorIndex: number): string {
  return theme.seriesColors[colorIndex] ?? theme.colors.text;
}
