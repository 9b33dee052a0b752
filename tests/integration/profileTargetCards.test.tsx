import { screen } from 'expo-router/testing-library';

import { TEST_LOGINS } from '@/dev/testLogins';
import {
  blurField,
  chooseAction,
  enterFields,
  getRowNames,
  renderEditor,
} from '@/tests/support/profileScreens';
import { createNewProfile, readProfiles } from '@/tests/support/profileStorage';
import { advanceTime, enterText, pressButton } from '@/tests/support/renderApp';
import { createNewTarget, createTestServices, TEST_ADDRESS } from '@/tests/support/testServices';
import { disablePasswordSaving } from '@/utils/settings/passwordSaving';

const PARK_A = createNewProfile('Park A', 3);
const [WTG_01, WTG_02, WTG_03] = PARK_A.targets;

let context;

beforeEach(async () => {
  context = await createTestServices();
});

async function saveAndReadTargets() {
  await pressButton('Save');
  const [profile] = await readProfiles(context.services.profileStore);
  return profile.targets;
}

test('Duplicate appends the next turbine with the same password', async () => {
  await renderEditor(context, PARK_A);

  await chooseAction('WTG 03', 'Duplicate');

  const expectedCopy = { ...WTG_03, label: 'WTG 04', host: '127.0.0.4' };
  expect(await saveAndReadTargets()).toEqual([...PARK_A.targets, expectedCopy]);
});

test('a moved target keeps its password and stays the one being edited', async () => {
  await renderEditor(context, PARK_A);
  await pressButton('WTG 03');

  await chooseAction('WTG 03', 'Move up');
  await enterText('Port', '81');

  expect(await saveAndReadTargets()).toEqual([WTG_01, { ...WTG_03, port: 81 }, WTG_02]);
});

test.each([
  ['WTG 01', 'WTG 03', [WTG_02, WTG_03]],
  ['WTG 02', 'WTG 02', [WTG_01, WTG_03]],
  ['WTG 03', 'WTG 03', [WTG_01, WTG_02]],
])(
  'removing %s while %s is expanded keeps the other targets',
  async (label, expandedLabel, expectedTargets) => {
    await renderEditor(context, PARK_A);
    await pressButton(expandedLabel);

    await chooseAction(label, 'Remove');
    await pressButton('Remove');

    expect(getRowNames()).toEqual(expectedTargets.map((target) => target.label));
    expect(await saveAndReadTargets()).toEqual(expectedTargets);
  },
);

test('the only target cannot be removed', async () => {
  await renderEditor(context);

  await pressButton('Actions for WTG 01');

  expect(screen.getByText('Remove')).toBeDisabled();
});

test('a 17th target cannot be added', async () => {
  await renderEditor(context, createNewProfile('Park A', 16));

  await pressButton('Actions for WTG 01');

  expect(screen.queryByText('Add target')).toBeNull();
  expect(screen.getByText('Duplicate')).toBeDisabled();
});

test('one action sets the login and password of all targets', async () => {
  await renderEditor(context, PARK_A);

  await pressButton('Set login for all targets');
  await enterFields({ Login: TEST_LOGINS.read.login, Password: TEST_LOGINS.read.password });
  await pressButton('Apply to 3 targets');

  const expectedTargets = PARK_A.targets.map((target) => ({ ...target, ...TEST_LOGINS.read }));
  expect(await saveAndReadTargets()).toEqual(expectedTargets);
});

describe('the error of the second of two equal labels', () => {
  const LABEL_ERROR = 'Another target in this profile has this label.';

  beforeEach(async () => {
    await renderEditor(context, PARK_A);
    await pressButton('WTG 02');
    await enterText('Label', 'wtg 01');
    await blurField('Label');
    await screen.findByText(LABEL_ERROR);
  });

  test('is cleared by renaming the first', async () => {
    await pressButton('WTG 01');

    await enterText('Label', 'WTG 09');
    await blurField('Label');

    expect(screen.queryByText(LABEL_ERROR)).toBeNull();
  });

  test('is cleared by removing the first', async () => {
    await chooseAction('WTG 01', 'Remove');
    await pressButton('Remove');

    expect(screen.queryByText(LABEL_ERROR)).toBeNull();
  });
});

describe('a keystroke', () => {
  /** A render gives the card's summary a new props object, also when its text is unchanged. */
  async function getRenderedCardIndexes(changeForm) {
    const getSummaryProps = () => screen.getAllByText(/ · Park network$/).map(({ props }) => props);
    const oldProps = getSummaryProps();
    await changeForm();
    return getSummaryProps().flatMap((props, index) => (props === oldProps[index] ? [] : [index]));
  }

  beforeEach(async () => {
    await renderEditor(context, createNewProfile('Park A', 16));
    await pressButton('WTG 11');
  });

  test.each([
    ['Profile name', 'Park AB', []],
    ['Label', 'WTG 11a', [10]],
    ['Host', '127.0.0.111', [10]],
    ['Password', 'x', [10]],
  ])(
    'in "%s" with text %j renders the cards at indexes %j',
    async (label, text, expectedIndexes) => {
      expect(await getRenderedCardIndexes(() => enterText(label, text))).toEqual(expectedIndexes);
    },
  );

  test('that corrects an error renders only its own card', async () => {
    await enterText('Login', '');
    await pressButton('Save');

    expect(await getRenderedCardIndexes(() => enterText('Login', 's'))).toEqual([10]);
  });
});

describe('Test connection', () => {
  const NO_SERVER_TARGET = createNewTarget({ host: '127.0.0.9' });

  test.each([
    [{}, 'Read-write access'],
    [{ accessLevel: 'read' }, 'Read-only access'],
    [{ shouldRejectPassword: true }, 'Login failed'],
    [{ dropRatio: 1 }, 'No answer from the controller'],
  ])('with faults %j reports %j', async (faults, expectedText) => {
    context.simulator.setFaults(faults);
    await renderEditor(context);

    await pressButton('Test connection');
    await advanceTime(3000);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('reports a web server as not a controller', async () => {
    const address = { ...TEST_ADDRESS, port: 81 };
    context.network.addServer(address, () => new Response('<html></html>'));
    await renderEditor(context, { targets: [createNewTarget(address)] });

    await pressButton('Test connection');

    expect(await screen.findByText('Not a controller')).toBeVisible();
  });

  test('sends the unsaved password exactly as typed', async () => {
    const password = ` ${TEST_LOGINS.read.password} "u\u0308\\ `;
    await renderEditor(context);
    await enterText('Password', password);

    await pressButton('Test connection');
    await screen.findByText('Login failed');

    expect(JSON.parse(context.network.requests.at(-1).body).password).toBe(password);
  });

  test('discards its result when the host changes', async () => {
    await renderEditor(context);
    await pressButton('Test connection');
    await screen.findByText('Read-write access');

    await enterText('Host', '127.0.0.2');

    expect(screen.queryByText('Read-write access')).toBeNull();
  });

  test('contacts the host that was typed into a duplicated target', async () => {
    await renderEditor(context);
    await chooseAction('WTG 01', 'Duplicate');
    await enterText('Host', '127.0.0.9');

    await pressButton('Test connection');

    expect(new URL(context.network.requests[0].url).hostname).toBe('127.0.0.9');
  });

  test.each(['Cancel', 'Go back'])('aborts its request on "%s"', async (buttonName) => {
    await renderEditor(context, { targets: [NO_SERVER_TARGET] });
    await pressButton('Test connection');
    expect(context.network.requests).toMatchObject([{ finishedAtMs: null }]);

    await pressButton(buttonName);

    expect(context.network.requests).toMatchObject([{ finishedAtMs: expect.any(Number) }]);
  });

  test.each([
    ['Host', 'Enter an IP address or a hostname.'],
    ['Password', 'Enter a password to test the connection.'],
  ])('shows an error in place of a request while "%s" is empty', async (label, expectedError) => {
    await renderEditor(context);
    await enterText(label, '');

    await pressButton('Test connection');

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(context.network.requests).toEqual([]);
  });

  test('contacts a host that is not private only after its confirmation', async () => {
    const address = { host: 'wtg01.park.example', port: 80 };
    context.network.addServer(address, context.simulator.fetch);
    await renderEditor(context, { targets: [createNewTarget(address)] });
    await pressButton('Test connection');
    expect(context.network.requests).toEqual([]);

    await pressButton('Yes, allow this address');

    expect(await screen.findByText('Read-write access')).toBeVisible();
  });

  test('prompts for the password while shouldSavePasswords is false', async () => {
    await disablePasswordSaving(context.services);
    await renderEditor(context);

    await pressButton('Test connection');
    await enterText('Password', TEST_LOGINS.readwrite.password);
    await pressButton('Connect');

    expect(await screen.findByText('Read-write access')).toBeVisible();
  });
});
