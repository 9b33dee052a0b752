import { findTable } from '@/utils/transfer/findTable';
import { parseTable } from '@/utils/transfer/parseTable';

function parseLines(...lines) {
  return parseTable(findTable(lines.join('\n')).table);
}

describe('cells', () => {
  test.each([
    ['T1,127.0.0.1,', 80],
    ['T1,127.0.0.1,8080', 8080],
    ['T1,http://127.0.0.1:8080/,', 8080],
  ])('reads the row %s as port %d', (line, port) => {
    expect(parseLines('label,host,port', line).rows[0].port).toBe(port);
  });

  test.each([
    ['Direct', 'direct'],
    ['park', 'park'],
    ['Park network', 'park'],
    ['', null],
  ])('reads the route %j as %s', (cell, route) => {
    const parsedImport = parseLines('label,host,route', `T1,127.0.0.1,${cell}`);

    expect(parsedImport.rows[0].route).toBe(route);
  });

  test.each(['-', '********', 'n/a', '#REF!', 'Same as above', 'see KeePass'])(
    'reads the placeholder %j as a missing password',
    (cell) => {
      const parsedImport = parseLines('label,host,password', `T1,127.0.0.1,${cell}`);

      expect(parsedImport.rows[0].password).toBeNull();
    },
  );

  test.each([' a  b ', "'=x", 'e\u0301'])('keeps the password %j unchanged', (password) => {
    const parsedImport = parseLines('label,host,password', `T1,127.0.0.1,${password}`);

    expect(parsedImport.rows[0].password).toBe(password);
  });
});

describe('invalid rows', () => {
  test.each([
    ['T2,300.1.1.1,,', 'Each part of an IP address must be 0 to 255.'],
    ['T2,,,', 'Enter an IP address or a hostname.'],
    [',127.0.0.2,,', 'Enter a label.'],
    [`${'x'.repeat(41)},127.0.0.2,,`, 'at most 40 characters'],
    ['T2,127.0.0.2,70000,', 'The port must be'],
    ['T2,127.0.0.2,8.000,', 'The port must be'],
    ['T2,127.0.0.2:81,82,', 'The host names port 81'],
    ['T2,127.0.0.2,,radio', 'The route must be'],
    ['T2,127.0.0.2,80,park,extra', 'more cells than the table has columns'],
  ])('reports the line number and cause of %s', (line, cause) => {
    const parsedImport = parseLines('label,host,port,route', 'T1,127.0.0.1,,', '', line);

    expect(parsedImport.invalidRows).toMatchObject([
      { lineNumber: 4, message: expect.stringContaining(cause) },
    ]);
  });

  test('reports each invalid cell of a row', () => {
    const parsedImport = parseLines('label,host,port', 'T1,127.0.1,0');

    expect(parsedImport.invalidRows[0].message).toMatch(/^An IP address .*\nThe port /);
  });

  test.each([
    ['under IP address', 'WTG,IP address'],
    ['without a header', 'T0,127.0.0.9'],
  ])('reports a word in place of an address %s', (_description, firstLine) => {
    const parsedImport = parseLines(firstLine, 'T1,127.0.0.1', 'T2,DHCP');

    expect(parsedImport.invalidRows).toMatchObject([
      { label: 'T2', message: expect.stringContaining('not an IP address') },
    ]);
  });

  test('reports a target that is shifted into ignored columns', () => {
    const parsedImport = parseLines('label,host,type,notes', ',,T1,127.0.0.1');

    expect(parsedImport.invalidRows).toMatchObject([{ lineNumber: 2 }]);
  });

  test('reports a headerless row without a host', () => {
    const parsedImport = parseLines('T1\t', 'T2\t127.0.0.2');

    expect(parsedImport.invalidRows).toMatchObject([{ lineNumber: 1, label: 'T1' }]);
  });

  test.each([
    ['inside an address', 'x,T1,http://admin:s3cret@127.0.0.1'],
    ['noted after an address', 'x,T1,127.0.0.1 (pw s3cret)'],
    ['noted below the table', ',Password for all: s3cret'],
    ['shifted into the label column', 'x,s3cret,T1,127.0.0.1'],
    ['shifted into the port column', 'x,T1,127.0.0.1,s3cret'],
    ['shifted into the route column', 'x,T1,127.0.0.1,80,s3cret'],
  ])('does not quote a password %s', (_description, line) => {
    const { invalidRows } = parseLines('password,label,host,port,route', line);

    expect(invalidRows).toHaveLength(1);
    expect(JSON.stringify(invalidRows)).not.toContain('s3cret');
  });
});

describe('warnings', () => {
  test('warns when ditto marks join two rows', () => {
    const parsedImport = parseLines('label,host,notes', 'T1,127.0.0.1,"', 'T2,127.0.0.2,"');

    expect(parsedImport.warnings[0].message).toContain('join lines 2 to 3');
  });

  test('accepts a note of several lines without a warning', () => {
    const parsedImport = parseLines('label,host,notes', 'T1,127.0.0.1,"New gearbox', 'in May"');

    expect(parsedImport.warnings).toEqual([]);
  });

  test('warns about a word among the IP addresses of a Host column', () => {
    const parsedImport = parseLines('label,host', 'T1,127.0.0.1', 'T2,TBD');

    expect(parsedImport.warnings).toMatchObject([
      { label: 'T2', message: expect.stringContaining('used as a hostname') },
    ]);
  });

  test('warns about serial numbers that are pasted in place of hosts', () => {
    const parsedImport = parseLines('WTG 01,V91204');

    expect(parsedImport.warnings[0].message).toContain('used as a hostname');
  });

  test.each([3, 502])('warns about the switch or Modbus port %d', (port) => {
    const parsedImport = parseLines('label,host,port', `T1,127.0.0.1,${port}`);

    expect(parsedImport.warnings[0].message).toContain('unusual for HTTP');
  });

  test('warns about a ditto mark as the login', () => {
    const parsedImport = parseLines('label,host,login', 'T1,127.0.0.1,""""');

    expect(parsedImport.warnings[0].message).toContain('used as the login');
  });

  test('warns about a space around a password', () => {
    const parsedImport = parseLines('label, host, password', 'T1, 127.0.0.1, abc');

    expect(parsedImport.warnings[0].message).toContain('starts or ends with a space');
  });
});
