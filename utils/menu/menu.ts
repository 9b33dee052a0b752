import type { MenuNode, MenuResponse } from '@/utils/controller/controllerClient';
import { normalizeSearchText } from '@/utils/text/normalizeSearchText';
import type { VariableDefinition } from '@/utils/variables/variable';

export const MAX_MENU_NODE_COUNT = 50_000;
export const MAX_MENU_DEPTH = 32;

type MenuEntryFields = {
  id: string;
  name: string;
  /** `name` in normalised form, computed once so that no search pays for it. */
  searchText: string;
  parent: MenuGroup | null;
};

/** An application or a group. Both contain other entries. */
export type MenuGroup = MenuEntryFields & {
  kind: 'group';
  children: MenuEntry[];
  /** Includes the items of nested groups. */
  itemCount: number;
};

export type MenuItem = MenuEntryFields & { kind: 'item'; definition: VariableDefinition };

/** A menu node whose parent and variable references are resolved. */
export type MenuEntry = MenuGroup | MenuItem;

export type Menu = {
  rootEntries: MenuEntry[];
  /** Each entry of each level, in depth-first order. */
  entries: MenuEntry[];
  items: MenuItem[];
  definitionsById: ReadonlyMap<string, VariableDefinition>;
  /** Has one item for a variable that several items show. */
  itemsByVariableId: ReadonlyMap<string, MenuItem>;
  /** True if a node has an unknown parent or variable, repeats an id, or is part of a cycle. */
  hasSkippedNodes: boolean;
};

export type MenuLimitErrorCode = 'tooManyNodes' | 'tooManyLevels';

type BuildMenuResult = { isOk: true; value: Menu } | { isOk: false; errorCode: MenuLimitErrorCode };

/** Keeps the first node of each id, so that each node has exactly one parent. */
function groupNodesByParentId(nodes: MenuNode[]): Map<string | null, MenuNode[]> {
  const nodesByParentId = new Map<string | null, MenuNode[]>();
  const nodeIds = new Set<string>();
  for (const node of nodes) {
    if (nodeIds.has(node.id)) continue;
    nodeIds.add(node.id);
    const siblings = nodesByParentId.get(node.parentId);
    if (siblings) siblings.push(node);
    else nodesByParentId.set(node.parentId, [node]);
  }
  return nodesByParentId;
}

/** Descends from the top level. A cycle has no path from there, so it is never entered. */
export function buildMenu({ nodes, definitions }: MenuResponse): BuildMenuResult {
  if (nodes.length > MAX_MENU_NODE_COUNT) return { isOk: false, errorCode: 'tooManyNodes' };

  const nodesByParentId = groupNodesByParentId(nodes);
  const definitionsById = new Map(definitions.map((definition) => [definition.id, definition]));
  const rootEntries: MenuEntry[] = [];
  const entries: MenuEntry[] = [];
  const items: MenuItem[] = [];
  let isTooDeep = false;

  function addEntry(entry: MenuEntry): void {
    (entry.parent?.children ?? rootEntries).push(entry);
    entries.push(entry);
    if (entry.kind === 'item') items.push(entry);
  }

  function addChildren(parent: MenuGroup | null, depth: number): void {
    const childNodes = nodesByParentId.get(parent?.id ?? null) ?? [];
    if (childNodes.length > 0 && depth > MAX_MENU_DEPTH) {
      isTooDeep = true;
      return;
    }
    for (const { id, kind, name, variableId } of childNodes) {
      const searchText = normalizeSearchText(name);
      if (kind === 'item') {
        const definition = variableId === null ? undefined : definitionsById.get(variableId);
        if (definition) addEntry({ kind, id, name, searchText, parent, definition });
        continue;
      }
      const group: MenuGroup = {
        kind: 'group',
        id,
        name,
        searchText,
        parent,
        children: [],
        itemCount: 0,
      };
      const firstItemIndex = items.length;
      addEntry(group);
      addChildren(group, depth + 1);
      group.itemCount = items.length - firstItemIndex;
    }
  }

  addChildren(null, 1);
  if (isTooDeep) return { isOk: false, errorCode: 'tooManyLevels' };

  const hasSkippedNodes = entries.length < nodes.length;
  const itemsByVariableId = new Map(items.map((item) => [item.definition.id, item]));
  return {
    isOk: true,
    value: { rootEntries, entries, items, definitionsById, itemsByVariableId, hasSkippedNodes },
  };
}
