const PASSWORD_REF_PREFIX = 'uptower.password.';
const PASSWORD_REF_PATTERN = /^uptower\.password\.(\d{1,6})$/;
const BITS_PER_DIGIT = 4;

export function formatPasswordRef(slot: number): string {
  return `${PASSWORD_REF_PREFIX}${slot}`;
}

/** Skips a ref that formatPasswordRef did not create, because no password is stored under it. */
export function parsePasswordRefs(passwordRefs: string[]): Set<number> {
  const slots = new Set<number>();
  for (const passwordRef of passwordRefs) {
    const match = PASSWORD_REF_PATTERN.exec(passwordRef);
    if (match) slots.add(Number(match[1]));
  }
  return slots;
}

/**
 * Encodes `slots` as a hexadecimal bitmap, with slot 0 as the lowest bit of the first digit.
 * A secure store can reject a value above 2,048 bytes, which a list of numbers would exceed.
 */
export function formatSlotBitmap(slots: Set<number>): string {
  const digits: number[] = [];
  for (const slot of slots) {
    const digitIndex = Math.floor(slot / BITS_PER_DIGIT);
    digits[digitIndex] = (digits[digitIndex] ?? 0) | (1 << (slot % BITS_PER_DIGIT));
  }
  return Array.from(digits, (digit = 0) => digit.toString(16)).join('');
}

export function parseSlotBitmap(bitmap: string): Set<number> {
  const slots = new Set<number>();
  for (let slot = 0; slot < bitmap.length * BITS_PER_DIGIT; slot += 1) {
    const digit = parseInt(bitmap.charAt(Math.floor(slot / BITS_PER_DIGIT)), 16);
    if (digit & (1 << (slot % BITS_PER_DIGIT))) slots.add(slot);
  }
  return slots;
}
