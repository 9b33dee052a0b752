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
