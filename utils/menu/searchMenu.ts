import type { MenuEntry } from '@/utils/menu/menu';
import { normalizeSearchText } from '@/utils/text/normalizeSearchText';

/** Keeps the entries whose name contains each word of `query`, in any order. */
export function filterMenuEntries<Entry extends MenuEntry>(
  entries: Entry[],
  query: string,
): Entry[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return entries;

  let matches = entries;
  for (const word of normalizedQuery.split(/\s+/)) {
    matches = matches.filter((entry) => entry.searchText.includes(word));
  }
  return matches;
}

/** For example "Turbine control › Power". Empty for an entry of the top level. */
export function getMenuPath({ parent }: MenuEntry): string {
  if (parent === null) return '';
  return parent.parent === null ? parent.name : `${getMenuPath(parent)} › ${parent.name}`;
}
