import { getNetworkWarning } from '@/utils/reachability/reachability';

test.each([
  [['checking'], false, 'noLocalNetwork'],
  [['noResponse', 'notController'], false, 'noLocalNetwork'],
  [['noResponse', 'reachable'], false, null],
  [['noResponse', 'checking'], true, null],
  [['noResponse', 'unconfirmedHost'], true, 'noResponse'],
  [['unconfirmedHost'], true, null],
])(
  '%j with hasLocalNetwork %s gives the warning %s',
  (reachabilities, hasLocalNetwork, expected) => {
    expect(getNetworkWarning(reachabilities, hasLocalNetwork)).toBe(expected);
  },
);
