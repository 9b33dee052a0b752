const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86_400;

/** Uses the largest unit that fits twice, so that the text is short enough for a panel tile. */
export function formatAge(ageSeconds: number): string {
  if (ageSeconds < 2 * SECONDS_PER_MINUTE) return `${ageSeconds} s`;
  if (ageSeconds < 2 * SECONDS_PER_HOUR)
    return `${Math.floor(ageSeconds / SECONDS_PER_MINUTE)} min`;
  if (ageSeconds < 2 * SECONDS_PER_DAY) return `${Math.floor(ageSeconds / SECONDS_PER_HOUR)} h`;
  return `${Math.floor(ageSeconds / SECONDS_PER_DAY)} d`;
}
