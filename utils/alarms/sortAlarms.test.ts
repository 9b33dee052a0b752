import { sortAlarms } from '@/utils/alarms/sortAlarms';

test('sorts by severity, then by activation time', () => {
  const alarms = [
    { code: '3', severity: 'warning', activatedAt: '2027-01-07T08:00:00Z' },
    { code: '2', severity: 'stop', activatedAt: '2027-01-07T10:00:00Z' },
    { code: '1', severity: 'stop', activatedAt: '2027-01-07T11:00:00+02:00' },
  ];

  expect(sortAlarms(alarms).map(({ code }) => code)).toEqual(['1', '2', '3']);
});
