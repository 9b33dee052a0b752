import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { useBackButton } from '@/hooks/useBackButton';
import type { Menu, MenuEntry, MenuGroup } from '@/utils/menu/menu';
import { filterMenuEntries } from '@/utils/menu/searchMenu';

export type SearchScope = 'level' | 'allMenus';

type MenuLocation = {
  /** Null at the top level. */
  group: MenuGroup | null;
  query: string;
  /** Null while `query` is blank. */
  searchScope: SearchScope | null;
};

type MenuNavigation = MenuLocation & {
  entries: MenuEntry[];
  openGroup: (group: MenuGroup | null) => void;
  setQuery: (query: string) => void;
  setSearchScope: (searchScope: SearchScope) => void;
};

export function useMenuNavigation(menu: Menu): MenuNavigation {
  const [location, setLocation] = useState<MenuLocation>({
    group: null,
    query: '',
    searchScope: null,
  });
  const { group, query, searchScope } = location;

  const levelEntries = group?.children ?? menu.rootEntries;
  const candidates = searchScope === 'allMenus' ? menu.entries : levelEntries;
  const entries = useMemo(() => filterMenuEntries(candidates, query), [candidates, query]);

  const openGroup = useCallback((nextGroup: MenuGroup | null) => {
    Keyboard.dismiss();
    setLocation({ group: nextGroup, query: '', searchScope: null });
  }, []);

  function setQuery(nextQuery: string): void {
    const nextScope = nextQuery.trim() === '' ? null : (searchScope ?? 'level');
    setLocation({ group, query: nextQuery, searchScope: nextScope });
  }

  // A search is left before its level is.
  useBackButton(group !== null || searchScope !== null, () =>
    openGroup(searchScope === null && group ? group.parent : group),
  );

  return {
    ...location,
    entries,
    openGroup,
    setQuery,
    setSearchScope: (nextScope) => setLocation({ ...location, searchScope: nextScope }),
  };
}
