import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { POLL_INTERVAL_MS, POWER_PATH, renderMenu } from '@/tests/support/menuScreen';
import { advanceTime, enterText, pressBackButton, pressButton } from '@/tests/support/renderApp';
import { TEST_ADDRESS } from '@/tests/support/testServices';
import { overrideResponse, POWER_LIMIT_ID } from '@/tests/support/writerContext';
import { LIGHT_THEME } from '@/utils/theme/tokens';

async function getNextPolledIds({ network }) {
  await advanceTime(POLL_INTERVAL_MS);
  const poll = network.requests.findLast((request) => request.path === '/variables');
  return new URL(poll.url).searchParams.getAll('id');
}

function renderMenuResponse(path, body) {
  return renderMenu(path, {
    prepareContext: (context) => overrideResponse(context, '/menu', () => Response.json(body)),
  });
}

describe('levels', () => {
  test('the top level lists the applications with their item counts', async () => {
    await renderMenu([]);

    expect(screen.getByLabelText('Operating system, 5 items')).toBeOnTheScreen();
    expect(screen.getByLabelText('Yaw system, 6 items')).toBeOnTheScreen();
  });

  test.each([
    [1, 'Turbine control'],
    [2, 'Power'],
  ])('at font scale %i, "…" in the breadcrumb opens %s', async (fontScale, expectedLevel) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    await renderMenu([...POWER_PATH, 'Noise reduction']);

    await act(async () => fireEvent.press(screen.getByText('…')));

    expect(screen.getByLabelText(`Search ${expectedLevel}`)).toBeOnTheScreen();
  });

  test('the back button goes up one level', async () => {
    await renderMenu(POWER_PATH);

    await pressBackButton();

    expect(screen.getByLabelText('Search Turbine control')).toBeOnTheScreen();
  });

  test('the back button goes up one level after a visit to the write log', async () => {
    await renderMenu(POWER_PATH);
    await pressButton('Write log');
    await pressButton('Go back');

    await pressBackButton();

    expect(screen.getByLabelText('Search Turbine control')).toBeOnTheScreen();
  });

  test('the back button asks to disconnect at the top level', async () => {
    await renderMenu(['Gearbox']);
    await pressBackButton();

    await pressBackButton();

    expect(screen.getByText('Disconnect from WTG 01?')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  test('a stale value is grey and shows its age', async () => {
    const { simulator } = await renderMenu(POWER_PATH);

    simulator.setFaults({ frozenVariableIds: [POWER_LIMIT_ID] });
    await advanceTime(7000);

    const row = within(screen.getByLabelText(/^Active power limit,/));
    expect(row.getByText('2050')).toHaveStyle({ color: LIGHT_THEME.colors.textMuted });
    expect(row.getByText(/^\d s$/)).toBeOnTheScreen();
  });

  test('a read-only item can be added to Trends', async () => {
    await renderMenu(POWER_PATH);

    await pressButton('Add Rated power to Trends');

    expect(screen.getByLabelText('Rated power is in Trends')).toBeOnTheScreen();
  });

  test('a trend series has the name of its item, not that of the variable', async () => {
    await renderMenuResponse([], {
      nodes: [{ id: 'a', kind: 'item', name: 'Power limit', variableId: POWER_LIMIT_ID }],
      variables: [{ id: POWER_LIMIT_ID, name: 'DmdWSpt', type: 'int', writable: false }],
    });

    await pressButton('Add Power limit to Trends');

    expect(screen.getByText('Power limit added to Trends')).toBeOnTheScreen();
  });
});

describe('polling', () => {
  const SIGNAL_LIST_PATH = ['I/O system', 'Signal list'];
  const simulatorOptions = { extraItemCount: 400 };

  test('requests only the visible rows', async () => {
    const context = await renderMenu(SIGNAL_LIST_PATH, { simulatorOptions });

    const channelIds = (await getNextPolledIds(context)).filter((id) => id.startsWith('IO.'));

    // In tests the list is 844 high and each row 64.
    expect(channelIds).toHaveLength(Math.ceil(844 / 64));
  });

  test('follows a search that puts other items in the same rows', async () => {
    const context = await renderMenu(SIGNAL_LIST_PATH, { simulatorOptions });
    await enterText('Search Signal list', '150');
    await advanceTime(POLL_INTERVAL_MS);

    await enterText('Search Signal list', '151');

    const channelIds = (await getNextPolledIds(context)).filter((id) => id.startsWith('IO.'));
    expect(channelIds).toEqual(['IO.Ch151']);
  });

  test.each(['Panel', 'Write log'])(
    'requests no rows while %s hides the tab',
    async (screenName) => {
      const context = await renderMenu(POWER_PATH);
      expect(await getNextPolledIds(context)).toContain(POWER_LIMIT_ID);

      await pressButton(screenName);

      expect(await getNextPolledIds(context)).not.toContain(POWER_LIMIT_ID);
    },
  );

  test('resumes when the tab is shown again', async () => {
    const context = await renderMenu(POWER_PATH);
    await pressButton('Panel');

    await pressButton('Menu');

    expect(await getNextPolledIds(context)).toContain(POWER_LIMIT_ID);
  });
});

describe('search', () => {
  test('filters the current level', async () => {
    await renderMenu(POWER_PATH);

    await enterText('Search Power', 'LÍMIT');

    expect(screen.getByText('1 result on this level')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Active power limit,/)).toBeOnTheScreen();
  });

  test('shows the path of each result from all menus', async () => {
    await renderMenu(POWER_PATH);
    await enterText('Search Power', 'limit');

    await pressButton('Search all menus');

    const row = within(screen.getByLabelText(/^Fan speed limit,/));
    expect(row.getByText('Gearbox › Cooling')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('shows progress while the request is in flight', async () => {
    await renderMenu([], { faults: { droppedPaths: ['/menu'] } });

    expect(screen.getByText('Loading the menu…')).toBeOnTheScreen();
  });

  test.each([
    ['Could not load the menu', 'not a menu'],
    ['The menu is empty', { nodes: [], variables: [] }],
  ])('Retry loads the menu after "%s"', async (title, body) => {
    const { network, simulator } = await renderMenuResponse([], body);
    expect(screen.getByText(title)).toBeOnTheScreen();
    network.addServer(TEST_ADDRESS, simulator.fetch);

    await pressButton('Retry');

    expect(screen.getByLabelText(/^Gearbox,/)).toBeOnTheScreen();
  });

  test('opens Settings within the session after a timeout', async () => {
    const { services } = await renderMenu([], { faults: { droppedPaths: ['/menu'] } });
    await advanceTime(10_000);

    await pressButton('Open Settings');

    expect(screen.getByText('Request timeout')).toBeOnTheScreen();
    expect(services.sessionManager.getState().session).not.toBeNull();
  });

  test('names the limit for a response above 16 MB', async () => {
    await renderMenuResponse([], { nodes: [], variables: [], padding: ' '.repeat(17 * 2 ** 20) });

    expect(screen.getByText(/limit of 16 MB/)).toBeOnTheScreen();
  });

  test('shows the valid items beside a node of unknown kind and a variable of unknown type', async () => {
    const definition = { name: 'Limit', unit: 'kW', writable: true, min: 0, max: 1, step: 1 };
    await renderMenuResponse(['App'], {
      nodes: [
        { id: 'a', parentId: null, kind: 'app', name: 'App', variableId: null },
        { id: 'b', parentId: 'a', kind: 'link', name: 'Invalid kind', variableId: null },
        { id: 'c', parentId: 'a', kind: 'item', name: 'Invalid type', variableId: 'Text' },
        { id: 'd', parentId: 'a', kind: 'item', name: 'Limit', variableId: POWER_LIMIT_ID },
      ],
      variables: [
        { ...definition, id: 'Text', type: 'string', options: null },
        { ...definition, id: POWER_LIMIT_ID, type: 'int', options: null },
      ],
    });

    expect(screen.getByLabelText('Limit, 2050 kW')).toBeOnTheScreen();
    expect(screen.queryByText(/^Invalid/)).toBeNull();
  });
});
