import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import { FORMULA_PATTERN } from '@/utils/csv/formulaEscape';

/** A string cell cannot become a formula. A number cell stays a number, also when negative. */
export function formatCsv(rows: (string | number)[][]): string {
  // Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
