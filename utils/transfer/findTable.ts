import { shallow } from 'zustand/vanilla/shallow';

import { getCell, isBlank, parseCsv, type CsvRow } from '@/utils/csv/parseCsv';
import { parseHost } from '@/utils/hosts/parseHost';
import { hasDottedName, hasIpAddress } from '@/utils/transfer/cellPatterns';
import { matchColumns, type ColumnIndexes } from '@/utils/transfer/columnNames';

// Each is tried in turn, because a title or notes with commas mislead papaparse's own guess.
const DELIMITERS = ['\t', ';', ','];
const MAX_HEADER_ROW_INDEX = 30;

export type Table = {
  /** Empty for a table of labels and hosts without a header. */
  headerCells: string[];
  columnIndexes: ColumnIndexes;
  columnCount: number;
  /** Where it is true, a host without a dot is more likely a note, such as DHCP or TBD. */
  hasIpAddresses: boolean;
  titleRows: CsvRow[];
  dataRows: CsvRow[];
};

type TableResult = { isValid: true; table: Table } | { isValid: false; message: string };

function getFilledIndexes({ cells }: CsvRow): number[] {
  return cells.flatMap((cell, index) => (isBlank(cell) ? [] : [index]));
}

function hasIpAddresses(rows: CsvRow[]): boolean {
  return rows.some(({ cells }) => cells.some(hasIpAddress));
}

function findQuoteError(rows: CsvRow[]): TableResult | null {
  const row = rows.find(({ hasQuoteError }) => hasQuoteError);
  if (!row) return null;
  return {
    isValid: false,
    message: `Line ${row.lineNumber} has a quotation mark (") that does not enclose a whole cell. Remove it and try again.`,
  };
}

function isHeaderRow({ cells }: CsvRow): boolean {
  const { label, host } = matchColumns(cells).columnIndexes;
  return label !== undefined && host !== undefined;
}

/** A row with an address or a port is a target, even if other cells of it are column names. */
function isRepeatedHeaderRow(row: CsvRow, { host }: ColumnIndexes): boolean {
  const isTarget = hasDottedName(getCell(row, host)) || row.cells.some((cell) => /^\d/.test(cell));
  return !isTarget && isHeaderRow(row);
}

function findTableWithHeader(rows: CsvRow[]): TableResult | null {
  const header = rows.slice(0, MAX_HEADER_ROW_INDEX + 1).find(isHeaderRow);
  if (!header) return null;
  const { columnIndexes, ambiguousName } = matchColumns(header.cells);
  if (ambiguousName !== null) {
    return {
      isValid: false,
      message: `Line ${header.lineNumber} has more than one “${ambiguousName}” column. Rename or remove the ones that Uptower should not use.`,
    };
  }

  const headerIndex = rows.indexOf(header);
  const titleRows = rows.slice(0, headerIndex);
  const dataRows: CsvRow[] = [];
  for (const row of rows.slice(headerIndex + 1)) {
    if (!isRepeatedHeaderRow(row, columnIndexes)) {
      dataRows.push(row);
    } else if (shallow(matchColumns(row.cells).columnIndexes, columnIndexes)) {
      titleRows.push(row);
    } else {
      return {
        isValid: false,
        message: `Lines ${header.lineNumber} and ${row.lineNumber} name different columns. Import one table at a time.`,
      };
    }
  }

  const table = {
    headerCells: header.cells,
    columnIndexes,
    columnCount: header.cells.length,
    hasIpAddresses: hasIpAddresses(dataRows),
    titleRows,
    dataRows,
  };
  return findQuoteError(rows) ?? { isValid: true, table };
}

/** Keeps a table such as "IP, Password" from being read as hosts and labels. */
function findIncompleteHeader(rows: CsvRow[]): TableResult | null {
  for (const row of rows.slice(0, MAX_HEADER_ROW_INDEX + 1)) {
    if (getFilledIndexes(row).length < 2 || row.cells.some(hasDottedName)) continue;
    const { label, host } = matchColumns(row.cells).columnIndexes;
    if (label === undefined && host === undefined) continue;
    const missingColumn =
      label === undefined
        ? 'labels. Name that column “Label” or “Turbine”.'
        : 'hosts. Name that column “Host” or “IP address”.';
    return {
      isValid: false,
      message: `Line ${row.lineNumber} names no column of ${missingColumn}`,
    };
  }
  return null;
}

/** A label such as "WTG01" is a valid hostname too, so dots and IP addresses add to the score. */
function getHostScore(rows: CsvRow[], columnIndex: number): number {
  const cells = rows.map((row) => getCell(row, columnIndex));
  return (
    cells.filter((cell) => parseHost(cell).isValid).length +
    cells.filter(hasDottedName).length +
    cells.filter(hasIpAddress).length
  );
}

function findTwoColumnTable(rows: CsvRow[]): TableResult | null {
  const indexPairs = rows.map(getFilledIndexes).filter((indexes) => indexes.length === 2);
  const [leftIndex, rightIndex] = indexPairs[0] ?? [];
  if (leftIndex === undefined || rightIndex === undefined) return null;
  if (indexPairs.length < rows.length / 2) return null;

  const leftScore = getHostScore(rows, leftIndex);
  const rightScore = getHostScore(rows, rightIndex);
  if (leftScore === 0 && rightScore === 0) return null;
  const columnIndexes =
    leftScore > rightScore
      ? { host: leftIndex, label: rightIndex }
      : { label: leftIndex, host: rightIndex };
  // One value beside every host is a password or a subnet mask, not a label.
  const distinctLabels = new Set(rows.map((row) => getCell(row, columnIndexes.label)));
  if (rows.length > 1 && distinctLabels.size === 1) return null;

  // Above IP addresses, a row without digits is a title or a header in another language.
  const firstDataIndex = hasIpAddresses(rows)
    ? rows.findIndex(({ cells }) => cells.some((cell) => /\d/.test(cell) || hasDottedName(cell)))
    : 0;
  const table = {
    headerCells: [],
    columnIndexes,
    columnCount: rightIndex + 1,
    hasIpAddresses: hasIpAddresses(rows),
    titleRows: rows.slice(0, firstDataIndex),
    dataRows: rows.slice(firstDataIndex),
  };
  return findQuoteError(rows) ?? { isValid: true, table };
}

/** Finds the delimiter, the columns and the first data row of a spreadsheet's text. */
export function findTable(text: string): TableResult {
  const rowsByDelimiter = DELIMITERS.map((delimiter) => parseCsv(text, delimiter));
  for (const findResult of [findTableWithHeader, findIncompleteHeader, findTwoColumnTable]) {
    for (const rows of rowsByDelimiter) {
      const result = findResult(rows);
      if (result) return result;
    }
  }
  return {
    isValid: false,
    message:
      'No table was found. Use two columns of labels and hosts, or name the columns “Label” and “Host” in the first line. Separate columns with tabs, commas or semicolons.',
  };
}
