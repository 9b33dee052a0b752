import { formatCsv } from '@/utils/csv/formatCsv';

const BYTE_ORDER_MARK = '\ufeff';

test('starts with a byte order mark and separates rows with CRLF', () => {
  expect(
    formatCsv([
      ['a', 'b'],
      ['c', 'd'],
    ]),
  ).toBe(`${BYTE_ORDER_MARK}a,b\r\nc,d`);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', "'=1"])(
  'prefixes the text %j with an apostrophe',
  (cell) => {
    expect(formatCsv([[cell]])).toBe(`${BYTE_ORDER_MARK}'${cell}`);
  },
);

test('keeps a negative number as a number', () => {
  expect(formatCsv([[-250.5]])).toBe(`${BYTE_ORDER_MARK}-250.5`);
});

test.each([
  ['x;=1+1', "x;'=1+1"],
  ['\t@A1', "\t'@A1"],
  ['x\r\n-A1', "x\r\n'-A1"],
])('escapes the formula that splitting %j at another delimiter would expose', (cell, expected) => {
  expect(formatCsv([[cell]])).toContain(expected);
});
