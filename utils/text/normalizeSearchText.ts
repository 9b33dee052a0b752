const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes letter case, accents and surrounding white space, for both a query and its candidates. */
export function normalizeSearchText(text: string): string {
  return text.trim().normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}
