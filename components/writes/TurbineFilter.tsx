import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { RadioRow } from '@/components/writes/RadioRow';
import { formatCount } from '@/utils/text/formatCount';
import { SPACING } from '@/utils/theme/tokens';
import type { LoggedTurbine } from '@/utils/writes/writeLogRows';

const UNFILTERED_LABEL = 'All turbines';

type TurbineFilterProps = {
  turbines: LoggedTurbine[];
  selectedTurbine: LoggedTurbine | null;
  entryCount: number;
  onSelect: (turbineKey: string | null) => void;
};

export function TurbineFilter({
  turbines,
  selectedTurbine,
  entryCount,
  onSelect,
}: TurbineFilterProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = selectedTurbine?.label ?? UNFILTERED_LABEL;
  const subtitle = [formatCount(entryCount, 'write'), selectedTurbine?.description]
    .filter(Boolean)
    .join(' · ');

  function selectTurbine(turbineKey: string | null): void {
    setIsSheetOpen(false);
    onSelect(turbineKey);
  }

  return (
    <Card>
      <ListRow
        aria-label={`Filter by turbine, ${title}, ${subtitle}`}
        title={title}
        subtitle={subtitle}
        leading={<Icon icon={ListFilter} color="accent" />}
        trailing={<Icon icon={ChevronDown} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Filter by turbine" onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label="Turbine" style={styles.options}>
            <RadioRow
              title={UNFILTERED_LABEL}
              isSelected={selectedTurbine === null}
              onSelect={() => selectTurbine(null)}
            />
            {turbines.map((turbine) => (
              <RadioRow
                key={turbine.key}
                title={turbine.label}
                subtitle={turbine.description}
                isSelected={turbine === selectedTurbine}
                onSelect={() => selectTurbine(turbine.key)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
