import ListPlus from 'lucide-react-native/icons/list-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { TrendChart } from '@/components/trends/TrendChart';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSession } from '@/hooks/useSession';
import { useTrendExport } from '@/hooks/useTrendExport';
import { SPACING } from '@/utils/theme/tokens';
import { MAX_SERIES_COUNT, WINDOW_OPTIONS_MINUTES } from '@/utils/trends/trendStore';

const WINDOW_OPTIONS = WINDOW_OPTIONS_MINUTES.map((value) => ({ value, label: `${value} min` }));
// Widths at a font scale of 1.
const WINDOW_SELECTOR_WIDTH = 210;
const MIN_WIDTH_FOR_PAUSE_LABEL = 360;
const MIN_WIDTH_FOR_VARIABLES_LABEL = 240;

const SECONDARY_COLORS = { color: 'accent', backgroundColor: 'accentSurface' } as const;
const PRIMARY_COLORS = { color: 'onAccent', backgroundColor: 'accent' } as const;

type TrendViewProps = { onChooseVariables: () => void };

/** The chart with its controls. In landscape, the controls move into the chart's header. */
export function TrendView({ onChooseVariables }: TrendViewProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const { trendStore } = useSession();
  const seriesCount = useStore(trendStore, ({ series }) => series.length);
  const windowMinutes = useStore(trendStore, (state) => state.windowMinutes);
  const isPaused = useStore(trendStore, ({ pausedSnapshot }) => pausedSnapshot !== null);
  const exportTrends = useTrendExport();

  const pauseAction = isPaused
    ? { icon: Play, label: 'Resume', onPress: trendStore.resumeChart }
    : { icon: Pause, label: 'Pause', onPress: trendStore.pauseChart };
  const countText = `${seriesCount} of ${MAX_SERIES_COUNT}`;
  const chooseAction = {
    icon: ListPlus,
    label: `Variables · ${countText}`,
    onPress: onChooseVariables,
  };
  const windowSelector = (
    <SegmentedControl
      label="Time window"
      options={WINDOW_OPTIONS}
      value={windowMinutes}
      onChange={trendStore.setWindow}
    />
  );
  const pauseIconButton = (
    <IconButton {...pauseAction} {...(isPaused ? PRIMARY_COLORS : SECONDARY_COLORS)} />
  );
  const shareButton = (
    <IconButton icon={Share} label="Share as CSV" onPress={exportTrends} {...SECONDARY_COLORS} />
  );

  const isLandscape = width > height;
  const landscapeControls = (
    <View style={[styles.row, styles.landscapeControls]}>
      <View style={[styles.shrinking, { width: WINDOW_SELECTOR_WIDTH * fontScale }]}>
        {windowSelector}
      </View>
      {pauseIconButton}
      <IconButton {...chooseAction} {...SECONDARY_COLORS} />
      {shareButton}
    </View>
  );

  return (
    <View style={[styles.view, isLandscape && styles.landscapeView]}>
      {!isLandscape && (
        <View style={styles.row}>
          <View style={styles.filling}>{windowSelector}</View>
          {width / fontScale < MIN_WIDTH_FOR_PAUSE_LABEL ? (
            pauseIconButton
          ) : (
            <Button {...pauseAction} variant={isPaused ? 'primary' : 'secondary'} isCompact />
          )}
        </View>
      )}
      <TrendChart hasSideLegend={isLandscape} controls={isLandscape && landscapeControls} />
      {!isLandscape && (
        <View style={styles.row}>
          <View style={styles.filling}>
            <Button
              {...chooseAction}
              label={
                width / fontScale < MIN_WIDTH_FOR_VARIABLES_LABEL ? countText : chooseAction.label
              }
              aria-label={chooseAction.label}
              variant="secondary"
              isCompact
            />
          </View>
          {shareButton}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  landscapeView: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm },
  landscapeControls: { maxWidth: '66%', gap: SPACING.xs, padding: SPACING.xs },
  filling: { flex: 1 },
  shrinking: { flexShrink: 1 },
});
