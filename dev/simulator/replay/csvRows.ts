import Papa from 'papaparse';

export type CsvRow = {
  /** Starts each error message, for example `measurements file, row 2`. The header is row 1. */
  location: string;
  getCell: (columnName: string) => string;
};

const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

export function parseCsvRows(text: string, fileLabel: string, requiredColumns: string[]): CsvRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: ',', skipEmptyLines: true });
  const [error] = errors;
  if (error) throw new Error(`${fileLabel}, row ${(error.row ?? 0) + 1}: ${error.message}`);

  const [header = [], ...rows] = data;
  const missingColumn = requiredColumns.find((columnName) => !header.includes(columnName));
  if (missingColumn) throw new Error(`${fileLabel}: the header has no column "${missingColumn}"`);

  return rows.map((cells, index) => {
    const location = `${fileLabel}, row ${index + 2}`;
    if (cells.length !== header.length) {
      throw new Error(`${location}: cell count is ${cells.length}; expected ${header.length}`);
    }
    return { location, getCell: (columnName) => cells[header.indexOf(columnName)]?.trim() ?? '' };
  });
}

/** Returns null for `NaN` and for an empty cell. */
export function parseNumberCell(row: CsvRow, columnName: string): number | null {
  const text = row.getCell(columnName);
  if (text === '' || text === 'NaN') return null;
  if (!NUMBER_PATTERN.test(text) || !Number.isFinite(Number(text))) {
    throw new Error(`${row.location}: "${columnName}" is "${text}"; expected a number or NaN`);
  }
  return Number(text);
}

export function formatUtcTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 19).replace('T', ' ');
}

/** `valueLabel` names `text` in the error message. */
export function parseUtcTime(text: string, valueLabel: string): number {
  const timeMs = Date.parse(`${text.replace(' ', 'T')}Z`);
  // The comparison rejects 30 February, which Date.parse reads as a day in March.
  if (Number.isNaN(timeMs) || formatUtcTime(timeMs) !== text) {
    throw new Error(`${valueLabel} is "${text}"; expected a UTC time as YYYY-MM-DD hh:mm:ss`);
  }
  return timeMs;
}

export function parseTimeCell(row: CsvRow, columnName: string): number {
  return parseUtcTime(row.getCell(columnName), `${row.location}: "${columnName}"`);
}
