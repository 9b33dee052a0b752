import dayjs from 'dayjs';

import type { WriteRequest } from '@/utils/writes/writeLogStore';

export type WriteLogRow =
  { kind: 'day'; key: string; title: string } | { kind: 'entry'; key: string; entry: WriteRequest };

export type LoggedTurbine = { key: string; label: string; description: string };

/** Turbines can share one target, such as a service port, so the serial number is part of the key. */
function getTurbineKey({ targetId, serialNumber }: WriteRequest): string {
  return JSON.stringify([targetId, serialNumber]);
}

export function describeTurbine({ profileName, serialNumber }: WriteRequest): string {
  return serialNumber === null ? profileName : `${profileName} · Serial ${serialNumber}`;
}

/** Each turbine once, under its most recent name, most recently written first. */
export function getLoggedTurbines(entries: WriteRequest[]): LoggedTurbine[] {
  const turbinesByKey = new Map<string, LoggedTurbine>();
  for (const entry of entries) {
    const key = getTurbineKey(entry);
    if (turbinesByKey.has(key)) continue;
    turbinesByKey.set(key, { key, label: entry.targetLabel, description: describeTurbine(entry) });
  }
  return [...turbinesByKey.values()];
}

/** A null `turbine` keeps each entry. */
export function filterByTurbine(
  entries: WriteRequest[],
  turbine: LoggedTurbine | null,
): WriteRequest[] {
  if (turbine === null) return entries;
  return entries.filter((entry) => getTurbineKey(entry) === turbine.key);
}

function formatDay(time: dayjs.Dayjs, today: dayjs.Dayjs): string {
  if (time.isSame(today, 'day')) return 'Today';
  if (time.isSame(today.subtract(1, 'day'), 'day')) return 'Yesterday';
  return time.format('dddd, D MMMM YYYY');
}

/** Puts a heading before the first entry of each day in the phone's time zone. */
export function getWriteLogRows(entries: WriteRequest[], nowMs: number): WriteLogRow[] {
  const rows: WriteLogRow[] = [];
  let previousTitle = '';
  for (const entry of entries) {
    const title = formatDay(dayjs(entry.sentAt), dayjs(nowMs));
    if (title !== previousTitle) rows.push({ kind: 'day', key: `day-${entry.id}`, title });
    rows.push({ kind: 'entry', key: entry.id, entry });
    previousTitle = title;
  }
  return rows;
}
