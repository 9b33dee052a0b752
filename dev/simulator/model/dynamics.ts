export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** One second of a ramp from `value` to `target`. */
export function applyRateLimit(value: number, target: number, maxChange: number): number {
  return clampValue(target, value - maxChange, value + maxChange);
}

/** One second of a first-order lag from `value` to `target`. */
export function applyLag(value: number, target: number, timeConstantSeconds: number): number {
  return value + (target - value) / timeConstantSeconds;
}
