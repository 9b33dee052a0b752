import { useIsFocused } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrendView } from '@/components/trends/TrendView';
import { VariableChooser } from '@/components/trends/VariableChooser';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTrendedVariableIds } from '@/hooks/useTrendSelection';
import { MAX_CONTENT_WIDTH, SPACING } from '@/utils/theme/tokens';
import { MAX_SERIES_COUNT } from '@/utils/trends/trendStore';

export default function TrendsRoute(): ReactElement | null {
  const isFocused = useIsFocused();
  const hasSeries = useTrendedVariableIds().length > 0;
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const openChooser = () => setIsChooserOpen(true);

  // A hidden tab stays mounted, and its chart would be drawn again for each poll.
  if (!isFocused) return null;

  return (
    <>
      {hasSeries ? (
        <TrendView onChooseVariables={openChooser} />
      ) : (
        <>
          <EmptyState
            icon={ChartLine}
            title="Pick variables to trend"
            message={`Follow up to ${MAX_SERIES_COUNT} values over time. Choose them here, or tap a tile on the Panel.`}
          />
          <View style={styles.footer}>
            <Button label="Choose variables" icon={ListPlus} onPress={openChooser} />
          </View>
        </>
      )}
      {isChooserOpen && <VariableChooser onClose={() => setIsChooserOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: SPACING.lg },
});
