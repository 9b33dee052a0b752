import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ApplicationCard } from '@/components/menu/ApplicationCard';
import { MenuGroupRow } from '@/components/menu/MenuGroupRow';
import { MenuItemRow } from '@/components/menu/MenuItemRow';
import { Banner } from '@/components/ui/Banner';
import { CardSegment } from '@/components/ui/CardSegment';
import { useVariableSubscription } from '@/hooks/useVariableSubscription';
import type { MenuEntry, MenuGroup, MenuItem } from '@/utils/menu/menu';
import { MAX_CONTENT_WIDTH, SPACING } from '@/utils/theme/tokens';

const MIN_CARD_WIDTH = 160;
const MAX_COLUMN_COUNT = 3;
/** Rows that only pass through the screen during a fling are not polled. */
const VIEWABILITY_CONFIG = { minimumViewTime: 50 };

/** Lets a level reopen where it was left. A search result is a new array, so it starts at 0. */
const scrollOffsetsByEntries = new WeakMap<MenuEntry[], number>();

type MenuListProps = {
  entries: MenuEntry[];
  /** Shows groups as a grid of cards. */
  isTopLevel: boolean;
  shouldShowPaths: boolean;
  hasSkippedNodes: boolean;
  onOpenGroup: (group: MenuGroup) => void;
  onEditItem: (item: MenuItem) => void;
};

/** A virtualised list that subscribes to the variables of its visible rows while it has focus. */
export function MenuList({
  entries,
  isTopLevel,
  shouldShowPaths,
  hasSkippedNodes,
  onOpenGroup,
  onEditItem,
}: MenuListProps): ReactElement {
  const listRef = useRef<FlashListRef<MenuEntry>>(null);
  const isFocused = useIsFocused();
  // FlashList reports no change when a search puts other entries at the same indices, so the
  // state holds indices and not entries.
  const [visibleIndices, setVisibleIndices] = useState<number[]>([]);
  const { width, fontScale } = useWindowDimensions();
  const fittingCardCount = Math.floor(
    Math.min(width, MAX_CONTENT_WIDTH) / (MIN_CARD_WIDTH * fontScale),
  );
  const columnCount = isTopLevel ? Math.min(Math.max(fittingCardCount, 1), MAX_COLUMN_COUNT) : 1;

  const polledVariableIds = useMemo(() => {
    if (!isFocused) return [];
    return visibleIndices.flatMap((index) => {
      const entry = entries[index];
      return entry?.kind === 'item' ? [entry.definition.id] : [];
    });
  }, [entries, visibleIndices, isFocused]);
  useVariableSubscription(polledVariableIds);

  const restoreScrollOffset = useCallback(() => {
    const offset = scrollOffsetsByEntries.get(entries) ?? 0;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [entries]);
  useEffect(restoreScrollOffset, [restoreScrollOffset]);

  function renderEntry({ item: entry, index }: ListRenderItemInfo<MenuEntry>): ReactElement {
    if (isTopLevel && entry.kind === 'group') {
      return (
        <View style={styles.gridCell}>
          <ApplicationCard group={entry} onOpen={onOpenGroup} />
        </View>
      );
    }
    return (
      <View style={isTopLevel ? styles.gridCell : styles.rowCell}>
        <CardSegment
          isFirst={isTopLevel || index === 0}
          isLast={isTopLevel || index === entries.length - 1}
        >
          {entry.kind === 'group' ? (
            <MenuGroupRow group={entry} shouldShowPath={shouldShowPaths} onOpen={onOpenGroup} />
          ) : (
            <MenuItemRow item={entry} shouldShowPath={shouldShowPaths} onEdit={onEditItem} />
          )}
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.kind}
      numColumns={columnCount}
      overrideItemLayout={(layout, entry) => {
        layout.span = entry.kind === 'item' ? columnCount : 1;
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        setVisibleIndices(viewableItems.flatMap(({ index }) => index ?? []))
      }
      onLoad={restoreScrollOffset}
      onScroll={({ nativeEvent }) =>
        scrollOffsetsByEntries.set(entries, nativeEvent.contentOffset.y)
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={isTopLevel && hasSkippedNodes ? SkippedNodesNotice : null}
    />
  );
}

function SkippedNodesNotice(): ReactElement {
  return (
    <View style={styles.rowCell}>
      <Banner
        tone="neutral"
        title="Some entries are not shown"
        message="The controller described them in a way that the app cannot read."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
  rowCell: { paddingHorizontal: SPACING.xs },
  gridCell: { flexGrow: 1, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
