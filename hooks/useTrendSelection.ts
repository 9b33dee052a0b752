import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
import { getSeriesColor } from '@/utils/trends/seriesColor';
import { MAX_SERIES_COUNT } from '@/utils/trends/trendStore';
import type { VariableDefinition } from '@/utils/variables/variable';

/** Returns a stable function that adds a trend series and reports the outcome in a toast. */
export function useAddTrend(): (definition: VariableDefinition) => void {
  const { trendStore } = useSession();
  const { showToast } = useToast();

  return useCallback(
    (definition) => {
      switch (trendStore.addSeries(definition)) {
        case 'added':
          return showToast({ tone: 'success', title: `${definition.name} added to Trends` });
        case 'alreadyAdded':
          return showToast({ tone: 'accent', title: `${definition.name} is already in Trends` });
        case 'limitReached':
          return showToast({
            tone: 'accent',
            title: `Trends shows up to ${MAX_SERIES_COUNT} variables`,
            message: `Remove one to add ${definition.name}.`,
          });
      }
    },
    [trendStore, showToast],
  );
}

/** Null if the variable is not trended. */
export function useTrendColor(variableId: string): string | null {
  const theme = useTheme();
  const colorIndex = useStore(
    useSession().trendStore,
    ({ series }) => series.find(({ definition }) => definition.id === variableId)?.colorIndex,
  );
  return colorIndex === undefined ? null : getSeriesColor(theme, colorIndex);
}

/** Renders only when a series is added or removed. */
export function useTrendedVariableIds(): string[] {
  return useStore(
    useSession().trendStore,
    useShallow(({ series }) => series.map(({ definition }) => definition.id)),
  );
}
