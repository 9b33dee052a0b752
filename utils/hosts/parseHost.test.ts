import fc from 'fast-check';

import { parseHost } from '@/utils/hosts/parseHost';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

test.each([
  ['10.20.0.7', '10.20.0.7', null],
  [' \t10.20.0.7\u00a0\n', '10.20.0.7', null],
  ['192.168.001.010', '192.168.1.10', null],
  ['WTG-07.Park.LOCAL', 'wtg-07.park.local', null],
  ['07.park.local', '07.park.local', null],
  ['wtg07', 'wtg07', null],
  ['10.20.0.7:8080', '10.20.0.7', 8080],
  ['http://10.20.0.7:8080/', '10.20.0.7', 8080],
  ['HTTP://WTG07/', 'wtg07', null],
])('parses %j as host %s and port %s', (text, host, port) => {
  expect(parseHost(text)).toEqual({ isValid: true, host, port });
});

test.each([
  ['', 'Enter an IP address'],
  ['http://', 'Enter an IP address'],
  [':80', 'Enter an IP address'],
  ['300.1.1.1', 'must be 0 to 255'],
  ['192.168.1', 'has four parts'],
  ['10.20.0.7.1', 'has four parts'],
  ['2130706433', 'has four parts'],
  ['0177.0.0.1', 'at most three digits'],
  ['0x7f.0.0.1', 'only digits and dots'],
  ['0x7f000001', 'only digits and dots'],
  ['192.168.1.1o', 'only digits and dots'],
  ['wtg.07', 'only digits and dots'],
  ['10.20.0.7.', 'end with a dot'],
  ['10..0.7', 'two in a row'],
  ['10,20,0,7', 'not commas'],
  ['10.20. 0.7', 'spaces'],
  ['10.20.0.\t7', 'spaces'],
  ['10.20.0.7@10.20.0.8', 'Remove the @'],
  ['10.20.0.7\\wtg08', 'without a path'],
  ['10.20.0.7#.local', 'without a path'],
  ['10.20.0.0/24', 'without a path'],
  ['https://10.20.0.7', 'HTTPS is not supported'],
  ['ftp://10.20.0.7', 'Only http://'],
  ['[::1]', 'IPv6'],
  ['10.20.0.7:', 'port must be a number'],
  ['10.20.0.7:0', 'port must be a number'],
  ['10.20.0.7:65536', 'port must be a number'],
  ['１０.２０.０.７', 'only the letters a to z'],
  ['par\u212a', 'only the letters a to z'],
  ['%31%30.20.0.7', 'only the letters a to z'],
  ['wtg_07', 'only the letters a to z'],
  ['wtg07-', 'hyphen'],
  ['xn--mhle-0ra.local', 'International hostnames'],
  ['a'.repeat(64), 'at most 63 characters'],
  [`${'a.'.repeat(127)}a`, 'at most 253 characters'],
])('rejects %j with a message containing %j', (text, cause) => {
  expect(parseHost(text)).toEqual({ isValid: false, message: expect.stringContaining(cause) });
});

describe('properties', () => {
  const octetsArbitrary = fc.array(fc.nat(255), { minLength: 4, maxLength: 4 });
  const partArbitrary = fc.oneof(
    { arbitrary: fc.stringMatching(/^0?[0-9]{1,2}$/), weight: 6 },
    { arbitrary: fc.stringMatching(/^(0[xX]|xn--)?[0-9a-gA-G-]{0,4}$/), weight: 3 },
    { arbitrary: fc.stringMatching(/^[0-9a@:/\\?#%_ \t\u00ad\u3002\uff11]{1,3}$/), weight: 1 },
  );
  const acceptedTextArbitrary = fc
    .tuple(
      fc.constantFrom('', ' ', 'http://', 'HTTP://', '//'),
      fc.array(partArbitrary, { minLength: 1, maxLength: 5 }).map((parts) => parts.join('.')),
      fc.constantFrom('', '/', ':8080', ':080/', '.'),
    )
    .map((segments) => segments.join(''))
    .filter((text) => parseHost(text).isValid);

  test('URL reads each accepted host unchanged', () => {
    const property = fc.property(acceptedTextArbitrary, (text) => {
      const { host } = parseHost(text);
      expect(new URL(`http://${host}/`).hostname).toBe(host);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a canonical host parses to itself', () => {
    const property = fc.property(acceptedTextArbitrary, (text) => {
      const { host } = parseHost(text);
      expect(parseHost(host)).toEqual({ isValid: true, host, port: null });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('zero-padded octets are decimal', () => {
    const property = fc.property(octetsArbitrary, (octets) => {
      const text = octets.map((octet) => String(octet).padStart(3, '0')).join('.');
      expect(parseHost(text).host).toBe(octets.join('.'));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('an HTTP URL gives its host and port', () => {
    const portArbitrary = fc.integer({ min: 1, max: 65_535 });
    const property = fc.property(fc.ipV4(), portArbitrary, (host, port) => {
      expect(parseHost(`http://${host}:${port}/`)).toEqual({ isValid: true, host, port });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('an address with an octet above 255 is rejected', () => {
    const largeOctetArbitrary = fc.integer({ min: 256, max: 999 });
    const property = fc.property(
      octetsArbitrary,
      fc.nat(3),
      largeOctetArbitrary,
      (octets, index, octet) => {
        expect(parseHost(octets.with(index, octet).join('.')).isValid).toBe(false);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('an address with fewer than four octets is rejected', () => {
    const property = fc.property(fc.array(fc.nat(), { minLength: 1, maxLength: 3 }), (octets) => {
      expect(parseHost(octets.join('.')).isValid).toBe(false);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
