import ipaddr from 'ipaddr.js';

const PRIVATE_NETWORKS = [
  '10.0.0.0/8',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '169.254.0.0/16',
  '100.64.0.0/10',
  '127.0.0.0/8',
].map((cidr) => ipaddr.IPv4.parseCIDR(cidr));

const PRIVATE_DOMAIN_SUFFIXES = ['.local', '.lan', '.internal', '.home.arpa'];

/** `host` must be canonical, as returned by `parseHost`. */
export function isPrivateHost(host: string): boolean {
  if (ipaddr.IPv4.isValid(host)) {
    const address = ipaddr.IPv4.parse(host);
    return PRIVATE_NETWORKS.some((network) => address.match(network));
  }
  return !host.includes('.') || PRIVATE_DOMAIN_SUFFIXES.some((suffix) => host.endsWith(suffix));
}
