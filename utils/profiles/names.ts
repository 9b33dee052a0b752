import { MAX_NAME_LENGTH } from '@/utils/profiles/profile';

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Two profile names, or two target labels, are equal when their keys are equal. */
export function getNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Truncates `name`, never `suffix`, to keep the result within MAX_NAME_LENGTH. */
function appendSuffix(name: string, suffix: string): string {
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

/** Increments the last number in `label` until the label is unused: "WTG 07" gives "WTG 08". */
export function createNextLabel(label: string, existingLabels: string[]): string {
  // At most 9 digits, so that the number stays exact.
  const [, prefix, digits, suffix] = /^(.*?)(\d{1,9})(\D*)$/.exec(label.trim()) ?? [];
  if (digits === undefined) return createCopyName(label, existingLabels);

  const nextLabel = findUnusedName(
    (count) => `${prefix}${String(Number(digits) + count).padStart(digits.length, '0')}${suffix}`,
    existingLabels,
  );
  return nextLabel.length <= MAX_NAME_LENGTH ? nextLabel : createCopyName(label, existingLabels);
}
