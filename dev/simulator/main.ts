import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import {
  ALL_INTERFACES_HOST,
  parseCommandLine,
  USAGE,
  type CommandLineOptions,
  type ReplayOptions,
} from '@/dev/simulator/commandLine';
import { DEMO_TURBINES } from '@/dev/simulator/demoPark';
import { parseRecording } from '@/dev/simulator/replay/parseRecording';
import { seekRecording, type Recording } from '@/dev/simulator/replay/replay';
import { serveSimulator } from '@/dev/simulator/server';
import { createSimulator, type Simulator } from '@/dev/simulator/simulator';
import { TEST_LOGINS } from '@/dev/testLogins';

function loadRecording({ measurementsPath, eventsPath, startTimeMs }: ReplayOptions): Recording {
  const recording = parseRecording(
    readFileSync(measurementsPath, 'utf8'),
    readFileSync(eventsPath, 'utf8'),
  );
  return startTimeMs === null ? recording : seekRecording(recording, startTimeMs);
}

function createSimulators(options: CommandLineOptions): { title: string; simulator: Simulator }[] {
  const { seed, extraItemCount, replay } = options;
  if (replay) {
    const recording = loadRecording(replay);
    const simulator = createSimulator({ seed, extraItemCount, recording });
    return [{ title: `Replay of ${recording.length} rows`, simulator }];
  }
  return DEMO_TURBINES.map(({ label, scenario, serialNumber }, index) => ({
    title: `${label} (${scenario})`,
    simulator: createSimulator({ seed: seed + index, extraItemCount, scenario, serialNumber }),
  }));
}

function getListeningAddresses(host: string): string[] {
  if (host !== ALL_INTERFACES_HOST) return [host];
  return Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter((entry) => entry.family === 'IPv4')
    .map((entry) => entry.address);
}

async function runSimulators(args: string[]): Promise<void> {
  const options = parseCommandLine(args);
  if (options.shouldPrintUsage) return console.log(USAGE);

  const lines = ['Simulated turbines'];
  for (const [index, { title, simulator }] of createSimulators(options).entries()) {
    const port = options.firstPort + index;
    await serveSimulator(simulator, { hostname: options.host, port });
    const addresses = getListeningAddresses(options.host).map((address) => `${address}:${port}`);
    lines.push(`  ${title.padEnd(20)} ${addresses.join('  ')}`);
  }
  lines.push('Test logins');
  for (const [accessLevel, { login, password }] of Object.entries(TEST_LOGINS)) {
    lines.push(`  ${accessLevel.padEnd(20)} ${login} / ${password}`);
  }
  console.log(lines.join('\n'));
}

runSimulators(process.argv.slice(2)).catch((error: unknown) => {
  console.error(`Cannot start the simulator: ${error instanceof Error ? error.message : error}`);
  // Servers that started before the failure would keep the process alive.
  process.exit(1);
});
