/** Also true for a mistyped address, such as 10.0.0.300. */
export function hasIpAddress(cell: string): boolean {
  return /\d\.\d+\.\d+\.\d/.test(cell);
}

/** True for an IP address or a qualified hostname. */
export function hasDottedName(cell: string): boolean {
  return /\w\.\w/.test(cell);
}
