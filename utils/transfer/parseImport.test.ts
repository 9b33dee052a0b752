import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
  parseImportFile,
  parseImportText,
} from '@/utils/transfer/parseImport';

const EXPECTED_TARGETS = [
  ['T1', '127.0.0.1'],
  ['Sør mast', '127.0.0.2'],
];

function parseLines(...lines) {
  return parseImportText(lines.join('\n'));
}

function getTargets({ parsedImport }) {
  return parsedImport.rows.map(({ label, host }) => [label, host]);
}

function createRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => `T${index},127.0.0.1`);
}

describe('table layout', () => {
  test.each([
    ['commas', 'label,host\nT1,127.0.0.1\nSør mast,127.0.0.2'],
    ['semicolons', 'label;host\nT1;127.0.0.1\nSør mast;127.0.0.2'],
    ['tabs', 'label\thost\nT1\t127.0.0.1\nSør mast\t127.0.0.2'],
    [
      'a BOM and quoted cells',
      '\ufeff"label","host"\r\n"T1","127.0.0.1"\r\n"Sør mast","127.0.0.2"',
    ],
    ['empty rows', '\nlabel,host\n,\nT1,127.0.0.1\n  \nSør mast,127.0.0.2\n\n'],
    ['a title with commas', 'Hill, Dale, 2027\nlabel;host\nT1;127.0.0.1\nSør mast;127.0.0.2'],
    ['other column names', ' IP-Address (LAN) ,TURBINE\n127.0.0.1,T1\n127.0.0.2,Sør mast'],
    ['extra columns', 'no;label;notes;host\n1;T1;a, b, c;127.0.0.1\n2;Sør mast;"a; b";127.0.0.2'],
    ['a street address', 'name,address,ip\nT1,Hill,127.0.0.1\nSør mast,Dale,127.0.0.2'],
    ['hostnames beside addresses', 'wtg,host,ip\nT1,plc1,127.0.0.1\nSør mast,plc2,127.0.0.2'],
    ['a Modbus address', 'wtg,address,PLC IP\nT1,1,127.0.0.1\nSør mast,2,127.0.0.2'],
    [
      'the address of a router',
      'wtg,IP address (router),IP (controller)\nT1,127.0.9.1,127.0.0.1\nSør mast,127.0.9.2,127.0.0.2',
    ],
    ['hostnames as labels', 'hostname,ip\nT1,127.0.0.1\nSør mast,127.0.0.2'],
    ['padded cells', 'label, host\n T1 , 127.000.000.001 \nSør\u00a0mast, 127.0.0.2'],
    ['a note below the table', 'label,host,notes\nT1,127.0.0.1\nSør mast,127.0.0.2\n,,Checked'],
    ['a header above each block', 'Turbine,IP\nT1,127.0.0.1\n\nDevice,IP\nSør mast,127.0.0.2'],
    ['no header', 'T1\t127.0.0.1\nSør mast\t127.0.0.2\n'],
    ['no header and hosts first', '127.0.0.1\tT1\n127.0.0.2\tSør mast'],
    ['no header and empty columns', '\tT1\t\t127.0.0.1\t\n\tSør mast\t\t127.0.0.2\t'],
    ['a header in another language', 'Anlage;Adresse\nT1;127.0.0.1\nSør mast;127.0.0.2'],
  ])('reads the same targets from a table with %s', (_description, text) => {
    const result = parseImportText(text);

    expect(getTargets(result)).toEqual(EXPECTED_TARGETS);
    expect(result.parsedImport.invalidRows).toEqual([]);
  });

  test('reads the dotted column as hosts when both columns are valid hostnames', () => {
    expect(getTargets(parseLines('wtg01.lan,WTG01'))).toEqual([['WTG01', 'wtg01.lan']]);
  });

  test('reads words as hostnames in a list without IP addresses', () => {
    expect(getTargets(parseLines('WTG 01,plc01'))).toEqual([['WTG 01', 'plc01']]);
  });

  test('reads a headerless row whose label is a column name as a target', () => {
    expect(getTargets(parseLines('Turbine,127.0.0.1'))).toEqual([['Turbine', '127.0.0.1']]);
  });

  test('reports the lines that it skips', () => {
    const { parsedImport } = parseLines('Addresses', 'label,host,notes', 'T1,127.0.0.1', ',,Done');

    expect(parsedImport.skippedLineNumbers).toEqual([1, 4]);
  });

  test.each(['Serial', 'Port (Modbus)', 'Password (Wi-Fi)'])(
    'reports the column %s as ignored',
    (name) => {
      const { parsedImport } = parseLines(`label,${name},host,`, 'T1,502,127.0.0.1,');

      expect(parsedImport.ignoredColumnNames).toEqual([name]);
    },
  );
});

describe('cells', () => {
  test.each([
    ['T1,127.0.0.1,', 80],
    ['T1,127.0.0.1,8080', 8080],
    ['T1,http://127.0.0.1:8080/,', 8080],
  ])('reads the row %s as port %d', (line, port) => {
    expect(parseLines('label,host,port', line).parsedImport.rows[0].port).toBe(port);
  });

  test.each([
    ['Direct', 'direct'],
    ['park', 'park'],
    ['Park network', 'park'],
    ['', null],
  ])('reads the route %j as %s', (cell, route) => {
    const { parsedImport } = parseLines('label,host,route', `T1,127.0.0.1,${cell}`);

    expect(parsedImport.rows[0].route).toBe(route);
  });

  test.each(['-', '********', 'n/a', '#REF!', 'Same as above', 'see KeePass'])(
    'reads the placeholder %j as a missing password',
    (cell) => {
      const { parsedImport } = parseLines('label,host,password', `T1,127.0.0.1,${cell}`);

      expect(parsedImport.rows[0].password).toBeNull();
    },
  );

  test.each([' a  b ', "'=x", 'e\u0301'])('keeps the password %j unchanged', (password) => {
    const { parsedImport } = parseLines('label,host,password', `T1,127.0.0.1,${password}`);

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
    const { parsedImport } = parseLines('label,host,port,route', 'T1,127.0.0.1,,', '', line);

    expect(parsedImport.invalidRows).toMatchObject([
      { lineNumber: 4, message: expect.stringContaining(cause) },
    ]);
  });

  test('reports each invalid cell of a row', () => {
    const { parsedImport } = parseLines('label,host,port', 'T1,127.0.1,0');

    expect(parsedImport.invalidRows[0].message).toMatch(/^An IP address .*\nThe port /);
  });

  test.each([
    ['under IP address', 'WTG,IP address'],
    ['without a header', 'T0,127.0.0.9'],
  ])('reports a word in place of an address %s', (_description, firstLine) => {
    const { parsedImport } = parseLines(firstLine, 'T1,127.0.0.1', 'T2,DHCP');

    expect(parsedImport.invalidRows).toMatchObject([
      { label: 'T2', message: expect.stringContaining('not an IP address') },
    ]);
  });

  test('reports a target that is shifted into ignored columns', () => {
    const { parsedImport } = parseLines('label,host,type,notes', ',,T1,127.0.0.1');

    expect(parsedImport.invalidRows).toMatchObject([{ lineNumber: 2 }]);
  });

  test('reports a headerless row without a host', () => {
    const { parsedImport } = parseLines('T1\t', 'T2\t127.0.0.2');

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
    const { invalidRows } = parseLines('password,label,host,port,route', line).parsedImport;

    expect(invalidRows).toHaveLength(1);
    expect(JSON.stringify(invalidRows)).not.toContain('s3cret');
  });
});

describe('warnings', () => {
  test('warns when ditto marks join two rows', () => {
    const { parsedImport } = parseLines('label,host,notes', 'T1,127.0.0.1,"', 'T2,127.0.0.2,"');

    expect(parsedImport.warnings[0].message).toContain('join lines 2 to 3');
  });

  test('accepts a note of several lines without a warning', () => {
    const { parsedImport } = parseLines('label,host,notes', 'T1,127.0.0.1,"New gearbox', 'in May"');

    expect(parsedImport.warnings).toEqual([]);
  });

  test('warns about a word among the IP addresses of a Host column', () => {
    const { parsedImport } = parseLines('label,host', 'T1,127.0.0.1', 'T2,TBD');

    expect(parsedImport.warnings).toMatchObject([
      { label: 'T2', message: expect.stringContaining('used as a hostname') },
    ]);
  });

  test('warns about serial numbers that are pasted in place of hosts', () => {
    const { parsedImport } = parseLines('WTG 01,V91204');

    expect(parsedImport.warnings[0].message).toContain('used as a hostname');
  });

  test.each([3, 502])('warns about the switch or Modbus port %d', (port) => {
    const { parsedImport } = parseLines('label,host,port', `T1,127.0.0.1,${port}`);

    expect(parsedImport.warnings[0].message).toContain('unusual for HTTP');
  });

  test('warns about a ditto mark as the login', () => {
    const { parsedImport } = parseLines('label,host,login', 'T1,127.0.0.1,""""');

    expect(parsedImport.warnings[0].message).toContain('used as the login');
  });

  test('warns about a space around a password', () => {
    const { parsedImport } = parseLines('label, host, password', 'T1, 127.0.0.1, abc');

    expect(parsedImport.warnings[0].message).toContain('starts or ends with a space');
  });
});

describe('refusals', () => {
  test.each([
    ['blank text', ' \n', 'is empty'],
    ['a header alone', 'label,host', 'no rows'],
    ['a replacement character', 'label,host\nS\ufffdr,127.0.0.1', 'save it as CSV UTF-8'],
    ['prose', 'Addresses follow tomorrow', 'No table was found'],
    ['three columns without a header', 'T1,127.0.0.1,admin', 'No table was found'],
    ['hosts and passwords', 'ip,password\n127.0.0.1,abc', 'Line 1 names no column of labels'],
    ['hosts and passwords without a header', '127.0.0.1,abc\n127.0.0.2,abc', 'No table was found'],
    ['labels and serial numbers', 'turbine,serial\nT1,A1', 'Line 1 names no column of hosts'],
    ['two host columns', 'label,IP (old),IP (new)\nT1,127.0.0.1,127.0.0.2', 'more than one “IP”'],
    ['two spellings of IP', 'label,IP address,IP\nT1,127.0.0.1,127.0.0.2', 'more than one “IP”'],
    [
      'pasted ditto marks',
      'label\thost\tlogin\tpassword\tnotes\nT1\t127.0.0.1\t"\t"\tNew gearbox',
      'Line 2 has a quotation',
    ],
    [
      'a second table with other columns',
      'wtg,ip,user,password\nT1,127.0.0.1,a,b\nwtg,ip,password,user\nT2,127.0.0.2,b,a',
      'Lines 1 and 3 name different columns',
    ],
    ['an unmatched quote', 'label,host\n"T1,127.0.0.1\nT2,127.0.0.2', 'Line 2 has a quotation'],
  ])('refuses %s and names the cause', (_description, text, cause) => {
    expect(parseImportText(text).message).toContain(cause);
  });

  test('accepts 2,000 rows below a header', () => {
    const result = parseLines('label,host', ...createRows(MAX_IMPORT_ROW_COUNT));

    expect(result.parsedImport.rows).toHaveLength(2000);
  });

  test('refuses 2,001 rows', () => {
    expect(parseLines(...createRows(MAX_IMPORT_ROW_COUNT + 1)).message).toContain('2,000 rows');
  });

  test('measures the 1 MB limit in UTF-8 bytes', () => {
    const notes = 'ø'.repeat(MAX_IMPORT_BYTE_COUNT / 2);

    expect(parseLines('label,host,notes', `T1,127.0.0.1,${notes}`).message).toContain('1 MB');
  });

  test.each([
    ['tooLarge', '1 MB'],
    ['unreadable', 'save it as CSV UTF-8'],
  ])('refuses a file with the pick status %s', (status, cause) => {
    expect(parseImportFile({ status }).message).toContain(cause);
  });
});
