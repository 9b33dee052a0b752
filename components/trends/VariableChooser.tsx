import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { VariableChoiceRow } from '@/components/trends/VariableChoiceRow';
import { Banner } from '@/components/ui/Banner';
import { BannerButton } from '@/components/ui/BannerButton';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { useMenu, useMenuState } from '@/hooks/useMenu';
import { useSession } from '@/hooks/useSession';
import { useTrendedVariableIds } from '@/hooks/useTrendSelection';
import { SPACING } from '@/utils/theme/tokens';
import { MAX_SERIES_COUNT } from '@/utils/trends/trendStore';
import { searchVariableChoices } from '@/utils/trends/variableChoices';

export function VariableChooser({ onClose }: { onClose: () => void }): ReactElement {
  const { width, height } = useWindowDimensions();
  const { menuStore } = useSession();
  const { status: menuStatus } = useMenuState();
  const menu = useMenu();
  const variableIds = useTrendedVariableIds();
  // pinnedIds follows the selection only when the query changes, so that no row moves under a tap.
  const [{ query, pinnedIds }, setSearch] = useState({ query: '', pinnedIds: variableIds });
  const items = useMemo(
    () => searchVariableChoices(menu, query, pinnedIds),
    [menu, query, pinnedIds],
  );

  const isLimitReached = variableIds.length >= MAX_SERIES_COUNT;
  const countText = `${variableIds.length} of ${MAX_SERIES_COUNT}`;

  return (
    <Sheet
      title="Variables"
      subtitle={isLimitReached ? `${countText} · Remove one to add another` : countText}
      isFullHeight
      onClose={onClose}
      // In landscape, the keyboard and a footer together would leave no height for the list.
      footer={height > width && <Button label="Done" onPress={onClose} />}
    >
      <SearchField
        label="Search panel and menu"
        value={query}
        onChangeText={(text) => setSearch({ query: text, pinnedIds: variableIds })}
      />
      {menuStatus === 'loading' && <Banner tone="neutral" title="The menu is still loading" />}
      {menuStatus === 'failed' && (
        <Banner
          tone="warning"
          title="Could not load the menu"
          message="Only the panel's variables are listed."
          trailing={<BannerButton label="Retry" tone="warning" onPress={menuStore.loadMenu} />}
        />
      )}
      {items.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title="No matching variables"
          message="Check the spelling or try fewer words."
        />
      ) : (
        <View style={styles.list}>
          <FlashList
            // A new query starts at the top of its results.
            key={query}
            data={items}
            keyExtractor={({ definition }) => definition.id}
            renderItem={({ item }) => (
              <VariableChoiceRow item={item} isLimitReached={isLimitReached} />
            )}
            ItemSeparatorComponent={Divider}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACING.lg },
});
