// A spreadsheet can split a line at semicolons or tabs, depending on its region, so a formula can
// start after one of them, or after a line break, as well as at the start of a cell. The lookahead
// accepts apostrophes that the text has of its own, which makes the escape reversible.
const FORMULA_START = /(^|[;\t\r\n])(?=['" ]*[=+\-@])/g;
const ESCAPED_FORMULA_START = /(^|[;\t\r\n])'(?=['" ]*[=+\-@])/g;

/** Inserts an apostrophe, which marks text in a spreadsheet, wherever a formula could start. */
export function escapeFormula(cell: string): string {
  return cell.replace(FORMULA_START, "$1'");
}

export function unescapeFormula(cell: string): string {
  return cell.replace(ESCAPED_FORMULA_START, '$1');
}
