import dayjs from 'dayjs';

import { formatAddress, type Profile, type Target } from '@/utils/profiles/profile';
import { formatCount } from '@/utils/text/formatCount';
import { normalizeSearchText } from '@/utils/text/normalizeSearchText';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

function getLastConnectedMs({ lastConnectedAt }: Profile): number {
  return lastConnectedAt === null ? 0 : Date.parse(lastConnectedAt);
}

/** Most recently connected first, then by name. */
export function sortProfiles(profiles: Profile[]): Profile[] {
  return [...profiles].sort(
    (left, right) =>
      getLastConnectedMs(right) - getLastConnectedMs(left) ||
      nameCollator.compare(left.name, right.name),
  );
}

/** A query has no line break, so it cannot match across two fields. */
function getSearchText(target: Target): string {
  return `${target.label}\n${formatAddress(target)}`;
}

export function searchProfiles(profiles: Profile[], query: string): Profile[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return profiles;
  return profiles.filter(({ name, targets }) =>
    normalizeSearchText([name, ...targets.map(getSearchText)].join('\n')).includes(normalizedQuery),
  );
}

/** Names the targets that match `query`, so that a row shows why the search found it. */
export function formatTargetMatches(profile: Profile, query: string): string | null {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizeSearchText(profile.name).includes(normalizedQuery)) return null;
  const [firstMatch, ...otherMatches] = profile.targets.filter((target) =>
    normalizeSearchText(getSearchText(target)).includes(normalizedQuery),
  );
  if (!firstMatch) return null;
  const text = `${firstMatch.label} · ${formatAddress(firstMatch)}`;
  return otherMatches.length === 0 ? text : `${text} and ${otherMatches.length} more`;
}

export function formatLastConnected(lastConnectedAt: string | null, nowMs: number): string {
  if (lastConnectedAt === null) return 'Never connected';
  const now = dayjs(nowMs);
  const time = dayjs(lastConnectedAt);
  const minuteCount = now.diff(time, 'minute');
  const hourCount = now.diff(time, 'hour');
  const dayCount = now.startOf('day').diff(time.startOf('day'), 'day');

  // hourCount is negative after the phone's clock was set back.
  if (hourCount < 0 || dayCount > 7) return `Connected ${time.format('D MMM YYYY')}`;
  if (minuteCount < 1) return 'Connected just now';
  if (hourCount < 1) return `Connected ${formatCount(minuteCount, 'minute')} ago`;
  if (hourCount < 12 || dayCount === 0) return `Connected ${formatCount(hourCount, 'hour')} ago`;
  return dayCount === 1 ? 'Connected yesterday' : `Connected ${dayCount} days ago`;
}
