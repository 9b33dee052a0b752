import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PanelTile } from '@/components/panel/PanelTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useMenu } from '@/hooks/useMenu';
import { addMenuOptions, type PanelGroup } from '@/utils/panel/panelLayout';
import { SPACING } from '@/utils/theme/tokens';

export function TileGroups({ groups }: { groups: PanelGroup[] }): ReactElement {
  const menu = useMenu();

  return (
    <>
      {groups.map(({ title, rows }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          {rows.map((row, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {row.map((definition, columnIndex) => (
                <PanelTile
                  key={definition.id}
                  definition={addMenuOptions(definition, menu)}
                  isNarrow={row.length > 2}
                />
              ))}
            </View>
          ))}
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
