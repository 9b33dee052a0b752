import type { Menu } from '@/utils/menu/menu';
import type { VariableDefinition } from '@/utils/variables/variable';

export type PanelGroup = {
  title: string;
  /** The tiles of a row belong together, such as the three phases. */
  rows: VariableDefinition[][];
};

/** `step` sets the fraction digits, so that the panel works before the menu arrives. */
function defineVariable(
  id: string,
  name: string,
  unit: string,
  step: number,
  type: VariableDefinition['type'] = 'float',
): VariableDefinition {
  return { id, name, unit, type, step, isWritable: false, min: null, max: null, options: null };
}

function definePhases(idPrefix: string, name: string, unit: string): VariableDefinition[] {
  return [1, 2, 3].map((phase) =>
    defineVariable(`${idPrefix}${phase}`, `${name} L${phase}`, unit, 1),
  );
}

const OPERATING_STATE = defineVariable('WTUR.TurSt', 'Operating state', '', 1, 'enum');
export const ALARM_COUNT = defineVariable('WALM.ActAlmCnt', 'Alarm count', '', 1, 'int');
export const ROTOR_SPEED = defineVariable('WROT.RotSpd', 'Rotor speed', 'rpm', 0.1);
export const NACELLE_DIRECTION = defineVariable('WNAC.Dir', 'Nacelle direction', '°', 1);
export const ACTIVE_POWER = defineVariable('WTUR.W', 'Active power', 'kW', 1);
export const WIND_SPEED = defineVariable('WMET.HorWdSpd', 'Wind speed', 'm/s', 0.1);
export const WIND_DIRECTION = defineVariable('WMET.HorWdDir', 'Wind direction', '°', 1);

export const PANEL_GROUPS: PanelGroup[] = [
  { title: 'Status', rows: [[OPERATING_STATE, ALARM_COUNT]] },
  {
    title: 'Mechanical',
    rows: [
      [ROTOR_SPEED, defineVariable('WGEN.RotSpd', 'Generator speed', 'rpm', 1)],
      [defineVariable('WROT.BlPthAngVal', 'Pitch angle', '°', 0.1), NACELLE_DIRECTION],
    ],
  },
  {
    title: 'Electrical',
    rows: [
      definePhases('WCNV.GriPNV', 'Voltage', 'V'),
      definePhases('WCNV.GriA', 'Current', 'A'),
      [defineVariable('WCNV.GriHz', 'Frequency', 'Hz', 0.01)],
    ],
  },
  {
    title: 'Power',
    rows: [
      [ACTIVE_POWER, defineVariable('WTUR.VAr', 'Reactive power', 'kVAr', 1)],
      [
        defineVariable('WCNV.GriPF', 'Power factor', '', 0.01),
        defineVariable('WTUR.TotWh.dly', 'Energy today', 'kWh', 1),
      ],
    ],
  },
  {
    title: 'Weather',
    rows: [
      [WIND_SPEED, WIND_DIRECTION],
      [defineVariable('WMET.EnvTmp', 'Ambient temperature', '°C', 0.1)],
    ],
  },
];

export const PANEL_DEFINITIONS: VariableDefinition[] = PANEL_GROUPS.flatMap((group) =>
  group.rows.flat(),
);

/** Enum labels are the only part of a tile that comes from the menu. */
export function addMenuOptions(
  definition: VariableDefinition,
  menu: Menu | null,
): VariableDefinition {
  const options = menu?.definitionsById.get(definition.id)?.options;
  return definition.type === 'enum' && options ? { ...definition, options } : definition;
}
