import { act, screen } from '@testing-library/react-native';

import {
  POWER_LIMIT_PATH,
  pressConfirm,
  pressMenuEntry,
  submitDraft,
} from '@/tests/support/menuScreen';
import { advanceTime, enterText, pressButton } from '@/tests/support/renderApp';
import {
  dragCursor,
  getDrawnSegments,
  getLinePaths,
  getSkiaNodes,
  layOutChart,
  renderTrends,
  setWindowDimensions,
  toggleVariable,
} from '@/tests/support/trendScreen';

const WIND_SPEED_ID = 'WMET.HorWdSpd';
// With 10 s recorded, the line spans the last sixth of the plot, which ends at x = 346.
const FIRST_HALF_X = 307;

/** Records 5 s of wind at 7 m/s, then 5 s at 12 m/s. */
async function renderWindChange() {
  const context = await renderTrends(['Wind speed']);
  for (const value of [7, 12]) {
    context.simulator.setValue(WIND_SPEED_ID, value);
    await advanceTime(5000);
  }
  return context;
}

beforeEach(() => setWindowDimensions());

describe.each([0, 300])('acceptance check 11: Trend sampling, with %i ms of latency', (delayMs) => {
  test('draws about 60 points after 60 s in the 1-minute window', async () => {
    await renderTrends(['Wind speed'], { delayMs });

    await advanceTime(60_000);

    expect(getLinePaths()[0].countPoints()).toBeGreaterThanOrEqual(59);
    expect(getLinePaths()[0].countPoints()).toBeLessThanOrEqual(61);
  });

  test('freezes the line while paused and draws the accrued points on resume', async () => {
    await renderTrends(['Wind speed'], { delayMs });
    await advanceTime(20_000);
    await pressButton('Pause');
    const pausedSegments = getDrawnSegments();

    await advanceTime(15_000);
    expect(getDrawnSegments()).toEqual(pausedSegments);

    await pressButton('Resume');
    expect(getLinePaths()[0].countPoints()).toBe(pausedSegments[0].length + 15);
  });
});

describe('variable chooser', () => {
  test('asks for variables when none is trended', async () => {
    await renderTrends([]);

    expect(screen.getByText('Pick variables to trend')).toBeOnTheScreen();
  });

  test('counts variables from the panel and from the menu', async () => {
    await renderTrends(['Wind speed', 'Active power', 'Gear oil temperature']);

    await pressButton('Variables · 3 of 8');

    expect(screen.getByText('3 of 8')).toBeOnTheScreen();
  });

  test('lists the menu after a retry of a failed menu request', async () => {
    const { simulator } = await renderTrends([], { droppedPaths: ['/menu'] });
    await advanceTime(60_000);
    await pressButton('Choose variables');
    await enterText('Search panel and menu', 'Gear oil temperature');
    simulator.setFaults({ droppedPaths: [] });

    await pressButton('Retry');

    expect(screen.getByText('Gearbox › Temperatures')).toBeOnTheScreen();
  });

  test('disables a ninth variable until another is removed', async () => {
    const phaseNames = [1, 2, 3].flatMap((phase) => [`Voltage L${phase}`, `Current L${phase}`]);
    await renderTrends([...phaseNames, 'Wind speed', 'Active power']);
    await pressButton('Variables · 8 of 8');
    await enterText('Search panel and menu', 'Rotor speed');
    expect(screen.getByLabelText('Rotor speed, Panel')).toBeDisabled();

    await toggleVariable('Wind speed');
    await toggleVariable('Rotor speed');

    expect(screen.getByLabelText('Rotor speed, Panel')).toBeChecked();
  });
});

describe('lines', () => {
  test('breaks the line for an interval in the background', async () => {
    const { dependencies } = await renderWindChange();

    for (const status of ['background', 'active']) {
      await act(async () => dependencies.appStatusStore.setState(status));
      await advanceTime(3000);
    }

    expect(getDrawnSegments()).toHaveLength(2);
  });

  test('draws a single sample as a dot', async () => {
    await renderTrends(['Wind speed']);

    await advanceTime(1000);

    expect(getSkiaNodes('skPath').at(-1).props.path.getBounds().width).toBeCloseTo(4);
  });

  test('draws a boolean with horizontal and vertical strokes only', async () => {
    const { simulator } = await renderTrends(['Automatic yaw']);
    await advanceTime(3000);

    simulator.setValue('WYAW.AutoEna', false);
    await advanceTime(3000);

    const [points] = getDrawnSegments();
    const stepIndex = points.findIndex(({ y }) => y !== points[0].y);
    expect(points[stepIndex].x).toBe(points[stepIndex - 1].x);
  });

  test('labels the states of the panel enum with the options of the menu', async () => {
    await renderTrends(['Operating state']);
    await advanceTime(2000);

    await pressButton('Show cursor');

    expect(screen.getByLabelText(/^Operating state, Producing, at /)).toBeOnTheScreen();
  });

  test('draws nothing while another tab is shown', async () => {
    await renderWindChange();

    await pressButton('Panel');

    expect(getSkiaNodes('skPath')).toEqual([]);
  });

  test('keeps sampling while another tab is shown', async () => {
    await renderWindChange();
    await pressButton('Panel');

    await advanceTime(10_000);
    await pressButton('Trends');
    await layOutChart();

    expect(getLinePaths()[0].countPoints()).toBe(20);
  });

  test('marks a write with its item and values', async () => {
    await renderTrends(['Active power']);
    await pressButton('Menu');
    for (const name of POWER_LIMIT_PATH) await pressMenuEntry(name);
    await submitDraft('1500');
    await pressConfirm();

    await pressButton('Trends');
    await layOutChart();

    expect(screen.getByText('Active power limit 2050 → 1500 kW')).toBeOnTheScreen();
    expect(getSkiaNodes('skDashPathEffect')).toHaveLength(1);
  });
});

describe('legend and cursor', () => {
  test('shows the live value without a cursor', async () => {
    await renderWindChange();

    expect(screen.getByLabelText('Wind speed, 12.0 m/s')).toBeOnTheScreen();
  });

  test('shows the age of a value that stopped updating', async () => {
    const { simulator } = await renderWindChange();

    simulator.setFaults({ frozenVariableIds: [WIND_SPEED_ID] });
    await advanceTime(7000);

    expect(screen.getByLabelText(/^Wind speed, 12.0 m\/s, \d s old$/)).toBeOnTheScreen();
  });

  test('keeps the recorded sample under the cursor as new data arrives', async () => {
    await renderWindChange();
    await dragCursor(FIRST_HALF_X);
    const readout = screen.getByLabelText(/^Wind speed, 7.0 m\/s, at /).props['aria-label'];

    await advanceTime(10_000);

    expect(screen.getByLabelText(readout)).toBeOnTheScreen();
  });

  test('returns to the live value when the cursor leaves the window', async () => {
    await renderWindChange();
    await dragCursor(FIRST_HALF_X);

    await advanceTime(60_000);

    expect(screen.getByLabelText('Wind speed, 12.0 m/s')).toBeOnTheScreen();
  });

  test('keeps the cursor when the phone is rotated', async () => {
    await renderWindChange();
    await dragCursor(FIRST_HALF_X);

    await setWindowDimensions({ width: 844, height: 390 });

    expect(screen.getByLabelText(/^Wind speed, 7.0 m\/s, at /)).toBeOnTheScreen();
  });

  test('rebuilds no line when the cursor moves', async () => {
    await renderWindChange();
    const [path] = getLinePaths();

    await dragCursor(FIRST_HALF_X);

    expect(screen.getByText('Recorded values')).toBeOnTheScreen();
    expect(getLinePaths()[0]).toBe(path);
  });

  test('moves the cursor with buttons alone', async () => {
    await renderWindChange();

    await pressButton('Show cursor');
    for (let pressCount = 0; pressCount < 5; pressCount += 1) await pressButton('Previous sample');

    expect(screen.getByLabelText(/^Wind speed, 7.0 m\/s, at /)).toBeOnTheScreen();
  });
});

describe('while paused', () => {
  beforeEach(async () => {
    await renderWindChange();
    await pressButton('Pause');
    await advanceTime(10_000);
  });

  test('shows the time of the pause', () => {
    expect(screen.getByText(/^Paused at \d\d:\d\d:\d\d$/)).toBeOnTheScreen();
  });

  test('reads the paused samples with the cursor', async () => {
    await dragCursor(FIRST_HALF_X);

    expect(screen.getByLabelText(/^Wind speed, 7.0 m\/s, at /)).toBeOnTheScreen();
  });

  test('rescales the paused line to another window', async () => {
    const getLineWidth = () => getLinePaths()[0].getBounds().width;
    const oneMinuteWidth = getLineWidth();

    await pressButton('5 min');

    expect(getLineWidth()).toBeCloseTo(oneMinuteWidth / 5, 1);
  });
});

test('cycles through the time windows with one button at a font scale of 2', async () => {
  await setWindowDimensions({ fontScale: 2 });
  await renderTrends(['Wind speed']);

  for (const minutes of [1, 5, 15]) await pressButton(`Time window, ${minutes} min`);

  expect(screen.getByLabelText('Time window, 1 min')).toBeOnTheScreen();
});

test('shares the recorded samples as CSV', async () => {
  const { dependencies } = await renderWindChange();

  await pressButton('Share as CSV');

  const [{ fileName, text }] = dependencies.files.sharedFiles;
  expect(fileName).toMatch(/^WTG-01-trends-[\d-]+\.csv$/);
  expect(text.split('\r\n').map((line) => line.split(',')[1])).toEqual([
    'Wind speed (m/s)',
    ...Array(5).fill('7'),
    ...Array(5).fill('12'),
  ]);
});
