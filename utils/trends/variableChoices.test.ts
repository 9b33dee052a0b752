import { createPowerDefinition } from '@/tests/support/trendFixtures';
import { buildMenu } from '@/utils/menu/menu';
import { searchVariableChoices } from '@/utils/trends/variableChoices';

const ITEMS = [
  { name: 'Gear oil temperature', variableId: 'oil' },
  { name: 'Ambient temperature', variableId: 'WMET.EnvTmp' },
  { name: 'Sump temperature', variableId: 'oil' },
];
const MENU = buildMenu({
  nodes: ITEMS.map((item, index) => ({ ...item, id: `${index}`, parentId: null, kind: 'item' })),
  definitions: ITEMS.map(({ variableId }) => createPowerDefinition({ id: variableId })),
}).value;

function searchIds(query, pinnedIds = []) {
  return searchVariableChoices(MENU, query, pinnedIds).map(({ definition }) => definition.id);
}

test('lists the 20 panel variables without a menu', () => {
  expect(searchVariableChoices(null, '', [])).toHaveLength(20);
});

test('lists each matching variable once, the panel before the menu', () => {
  expect(searchIds('TEMP')).toEqual(['WMET.EnvTmp', 'oil']);
});

test('finds a variable by the name of any of its menu items', () => {
  expect(searchIds('sump')).toEqual(['oil']);
});

test('lists the pinned variables first', () => {
  expect(searchIds('', ['oil'])[0]).toBe('oil');
});
