import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useSession } from '@/hooks/useSession';
import { useTrendExport } from '@/hooks/useTrendExport';
import { useTrendedVariableIds } from '@/hooks/useTrendSelection';
import { MAX_SERIES_COUNT, WINDOW_OPTIONS_MINUTES } from '@/utils/trends/trendStore';

const WINDOW_OPTIONS = WINDOW_OPTIONS_MINUTES.map((value) => ({ value, label: `${value} min` }));
const SECONDARY_COLORS = { color: 'accent', backgroundColor: 'accentSurface' } as const;
const PRIMARY_COLORS = { color: 'onAccent', backgroundColor: 'accent' } as const;

/** With large text, three segments do not fit in a line, so one button cycles through the windows. */
export function WindowSelector(): ReactElement {
  const { trendStore } = useSession();
  const windowMinutes = useStore(trendStore, (state) => state.windowMinutes);
  const hasLargeText = useHasLargeText();

  if (hasLargeText) {
    const nextMinutes =
      WINDOW_OPTIONS_MINUTES.find((minutes) => minutes > windowMinutes) ??
      WINDOW_OPTIONS_MINUTES[0];
    return (
      <Button
        label={`${windowMinutes} min`}
        aria-label={`Time window, ${windowMinutes} min`}
        icon={ChevronsUpDown}
        variant="neutral"
        isCompact
        onPress={() => trendStore.setWindow(nextMinutes)}
      />
    );
  }
  return (
    <SegmentedControl<number>
      label="Time window"
      options={WINDOW_OPTIONS}
      value={windowMinutes}
      onChange={trendStore.setWindow}
    />
  );
}

export function PauseButton({ hasLabel = false }: { hasLabel?: boolean }): ReactElement {
  const { trendStore } = useSession();
  const isPaused = useStore(trendStore, ({ pausedSnapshot }) => pausedSnapshot !== null);
  const action = isPaused
    ? { icon: Play, label: 'Resume', onPress: trendStore.resumeChart }
    : { icon: Pause, label: 'Pause', onPress: trendStore.pauseChart };

  if (hasLabel)
    return <Button {...action} variant={isPaused ? 'primary' : 'secondary'} isCompact />;
  return <IconButton {...action} {...(isPaused ? PRIMARY_COLORS : SECONDARY_COLORS)} />;
}

type VariablesButtonProps = { hasLabel?: boolean; onPress: () => void };

export function VariablesButton({ hasLabel = false, onPress }: VariablesButtonProps): ReactElement {
  const seriesCount = useTrendedVariableIds().length;
  const action = {
    icon: ListPlus,
    label: `Variables · ${seriesCount} of ${MAX_SERIES_COUNT}`,
    onPress,
  };

  if (hasLabel) return <Button {...action} variant="secondary" isCompact />;
  return <IconButton {...action} {...SECONDARY_COLORS} />;
}

export function ShareButton(): ReactElement {
  const exportTrends = useTrendExport();
  return (
    <IconButton icon={Share} label="Share as CSV" onPress={exportTrends} {...SECONDARY_COLORS} />
  );
}
