import { parseHost } from '@/utils/hosts/parseHost';
import { parsePort } from '@/utils/hosts/parsePort';
import { DEFAULT_PORT, formatAddress, ROUTE_LABELS } from '@/utils/profiles/profile';
import type { TargetFormValues } from '@/utils/profiles/profileForm';

export function formatTargetTitle(label: string, index: number): string {
  return label.trim() || `Target ${index + 1}`;
}

/** Shows the address that Save would store, which can differ from the typed text. */
export function formatTargetSummary({ host, port, route }: TargetFormValues): string {
  const result = parseHost(host);
  if (!result.isValid) return ROUTE_LABELS[route];
  const portNumber = result.port ?? parsePort(port.trim()) ?? DEFAULT_PORT;
  return `${formatAddress({ host: result.host, port: portNumber })} · ${ROUTE_LABELS[route]}`;
}
