import { countStoredItems, listKnownHosts } from '@/utils/settings/privacyInventory';

function createProfile(name, hosts) {
  return { name, targets: hosts.map((host, index) => ({ host, label: `WTG ${index + 1}` })) };
}

test('counts only the passwords that are saved', () => {
  const profiles = [
    { targets: [{ passwordRef: 'a' }, { passwordRef: null }] },
    { targets: [{ passwordRef: null }] },
  ];

  expect(countStoredItems(profiles)).toEqual({ profileCount: 2, targetCount: 3, passwordCount: 1 });
});

test('lists confirmed hosts, then blocked hosts, then private hosts', () => {
  const profiles = [createProfile('Park A', ['10.0.0.1', '203.0.113.1', '203.0.113.2'])];

  expect(listKnownHosts(profiles, ['203.0.113.2'])).toMatchObject([
    { host: '203.0.113.2', access: 'confirmed' },
    { host: '203.0.113.1', access: 'blocked' },
    { host: '10.0.0.1', access: 'private' },
  ]);
});

test('lists a shared host once, with each of its targets', () => {
  const profiles = [createProfile('Park A', ['10.0.0.1']), createProfile('Park B', ['10.0.0.1'])];

  expect(listKnownHosts(profiles, [])).toMatchObject([
    { targets: [{ profileName: 'Park A' }, { profileName: 'Park B' }] },
  ]);
});

test('lists a confirmed host that no target uses', () => {
  expect(listKnownHosts([], ['203.0.113.1'])).toEqual([
    { host: '203.0.113.1', access: 'confirmed', targets: [] },
  ]);
});
