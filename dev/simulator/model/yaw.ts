import { applyRateLimit } from '@/dev/simulator/model/dynamics';
import { MEAN_WIND_DIRECTION_DEGREES, type Wind } from '@/dev/simulator/model/weather';
import {
  getBoolParameter,
  getNumberParameter,
  type ParameterValues,
} from '@/dev/simulator/parameters';
import type { Measurements } from '@/dev/simulator/turbine';

type YawModel = { runStep: (wind: Wind) => Measurements };

const ALIGNED_ERROR_DEGREES = 1;

export function createYawModel(parameters: ParameterValues): YawModel {
  let nacelleDegrees = MEAN_WIND_DIRECTION_DEGREES;
  let isYawing = false;

  return {
    runStep({ directionDegrees }) {
      const toleranceDegrees = isYawing
        ? ALIGNED_ERROR_DEGREES
        : getNumberParameter(parameters, 'WYAW.ErrLim');
      isYawing =
        getBoolParameter(parameters, 'WYAW.AutoEna') &&
        Math.abs(directionDegrees - nacelleDegrees) > toleranceDegrees;
      if (isYawing) {
        const yawSpeed = getNumberParameter(parameters, 'WYAW.YwSpd');
        nacelleDegrees = applyRateLimit(nacelleDegrees, directionDegrees, yawSpeed);
      }

      return {
        'WNAC.Dir': nacelleDegrees,
        'WYAW.YwErr': directionDegrees - nacelleDegrees,
        'WYAW.MotRun': isYawing,
      };
    },
  };
}
