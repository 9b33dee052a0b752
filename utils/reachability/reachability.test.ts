import { shouldWarnAboutNetwork } from '@/utils/reachability/reachability';

test.each([
  [['checking'], false, true],
  [['noResponse', 'notController'], false, true],
  [['noResponse', 'reachable'], false, false],
  [['noResponse', 'checking'], true, false],
  [['noResponse', 'unconfirmedHost'], true, true],
  [['unconfirmedHost'], true, false],
])(
  'shouldWarnAboutNetwork(%j, hasLocalNetwork %s) is %s',
  (reachabilities, hasLocalNetwork, expected) => {
    expect(shouldWarnAboutNetwork(reachabilities, hasLocalNetwork)).toBe(expected);
  },
);
