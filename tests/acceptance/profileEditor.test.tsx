import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { TEST_LOGINS } from '@/dev/testLogins';
import {
  blurField,
  chooseAction,
  enterFields,
  getFieldTexts,
  renderEditor,
} from '@/tests/support/profileScreens';
import { createNewProfile, createPassword, readProfiles } from '@/tests/support/profileStorage';
import { enterText, pressBackButton, pressButton, renderApp } from '@/tests/support/renderApp';
import { failCalls } from '@/tests/support/storeFaults';
import { addTestProfile, createNewTarget, createTestServices } from '@/tests/support/testServices';
import { disablePasswordSaving } from '@/utils/settings/passwordSaving';

const { login, password } = TEST_LOGINS.readwrite;
const FIELDS_WITHOUT_PASSWORD = {
  'Profile name': 'Park A',
  Label: 'WTG 01',
  Host: '127.0.0.1',
  Login: login,
};
const VALID_FIELDS = { ...FIELDS_WITHOUT_PASSWORD, Password: password };
const HOST_ERROR = 'Each part of an IP address must be 0 to 255.';

let context;

beforeEach(async () => {
  context = await createTestServices();
});

async function readSavedTargets() {
  const [profile] = await readProfiles(context.services.profileStore);
  return profile.targets;
}

test('acceptance check 2: Host validation', async () => {
  const { keyValueStore, secureStore } = context.dependencies;
  await renderApp(context, '/profiles/new');
  await enterFields({ ...VALID_FIELDS, Host: '300.1.1.1' });

  await pressButton('Save');

  expect(screen.getByText(HOST_ERROR)).toBeVisible();
  expect([...keyValueStore.entries, ...secureStore.entries]).toEqual([]);
});

describe('the host field', () => {
  test.each(['http://10.20.0.7:8080/', 'http://10.20.0.7:8080'])(
    'splits a pasted %s into host and port',
    async (text) => {
      await renderEditor(context);

      await enterText('Host', text);

      expect(getFieldTexts('Host', 'Port')).toEqual(['10.20.0.7', '8080']);
    },
  );

  test.each(['10.20.0.7:8080', 'http://wtg07/status'])(
    'leaves %s unchanged while it is typed',
    async (text) => {
      await renderApp(context, '/profiles/new');

      for (const character of text) await enterText('Host', getFieldTexts('Host')[0] + character);

      expect(getFieldTexts('Host', 'Port')).toEqual([text, '80']);
    },
  );

  test('shows the canonical address on blur', async () => {
    await renderEditor(context);
    await enterText('Host', ' 192.168.001.010:81 ');

    await blurField('Host');

    expect(getFieldTexts('Host', 'Port')).toEqual(['192.168.1.10', '81']);
  });

  test('shows an error from blur until the text is valid', async () => {
    await renderEditor(context);
    await enterText('Host', '300.1.1.1');
    await blurField('Host');
    expect(screen.getByText(HOST_ERROR)).toBeVisible();

    await enterText('Host', '10.1.1.1');

    expect(screen.queryByText(HOST_ERROR)).toBeNull();
  });
});

describe('Save', () => {
  test('returns to the list, which shows the change', async () => {
    await renderEditor(context);
    await enterText('Profile name', 'North Ridge');

    await pressButton('Save');

    expect(screen).toHavePathname('/');
    expect(screen.getByText('North Ridge')).toBeOnTheScreen();
  });

  test('rejects the name of another profile', async () => {
    await addTestProfile(context, { name: 'Park B' });
    await renderEditor(context);
    await enterText('Profile name', ' park b');

    await pressButton('Save');

    expect(screen.getByText('Another profile has this name.')).toBeVisible();
  });

  test('expands the first target that has an error', async () => {
    await renderEditor(context, createNewProfile('Park A', 3));
    await pressButton('WTG 02');
    await enterText('Login', '');
    await pressButton('WTG 03');
    await enterText('Host', '');

    await pressButton('Save');

    expect(getFieldTexts('Label')).toEqual(['WTG 02']);
  });

  test('announces the first error to a screen reader', async () => {
    await renderEditor(context);
    await enterFields({ Host: '300.1.1.1', Login: '' });

    await pressButton('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(HOST_ERROR);
  });

  test.each([
    ['secureStore', /secure storage is not available/],
    ['keyValueStore', /free storage space/],
  ])('shows an error and keeps the form when %s fails', async (storeName, expectedAdvice) => {
    await renderApp(context, '/profiles/new');
    await enterFields(VALID_FIELDS);
    failCalls(context.dependencies[storeName]);

    await pressButton('Save');

    expect(screen.getByText(expectedAdvice)).toBeVisible();
    expect(getFieldTexts(...Object.keys(VALID_FIELDS))).toEqual(Object.values(VALID_FIELDS));
  });

  test('succeeds when repeated after a failure', async () => {
    await renderApp(context, '/profiles/new');
    await enterFields(VALID_FIELDS);
    failCalls(context.dependencies.secureStore);
    await pressButton('Save');
    context.dependencies.secureStore.interceptCalls(null);

    await pressButton('Save');

    expect(await readSavedTargets()).toEqual([createNewTarget()]);
  });

  test('needs no password while shouldSavePasswords is false', async () => {
    await disablePasswordSaving(context.services);
    await renderApp(context, '/profiles/new');
    await enterFields(FIELDS_WITHOUT_PASSWORD);

    await pressButton('Save');

    expect(await readSavedTargets()).toEqual([createNewTarget({ password: null })]);
  });
});

describe('a password that was unreadable when the editor opened', () => {
  async function openEditorWithFailingRead() {
    await addTestProfile(context);
    await renderApp(context);
    failCalls(context.dependencies.secureStore);
    await chooseAction('Park A', 'Edit');
    await screen.findByText(/The saved password could not be read/);
    context.dependencies.secureStore.interceptCalls(null);
  }

  test('is kept by Save', async () => {
    await openEditorWithFailingRead();
    await enterText('Label', 'WTG 09');

    await pressButton('Save');

    expect(await readSavedTargets()).toEqual([createNewTarget({ label: 'WTG 09' })]);
  });

  test('is replaced by a typed password', async () => {
    await openEditorWithFailingRead();
    await enterText('Password', createPassword('new'));

    await pressButton('Save');

    expect(await readSavedTargets()).toEqual([
      createNewTarget({ password: createPassword('new') }),
    ]);
  });
});

test.each(['inactive', 'background'])('status %s masks a revealed password', async (status) => {
  await renderEditor(context);
  await pressButton('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);

  act(() => context.dependencies.appStatusStore.setState(status, true));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

describe('going back', () => {
  async function goBackAfterChange() {
    await renderEditor(context);
    await enterText('Label', 'WTG 09');
    await pressBackButton();
  }

  test('does not ask when no value changed', async () => {
    await renderEditor(context, createNewProfile('Park A'));
    await pressButton('WTG 02');
    await blurField('Host');

    await pressButton('Go back');

    expect(screen).toHavePathname('/');
  });

  test.each([
    ['a changed route', () => pressButton('Direct')],
    ['an added target', () => pressButton('Add target')],
    ['a moved target', () => chooseAction('WTG 01', 'Move down')],
  ])('asks after %s', async (_change, changeForm) => {
    await renderEditor(context, createNewProfile('Park A'));
    await pressButton('WTG 01');
    await changeForm();

    await pressButton('Go back');

    expect(screen.getByText('Discard changes?')).toBeVisible();
  });

  test('keeps the typed text after "Keep editing"', async () => {
    await goBackAfterChange();

    await pressButton('Keep editing');

    expect(getFieldTexts('Label')).toEqual(['WTG 09']);
  });

  test('leaves without saving after "Discard"', async () => {
    await goBackAfterChange();

    await pressButton('Discard');

    expect(screen).toHavePathname('/');
    expect(await readSavedTargets()).toEqual([createNewTarget()]);
  });
});
