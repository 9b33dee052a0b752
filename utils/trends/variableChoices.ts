import type { Menu, MenuItem } from '@/utils/menu/menu';
import { filterMenuEntries } from '@/utils/menu/searchMenu';
import { PANEL_DEFINITIONS } from '@/utils/panel/panelLayout';
import { normalizeSearchText } from '@/utils/text/normalizeSearchText';

const PANEL_ITEMS: MenuItem[] = PANEL_DEFINITIONS.map((definition) => ({
  kind: 'item',
  id: definition.id,
  name: definition.name,
  searchText: normalizeSearchText(definition.name),
  parent: null,
  definition,
}));

export function isPanelItem(item: MenuItem): boolean {
  return PANEL_ITEMS.includes(item);
}

/**
 * One item for each variable that matches `query`: first those of `pinnedVariableIds`, then the
 * panel's, then the menu's. `menu` is null while it is not loaded.
 */
export function searchVariableChoices(
  menu: Menu | null,
  query: string,
  pinnedVariableIds: readonly string[],
): MenuItem[] {
  const matches = filterMenuEntries(PANEL_ITEMS.concat(menu?.items ?? []), query);
  const listedVariableIds = new Set<string>();
  const pinnedItems: MenuItem[] = [];
  const otherItems: MenuItem[] = [];
  for (const item of matches) {
    const variableId = item.definition.id;
    if (listedVariableIds.has(variableId)) continue;
    listedVariableIds.add(variableId);
    (pinnedVariableIds.includes(variableId) ? pinnedItems : otherItems).push(item);
  }
  return pinnedItems.concat(otherItems);
}
