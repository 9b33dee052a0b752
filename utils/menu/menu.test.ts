import { createDefinition } from '@/tests/support/writeFixtures';
import { buildMenu } from '@/utils/menu/menu';
import { getMenuErrorText } from '@/utils/menu/menuErrorText';
import { filterMenuEntries, getMenuPath } from '@/utils/menu/searchMenu';

function createGroupNode(id, parentId) {
  return { id, parentId, kind: parentId === null ? 'app' : 'group', name: id, variableId: null };
}

function createItemNode(id, parentId, variableId = 'A') {
  return { id, parentId, kind: 'item', name: id, variableId };
}

function buildFromNodes(nodes) {
  return buildMenu({ nodes, definitions: [createDefinition()] });
}

function createChain(levelCount) {
  return Array.from({ length: levelCount }, (_, index) =>
    createGroupNode(`${index}`, index === 0 ? null : `${index - 1}`),
  );
}

function createSiblings(nodeCount) {
  return Array.from({ length: nodeCount }, (_, index) => createItemNode(`${index}`, null));
}

function getNames(entries) {
  return entries.map((entry) => entry.name);
}

const VALID_NODES = [createGroupNode('Gearbox', null), createItemNode('Ratio', 'Gearbox')];

describe('buildMenu', () => {
  test('keeps siblings in array order, also when they precede their parent', () => {
    const nodes = [
      createItemNode('Z', 'App'),
      createGroupNode('App', null),
      createItemNode('B', 'App'),
    ];

    expect(getNames(buildFromNodes(nodes).value.rootEntries[0].children)).toEqual(['Z', 'B']);
  });

  test('counts the items of nested groups', () => {
    const nodes = [
      ...VALID_NODES,
      createGroupNode('Oil', 'Gearbox'),
      createItemNode('Level', 'Oil'),
    ];

    expect(buildFromNodes(nodes).value.rootEntries[0].itemCount).toBe(2);
  });

  test('reports no skipped nodes for a valid menu', () => {
    expect(buildFromNodes(VALID_NODES).value.hasSkippedNodes).toBe(false);
  });

  test.each([
    ['an unknown parent', [createItemNode('X', 'Missing')]],
    ['an unknown variable', [createItemNode('X', 'Gearbox', 'Missing')]],
    ['a null variable', [createItemNode('X', 'Gearbox', null)]],
    ['an item as its parent', [createItemNode('X', 'Ratio')]],
    ['itself as its parent', [createGroupNode('X', 'X')]],
    ['a cycle of parents', [createGroupNode('X', 'Y'), createGroupNode('Y', 'X')]],
    ['the id of its ancestor', [createGroupNode('Gearbox', 'Gearbox')]],
  ])('skips only the node with %s', (_description, invalidNodes) => {
    const menu = buildFromNodes([...VALID_NODES, ...invalidNodes]).value;

    expect(getNames(menu.entries)).toEqual(['Gearbox', 'Ratio']);
    expect(menu.hasSkippedNodes).toBe(true);
  });

  test.each(['__proto__', '', 'null'])('treats the id "%s" as an opaque string', (id) => {
    const menu = buildFromNodes([createGroupNode(id, null), createItemNode('X', id)]).value;

    expect(getNames(menu.rootEntries[0].children)).toEqual(['X']);
  });

  test('accepts 32 levels', () => {
    expect(buildFromNodes(createChain(32)).value.entries).toHaveLength(32);
  });

  test.each([33, 50_000])('refuses %i levels', (levelCount) => {
    expect(buildFromNodes(createChain(levelCount)).errorCode).toBe('tooManyLevels');
  });

  test('accepts 50,000 nodes', () => {
    expect(buildFromNodes(createSiblings(50_000)).value.items).toHaveLength(50_000);
  });

  test('refuses 50,001 nodes', () => {
    expect(buildFromNodes(createSiblings(50_001)).errorCode).toBe('tooManyNodes');
  });
});

test.each([
  ['tooManyNodes', '50,000 nodes'],
  ['tooManyLevels', '32 levels'],
  ['responseTooLarge', '16 MB'],
])('the message for %s names the limit of %s', (errorCode, expectedLimit) => {
  expect(getMenuErrorText(errorCode).message).toContain(expectedLimit);
});

describe('search', () => {
  const menu = buildFromNodes([
    createGroupNode('Gearbox', null),
    createGroupNode('Oil', 'Gearbox'),
    createItemNode('Öltemperatur', 'Oil'),
    createItemNode('Gear oil pressure (inlet)', 'Oil'),
  ]).value;

  test.each([
    ['case and accents of a name', 'OLTEMP', ['Öltemperatur']],
    ['accents of the query', 'préssure', ['Gear oil pressure (inlet)']],
    ['word order', ' pressure  gear ', ['Gear oil pressure (inlet)']],
    ['regular expression syntax', '(inlet', ['Gear oil pressure (inlet)']],
  ])('ignores %s', (_description, query, expectedNames) => {
    expect(getNames(filterMenuEntries(menu.items, query))).toEqual(expectedNames);
  });

  test('requires each word of the query', () => {
    expect(filterMenuEntries(menu.items, 'gear speed')).toEqual([]);
  });

  test('returns each item for a blank query', () => {
    expect(filterMenuEntries(menu.items, ' ')).toHaveLength(2);
  });

  test('finds groups as well as items among all entries', () => {
    expect(getNames(filterMenuEntries(menu.entries, 'oil'))).toEqual([
      'Oil',
      'Gear oil pressure (inlet)',
    ]);
  });

  test('gives the path of a result from the top level', () => {
    expect(getMenuPath(menu.items[0])).toBe('Gearbox › Oil');
  });
});
