import {
  formatUtcTime,
  parseCsvRows,
  parseNumberCell,
  parseTimeCell,
  type CsvRow,
} from '@/dev/simulator/replay/csvRows';
import type { Recording } from '@/dev/simulator/replay/replay';
import {
  isSameUtcDay,
  OPERATING_STATE,
  type ActiveAlarm,
  type Measurements,
} from '@/dev/simulator/turbine';

type RecordedEvent = { alarm: ActiveAlarm; endTimeMs: number };

const TIME_COLUMN = 'Date and time';
const POWER_COLUMN = 'Power (kW)';
const ENERGY_COLUMN = 'Energy Export (kWh)';

const COLUMNS_BY_VARIABLE_ID = {
  'WMET.HorWdSpd': 'Wind speed (m/s)',
  'WMET.HorWdDir': 'Wind direction (°)',
  'WMET.EnvTmp': 'Nacelle ambient temperature (°C)',
  'WROT.RotSpd': 'Rotor speed (RPM)',
  'WGEN.RotSpd': 'Generator RPM (RPM)',
  'WROT.BlPthAngVal': 'Blade angle (pitch position) A (°)',
  'WNAC.Dir': 'Nacelle position (°)',
  'WCNV.GriPNV1': 'Voltage L1 / U (V)',
  'WCNV.GriPNV2': 'Voltage L2 / V (V)',
  'WCNV.GriPNV3': 'Voltage L3 / W (V)',
  'WCNV.GriA1': 'Current L1 / U (A)',
  'WCNV.GriA2': 'Current L2 / V (A)',
  'WCNV.GriA3': 'Current L3 / W (A)',
  'WCNV.GriHz': 'Grid frequency (Hz)',
  'WTUR.W': POWER_COLUMN,
  'WTUR.VAr': 'Reactive power (kvar)',
  'WCNV.GriPF': 'Power factor (cosphi)',
  'WTRM.GbxOilTmp': 'Gear oil temperature (°C)',
  'WGEN.SttTmp': 'Stator temperature 1 (°C)',
};

const MEASUREMENT_COLUMNS = [TIME_COLUMN, ENERGY_COLUMN, ...Object.values(COLUMNS_BY_VARIABLE_ID)];
const EVENT_COLUMNS = ['start', 'end', 'status', 'code', 'message'];

function parseEvent(row: CsvRow): RecordedEvent {
  const status = row.getCell('status');
  if (status !== 'Stop' && status !== 'Warning') {
    throw new Error(`${row.location}: "status" is "${status}"; expected Stop or Warning`);
  }
  const activatedAtMs = parseTimeCell(row, 'start');
  const endTimeMs = parseTimeCell(row, 'end');
  if (endTimeMs < activatedAtMs) throw new Error(`${row.location}: "end" precedes "start"`);

  const severity = status === 'Stop' ? 'stop' : 'warning';
  return {
    alarm: { code: row.getCell('code'), message: row.getCell('message'), severity, activatedAtMs },
    endTimeMs,
  };
}

function parseMeasurements(row: CsvRow): Measurements {
  return Object.fromEntries(
    Object.entries(COLUMNS_BY_VARIABLE_ID).map(([id, column]) => [
      id,
      parseNumberCell(row, column),
    ]),
  );
}

function getOperatingState(alarms: ActiveAlarm[], powerKw: number | null): number | null {
  if (alarms.some((alarm) => alarm.severity === 'stop')) return OPERATING_STATE.Stopped;
  if (powerKw === null) return null;
  return powerKw > 0 ? OPERATING_STATE.Producing : OPERATING_STATE.Idle;
}

/** Builds a recording from CSV text in the Kelmarsh format. Throws at the first invalid row. */
export function parseRecording(measurementsCsv: string, eventsCsv: string): Recording {
  const rows = parseCsvRows(measurementsCsv, 'measurements file', MEASUREMENT_COLUMNS);
  if (rows.length === 0) throw new Error('measurements file: no row follows the header');
  const events = parseCsvRows(eventsCsv, 'events file', EVENT_COLUMNS).map(parseEvent);

  const recording: Recording = [];
  let previousTimeMs = -Infinity;
  let energyTodayKwh = 0;

  for (const row of rows) {
    const timeMs = parseTimeCell(row, TIME_COLUMN);
    if (timeMs <= previousTimeMs) {
      throw new Error(
        `${row.location}: "${TIME_COLUMN}" must be after ${formatUtcTime(previousTimeMs)}`,
      );
    }
    if (!isSameUtcDay(previousTimeMs, timeMs)) energyTodayKwh = 0;
    previousTimeMs = timeMs;

    const exportedKwh = parseNumberCell(row, ENERGY_COLUMN);
    energyTodayKwh += exportedKwh ?? 0;
    const alarms = events
      .filter((event) => event.alarm.activatedAtMs <= timeMs && timeMs < event.endTimeMs)
      .map((event) => event.alarm);

    recording.push({
      timeMs,
      alarms,
      measurements: {
        ...parseMeasurements(row),
        'WTUR.TurSt': getOperatingState(alarms, parseNumberCell(row, POWER_COLUMN)),
        'WALM.ActAlmCnt': alarms.length,
        'WTUR.TotWh.dly': exportedKwh === null ? null : energyTodayKwh,
      },
    });
  }
  return recording;
}
