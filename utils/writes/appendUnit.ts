export function appendUnit(valueText: string, unit: string): string {
  return unit === '' ? valueText : `${valueText} ${unit}`;
}
