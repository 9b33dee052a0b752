import { MAX_NAME_LENGTH } from '@/utils/profiles/profile';

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Pasted text can contain decomposed accents, tabs, line breaks and non-breaking spaces. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Two profile names, or two target labels, are equal when their keys are equal. */
export function getNameKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

/** Truncates `name`, never `suffix`, to keep the result within MAX_NAME_LENGTH. */
export function appendSuffix(name: string, suffix: string): string {
  const truncatedName = name
    .trim()
    .slice(0, MAX_NAME_LENGTH - suffix.length)
    .replace(TRAILING_HIGH_SURROGATE, '');
  return truncatedName.trimEnd() + suffix;
}

function findUnusedName(getCandidate: (count: number) => string, existingNames: string[]): string {
  const existingKeys = new Set(existingNames.map(getNameKey));
  let count = 1;
  while (existingKeys.has(getNameKey(getCandidate(count)))) count += 1;
  return getCandidate(count);
}

/** Returns the first unused name of "Park", "Park (2)", "Park (3)" and so on. */
export function createUniqueName(baseName: string, existingNames: string[]): string {
  return findUnusedName(
    (count) => appendSuffix(baseName, count === 1 ? '' : ` (${count})`),
    existingNames,
  );
}

/** Returns the first unused name of "Park copy", "Park copy 2" and so on. */
export function createCopyName(name: string, existingNames: string[]): string {
  const baseName = name.trim().replace(/ copy( \d+)?$/, '');
  return findUnusedName(
    (count) => appendSuffix(baseName, count === 1 ? ' copy' : ` copy ${count}`),
    existingNames,
  );
}
