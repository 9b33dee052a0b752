import { applyLag } from '@/dev/simulator/model/dynamics';
import { getNumberParameter, type ParameterValues } from '@/dev/simulator/parameters';
import type { Random } from '@/dev/simulator/random';
import type { Measurements } from '@/dev/simulator/turbine';

export type Wind = { speed: number; averageSpeed: number; directionDegrees: number };

type WeatherModel = { runStep: () => { wind: Wind; measurements: Measurements } };

export const MEAN_WIND_DIRECTION_DEGREES = 235;

const TURBULENCE_INTENSITY = 0.14;
const DIRECTION_DEVIATION_DEGREES = 5;
const GUST_DURATION_SECONDS = 20;
const AVERAGING_SECONDS = 60;

export function createWeatherModel(
  meanWindSpeed: number,
  parameters: ParameterValues,
  random: Random,
): WeatherModel {
  let speed = meanWindSpeed;
  let averageSpeed = meanWindSpeed;
  let direction = MEAN_WIND_DIRECTION_DEGREES;

  // An Ornstein-Uhlenbeck process: the noise is scaled to give `standardDeviation` over time.
  function applyGust(value: number, mean: number, standardDeviation: number): number {
    const noise = random.getNormal(standardDeviation * Math.sqrt(2 / GUST_DURATION_SECONDS));
    return applyLag(value, mean, GUST_DURATION_SECONDS) + noise;
  }

  return {
    runStep() {
      speed = Math.max(0, applyGust(speed, meanWindSpeed, TURBULENCE_INTENSITY * meanWindSpeed));
      averageSpeed = applyLag(averageSpeed, speed, AVERAGING_SECONDS);
      direction = applyGust(direction, MEAN_WIND_DIRECTION_DEGREES, DIRECTION_DEVIATION_DEGREES);
      const directionDegrees = direction + getNumberParameter(parameters, 'WMET.VaneOfs');

      return {
        wind: { speed, averageSpeed, directionDegrees },
        measurements: {
          'WMET.HorWdSpd': speed,
          'WMET.AvgWdSpd': averageSpeed,
          'WMET.HorWdDir': directionDegrees,
          'WMET.EnvTmp': 8.4 + random.getNormal(0.03),
          'WMET.EnvPres': 1003.2 + random.getNormal(0.03),
          'WMET.EnvHum': 78 + random.getNormal(0.2),
        },
      };
    },
  };
}
