import { act, screen, within } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import {
  advanceTime,
  pressButton,
  pressElement,
  renderConnectedApp,
} from '@/tests/support/renderApp';
import { createTestServices, TEST_ADDRESS } from '@/tests/support/testServices';
import { PANEL_DEFINITIONS, ROTOR_SPEED, WIND_SPEED } from '@/utils/panel/panelLayout';
import { LIGHT_THEME } from '@/utils/theme/tokens';

const { colors } = LIGHT_THEME;
const TEN_MINUTES_MS = 600_000;

async function renderPanel({ scenario = 'producing', faults = {} } = {}) {
  const context = await createTestServices({ scenario });
  context.simulator.setValue(WIND_SPEED.id, 10.1);
  context.simulator.setValue(ROTOR_SPEED.id, 10);
  context.simulator.setFaults(faults);
  await renderConnectedApp(context);
  return context;
}

function getTile(name) {
  return screen.getByLabelText(new RegExp(`^${name}, `));
}

function getAllTiles() {
  return screen.getAllByHintText('Adds this value to Trends');
}

async function measureRotorRotation(durationMs) {
  const getAngle = () =>
    parseFloat(
      getAnimatedStyle(screen.getByTestId('rotor', { includeHiddenElements: true })).transform[0]
        .rotate,
    );
  const startDegrees = getAngle();
  await advanceTime(durationMs);
  return (getAngle() - startDegrees + 360) % 360;
}

describe('staleness', () => {
  test.each([0, TEN_MINUTES_MS, -TEN_MINUTES_MS])(
    'acceptance check 9: Stale data, with a controller clock offset of %i ms',
    async (clockOffsetMs) => {
      const { simulator } = await renderPanel({ faults: { clockOffsetMs } });

      simulator.setFaults({ frozenVariableIds: [WIND_SPEED.id] });
      await advanceTime(6000);

      const tile = getTile('Wind speed');
      expect(tile).toHaveStyle({ backgroundColor: colors.surfaceMuted });
      expect(within(tile).getByText('10.1')).toHaveStyle({ color: colors.textMuted });
      expect(within(tile).getByText(/^[56] s$/)).toBeOnTheScreen();
      expect(screen.getAllByLabelText(/ old$/)).toHaveLength(1);
    },
  );

  test('a stale phase tile keeps its full name', async () => {
    await renderPanel({ faults: { staleQualityVariableIds: ['WCNV.GriA1'] } });

    expect(within(getTile('Current L1')).getByText('Current L1')).toBeOnTheScreen();
  });

  test('each tile and the alarm banner are stale before the app returns from the background', async () => {
    const { dependencies } = await renderPanel({ scenario: 'stopped' });

    await act(async () => dependencies.appStatusStore.setState('background'));

    expect(screen.getAllByLabelText(/ old$/)).toHaveLength(PANEL_DEFINITIONS.length + 1);
  });
});

describe('panel', () => {
  test('the operating state has its label from the menu', async () => {
    await renderPanel();

    expect(screen.getByLabelText('Operating state, Producing')).toBeOnTheScreen();
  });

  test('after a failed menu request the operating state is a live number', async () => {
    await renderPanel({ faults: { droppedPaths: ['/menu'] } });

    await advanceTime(10_000);

    expect(screen.getByLabelText('Operating state, 3')).toBeOnTheScreen();
  });

  test('only the variable with bad quality shows a dash', async () => {
    await renderPanel({ faults: { badQualityVariableIds: ['WCNV.GriPNV3'] } });

    expect(within(getTile('Voltage L3')).getByText('—')).toBeOnTheScreen();
    expect(screen.getAllByText('—')).toHaveLength(1);
  });

  test('1 tile renders when 1 of 20 values changes', async () => {
    const { simulator } = await renderPanel();
    for (const { id } of PANEL_DEFINITIONS) simulator.setValue(id, 0);
    await advanceTime(1000);
    // Each render gives a host element a new props object.
    const previousProps = getAllTiles().map((tile) => tile.props);

    simulator.setValue(WIND_SPEED.id, 4);
    await advanceTime(1000);

    const renderedTiles = getAllTiles().filter((tile) => !previousProps.includes(tile.props));
    expect(previousProps).toHaveLength(20);
    expect(renderedTiles).toHaveLength(1);
  });

  test('tapping a tile adds it to Trends and says so', async () => {
    await renderPanel();

    await pressElement(getTile('Wind speed'));

    expect(screen.getByText('Wind speed added to Trends')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wind speed, 10.1 m/s, trended')).toBeOnTheScreen();
  });

  test('a ninth trend is refused with a message', async () => {
    await renderPanel();

    for (const tile of getAllTiles().slice(0, 9)) await pressElement(tile);

    expect(screen.getByText('Trends shows up to 8 variables')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/, trended$/)).toHaveLength(8);
  });

  test('the rotor turns about 60 degrees a second at 10 rpm', async () => {
    await renderPanel();
    await advanceTime(100);

    expect(await measureRotorRotation(1000)).toBeCloseTo(60, -1);
  });

  test('the rotor is still while its speed is stale', async () => {
    const { simulator } = await renderPanel();

    simulator.setFaults({ frozenVariableIds: [ROTOR_SPEED.id] });
    await advanceTime(6000);
    await advanceTime(100);

    expect(await measureRotorRotation(1000)).toBe(0);
  });

  test('the alarm banner names the most severe alarm and opens the list', async () => {
    await renderPanel({ scenario: 'stopped' });

    await pressButton('Stop alarm: Gear oil temperature high, and 1 more');

    expect(screen.getByText('Stop · Code 1510')).toBeOnTheScreen();
    expect(screen.getByText('Oil heater always on')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Since \d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/)).toHaveLength(2);
  });

  test('a list of 500 alarms renders fewer than 50 rows', async () => {
    const { network, simulator } = await renderPanel({ scenario: 'stopped' });
    const activatedAt = '2027-01-07T14:02:00Z';
    const alarms = Array(500).fill({ code: '1', message: 'Fault', severity: 'stop', activatedAt });
    network.addServer(TEST_ADDRESS, (request) =>
      request.url.endsWith('/alarms') ? Response.json({ alarms }) : simulator.fetch(request),
    );
    await advanceTime(5000);

    await pressButton('Stop alarm: Fault, and 499 more');

    expect(screen.getAllByText('Stop · Code 1').length).toBeLessThan(50);
  });
});
