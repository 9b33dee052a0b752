import { isPrivateHost } from '@/utils/hosts/isPrivateHost';
import { parseHost } from '@/utils/hosts/parseHost';

/** Whether the app may send any request to `host`. */
export function isHostAllowed(host: string, confirmedHosts: readonly string[]): boolean {
  // A URL parser can read a non-canonical host, such as 010.0.0.1, as a different address.
  const parsedHost = parseHost(host);
  if (!parsedHost.isValid || parsedHost.host !== host) return false;
  return isPrivateHost(host) || confirmedHosts.includes(host);
}
