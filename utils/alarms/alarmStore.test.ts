import { createConnectedContext } from '@/tests/support/testSession';
import { ALARM_COUNT } from '@/utils/panel/panelLayout';

async function createStoppedContext(faults = {}) {
  const context = await createConnectedContext({ scenario: 'stopped' }, faults);
  return { ...context, getAlarmState: context.getSession().alarmStore.getState };
}

test('sends no request while the count is 0', async () => {
  const { getRequests } = await createConnectedContext();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(getRequests('/alarms')).toEqual([]);
});

test('refreshes each 5 s while the count is above 0', async () => {
  const { getRequests } = await createStoppedContext();
  const startMs = Date.now();

  await jest.advanceTimersByTimeAsync(12_000);

  expect(getRequests('/alarms').map(({ sentAtMs }) => sentAtMs - startMs)).toEqual([
    0, 5000, 10_000,
  ]);
});

test('refreshes when the count changes', async () => {
  const { simulator, getAlarmState } = await createStoppedContext();

  simulator.setValue('WTUR.ManStop', true);
  await jest.advanceTimersByTimeAsync(2000);

  expect(getAlarmState().alarms.map(({ message }) => message)).toContain('Manual stop');
});

test('repeats an unanswered request at its timeout of 3 s', async () => {
  const { simulator, getAlarmState } = await createStoppedContext({ droppedPaths: ['/alarms'] });
  simulator.setFaults({ droppedPaths: [] });

  await jest.advanceTimersByTimeAsync(3000);

  expect(getAlarmState().alarms).toHaveLength(2);
});

test('clears the list when the count becomes 0', async () => {
  const { simulator, getAlarmState } = await createStoppedContext();

  simulator.setValue(ALARM_COUNT.id, 0);
  await jest.advanceTimersByTimeAsync(1000);

  expect(getAlarmState().alarms).toEqual([]);
});

test('reads the list when the controller omits the count', async () => {
  const { getAlarmState } = await createStoppedContext({ omittedVariableIds: [ALARM_COUNT.id] });

  expect(getAlarmState().alarms).toHaveLength(2);
});

test('does not ask again after a 404', async () => {
  const { simulator, getRequests } = await createStoppedContext({ shouldOmitOptionalParts: true });

  simulator.setValue(ALARM_COUNT.id, 5);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(getRequests('/alarms')).toHaveLength(1);
});

test('the list stays live during a refresh with 300 ms of latency', async () => {
  const { simulator, getAlarmState } = await createStoppedContext();
  simulator.setFaults({ delayMs: 300 });

  await jest.advanceTimersByTimeAsync(5200);

  expect(getAlarmState().ageSeconds).toBeNull();
});

test('the list is stale once a refresh is 1 s overdue', async () => {
  const { simulator, getAlarmState } = await createStoppedContext();
  simulator.setFaults({ droppedPaths: ['/alarms'] });

  await jest.advanceTimersByTimeAsync(6000);

  expect(getAlarmState().ageSeconds).toBe(6);
});

test('the list is stale as soon as the app enters the background', async () => {
  const { setAppStatus, getAlarmState } = await createStoppedContext();

  setAppStatus('background');

  expect(getAlarmState().ageSeconds).toBe(0);
});

test('the age includes sleep as soon as the app returns', async () => {
  const { setAppStatus, getAlarmState } = await createStoppedContext();
  setAppStatus('background');

  jest.setSystemTime(Date.now() + 600_000);
  setAppStatus('active');

  expect(getAlarmState().ageSeconds).toBe(600);
});

test('refreshes at once when the app returns', async () => {
  const { setAppStatus, getAlarmState } = await createStoppedContext();
  setAppStatus('background');

  setAppStatus('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(getAlarmState().ageSeconds).toBeNull();
});
