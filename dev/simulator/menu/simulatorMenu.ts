import { APPLICATIONS } from '@/dev/simulator/menu/applications';
import {
  defineConstant,
  defineGroup,
  type GroupEntry,
  type ItemEntry,
  type MenuEntry,
} from '@/dev/simulator/menu/menuEntry';
import type { MenuNode } from '@/utils/controller/controllerClient';

export type SimulatorMenu = { nodes: MenuNode[]; itemsById: Map<string, ItemEntry> };

const MODULE_CHANNEL_COUNT = 50;

/** Half of the items form one long level; the rest are in groups of `MODULE_CHANNEL_COUNT`. */
function defineExtraApplication(itemCount: number): GroupEntry {
  const channels = Array.from({ length: itemCount }, (_, index) =>
    defineConstant(`IO.Ch${index + 1}`, `Channel ${index + 1}`, 'mA', 4 + (index % 17)),
  );
  const longLevel = defineGroup('Signal list', channels.splice(0, Math.ceil(itemCount / 2)));
  const modules: GroupEntry[] = [];
  while (channels.length > 0) {
    const name = `Module ${modules.length + 1}`;
    modules.push(defineGroup(name, channels.splice(0, MODULE_CHANNEL_COUNT)));
  }
  return defineGroup('I/O system', [longLevel, defineGroup('Modules', modules)]);
}

export function buildSimulatorMenu(extraItemCount: number): SimulatorMenu {
  const nodes: MenuNode[] = [];
  const itemsById = new Map<string, ItemEntry>();

  function addEntry(entry: MenuEntry, parentId: string | null): void {
    const id = `n${nodes.length + 1}`;
    if ('definition' in entry) {
      const { id: variableId, name } = entry.definition;
      nodes.push({ id, parentId, kind: 'item', name, variableId });
      itemsById.set(variableId, entry);
      return;
    }
    const kind = parentId === null ? 'app' : 'group';
    nodes.push({ id, parentId, kind, name: entry.name, variableId: null });
    for (const child of entry.children) addEntry(child, id);
  }

  for (const application of APPLICATIONS) addEntry(application, null);
  if (extraItemCount > 0) addEntry(defineExtraApplication(extraItemCount), null);
  return { nodes, itemsById };
}

export function getMenuResponseBody({ nodes, itemsById }: SimulatorMenu): object {
  const variables = Array.from(itemsById.values(), ({ definition }) => {
    const { isWritable, ...fields } = definition;
    return { ...fields, writable: isWritable };
  });
  return { nodes, variables };
}
