import { applyLag, applyRateLimit } from '@/dev/simulator/model/dynamics';
import { interpolateCurve } from '@/dev/simulator/model/operatingCurve';
import type { Wind } from '@/dev/simulator/model/weather';
import {
  getBoolParameter,
  getNumberParameter,
  type ParameterValues,
} from '@/dev/simulator/parameters';
import type { Random } from '@/dev/simulator/random';
import { OPERATING_STATE, RATED_POWER_KW, type Measurements } from '@/dev/simulator/turbine';

type RotorModel = {
  runStep: (wind: Wind, hasStopAlarm: boolean) => { powerKw: number; measurements: Measurements };
};

export const GEAR_RATIO = 118.7;

const STANDSTILL_POWER_KW = -3;
const GRID_CONNECTION_RPM = 7.5;
const MAX_RPM_PER_SECOND = 1;
const FULL_CURTAILMENT_PITCH_DEGREES = 20;
const ROTOR_LAG_SECONDS = 4;

function getPowerLimitKw(parameters: ParameterValues): number {
  const limitKw = getNumberParameter(parameters, 'WTUR.DmdWSpt');
  if (!getBoolParameter(parameters, 'WTUR.NsRedEna')) return limitKw;
  return Math.min(limitKw, getNumberParameter(parameters, 'WTUR.NsRedW'));
}

export function createRotorModel(parameters: ParameterValues, random: Random): RotorModel {
  let rotorWindSpeed = 0;
  let rampedLimitKw = 0;
  let rotorRpm = 0;
  let pitchDegrees = 90;

  function getOperatingState(wind: Wind, hasStopAlarm: boolean): number {
    if (hasStopAlarm) return OPERATING_STATE.Stopped;
    if (wind.averageSpeed < getNumberParameter(parameters, 'WTUR.CutInWdSpd')) {
      return OPERATING_STATE.Idle;
    }
    return rotorRpm < GRID_CONNECTION_RPM ? OPERATING_STATE.Starting : OPERATING_STATE.Producing;
  }

  function getSetpoints(
    state: number,
    powerKw: number,
    availableKw: number,
  ): { rpm: number; pitchDegrees: number } {
    if (state === OPERATING_STATE.Stopped) return { rpm: 0, pitchDegrees: 90 };
    if (state === OPERATING_STATE.Idle) return { rpm: 0.6 * rotorWindSpeed, pitchDegrees: 45 };

    const curtailedRatio = (availableKw - powerKw) / RATED_POWER_KW;
    return {
      rpm: interpolateCurve('powerKw', powerKw, 'rotorRpm') + random.getNormal(0.05),
      pitchDegrees:
        interpolateCurve('windSpeed', rotorWindSpeed, 'pitchDegrees') +
        curtailedRatio * FULL_CURTAILMENT_PITCH_DEGREES,
    };
  }

  return {
    runStep(wind, hasStopAlarm) {
      const state = getOperatingState(wind, hasStopAlarm);
      const isProducing = state === OPERATING_STATE.Producing;

      rotorWindSpeed = applyLag(rotorWindSpeed, wind.speed, ROTOR_LAG_SECONDS);
      const availableKw =
        state === OPERATING_STATE.Idle
          ? 0
          : interpolateCurve('windSpeed', rotorWindSpeed, 'powerKw');
      const rampRate = getNumberParameter(parameters, 'WTUR.WRmpRte');
      rampedLimitKw = isProducing
        ? applyRateLimit(rampedLimitKw, getPowerLimitKw(parameters), rampRate)
        : 0;
      const powerKw = isProducing
        ? Math.min(availableKw, rampedLimitKw) - Math.abs(random.getNormal(3))
        : STANDSTILL_POWER_KW;

      const setpoints = getSetpoints(state, powerKw, availableKw);
      const pitchRate = getNumberParameter(parameters, 'WROT.PthRteLim');
      rotorRpm = applyRateLimit(rotorRpm, setpoints.rpm, MAX_RPM_PER_SECOND);
      pitchDegrees = applyRateLimit(pitchDegrees, setpoints.pitchDegrees, pitchRate);

      return {
        powerKw,
        measurements: {
          'WTUR.TurSt': state,
          'WTUR.W': powerKw,
          'WTUR.AvlW': availableKw,
          'WGEN.GriCon': isProducing,
          'WGEN.RotSpd': rotorRpm * GEAR_RATIO,
          'WROT.RotSpd': rotorRpm,
          'WROT.BlPthAngVal': pitchDegrees,
          'WROT.PthAngBl1': pitchDegrees + random.getNormal(0.03),
          'WROT.PthAngBl2': pitchDegrees + random.getNormal(0.03),
          'WROT.PthAngBl3': pitchDegrees + random.getNormal(0.03),
          'WROT.BatVBl1': 243.1 + random.getNormal(0.05),
          'WROT.BatVBl2': 241.8 + random.getNormal(0.05),
          'WROT.BatVBl3': 242.6 + random.getNormal(0.05),
        },
      };
    },
  };
}
