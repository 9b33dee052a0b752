import { screen } from '@testing-library/react-native';

import { TEST_LOGINS } from '@/dev/testLogins';
import { enterText, pressButton, pressElement, renderApp } from '@/tests/support/renderApp';
import { failCalls } from '@/tests/support/storeFaults';
import { addTestProfile, createTestServices } from '@/tests/support/testServices';
import { disablePasswordSaving } from '@/utils/settings/passwordSaving';

const { login, password } = TEST_LOGINS.readwrite;
const COMPLETE_LIST = `site,label,host,route,login,password\nHill,T1,127.0.0.1,park,${login},${password}`;

let context;

beforeEach(async () => {
  context = await createTestServices();
});

function createCells(rowCount) {
  return Array.from(
    { length: rowCount },
    (_, index) => `T${index + 1}\t127.0.${Math.floor(index / 200)}.${(index % 200) + 1}`,
  ).join('\n');
}

async function previewText(text) {
  const view = await renderApp(context, '/profiles/import');
  await enterText('Spreadsheet cells', text);
  await pressButton('Preview');
  return view;
}

async function previewFile(text) {
  context.dependencies.files.setPickResult({ status: 'picked', text });
  await renderApp(context, '/profiles/import');
  await pressButton('Choose a CSV file');
}

function getProfileSizes() {
  const { profiles } = context.services.profileStore.getValue();
  return profiles.map(({ name, targets }) => [name, targets.length]);
}

test('makes a 40-turbine park usable with one paste, one login and one password', async () => {
  const view = await previewText(createCells(40));
  await enterText('Profile name', 'Hill');
  await enterText('Login', login);
  await enterText('Password', password);

  await pressButton('Import 40 targets');
  await pressElement(screen.getByText('Hill 1'));
  await pressButton(/^T1,/);

  expect(getProfileSizes()).toEqual([
    ['Hill 1', 16],
    ['Hill 2', 16],
    ['Hill 3', 8],
  ]);
  expect(view.getPathname()).toBe('/turbine/panel');
});

test('previews a file without saving it or contacting its hosts', async () => {
  await previewFile(COMPLETE_LIST);

  expect(screen.getByText('Hill · 1 target')).toBeVisible();
  expect(getProfileSizes()).toEqual([]);
  expect(context.network.requests).toEqual([]);
});

test('masks the passwords of a file', async () => {
  await previewFile(COMPLETE_LIST);

  expect(screen.getByText('••••••••')).toBeVisible();
  expect(screen.queryByText(password, { exact: false })).toBeNull();
});

test('asks for CSV UTF-8 when a file has another encoding', async () => {
  await previewFile('label,host\nS\ufffdr,127.0.0.1');

  expect(screen.getByText(/save it as CSV UTF-8/)).toBeVisible();
});

test('requires the missing profile name, login and password', async () => {
  await previewText(createCells(1));

  await pressButton('Import 1 target');

  expect(screen.getAllByText(/^Enter a (profile name|login|password)\.$/)).toHaveLength(3);
  expect(getProfileSizes()).toEqual([]);
});

test('needs no password while shouldSavePasswords is false', async () => {
  await disablePasswordSaving(context.services);
  await previewText('site,label,host,login\nHill,T1,127.0.0.1,service');

  await pressButton('Import 1 target');

  expect(getProfileSizes()).toEqual([['Hill', 1]]);
});

test('shows an invalid row with its line number and cause', async () => {
  await previewText(`${COMPLETE_LIST}\nHill,T2,300.1.1.1`);

  expect(screen.getByText('Line 3 · T2')).toBeVisible();
  expect(screen.getByText(/must be 0 to 255/)).toBeVisible();
  expect(screen.getByText('Import 1 target, skip 1 row')).toBeVisible();
});

test('renders only the first rows of a 2,000-row preview', async () => {
  await previewText(createCells(2000));

  expect(screen.getByText('2000 targets in 125 profiles')).toBeVisible();
  expect(screen.getAllByText(/^T\d+$/).length).toBeLessThan(50);
});

test('keeps an existing profile of the same name unchanged', async () => {
  const existingProfile = await addTestProfile(context, { name: 'Hill' });
  await previewText(COMPLETE_LIST);

  await pressButton('Import 1 target');

  expect(context.services.profileStore.getValue().profiles).toMatchObject([
    existingProfile,
    { name: 'Hill (2)' },
  ]);
});

test('keeps the preview when the secure store is unavailable', async () => {
  await previewText(COMPLETE_LIST);
  failCalls(context.dependencies.secureStore);

  await pressButton('Import 1 target');

  expect(screen.getByText('Nothing was imported')).toBeVisible();
  expect(screen.getByLabelText('Import 1 target')).toBeEnabled();
});

test('keeps the typed login across a correction of the list', async () => {
  await previewText(createCells(1));
  await enterText('Login', login);

  await pressButton('Go back');
  await enterText('Spreadsheet cells', createCells(2));
  await pressButton('Preview');

  expect(screen.getByLabelText('Login')).toHaveDisplayValue(login);
});

test('asks before pasted cells are discarded', async () => {
  await previewText(createCells(1));
  await pressButton('Go back');

  await pressButton('Go back');

  expect(screen.getByText('The cells that you pasted have not been imported.')).toBeVisible();
});
