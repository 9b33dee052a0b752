import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { PreviewIssueRow } from '@/components/import/PreviewIssueRow';
import { PreviewTargetRow } from '@/components/import/PreviewTargetRow';
import { CardSegment } from '@/components/ui/CardSegment';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/utils/theme/tokens';
import type { ImportPlan } from '@/utils/transfer/planImport';
import { getPreviewItems, type PreviewItem } from '@/utils/transfer/previewItems';

function renderItem({ item }: { item: PreviewItem }): ReactElement {
  if (item.type === 'heading') {
    return (
      <View style={styles.heading}>
        <SectionHeader title={item.title} />
        {item.note !== null && (
          <Text size="caption" color="warning" style={styles.note}>
            {item.note}
          </Text>
        )}
      </View>
    );
  }
  return (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      {item.type === 'target' ? (
        <PreviewTargetRow target={item.target} />
      ) : (
        <PreviewIssueRow
          issue={item.issue}
          color={item.type === 'warning' ? 'warning' : 'danger'}
        />
      )}
    </CardSegment>
  );
}

function getItemType({ type }: PreviewItem): string {
  return type;
}

type PreviewListProps = {
  ref: Ref<FlashListRef<PreviewItem>>;
  plan: ImportPlan;
  /** Scrolls with the list, above its first row. */
  children: ReactNode;
};

export function PreviewList({ ref, plan, children }: PreviewListProps): ReactElement {
  const items = useMemo(() => getPreviewItems(plan), [plan]);
  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      renderScrollComponent={ScreenScrollView}
      // Otherwise the list holds its first row still and pushes a new field error off the top.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  header: { gap: SPACING.sm },
  heading: { paddingVertical: SPACING.sm },
  note: { paddingHorizontal: 2 },
});
