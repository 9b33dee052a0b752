import type { Alarm } from '@/utils/controller/controllerClient';

const SEVERITY_RANKS: Record<Alarm['severity'], number> = { stop: 0, warning: 1 };

/** Most severe first. Within a severity the earliest is first, because it is the likely cause. */
export function sortAlarms(alarms: readonly Alarm[]): Alarm[] {
  return [...alarms].sort(
    (first, second) =>
      SEVERITY_RANKS[first.severity] - SEVERITY_RANKS[second.severity] ||
      Date.parse(first.activatedAt) - Date.parse(second.activatedAt),
  );
}
