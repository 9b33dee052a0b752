import { parseCsv } from '@/utils/csv/parseCsv';

function getLineNumbers(text) {
  return parseCsv(text, ',').map(({ lineNumber }) => lineNumber);
}

test('counts blank rows in line numbers without returning them', () => {
  expect(getLineNumbers('a,b\n\n , \nc,d\n')).toEqual([1, 4]);
});

test('counts the line breaks inside a quoted cell', () => {
  expect(getLineNumbers('a,"b\r\nc"\r\nd,e')).toEqual([1, 3]);
});

test('splits rows at mixed line breaks', () => {
  expect(parseCsv('a\r\nb\nc\rd', ',').map(({ cells }) => cells)).toEqual([
    ['a'],
    ['b'],
    ['c'],
    ['d'],
  ]);
});

test('marks the row in which an unmatched quotation mark starts', () => {
  expect(parseCsv('a,b\nc,"d\ne,f', ',').map((row) => row.hasQuoteError)).toEqual([false, true]);
});
