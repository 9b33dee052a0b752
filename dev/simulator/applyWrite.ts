import type { Controller, ReceivedWrite } from '@/dev/simulator/controller';
import type { WriteResponse } from '@/utils/controller/controllerClient';
import type { VariableDefinition, VariableValue } from '@/utils/variables/variable';

const STEP_COUNT_TOLERANCE = 1e-6;

// Shares no code with the app's validation, so that a defect there is rejected here.
function getRejectionMessage(definition: VariableDefinition, value: VariableValue): string | null {
  const { type, options, min, max, step } = definition;
  if (type === 'bool') return typeof value === 'boolean' ? null : 'Value must be on or off';
  if (typeof value !== 'number') return 'Value must be a number';
  if (options && !options.some((option) => option.value === value)) {
    return `${value} is not one of the options`;
  }
  if (min !== null && value < min) return `${value} is below the minimum of ${min}`;
  if (max !== null && value > max) return `${value} is above the maximum of ${max}`;
  if (step === null) return null;

  const stepCount = (value - (min ?? 0)) / step;
  const isAligned = Math.abs(stepCount - Math.round(stepCount)) < STEP_COUNT_TOLERANCE;
  return isAligned ? null : `${value} is not in steps of ${step}`;
}

/** The step-aligned value halfway to `newValue`, or `oldValue` for a variable without a step. */
function getClampedValue(
  oldValue: VariableValue,
  newValue: VariableValue,
  step: number | null,
): VariableValue {
  if (typeof oldValue !== 'number' || typeof newValue !== 'number' || step === null)
    return oldValue;
  const stepCount = Math.trunc((newValue - oldValue) / step / 2);
  return Number((oldValue + stepCount * step).toFixed(6));
}

/** The caller has already checked the token's access level. */
export function applyWrite(
  controller: Controller,
  { variableId, value }: ReceivedWrite,
): WriteResponse {
  const { writeFault } = controller.getFaults();
  if (writeFault === 'deny') return { result: 'denied', message: 'Local control is active' };
  if (writeFault === 'reject') return { result: 'rejected', message: 'Parameter is interlocked' };

  const definition = controller.menu.itemsById.get(variableId)?.definition;
  if (!definition) return { result: 'rejected', message: `Unknown variable ${variableId}` };
  const oldValue = controller.variables.getValue(variableId);
  if (!definition.isWritable || oldValue === null) {
    return { result: 'denied', message: `${definition.name} is read-only` };
  }
  const rejectionMessage = getRejectionMessage(definition, value);
  if (rejectionMessage !== null) return { result: 'rejected', message: rejectionMessage };

  const appliedValue =
    writeFault === 'clamp' ? getClampedValue(oldValue, value, definition.step) : value;
  controller.variables.setValue(variableId, appliedValue);
  return { result: 'ok', message: '' };
}
