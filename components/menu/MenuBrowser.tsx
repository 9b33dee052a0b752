import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Breadcrumb } from '@/components/menu/Breadcrumb';
import { MenuList } from '@/components/menu/MenuList';
import { SearchSummary } from '@/components/menu/SearchSummary';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { EditValueSheet } from '@/components/writes/EditValueSheet';
import { useMenuNavigation, type SearchScope } from '@/hooks/useMenuNavigation';
import type { Menu, MenuItem } from '@/utils/menu/menu';
import { MAX_CONTENT_WIDTH, SPACING } from '@/utils/theme/tokens';

const NO_MATCH_MESSAGES: Record<SearchScope, string> = {
  level: 'Try another word, or look in all menus.',
  allMenus: 'Try another word, or a part of the name.',
};

export function MenuBrowser({ menu }: { menu: Menu }): ReactElement {
  const { group, query, searchScope, entries, openGroup, setQuery, setSearchScope } =
    useMenuNavigation(menu);
  const [editedItem, setEditedItem] = useState<MenuItem | null>(null);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  const editItem = useCallback((item: MenuItem) => {
    Keyboard.dismiss();
    setEditedItem(item);
  }, []);

  return (
    <View style={styles.browser}>
      <View style={[styles.toolbar, isLandscape && styles.landscapeToolbar]}>
        {group && (
          <View style={isLandscape && styles.toolbarColumn}>
            <Breadcrumb group={group} onOpenGroup={openGroup} />
          </View>
        )}
        <View style={isLandscape && styles.toolbarColumn}>
          <SearchField
            label={`Search ${group?.name ?? 'menu'}`}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      </View>
      {searchScope && (
        <SearchSummary
          matchCount={entries.length}
          searchScope={searchScope}
          onChangeScope={setSearchScope}
        />
      )}
      {entries.length > 0 && (
        <MenuList
          // Levels and search results differ in layout, so they share no measured row heights.
          key={JSON.stringify([group?.id, searchScope])}
          entries={entries}
          isTopLevel={group === null && searchScope !== 'allMenus'}
          shouldShowPaths={searchScope === 'allMenus'}
          hasSkippedNodes={menu.hasSkippedNodes}
          onOpenGroup={openGroup}
          onEditItem={editItem}
        />
      )}
      {entries.length === 0 && searchScope && (
        <EmptyState icon={SearchX} title="Nothing found" message={NO_MATCH_MESSAGES[searchScope]} />
      )}
      {entries.length === 0 && !searchScope && (
        <EmptyState
          icon={FolderOpen}
          title="No items here"
          message="The controller lists nothing on this level. Go up a level to continue."
        />
      )}
      {editedItem && (
        <EditValueSheet key={editedItem.id} item={editedItem} onClose={() => setEditedItem(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  landscapeToolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  toolbarColumn: { flex: 1 },
});
