import { getCell, isBlank, type CsvRow } from '@/utils/csv/parseCsv';
import { getNameKey, normalizeName } from '@/utils/profiles/names';
import { DEFAULT_PORT, MAX_NAME_LENGTH } from '@/utils/profiles/profile';
import { hasDottedName, hasIpAddress, isPlaceholder } from '@/utils/transfer/cellPatterns';
import type { Table } from '@/utils/transfer/findTable';
import { parseTargetRow, type TargetRow } from '@/utils/transfer/parseTargetRow';

const MODBUS_PORT = 502;

/** `label` and `message` are user text. `label` can be empty. */
export type RowIssue = { lineNumber: number; label: string; message: string };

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

function hasTargetData(row: CsvRow, { columnIndexes: { label, host } }: Table): boolean {
  return !isBlank(getCell(row, label) + getCell(row, host)) || row.cells.some(hasIpAddress);
}

function getWarnings({ cells, lastLineNumber }: CsvRow, row: TargetRow, table: Table): RowIssue[] {
  const { lineNumber, label, host, port, login, password } = row;
  const messages: string[] = [];
  // Ditto marks (") in consecutive rows are valid CSV for one cell that hides the rows between.
  if (cells.some((cell) => cell.includes('\n') && hasDottedName(cell))) {
    messages.push(
      `Quotation marks join lines ${lineNumber} to ${lastLineNumber} into one row. Check that no target is missing.`,
    );
  }
  if (!hasDottedName(host) && (table.hasIpAddresses || table.headerCells.length === 0)) {
    messages.push(`“${host}” is used as a hostname. Check that it is one.`);
  }
  if (port < DEFAULT_PORT || port === MODBUS_PORT) {
    messages.push(
      `Port ${port} is unusual for HTTP. Check that it is not a switch or Modbus port.`,
    );
  }
  if (login !== null && isPlaceholder(login)) {
    messages.push(`“${login}” is used as the login. Check that it is not a note.`);
  }
  if (password !== null && password !== password.trim()) {
    messages.push('The password starts or ends with a space, which counts as part of it.');
  }
  return messages.map((message) => ({ lineNumber, label, message }));
}

/** A cell that is merged over several rows has its text in the first of them only. */
function fillBlankCells(rows: CsvRow[], columnIndex: number | undefined): CsvRow[] {
  let text = '';
  return rows.map((row) => {
    const cell = getCell(row, columnIndex);
    if (!isBlank(cell)) text = cell;
    return {
      ...row,
      cells: row.cells.map((other, index) => (index === columnIndex ? text : other)),
    };
  });
}

function getLabelStem(label: string): string {
  return getNameKey(label).replace(/\d/g, '0');
}

/**
 * The label cell of an invalid row can hold a password, shifted there or in a note. The returned
 * function gives a label only if a row with an address has the same one, apart from its digits.
 */
function createLabelReader({ dataRows, columnIndexes }: Table): (row: CsvRow) => string {
  const knownStems = new Set(
    dataRows
      .filter((row) => hasDottedName(getCell(row, columnIndexes.host)))
      .map((row) => getLabelStem(getCell(row, columnIndexes.label))),
  );
  return (row) => {
    const label = normalizeName(getCell(row, columnIndexes.label));
    return knownStems.has(getLabelStem(label)) ? label.slice(0, MAX_NAME_LENGTH) : '';
  };
}

export function parseTable(table: Table): ParsedImport {
  const usedIndexes = Object.values(table.columnIndexes);
  const readLabel = createLabelReader(table);
  const parsedImport: ParsedImport = {
    rows: [],
    invalidRows: [],
    warnings: [],
    skippedLineNumbers: table.titleRows.map(({ lineNumber }) => lineNumber),
    ignoredColumnNames: table.headerCells
      .filter((cell, index) => !isBlank(cell) && !usedIndexes.includes(index))
      .map(normalizeName),
  };

  for (const csvRow of fillBlankCells(table.dataRows, table.columnIndexes.profile)) {
    const { lineNumber } = csvRow;
    if (!hasTargetData(csvRow, table)) {
      parsedImport.skippedLineNumbers.push(lineNumber);
      continue;
    }
    const result = parseTargetRow(csvRow, table);
    if (result.isValid) {
      parsedImport.rows.push(result.row);
      parsedImport.warnings.push(...getWarnings(csvRow, result.row, table));
    } else {
      parsedImport.invalidRows.push({
        lineNumber,
        label: readLabel(csvRow),
        message: result.message,
      });
    }
  }
  parsedImport.skippedLineNumbers.sort((first, second) => first - second);
  return parsedImport;
}
