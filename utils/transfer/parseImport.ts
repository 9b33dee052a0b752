import { isBlank, type CsvRow } from '@/utils/csv/parseCsv';
import type { FilePickResult } from '@/utils/platform/dependencies';
import { normalizeName } from '@/utils/profiles/names';
import { hasDottedName, hasIpAddress } from '@/utils/transfer/cellPatterns';
import { findTable, type Table } from '@/utils/transfer/findTable';
import { parseTargetRow, type RowIssue, type TargetRow } from '@/utils/transfer/parseTargetRow';

export const MAX_IMPORT_BYTE_COUNT = 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 2000;

const TOO_LARGE_MESSAGE =
  'The list is larger than 1 MB. Remove unneeded columns, or import it in parts.';
const TOO_MANY_ROWS_MESSAGE = 'The list has more than 2,000 rows. Import it in parts.';
const ENCODING_MESSAGE =
  'The list could not be read as text. In your spreadsheet program, save it as CSV UTF-8 and try again.';

export type ParsedImport = {
  rows: TargetRow[];
  /** Rows that are not imported. */
  invalidRows: RowIssue[];
  /** About rows that are imported, but possibly not as the user meant them. */
  warnings: RowIssue[];
  /** Lines that hold no target, such as a title above the table or a note below it. */
  skippedLineNumbers: number[];
  ignoredColumnNames: string[];
};

/** `message` is user text. */
export type ImportParseResult =
  { isValid: true; parsedImport: ParsedImport } | { isValid: false; message: string };

function hasTargetData({ cells }: CsvRow, usedIndexes: number[]): boolean {
  return cells.some(hasIpAddress) || usedIndexes.some((index) => !isBlank(cells[index] ?? ''));
}

function getWarnings({ cells, lastLineNumber }: CsvRow, row: TargetRow): RowIssue[] {
  const { lineNumber, label, password } = row;
  const messages: string[] = [];
  // Ditto marks (") in consecutive rows are valid CSV for one cell that hides the rows between.
  if (cells.some((cell) => cell.includes('\n') && hasDottedName(cell))) {
    messages.push(
      `Quotation marks join lines ${lineNumber} to ${lastLineNumber} into one row. Check that no target is missing.`,
    );
  }
  if (password !== null && password !== password.trim()) {
    messages.push('The password starts or ends with a space, which counts as part of it.');
  }
  return messages.map((message) => ({ lineNumber, label, message }));
}

function parseTable(table: Table): ParsedImport {
  const usedIndexes = Object.values(table.columnIndexes);
  const parsedImport: ParsedImport = {
    rows: [],
    invalidRows: [],
    warnings: [],
    skippedLineNumbers: table.titleRows.map(({ lineNumber }) => lineNumber),
    ignoredColumnNames: table.headerCells
      .filter((cell, index) => !isBlank(cell) && !usedIndexes.includes(index))
      .map(normalizeName),
  };

  for (const csvRow of table.dataRows) {
    if (!hasTargetData(csvRow, usedIndexes)) {
      parsedImport.skippedLineNumbers.push(csvRow.lineNumber);
      continue;
    }
    const result = parseTargetRow(csvRow, table);
    if (result.isValid) {
      parsedImport.rows.push(result.row);
      parsedImport.warnings.push(...getWarnings(csvRow, result.row));
    } else {
      parsedImport.invalidRows.push(result.issue);
    }
  }
  return parsedImport;
}

/** Parses CSV or pasted spreadsheet cells. The result accounts for each row that is not blank. */
export function parseImportText(text: string): ImportParseResult {
  if (new TextEncoder().encode(text).length > MAX_IMPORT_BYTE_COUNT) {
    return { isValid: false, message: TOO_LARGE_MESSAGE };
  }
  if (text.includes('\ufffd')) return { isValid: false, message: ENCODING_MESSAGE };
  if (isBlank(text)) {
    return {
      isValid: false,
      message: 'The list is empty. Paste cells, or choose a file, with labels and hosts.',
    };
  }

  const result = findTable(text);
  if (!result.isValid) return result;
  const rowCount = result.table.dataRows.length;
  if (rowCount > MAX_IMPORT_ROW_COUNT) return { isValid: false, message: TOO_MANY_ROWS_MESSAGE };
  if (rowCount === 0) {
    return {
      isValid: false,
      message: 'The list has column names but no rows. Add one row for each target.',
    };
  }
  return { isValid: true, parsedImport: parseTable(result.table) };
}

/** Returns null if the user closed the file picker. */
export function parseImportFile(pickResult: FilePickResult): ImportParseResult | null {
  switch (pickResult.status) {
    case 'picked':
      return parseImportText(pickResult.text);
    case 'tooLarge':
      return { isValid: false, message: TOO_LARGE_MESSAGE };
    case 'unreadable':
      return { isValid: false, message: ENCODING_MESSAGE };
    case 'cancelled':
      return null;
  }
}
