import {
  defineBoolMeasurement,
  defineBoolParameter,
  defineConstant,
  defineCounter,
  defineEnumMeasurement,
  defineEnumParameter,
  defineGroup,
  defineMeasurement,
  defineParameter,
  type GroupEntry,
} from '@/dev/simulator/menu/menuEntry';
import { CONTROL_MODE } from '@/dev/simulator/model/converter';
import { HEATER_MODE } from '@/dev/simulator/model/gearbox';
import { GEAR_RATIO } from '@/dev/simulator/model/rotor';
import { OPERATING_STATE, RATED_POWER_KW } from '@/dev/simulator/turbine';

const TURBINE_CONTROL = defineGroup('Turbine control', [
  defineGroup('Operation', [
    defineEnumMeasurement('WTUR.TurSt', 'Operating state', OPERATING_STATE),
    defineCounter('WALM.ActAlmCnt', 'Alarm count', ''),
    defineBoolParameter('WTUR.ManStop', 'Manual stop', false),
    defineParameter('WTUR.CutInWdSpd', 'Cut-in wind speed', 'm/s', 3, {
      min: 3,
      max: 6,
      step: 0.5,
    }),
  ]),
  defineGroup('Power', [
    defineGroup('Noise reduction', [
      defineBoolParameter('WTUR.NsRedEna', 'Noise-reduced operation', false),
      defineParameter('WTUR.NsRedW', 'Noise-reduced power', 'kW', 1200, {
        min: 500,
        max: 1800,
        step: 50,
      }),
    ]),
    defineParameter('WTUR.DmdWSpt', 'Active power limit', 'kW', RATED_POWER_KW, {
      min: 0,
      max: RATED_POWER_KW,
      step: 10,
    }),
    defineParameter('WTUR.DmdVArSpt', 'Reactive power setpoint', 'kVAr', -250, {
      min: -670,
      max: 670,
      step: 10,
    }),
    defineParameter('WTUR.WRmpRte', 'Ramp rate', 'kW/s', 50, { min: 0.5, max: 100, step: 0.1 }),
    defineEnumParameter('WTUR.CtlMod', 'Control mode', CONTROL_MODE),
    defineMeasurement('WTUR.AvlW', 'Available power', 'kW', 1),
    defineConstant('WTUR.RtgW', 'Rated power', 'kW', RATED_POWER_KW),
  ]),
  defineGroup('Production', [
    defineMeasurement('WTUR.W', 'Active power', 'kW', 1),
    defineMeasurement('WTUR.VAr', 'Reactive power', 'kVAr', 1),
    defineMeasurement('WTUR.TotWh.dly', 'Energy today', 'kWh', 1),
  ]),
]);

const PITCH_SYSTEM = defineGroup('Pitch system', [
  defineGroup('Rotor', [
    defineMeasurement('WROT.RotSpd', 'Rotor speed', 'rpm', 0.1),
    defineMeasurement('WROT.BlPthAngVal', 'Pitch angle', '°', 0.1),
    defineParameter('WROT.PthRteLim', 'Pitch rate limit', '°/s', 6, { min: 1, max: 10, step: 0.5 }),
  ]),
  ...[1, 2, 3].map((bladeNumber) =>
    defineGroup(`Blade ${bladeNumber}`, [
      defineMeasurement(`WROT.PthAngBl${bladeNumber}`, `Blade ${bladeNumber} angle`, '°', 0.1),
      defineMeasurement(`WROT.BatVBl${bladeNumber}`, `Blade ${bladeNumber} battery`, 'V', 0.1),
    ]),
  ),
]);

const YAW_SYSTEM = defineGroup('Yaw system', [
  defineGroup('Control', [
    defineBoolParameter('WYAW.AutoEna', 'Automatic yaw', true),
    defineParameter('WYAW.ErrLim', 'Yaw start error', '°', 8, { min: 3, max: 20, step: 1 }),
    defineConstant('WYAW.YwSpd', 'Yaw speed', '°/s', 0.5),
  ]),
  defineGroup('Position', [
    defineMeasurement('WNAC.Dir', 'Nacelle direction', '°', 1),
    defineMeasurement('WYAW.YwErr', 'Yaw error', '°', 0.1),
    defineBoolMeasurement('WYAW.MotRun', 'Yaw motors'),
  ]),
]);

const GEARBOX = defineGroup('Gearbox', [
  defineGroup('Temperatures', [
    defineMeasurement('WTRM.GbxOilTmp', 'Gear oil temperature', '°C', 0.1),
    defineMeasurement('WTRM.GbxBrgTmp', 'Gear bearing temperature', '°C', 0.1),
    defineParameter('WTRM.OilStopTmp', 'Oil stop threshold', '°C', 75, {
      min: 70,
      max: 80,
      step: 1,
    }),
    defineParameter('WTRM.OilRstTmp', 'Oil restart threshold', '°C', 60, {
      min: 50,
      max: 65,
      step: 1,
    }),
  ]),
  defineGroup('Cooling', [
    defineParameter('WTRM.FanSpdLim', 'Fan speed limit', '%', 100, { min: 0, max: 100, step: 1 }),
    defineParameter('WTRM.FanStrTmp', 'Fan start threshold', '°C', 45, {
      min: 35,
      max: 60,
      step: 1,
    }),
    defineMeasurement('WTRM.FanSpd', 'Cooler fan speed', '%', 1),
  ]),
  defineGroup('Lubrication', [
    defineEnumParameter('WTRM.HtrMod', 'Oil heater mode', HEATER_MODE),
    defineBoolMeasurement('WTRM.HtrSt', 'Oil heater'),
    defineMeasurement('WTRM.GbxOilPres', 'Gear oil pressure', 'bar', 0.01),
  ]),
  defineConstant('WTRM.GbxRat', 'Gear ratio', '', GEAR_RATIO),
]);

const CONVERTER = defineGroup('Converter', [
  defineGroup('Grid', [
    defineMeasurement('WCNV.GriPNV1', 'Voltage L1', 'V', 1),
    defineMeasurement('WCNV.GriPNV2', 'Voltage L2', 'V', 1),
    defineMeasurement('WCNV.GriPNV3', 'Voltage L3', 'V', 1),
    defineMeasurement('WCNV.GriA1', 'Current L1', 'A', 1),
    defineMeasurement('WCNV.GriA2', 'Current L2', 'A', 1),
    defineMeasurement('WCNV.GriA3', 'Current L3', 'A', 1),
    defineMeasurement('WCNV.GriHz', 'Frequency', 'Hz', 0.01),
    defineMeasurement('WCNV.GriPF', 'Power factor', '', 0.01),
    defineParameter('WCNV.DmdPFSpt', 'Power factor setpoint', '', 0.96, {
      min: 0.95,
      max: 1,
      step: 0.01,
    }),
  ]),
  defineGroup('Generator', [
    defineMeasurement('WGEN.RotSpd', 'Generator speed', 'rpm', 1),
    defineMeasurement('WGEN.SttTmp', 'Stator temperature', '°C', 0.1),
    defineBoolMeasurement('WGEN.GriCon', 'Grid contactor'),
  ]),
]);

const WEATHER_STATION = defineGroup('Weather station', [
  defineGroup('Wind', [
    defineMeasurement('WMET.HorWdSpd', 'Wind speed', 'm/s', 0.1),
    defineMeasurement('WMET.AvgWdSpd', 'Average wind', 'm/s', 0.1),
    defineMeasurement('WMET.HorWdDir', 'Wind direction', '°', 1),
    defineParameter('WMET.VaneOfs', 'Vane offset', '°', 0, { min: -15, max: 15, step: 0.1 }),
  ]),
  defineGroup('Air', [
    defineMeasurement('WMET.EnvTmp', 'Ambient temperature', '°C', 0.1),
    defineMeasurement('WMET.EnvPres', 'Air pressure', 'hPa', 0.1),
    defineMeasurement('WMET.EnvHum', 'Relative humidity', '%', 1),
  ]),
]);

const OPERATING_SYSTEM = defineGroup('Operating system', [
  defineGroup('Resources', [
    defineMeasurement('SYS.CpuLoad', 'CPU load', '%', 1),
    defineMeasurement('SYS.MemUsed', 'Memory used', 'MB', 0.1),
    defineConstant('SYS.MemTotal', 'Memory installed', 'MB', 512),
  ]),
  defineGroup('Runtime', [
    defineCounter('SYS.Uptime', 'Uptime', 's'),
    defineMeasurement('SYS.CycleTime', 'Control cycle time', 'ms', 0.01),
  ]),
]);

export const APPLICATIONS: GroupEntry[] = [
  TURBINE_CONTROL,
  PITCH_SYSTEM,
  YAW_SYSTEM,
  GEARBOX,
  CONVERTER,
  WEATHER_STATION,
  OPERATING_SYSTEM,
];
