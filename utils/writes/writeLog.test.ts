import { parse } from 'papaparse';

import { createFakeDependencies } from '@/dev/fakes/fakeDependencies';
import { createDefinition, createWriteRequest } from '@/tests/support/writeFixtures';
import { buildMenu } from '@/utils/menu/menu';
import { IDLE_STATUS } from '@/utils/session/sessionStatus';
import { findRestore } from '@/utils/writes/findRestore';
import { formatWriteLogCsv } from '@/utils/writes/formatWriteLogCsv';
import { getLoggedTurbines, getWriteLogRows } from '@/utils/writes/writeLogRows';
import { createWriteLogStore } from '@/utils/writes/writeLogStore';

// What version 1 stored on users' phones. A schema change must keep loading this text as it is.
const VERSION_1_DOCUMENT = `{"schemaVersion":1,"entries":[
  {"id":"b","targetId":"t1","profileName":"Park A","targetLabel":"WTG 01","serialNumber":null,
   "variableId":"WYAW.AutoEna","itemName":"Automatic yaw","unit":"","oldValue":"On",
   "rawOldValue":true,"newValue":"Off","mismatchedReadBack":null,
   "sentAt":"2027-01-07T14:35:00.000Z","result":"timeout","message":""},
  {"id":"a","targetId":"t1","profileName":"Park A","targetLabel":"WTG 01","serialNumber":"91204",
   "variableId":"WTUR.DmdWSpt","itemName":"Active power limit","unit":"kW","oldValue":"2050",
   "rawOldValue":2050,"newValue":"1500","mismatchedReadBack":"1780",
   "sentAt":"2027-01-07T14:32:08.000Z","result":"ok","message":""}]}`;

async function loadStore(dependencies = createFakeDependencies()) {
  const store = createWriteLogStore(dependencies);
  await store.load();
  return store;
}

describe('writeLogStore', () => {
  test('loads a stored version 1 document', async () => {
    const dependencies = createFakeDependencies();
    dependencies.keyValueStore.entries.set('uptower.writeLog', VERSION_1_DOCUMENT);

    const store = await loadStore(dependencies);

    expect(store.getValue().entries).toEqual(JSON.parse(VERSION_1_DOCUMENT).entries);
  });

  test('keeps the last 200 entries, newest first', async () => {
    const store = await loadStore();

    for (let count = 1; count <= 201; count += 1) {
      await store.addEntry(createWriteRequest({ newValue: String(count) }));
    }

    const newValues = store.getValue().entries.map((entry) => entry.newValue);
    expect([newValues.length, newValues[0], newValues.at(-1)]).toEqual([200, '201', '2']);
  });

  test('does not bring back a cleared entry when its result arrives', async () => {
    const store = await loadStore();
    const entry = await store.addEntry(createWriteRequest());
    await store.erase();

    await store.setResult(entry.id, { result: 'ok', message: '', mismatchedReadBack: null });

    expect(store.getValue().entries).toEqual([]);
  });
});

test('getWriteLogRows starts each local day with a heading', () => {
  const nowMs = new Date(2027, 0, 7, 12).getTime();
  const entries = [
    new Date(2027, 0, 7, 9),
    new Date(2027, 0, 7, 0, 0),
    new Date(2027, 0, 6, 23, 59),
    new Date(2027, 0, 4, 9),
  ].map((time) => createWriteRequest({ sentAt: time.toISOString() }));

  const rowTitles = getWriteLogRows(entries, nowMs).map((row) => row.title ?? row.kind);

  expect(rowTitles).toEqual([
    'Today',
    'entry',
    'entry',
    'Yesterday',
    'entry',
    'Monday, 4 January 2027',
    'entry',
  ]);
});

test('getLoggedTurbines tells apart turbines that share one target', () => {
  const entries = ['1', '2', '1'].map((serialNumber) => createWriteRequest({ serialNumber }));

  const descriptions = getLoggedTurbines(entries).map((turbine) => turbine.description);

  expect(descriptions).toEqual(['Park A · Serial 1', 'Park A · Serial 2']);
});

describe('formatWriteLogCsv', () => {
  function exportRow(overrides) {
    return parse(formatWriteLogCsv([createWriteRequest(overrides)]), { header: true }).data[0];
  }

  test('exports the turbine, the item, the values and the result', () => {
    expect(exportRow({ result: 'rejected', message: 'Interlocked' })).toMatchObject({
      Profile: 'Park A',
      Turbine: 'WTG 01',
      'Serial number': '91204',
      Item: 'Active power limit',
      Variable: 'WTUR.DmdWSpt',
      'Old value': '2050',
      'New value': '1500',
      Unit: 'kW',
      Result: 'Rejected',
      Message: 'Interlocked',
    });
  });

  test('exports the time with its offset', () => {
    const { Time: timeText } = exportRow();

    expect(timeText).toMatch(/[+-]\d\d:\d\d$/);
    expect(new Date(timeText).toISOString()).toBe('2027-01-07T14:32:08.000Z');
  });

  test('does not report a mismatched read-back as OK', () => {
    expect(exportRow({ mismatchedReadBack: '1780' })).toMatchObject({
      Result: 'Value differs',
      Message: 'You wrote 1500 kW, but the controller reports 1780 kW.',
    });
  });

  test('exports a negative value as a number', () => {
    expect(exportRow({ oldValue: '-250' })['Old value']).toBe('-250');
  });

  test('escapes a controller message that looks like a formula', () => {
    expect(exportRow({ message: '=1+1' }).Message).toBe("'=1+1");
  });
});

describe('findRestore', () => {
  const menu = buildMenu({
    nodes: [{ id: 'n', parentId: null, kind: 'item', name: 'Limit', variableId: 'WTUR.DmdWSpt' }],
    definitions: [createDefinition({ id: 'WTUR.DmdWSpt' })],
  }).value;

  function findRestoreFor(entryOverrides, statusOverrides) {
    const status = {
      ...IDLE_STATUS,
      state: 'connected',
      accessLevel: 'readwrite',
      serialNumber: '91204',
      ...statusOverrides,
    };
    return findRestore(createWriteRequest(entryOverrides), { targetId: 'target-1', status, menu });
  }

  test.each([
    ['the same target and serial number', {}, {}, 2050],
    ['a controller without a serial number', { serialNumber: null }, { serialNumber: null }, 2050],
    ['an unconfirmed write', { result: 'timeout' }, {}, 2050],
    ['an old value of 0', { rawOldValue: 0 }, {}, 0],
  ])('offers the old value for %s', (_description, entry, status, expectedValue) => {
    expect(findRestoreFor(entry, status)).toEqual({ item: menu.items[0], value: expectedValue });
  });

  test.each([
    ['another target', { targetId: 'target-2' }, {}],
    ['another serial number', { serialNumber: '91205' }, {}],
    ['read-only access', {}, { accessLevel: 'read' }],
    ['a rejected write', { result: 'rejected' }, {}],
    ['an unknown old value', { rawOldValue: null }, {}],
    ['a variable that left the menu', { variableId: 'Removed' }, {}],
  ])('offers nothing for %s', (_description, entry, status) => {
    expect(findRestoreFor(entry, status)).toBeNull();
  });
});
