import { test as baseTest, type Locator, type Page } from '@playwright/test';

import { DEMO_PROFILE_MARKER_KEY } from '@/dev/demoProfile';
import { DEMO_TURBINES } from '@/dev/simulator/demoPark';
import { serveSimulator } from '@/dev/simulator/server';
import { createSimulator, type Simulator } from '@/dev/simulator/simulator';

const LOOPBACK_HOST = '127.0.0.1';

type OpenOptions = {
  hasDemoProfile?: boolean;
  storedEntries?: Record<string, string>;
  path?: string;
};

export type PreviewOptions = {
  safeAreaInsets: { top?: number; right?: number; bottom?: number; left?: number };
};

export type Preview = {
  /** The simulator behind a "Demo park" target, "WTG 01" by default. */
  getSimulator: (label?: string) => Simulator;
  replaceSimulator: (label: string, simulator: Simulator) => Promise<void>;
  openApp: (options?: OpenOptions) => Promise<void>;
  /** Goes from the Profiles list to the Panel tab of a "Demo park" target. */
  connectToTarget: (label?: string) => Promise<void>;
  /** The last match, which is the one in the topmost modal. A string matches exactly. */
  getButton: (name: string | RegExp) => Locator;
};

type RunningSimulator = {
  label: string;
  simulator: Simulator;
  port: number;
  close: () => Promise<void>;
};

async function providePreview(
  { page, safeAreaInsets }: PreviewOptions & { page: Page },
  runTest: (preview: Preview) => Promise<void>,
): Promise<void> {
  const runningSimulators: RunningSimulator[] = [];

  async function startSimulator(label: string, simulator: Simulator): Promise<void> {
    const server = await serveSimulator(simulator, { hostname: LOOPBACK_HOST, port: 0 });
    runningSimulators.unshift({ label, simulator, ...server });
  }

  function getRunningSimulator(label: string): RunningSimulator {
    const match = runningSimulators.find((running) => running.label === label);
    if (!match) throw new Error(`No simulator has label ${label}`);
    return match;
  }

  for (const turbine of DEMO_TURBINES)
    await startSimulator(turbine.label, createSimulator(turbine));

  // Each test has its own simulators on ephemeral ports, so tests can run beside `npm run dev`.
  await page.route('**/*', (route) => {
    const url = new URL(route.request().url());
    const turbine = DEMO_TURBINES.find(({ port }) => url.host === `${LOOPBACK_HOST}:${port}`);
    if (turbine) {
      url.port = String(getRunningSimulator(turbine.label).port);
      return route.continue({ url: url.href });
    }
    return url.origin === baseTest.info().project.use.baseURL ? route.continue() : route.abort();
  });
  // A dev server would otherwise reload the page when a file changes during a test.
  await page.routeWebSocket(/./, () => undefined);

  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

  const getButton: Preview['getButton'] = (name) =>
    page.getByRole('button', { name, exact: true }).last();

  await runTest({
    getButton,
    getSimulator: (label = 'WTG 01') => getRunningSimulator(label).simulator,
    replaceSimulator: startSimulator,
    async openApp({ hasDemoProfile = true, storedEntries = {}, path = '/' } = {}) {
      const markerEntries = hasDemoProfile ? {} : { [DEMO_PROFILE_MARKER_KEY]: 'true' };
      await page.addInitScript(
        (initialStoredEntries) => Object.assign(window, { initialStoredEntries }),
        { ...markerEntries, ...storedEntries },
      );
      await page.goto(path);
    },
    async connectToTarget(label = 'WTG 01') {
      await getButton(/^Demo park/).click();
      await getButton(new RegExp(`^${label}`)).click();
      await page.getByText('Connected', { exact: true }).waitFor();
    },
  });

  const pageErrors = await page.pageErrors();
  await Promise.all(runningSimulators.map((running) => running.close()));
  if (pageErrors[0]) throw pageErrors[0];
}

export const test = baseTest.extend<PreviewOptions & { preview: Preview }>({
  safeAreaInsets: [{}, { option: true }],
  preview: [providePreview, { auto: true }],
});
