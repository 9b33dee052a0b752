import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import dayjs from 'dayjs';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { ClearLogButton } from '@/components/writes/ClearLogButton';
import { EditValueSheet } from '@/components/writes/EditValueSheet';
import { MenuFailureBanner } from '@/components/writes/MenuFailureBanner';
import { RestoreButton } from '@/components/writes/RestoreButton';
import { TurbineFilter } from '@/components/writes/TurbineFilter';
import { WriteLogEntry } from '@/components/writes/WriteLogEntry';
import { SessionContext } from '@/contexts/SessionContext';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useCurrentSession } from '@/hooks/useSession';
import { useShareCsv } from '@/hooks/useShareCsv';
import { SPACING } from '@/utils/theme/tokens';
import type { Restore } from '@/utils/writes/findRestore';
import { formatWriteLogCsv } from '@/utils/writes/formatWriteLogCsv';
import {
  filterByTurbine,
  getLoggedTurbines,
  getWriteLogRows,
  type WriteLogRow,
} from '@/utils/writes/writeLogRows';
import { MAX_WRITE_LOG_ENTRY_COUNT, type WriteRequest } from '@/utils/writes/writeLogStore';

export function WriteLogBrowser({ entries }: { entries: WriteRequest[] }): ReactElement {
  const session = useCurrentSession();
  const shareCsv = useShareCsv();
  const nowMs = useCurrentTimeMs();
  const [turbineKey, setTurbineKey] = useState<string | null>(null);
  const [restore, setRestore] = useState<Restore | null>(null);

  const turbines = useMemo(() => getLoggedTurbines(entries), [entries]);
  const selectedTurbine = turbines.find(({ key }) => key === turbineKey) ?? null;
  const filteredEntries = useMemo(
    () => filterByTurbine(entries, selectedTurbine),
    [entries, selectedTurbine],
  );
  const rows = useMemo(() => getWriteLogRows(filteredEntries, nowMs), [filteredEntries, nowMs]);

  async function exportLog(): Promise<void> {
    const nameParts = ['write-log', selectedTurbine?.label, dayjs().format('YYYY-MM-DD')];
    await shareCsv(nameParts.filter(Boolean).join('-'), formatWriteLogCsv(filteredEntries));
  }

  function renderRow({ item: row }: ListRenderItemInfo<WriteLogRow>): ReactElement {
    return (
      <View style={styles.cell}>
        {row.kind === 'day' ? (
          <SectionHeader title={row.title} />
        ) : (
          <WriteLogEntry entry={row.entry}>
            {session && <RestoreButton entry={row.entry} onRestore={setRestore} />}
          </WriteLogEntry>
        )}
      </View>
    );
  }

  return (
    <SessionContext value={session}>
      <Screen footer={<Button label="Export CSV" icon={Share} onPress={exportLog} />}>
        <ScreenHeader title="Write log" trailing={<ClearLogButton entryCount={entries.length} />} />
        <FlashList
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.kind}
          // With the default, a restore's new entry would be inserted above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              {session && <MenuFailureBanner />}
              <TurbineFilter
                turbines={turbines}
                selectedTurbine={selectedTurbine}
                entryCount={filteredEntries.length}
                onSelect={setTurbineKey}
              />
            </View>
          }
          ListFooterComponent={
            <Text size="caption" color="textMuted" style={styles.footnote}>
              This phone keeps the last {MAX_WRITE_LOG_ENTRY_COUNT} writes. A value can be restored
              while you are connected to its turbine with read-write access.
            </Text>
          }
        />
        {session && restore && (
          <EditValueSheet
            key={restore.item.id}
            item={restore.item}
            restoredValue={restore.value}
            onClose={() => setRestore(null)}
          />
        )}
      </Screen>
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.sm },
  cell: { paddingTop: SPACING.sm },
  footnote: { padding: SPACING.lg, textAlign: 'center' },
});
