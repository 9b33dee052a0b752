import { applyLag, clampValue } from '@/dev/simulator/model/dynamics';
import { getNumberParameter, type ParameterValues } from '@/dev/simulator/parameters';
import type { Random } from '@/dev/simulator/random';
import { RATED_POWER_KW, type Measurements } from '@/dev/simulator/turbine';

type GearboxModel = {
  runStep: (powerKw: number) => {
    isOverheated: boolean;
    isHeaterForced: boolean;
    measurements: Measurements;
  };
};

/** The values of `WTRM.HtrMod`, by label. */
export const HEATER_MODE = { Automatic: 0, 'Always on': 1, 'Always off': 2 };

// The oil settles at the base temperature plus the effects of the load, the heater and the fan.
const BASE_CELSIUS = 45;
const FULL_LOAD_RISE_CELSIUS = 35;
const HEATER_RISE_CELSIUS = 38;
const FULL_FAN_DROP_CELSIUS = 30;

const OIL_LAG_SECONDS = 90;
const HEATER_START_CELSIUS = 15;
const FAN_PERCENT_PER_CELSIUS = 10;

export function createGearboxModel(parameters: ParameterValues, random: Random): GearboxModel {
  let oilCelsius = BASE_CELSIUS;
  let isOverheated = false;

  function getFanPercent(): number {
    const excessCelsius = oilCelsius - getNumberParameter(parameters, 'WTRM.FanStrTmp');
    const limitPercent = getNumberParameter(parameters, 'WTRM.FanSpdLim');
    return clampValue(excessCelsius * FAN_PERCENT_PER_CELSIUS, 0, limitPercent);
  }

  return {
    runStep(powerKw) {
      const loadRatio = Math.max(0, powerKw) / RATED_POWER_KW;
      const heaterMode = getNumberParameter(parameters, 'WTRM.HtrMod');
      const isHeaterForced = heaterMode === HEATER_MODE['Always on'];
      const isHeating =
        isHeaterForced ||
        (heaterMode === HEATER_MODE.Automatic && oilCelsius < HEATER_START_CELSIUS);
      // The fan is interlocked with the heater.
      const fanPercent = isHeating ? 0 : getFanPercent();

      const settledCelsius =
        BASE_CELSIUS +
        loadRatio * FULL_LOAD_RISE_CELSIUS +
        (isHeating ? HEATER_RISE_CELSIUS : 0) -
        (fanPercent / 100) * FULL_FAN_DROP_CELSIUS;
      oilCelsius = applyLag(oilCelsius, settledCelsius, OIL_LAG_SECONDS) + random.getNormal(0.04);

      const thresholdId = isOverheated ? 'WTRM.OilRstTmp' : 'WTRM.OilStopTmp';
      isOverheated = oilCelsius > getNumberParameter(parameters, thresholdId);

      return {
        isOverheated,
        isHeaterForced,
        measurements: {
          'WTRM.GbxOilTmp': oilCelsius,
          'WTRM.GbxBrgTmp': oilCelsius + 6 + random.getNormal(0.05),
          'WTRM.GbxOilPres': 4.2 - 0.03 * oilCelsius + random.getNormal(0.01),
          'WTRM.FanSpd': fanPercent,
          'WTRM.HtrSt': isHeating,
        },
      };
    },
  };
}
