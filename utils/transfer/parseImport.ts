import { isBlank } from '@/utils/csv/parseCsv';
import type { FilePickResult } from '@/utils/platform/dependencies';
import { findTable } from '@/utils/transfer/findTable';
import { parseTable, type ParsedImport } from '@/utils/transfer/parseTable';

export const MAX_IMPORT_BYTE_COUNT = 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 2000;

const TOO_LARGE_MESSAGE =
  'The list is larger than 1 MB. Remove unneeded columns, or import it in parts.';
const TOO_MANY_ROWS_MESSAGE = 'The list has more than 2,000 rows. Import it in parts.';
const ENCODING_MESSAGE =
  'The list could not be read as text. In your spreadsheet program, save it as CSV UTF-8 and try again.';

/** `message` is user text. */
export type ImportParseResult =
  { isValid: true; parsedImport: ParsedImport } | { isValid: false; message: string };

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
