import type { ScenarioName } from '@/dev/simulator/model/scenarios';

type DemoTurbine = {
  label: string;
  port: number;
  scenario: ScenarioName;
  serialNumber: string;
};

export const FIRST_DEMO_PORT = 8101;

export const DEMO_TURBINES: DemoTurbine[] = [
  { label: 'WTG 01', port: FIRST_DEMO_PORT, scenario: 'producing', serialNumber: '91204' },
  { label: 'WTG 02', port: FIRST_DEMO_PORT + 1, scenario: 'idle', serialNumber: '91205' },
  { label: 'WTG 03', port: FIRST_DEMO_PORT + 2, scenario: 'stopped', serialNumber: '91206' },
];
