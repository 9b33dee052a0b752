const FRACTION_AND_OFFSET_PATTERN = /(\.\d+)?(Z|[+-]\d\d:?\d\d)$/;

/** Keeps the controller's own time of day, so that it matches the controller's event log. */
export function formatActivationTime(activatedAt: string): string {
  return activatedAt.replace('T', ' ').replace(FRACTION_AND_OFFSET_PATTERN, '');
}
