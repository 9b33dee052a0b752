import { parseArgs } from 'node:util';

import { DEMO_TURBINES, FIRST_DEMO_PORT } from '@/dev/simulator/demoPark';
import { parseUtcTime } from '@/dev/simulator/replay/csvRows';

export type ReplayOptions = {
  measurementsPath: string;
  eventsPath: string;
  startTimeMs: number | null;
};

export type CommandLineOptions = {
  shouldPrintUsage: boolean;
  host: string;
  firstPort: number;
  seed: number;
  extraItemCount: number;
  replay: ReplayOptions | null;
};

export const ALL_INTERFACES_HOST = '0.0.0.0';

const MAX_FIRST_PORT = 65_536 - DEMO_TURBINES.length;
const MAX_SEED = 2 ** 31;
const MAX_EXTRA_ITEM_COUNT = 100_000;

export const USAGE = `Usage: npm run simulator -- [options]

  --host <address>           Interface to listen on (default ${ALL_INTERFACES_HOST}: all)
  --port <number>            Port of the first turbine (default ${FIRST_DEMO_PORT})
  --seed <number>            Seed of the wind and of dropped requests (default 1)
  --extra-item-count <count> Number of items to add to each menu (default 0)
  --measurements-file <csv>  Replay this file instead of serving the demo turbines
  --events-file <csv>        Stops and warnings of the replay
  --start-time <time>        UTC time at which the replay starts, as "YYYY-MM-DD hh:mm:ss"
  --help                     Print this text`;

function parseInteger(text: string, optionName: string, min: number, max: number): number {
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < min || value > max) {
    throw new Error(`${optionName} is "${text}"; expected an integer from ${min} to ${max}`);
  }
  return value;
}

function parseReplayOptions(
  measurementsPath: string | undefined,
  eventsPath: string | undefined,
  startTime: string | undefined,
): ReplayOptions | null {
  if ([measurementsPath, eventsPath, startTime].every((value) => value === undefined)) return null;
  if (!measurementsPath || !eventsPath) {
    throw new Error('A replay requires both --measurements-file and --events-file');
  }
  const startTimeMs = startTime === undefined ? null : parseUtcTime(startTime, '--start-time');
  return { measurementsPath, eventsPath, startTimeMs };
}

export function parseCommandLine(args: string[]): CommandLineOptions {
  const { values } = parseArgs({
    args,
    options: {
      help: { type: 'boolean', default: false },
      host: { type: 'string', default: ALL_INTERFACES_HOST },
      port: { type: 'string', default: String(FIRST_DEMO_PORT) },
      seed: { type: 'string', default: '1' },
      'extra-item-count': { type: 'string', default: '0' },
      'measurements-file': { type: 'string' },
      'events-file': { type: 'string' },
      'start-time': { type: 'string' },
    },
  });
  // Node would treat an empty host as all interfaces.
  if (values.host === '') throw new Error('--host is empty; expected an address');

  return {
    shouldPrintUsage: values.help,
    host: values.host,
    firstPort: parseInteger(values.port, '--port', 1, MAX_FIRST_PORT),
    seed: parseInteger(values.seed, '--seed', 0, MAX_SEED),
    extraItemCount: parseInteger(
      values['extra-item-count'],
      '--extra-item-count',
      0,
      MAX_EXTRA_ITEM_COUNT,
    ),
    replay: parseReplayOptions(
      values['measurements-file'],
      values['events-file'],
      values['start-time'],
    ),
  };
}
