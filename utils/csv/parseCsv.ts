import { parse } from 'papaparse';

export type CsvRow = {
  cells: string[];
  /** Counts from 1 and includes empty lines. */
  lineNumber: number;
  /** Greater than `lineNumber` if a quoted cell contains a line break. */
  lastLineNumber: number;
  /** An unmatched quotation mark can merge any number of later lines into this row. */
  hasQuoteError: boolean;
};

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/** Returns an empty string if `row` has no such column. */
export function getCell(row: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

/** Omits rows whose cells are all blank. */
export function parseCsv(text: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  let lineNumber = 1;

  // papaparse accepts one kind of line break for the whole text.
  parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }) {
      const lastLineNumber = lineNumber + cells.join('').split('\n').length - 1;
      // Pasted cells do not escape ditto marks ("), so two of them enclose the cells between.
      const hasJoinedCells = delimiter === '\t' && cells.some((cell) => cell.includes('\t'));
      const hasQuoteError = errors.length > 0 || hasJoinedCells;
      if (!cells.every(isBlank)) rows.push({ cells, lineNumber, lastLineNumber, hasQuoteError });
      lineNumber = lastLineNumber + 1;
    },
  });
  return rows;
}
