import { applyLag } from '@/dev/simulator/model/dynamics';
import { interpolateCurve } from '@/dev/simulator/model/operatingCurve';
import { getNumberParameter, type ParameterValues } from '@/dev/simulator/parameters';
import type { Random } from '@/dev/simulator/random';
import type { Measurements } from '@/dev/simulator/turbine';

type ConverterModel = { runStep: (powerKw: number) => Measurements };

/** The values of `WTUR.CtlMod`, by label. */
export const CONTROL_MODE = { 'Reactive power': 0, 'Power factor': 1, Voltage: 2 };

const NOMINAL_VOLTAGE = 402;
const NOMINAL_FREQUENCY_HZ = 50;
const VOLTAGE_DROOP_KVAR_PER_VOLT = 80;
const STANDSTILL_STATOR_CELSIUS = 40;

export function createConverterModel(parameters: ParameterValues, random: Random): ConverterModel {
  let voltage = NOMINAL_VOLTAGE;
  let frequencyHz = NOMINAL_FREQUENCY_HZ;
  let statorCelsius = STANDSTILL_STATOR_CELSIUS;

  function getReactiveDemandKvar(powerKw: number): number {
    const mode = getNumberParameter(parameters, 'WTUR.CtlMod');
    if (mode === CONTROL_MODE.Voltage) {
      return (NOMINAL_VOLTAGE - voltage) * VOLTAGE_DROOP_KVAR_PER_VOLT;
    }
    if (mode === CONTROL_MODE['Power factor']) {
      return -powerKw * Math.tan(Math.acos(getNumberParameter(parameters, 'WCNV.DmdPFSpt')));
    }
    return getNumberParameter(parameters, 'WTUR.DmdVArSpt');
  }

  return {
    runStep(powerKw) {
      const isGenerating = powerKw > 0;
      const settledStatorCelsius = isGenerating
        ? interpolateCurve('powerKw', powerKw, 'statorCelsius')
        : STANDSTILL_STATOR_CELSIUS;
      statorCelsius = applyLag(statorCelsius, settledStatorCelsius, 90);
      voltage = applyLag(voltage, NOMINAL_VOLTAGE, 20) + random.getNormal(0.3);
      frequencyHz = applyLag(frequencyHz, NOMINAL_FREQUENCY_HZ, 60) + random.getNormal(0.007);
      const reactiveKvar = isGenerating ? getReactiveDemandKvar(powerKw) + random.getNormal(1) : 0;

      const apparentKva = Math.hypot(powerKw, reactiveKvar);
      const currentAmperes = (apparentKva * 1000) / (3 * voltage);
      // As in the Kelmarsh data, the power factor has the sign of the reactive power.
      const powerFactor = ((reactiveKvar < 0 ? -1 : 1) * Math.abs(powerKw)) / apparentKva;

      return {
        'WTUR.VAr': reactiveKvar,
        'WCNV.GriPF': powerFactor,
        'WCNV.GriHz': frequencyHz,
        'WCNV.GriPNV1': voltage,
        'WCNV.GriPNV2': voltage + 1.5,
        'WCNV.GriPNV3': voltage + 2.4,
        'WCNV.GriA1': currentAmperes * 0.997,
        'WCNV.GriA2': currentAmperes * 1.003,
        'WCNV.GriA3': currentAmperes,
        'WGEN.SttTmp': statorCelsius,
      };
    },
  };
}
