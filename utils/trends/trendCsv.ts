import dayjs from 'dayjs';

import type { Menu } from '@/utils/menu/menu';
import { addEnumLabels, type TrendSeries } from '@/utils/trends/trendSeries';
import type { TrendState } from '@/utils/trends/trendStore';
import { formatMarker } from '@/utils/trends/writeMarker';
import { formatValue } from '@/utils/variables/formatValue';
import { isNumeric } from '@/utils/variables/variable';

const ISO_8601_FORMAT = 'YYYY-MM-DDTHH:mm:ss.SSSZ';

type Cell = string | number;

/**
 * A header, then one row for each poll and each write, oldest first. While paused, it includes the
 * samples of the paused snapshot that the buffer has since dropped.
 */
export function createTrendRows(
  { series, markers, pausedSnapshot }: TrendState,
  menu: Menu | null,
): Cell[][] {
  const cellsByTime = new Map<number, Cell[]>();
  const createEmptyCells = () => series.map(() => '');

  function addColumn({ definition, points }: TrendSeries, columnIndex: number): void {
    for (const { timeMs, value } of points) {
      const cells = cellsByTime.get(timeMs) ?? createEmptyCells();
      cells[columnIndex] = isNumeric(definition) ? value : formatValue(value, definition);
      cellsByTime.set(timeMs, cells);
    }
  }
  addEnumLabels(pausedSnapshot?.series ?? [], menu).forEach(addColumn);
  addEnumLabels(series, menu).forEach(addColumn);

  const entries = [
    ...[...cellsByTime].map(([timeMs, cells]) => ({ timeMs, cells: [...cells, ''] })),
    ...markers.map((marker) => ({
      timeMs: marker.timeMs,
      cells: [...createEmptyCells(), formatMarker(marker)],
    })),
  ].sort((first, second) => first.timeMs - second.timeMs);

  const columnTitles = series.map(({ definition: { name, unit } }) =>
    unit === '' ? name : `${name} (${unit})`,
  );
  return [
    ['Time', ...columnTitles, 'Write'],
    ...entries.map(({ timeMs, cells }) => [dayjs(timeMs).format(ISO_8601_FORMAT), ...cells]),
  ];
}
