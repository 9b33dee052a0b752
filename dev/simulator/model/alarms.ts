import type { ActiveAlarm } from '@/dev/simulator/turbine';

type AlarmConditions = {
  isOverheated: boolean;
  isHeaterForced: boolean;
  isManuallyStopped: boolean;
};

const ALARM_RULES: (Omit<ActiveAlarm, 'activatedAtMs'> & { condition: keyof AlarmConditions })[] = [
  {
    condition: 'isHeaterForced',
    code: '1552',
    message: 'Oil heater always on',
    severity: 'warning',
  },
  {
    condition: 'isOverheated',
    code: '1510',
    message: 'Gear oil temperature high',
    severity: 'stop',
  },
  { condition: 'isManuallyStopped', code: '20', message: 'Manual stop', severity: 'stop' },
];

/** An alarm that is also in `previousAlarms` keeps its activation time. */
export function getActiveAlarms(
  conditions: AlarmConditions,
  previousAlarms: ActiveAlarm[],
  timeMs: number,
): ActiveAlarm[] {
  return ALARM_RULES.filter((rule) => conditions[rule.condition]).map(
    ({ code, message, severity }) => ({
      code,
      message,
      severity,
      activatedAtMs: previousAlarms.find((alarm) => alarm.code === code)?.activatedAtMs ?? timeMs,
    }),
  );
}
