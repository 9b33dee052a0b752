import { parseHost } from '@/utils/hosts/parseHost';
import { parsePort } from '@/utils/hosts/parsePort';
import { DEFAULT_PORT, formatAddressAndRoute, ROUTE_LABELS } from '@/utils/profiles/profile';
import type { TargetFormValues } from '@/utils/profiles/profileForm';

export function formatTargetTitle(label: string, index: number): string {
  return label.trim() || `Target ${index + 1}`;
}

/** The host text still contains a typed port if its card was collapsed before the field's blur. */
export function getPortText({ host, port }: TargetFormValues): string {
  const result = parseHost(host);
  return result.isValid && result.port !== null ? String(result.port) : port.trim();
}

/** Shows the address that Save would store, which can differ from the typed text. */
export function formatTargetSummary(target: TargetFormValues): string {
  const result = parseHost(target.host);
  if (!result.isValid) return ROUTE_LABELS[target.route];
  const port = parsePort(getPortText(target)) ?? DEFAULT_PORT;
  return formatAddressAndRoute({ host: result.host, port, route: target.route });
}
