import dayjs from 'dayjs';

export function formatClockTime(timeMs: number): string {
  return dayjs(timeMs).format('HH:mm:ss');
}
