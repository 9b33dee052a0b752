import { clampValue } from '@/dev/simulator/model/dynamics';

type OperatingPoint = {
  windSpeed: number;
  powerKw: number;
  rotorRpm: number;
  pitchDegrees: number;
  statorCelsius: number;
};

// Rounded medians by wind speed (m/s) of Kelmarsh 1, a Senvion MM92, from January to June 2021.
// Derived from "Kelmarsh wind farm data" by Cubico Sustainable Investments Ltd (C. Plumley,
// R. Takeuchi), doi:10.5281/zenodo.5841833, CC BY 4.0. The model's gear ratio, turbulence, grid
// figures and standstill values have the same source.
const OPERATING_CURVE: [OperatingPoint, ...OperatingPoint[]] = [
  { windSpeed: 3, powerKw: 47, rotorRpm: 8.15, pitchDegrees: 0.9, statorCelsius: 61 },
  { windSpeed: 4, powerKw: 128, rotorRpm: 8.3, pitchDegrees: 0.2, statorCelsius: 61 },
  { windSpeed: 5, powerKw: 259, rotorRpm: 9.53, pitchDegrees: 0, statorCelsius: 61 },
  { windSpeed: 6, powerKw: 472, rotorRpm: 11.31, pitchDegrees: 0, statorCelsius: 61 },
  { windSpeed: 7, powerKw: 770, rotorRpm: 13.07, pitchDegrees: 0, statorCelsius: 61 },
  { windSpeed: 8, powerKw: 1147, rotorRpm: 14.52, pitchDegrees: 0, statorCelsius: 62 },
  { windSpeed: 9, powerKw: 1551, rotorRpm: 15.06, pitchDegrees: 0.4, statorCelsius: 65 },
  { windSpeed: 10, powerKw: 1856, rotorRpm: 15.14, pitchDegrees: 2, statorCelsius: 70 },
  { windSpeed: 11, powerKw: 1991, rotorRpm: 15.16, pitchDegrees: 4.7, statorCelsius: 77 },
  { windSpeed: 12, powerKw: 2036, rotorRpm: 15.17, pitchDegrees: 7.2, statorCelsius: 82 },
  { windSpeed: 14, powerKw: 2048, rotorRpm: 15.17, pitchDegrees: 11.1, statorCelsius: 85 },
  { windSpeed: 18.5, powerKw: 2050, rotorRpm: 15.14, pitchDegrees: 18.1, statorCelsius: 90 },
];

/** Interpolates linearly, and holds the first and last point outside the curve. */
export function interpolateCurve(
  inputKey: 'windSpeed' | 'powerKw',
  input: number,
  outputKey: keyof OperatingPoint,
): number {
  const lower = OPERATING_CURVE.findLast((point) => point[inputKey] <= input) ?? OPERATING_CURVE[0];
  const upper = OPERATING_CURVE[OPERATING_CURVE.indexOf(lower) + 1];
  if (!upper) return lower[outputKey];

  const ratio = clampValue((input - lower[inputKey]) / (upper[inputKey] - lower[inputKey]), 0, 1);
  return lower[outputKey] + ratio * (upper[outputKey] - lower[outputKey]);
}
