import { formatActivationTime } from '@/utils/alarms/formatActivationTime';

test.each(['2027-01-07T14:02:09Z', '2027-01-07T14:02:09.120+05:30', '2027-01-07T14:02:09-08:00'])(
  'keeps the controller time of day of %s',
  (activatedAt) => {
    expect(formatActivationTime(activatedAt)).toBe('2027-01-07 14:02:09');
  },
);
