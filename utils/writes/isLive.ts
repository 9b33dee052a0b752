import type { VariableReading } from '@/utils/variables/variableReading';

export function isLive({ value, isStale }: VariableReading): boolean {
  return value !== null && !isStale;
}
