import { parseHost } from '@/utils/hosts/parseHost';
import { createCopyName, getNameKey } from '@/utils/profiles/names';
import { DEFAULT_PORT, MAX_NAME_LENGTH } from '@/utils/profiles/profile';
import type { TargetFormValues } from '@/utils/profiles/profileForm';
import { getPortText } from '@/utils/profiles/targetText';

/**
 * The last number, or the last before a closing note in parentheses: 07 in "WTG 07 (V90)".
 * At most 9 digits, so that the incremented number is exact.
 */
const TURBINE_NUMBER = /\d{1,9}(?=\D*(\(.*\))?$)/;
const IP_ADDRESS = /^[\d.]+$/;

export function createBlankTarget(previousTarget?: TargetFormValues): TargetFormValues {
  return {
    targetId: null,
    label: '',
    host: '',
    port: previousTarget ? getPortText(previousTarget) : String(DEFAULT_PORT),
    login: previousTarget?.login ?? '',
    password: previousTarget?.password ?? '',
    passwordStatus: 'required',
    route: previousTarget?.route ?? 'park',
  };
}

/** Keeps leading zeros. Returns null if `text` has no number. */
function incrementTurbineNumber(text: string, offset: number): string | null {
  if (!TURBINE_NUMBER.test(text)) return null;
  return text.replace(TURBINE_NUMBER, (digits) =>
    String(Number(digits) + offset).padStart(digits.length, '0'),
  );
}

function incrementLabel(label: string, offset: number): string | null {
  const nextLabel = incrementTurbineNumber(label.trim(), offset);
  return nextLabel !== null && nextLabel.length <= MAX_NAME_LENGTH ? nextLabel : null;
}

function getCanonicalHost(hostText: string | null): string | null {
  const result = parseHost(hostText ?? '');
  return result.isValid ? result.host : null;
}

function incrementHost(hostText: string, offset: number): string | null {
  const host = getCanonicalHost(hostText);
  if (host === null) return null;

  if (IP_ADDRESS.test(host)) {
    const address = getCanonicalHost(incrementTurbineNumber(host, offset));
    const isBroadcastAddress = address?.endsWith('.255');
    return isBroadcastAddress ? null : address;
  }

  // A number in the domain identifies the park, so only the first part is incremented.
  const [firstPart = '', ...domainParts] = host.split('.');
  const nextFirstPart = incrementTurbineNumber(firstPart, offset);
  return nextFirstPart === null ? null : [nextFirstPart, ...domainParts].join('.');
}

/**
 * Copies `source` as the next turbine. Label and host advance by the same offset, the smallest at
 * which `targets` uses neither, so that they keep referring to the same turbine.
 */
export function createTargetCopy(
  source: TargetFormValues,
  targets: TargetFormValues[],
): TargetFormValues {
  const labels = targets.map(({ label }) => label);
  const labelKeys = labels.map(getNameKey);
  const hosts = targets.map(({ host }) => getCanonicalHost(host));
  const isDirect = source.route === 'direct';

  function isOffsetUsed(offset: number): boolean {
    const label = incrementLabel(source.label, offset);
    const host = isDirect ? null : incrementHost(source.host, offset);
    const isLabelUsed = label !== null && labelKeys.includes(getNameKey(label));
    return isLabelUsed || (host !== null && hosts.includes(host));
  }

  let offset = 1;
  while (isOffsetUsed(offset)) offset += 1;

  const copyLabel = source.label.trim() === '' ? '' : createCopyName(source.label, labels);
  return {
    ...createBlankTarget(source),
    label: incrementLabel(source.label, offset) ?? copyLabel,
    // Service ports share one address. On the park network, a repeated host is the wrong turbine.
    host: isDirect ? source.host : (incrementHost(source.host, offset) ?? ''),
  };
}
