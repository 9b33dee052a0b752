import { INVALID_PORT_MESSAGE, parsePort } from '@/utils/hosts/parsePort';

type HostParseResult =
  { isValid: true; host: string; port: number | null } | { isValid: false; message: string };

const MAX_HOSTNAME_LENGTH = 253;
const MAX_HOSTNAME_PART_LENGTH = 63;

/** Checked in order, so that the message names the most specific cause. */
const SYNTAX_ERRORS = [
  { pattern: /^https:\/\//i, message: 'HTTPS is not supported. Enter the HTTP address.' },
  { pattern: /:\//, message: 'Only http:// can come before the address.' },
  { pattern: /@/, message: 'Remove the @ and the text before it. The login has its own field.' },
  { pattern: /[/\\?#]/, message: 'Enter only the address, without a path after it.' },
  { pattern: /^\[|:.*:/, message: 'IPv6 is not supported. Enter an IPv4 address or a hostname.' },
  { pattern: /\s/, message: 'A host cannot contain spaces.' },
  { pattern: /,/, message: 'Separate the parts of a host with dots, not commas.' },
  {
    pattern: /[^A-Za-z0-9.:-]/,
    message: 'A host can contain only the letters a to z, digits, dots and hyphens.',
  },
];

/**
 * Parses a typed or pasted host, with an optional `http://`, port and trailing slash.
 * The returned host is canonical: `new URL` reads it unchanged.
 */
export function parseHost(text: string): HostParseResult {
  const authority = text
    .trim()
    .replace(/^http:\/\//i, '')
    .replace(/\/$/, '');
  const syntaxError = SYNTAX_ERRORS.find(({ pattern }) => pattern.test(authority));
  if (syntaxError) return { isValid: false, message: syntaxError.message };

  const [hostText = '', portText] = authority.toLowerCase().split(':');
  if (hostText === '') return { isValid: false, message: 'Enter an IP address or a hostname.' };

  const parts = hostText.split('.');
  const message = getPartsError(parts);
  if (message !== null) return { isValid: false, message };

  const port = portText === undefined ? null : parsePort(portText);
  if (portText !== undefined && port === null) {
    return { isValid: false, message: INVALID_PORT_MESSAGE };
  }

  // URL reads an octet with a leading zero as octal, so the zeros are removed here.
  const host = isAddressLike(parts) ? parts.map(Number).join('.') : hostText;
  return { isValid: true, host, port };
}

function getPartsError(parts: string[]): string | null {
  if (parts.includes('')) return 'A host cannot start or end with a dot, or have two in a row.';
  return isAddressLike(parts) ? getAddressError(parts) : getHostnameError(parts);
}

function isDecimal(part: string): boolean {
  return /^\d+$/.test(part);
}

function isAddressLike(parts: string[]): boolean {
  // URL reads any host whose last part is a decimal or hexadecimal number as an IPv4 address.
  const hasNumericLastPart = /^(\d+|0x[0-9a-f]*)$/.test(parts.at(-1) ?? '');
  // 192.168.1.1o is a valid hostname, but far more likely a mistyped address.
  const isMistypedAddress = parts.length === 4 && parts.slice(0, 3).every(isDecimal);
  return hasNumericLastPart || isMistypedAddress;
}

function getAddressError(parts: string[]): string | null {
  if (!parts.every(isDecimal)) return 'An IP address can contain only digits and dots.';
  if (parts.length !== 4) return 'An IP address has four parts, such as 192.168.1.10.';
  if (parts.some((part) => Number(part) > 255)) {
    return 'Each part of an IP address must be 0 to 255.';
  }
  if (parts.some((part) => part.length > 3)) {
    return 'Each part of an IP address has at most three digits.';
  }
  return null;
}

function getHostnameError(parts: string[]): string | null {
  if (parts.join('.').length > MAX_HOSTNAME_LENGTH) {
    return `A hostname has at most ${MAX_HOSTNAME_LENGTH} characters.`;
  }
  if (parts.some((part) => part.length > MAX_HOSTNAME_PART_LENGTH)) {
    return `Each part of a hostname has at most ${MAX_HOSTNAME_PART_LENGTH} characters.`;
  }
  if (parts.some((part) => part.startsWith('-') || part.endsWith('-'))) {
    return 'A part of a hostname cannot start or end with a hyphen.';
  }
  // URL parsers disagree on Punycode: some decode it, and some reject it.
  if (parts.some((part) => part.startsWith('xn--'))) {
    return 'International hostnames are not supported. Enter the IP address.';
  }
  return null;
}
