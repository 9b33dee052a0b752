import { parseCommandLine } from '@/dev/simulator/commandLine';

test('defaults to the demo ports on all interfaces', () => {
  expect(parseCommandLine([])).toMatchObject({ host: '0.0.0.0', firstPort: 8101, replay: null });
});

test('reads --start-time as UTC', () => {
  const args = [
    '--measurements-file=a.csv',
    '--events-file=b.csv',
    '--start-time=2021-03-11 02:30:00',
  ];

  expect(parseCommandLine(args).replay).toEqual({
    measurementsPath: 'a.csv',
    eventsPath: 'b.csv',
    startTimeMs: Date.UTC(2021, 2, 11, 2, 30),
  });
});

test.each([
  ['--port=0', '--port is "0"; expected an integer from 1 to 65533'],
  ['--seed=1.5', '--seed is "1.5"'],
  ['--extra-item-count=many', '--extra-item-count is "many"'],
  ['--host=', '--host is empty'],
  ['--measurements-file=a.csv', 'requires both --measurements-file and --events-file'],
  ['--start-time=2021-03-11 00:00:00', 'requires both --measurements-file and --events-file'],
  ['--speed=2', "Unknown option '--speed'"],
])('rejects %s', (argument, expectedMessage) => {
  expect(() => parseCommandLine([argument])).toThrow(expectedMessage);
});
