import { parseHost } from '@/utils/hosts/parseHost';
import { parsePort } from '@/utils/hosts/parsePort';
import { DEFAULT_PORT, formatAddress, ROUTE_LABELS } from '@/utils/profiles/profile';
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
  const routeLabel = ROUTE_LABELS[target.route];
  const result = parseHost(target.host);
  if (!result.isValid) return routeLabel;
  const port = parsePort(getPortText(target)) ?? DEFAULT_PORT;
  return `${formatAddress({ host: result.host, port })} · ${routeLabel}`;
}
