import { formatCsv } from '@/utils/csv/formatCsv';
import type { Profile } from '@/utils/profiles/profile';

const HEADER = ['profile', 'label', 'host', 'port', 'login', 'route'];

export function formatProfileCsv({ name, targets }: Pick<Profile, 'name' | 'targets'>): string {
  return formatCsv([
    HEADER,
    ...targets.map(({ label, host, port, login, route }) => [
      name,
      label,
      host,
      port,
      login,
      route,
    ]),
  ]);
}
