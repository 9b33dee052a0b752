/**
 * Matches text that a spreadsheet could evaluate, which an export prefixes with an apostrophe.
 * It also matches such text behind apostrophes of its own, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^['\s]*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
