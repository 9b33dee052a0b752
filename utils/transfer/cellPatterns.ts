/** Also true for a mistyped address, such as 10.0.0.300. */
export function hasIpAddress(cell: string): boolean {
  return /\d\.\d+\.\d+\.\d/.test(cell);
}

/** True for an IP address or a qualified hostname. */
export function hasDottedName(cell: string): boolean {
  return /\w\.\w/.test(cell);
}

/** True for text that stands for a value kept elsewhere, such as a dash, a mask or a ditto mark. */
export function isPlaceholder(cell: string): boolean {
  return /^([-–—"*•?]+|#?n\/a|#ref!|tb[cd]|ditto|same|(same as|see) .+|as above)$/i.test(
    cell.trim(),
  );
}
