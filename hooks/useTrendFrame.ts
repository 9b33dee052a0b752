import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useMenu } from '@/hooks/useMenu';
import { useSession } from '@/hooks/useSession';
import { createTrendFrame, type TrendFrame } from '@/utils/trends/trendFrame';
import { addEnumLabels } from '@/utils/trends/trendSeries';
import { takeSnapshot, watchSnapshots } from '@/utils/trends/watchSnapshots';

/** The live or the paused frame. While paused, new samples leave its identity unchanged. */
export function useTrendFrame(plotWidth: number): TrendFrame {
  const { trendStore } = useSession();
  const menu = useMenu();
  const windowMinutes = useStore(trendStore, (state) => state.windowMinutes);
  const [snapshot, setSnapshot] = useState(() => takeSnapshot(trendStore));

  useEffect(() => watchSnapshots(trendStore, setSnapshot), [trendStore]);

  return useMemo(() => {
    const series = addEnumLabels(snapshot.series, menu);
    return createTrendFrame({ ...snapshot, series }, windowMinutes, plotWidth);
  }, [snapshot, menu, windowMinutes, plotWidth]);
}
