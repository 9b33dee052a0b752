import {
  formatLastConnected,
  formatTargetMatches,
  searchProfiles,
  sortProfiles,
} from '@/utils/profiles/profileList';

const NORTH_RIDGE = {
  name: 'North Ridge',
  targets: [
    { label: 'WTG 01', host: '10.20.0.11', port: 80 },
    { label: 'WTG 02', host: '10.20.0.12', port: 80 },
  ],
};
const MUEHLENFELD = {
  name: 'Mühlenfeld',
  targets: [{ label: 'Service port', host: 'bench.local', port: 8080 }],
};

function getNames(profiles) {
  return profiles.map(({ name }) => name);
}

describe('sortProfiles', () => {
  test('puts the most recently connected profile first and a never connected one last', () => {
    const profiles = [
      { name: 'A', lastConnectedAt: null },
      { name: 'B', lastConnectedAt: '2027-01-01T08:00:00.000Z' },
      { name: 'C', lastConnectedAt: '2027-01-02T08:00:00.000Z' },
    ];

    expect(getNames(sortProfiles(profiles))).toEqual(['C', 'B', 'A']);
  });

  test('orders never connected profiles by name, with numbers by value', () => {
    const profiles = ['Park 10', 'park 2', 'Bench'].map((name) => ({
      name,
      lastConnectedAt: null,
    }));

    expect(getNames(sortProfiles(profiles))).toEqual(['Bench', 'park 2', 'Park 10']);
  });
});

test.each([
  [' ', ['North Ridge', 'Mühlenfeld']],
  ['RIDGE ', ['North Ridge']],
  ['muhlen', ['Mühlenfeld']],
  ['wtg 02', ['North Ridge']],
  ['.0.12', ['North Ridge']],
  ['local:8080', ['Mühlenfeld']],
  ['wtg 03', []],
])('searchProfiles for %j finds %j', (query, expectedNames) => {
  expect(getNames(searchProfiles([NORTH_RIDGE, MUEHLENFELD], query))).toEqual(expectedNames);
});

test.each([
  ['', null],
  ['ridge', null],
  ['.12', 'WTG 02 · 10.20.0.12'],
  ['wtg', 'WTG 01 · 10.20.0.11 and 1 more'],
])('formatTargetMatches for %j gives %j', (query, expectedText) => {
  expect(formatTargetMatches(NORTH_RIDGE, query)).toBe(expectedText);
});

test.each([
  [null, 'Never connected'],
  ['2027-01-20T14:00:20', 'Connected just now'],
  ['2027-01-20T13:59:01', 'Connected just now'],
  ['2027-01-20T13:59:00', 'Connected 1 minute ago'],
  ['2027-01-20T12:00:00', 'Connected 2 hours ago'],
  ['2027-01-20T00:30:00', 'Connected 13 hours ago'],
  ['2027-01-19T23:30:00', 'Connected yesterday'],
  ['2027-01-13T09:00:00', 'Connected 7 days ago'],
  ['2027-01-12T09:00:00', 'Connected 12 Jan 2027'],
  ['2027-03-01T09:00:00', 'Connected 1 Mar 2027'],
])('formatLastConnected at 2027-01-20T14:00 formats %s as %j', (lastConnectedAt, expectedText) => {
  expect(formatLastConnected(lastConnectedAt, Date.parse('2027-01-20T14:00'))).toBe(expectedText);
});
