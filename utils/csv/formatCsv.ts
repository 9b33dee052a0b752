import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import { escapeFormula } from '@/utils/csv/formulaEscape';

/** A string cell cannot become a formula. A number cell stays a number, also when negative. */
export function formatCsv(rows: (string | number)[][]): string {
  // papaparse's escapeFormulae option covers only the start of a cell.
  const escapedRows = rows.map((cells) =>
    cells.map((cell) => (typeof cell === 'string' ? escapeFormula(cell) : cell)),
  );
  // Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
  return BYTE_ORDER_MARK + unparse(escapedRows);
}
