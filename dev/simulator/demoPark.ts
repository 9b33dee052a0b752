import type { ScenarioName } from '@/dev/simulator/model/scenarios';

export type DemoTurbine = {
  label: string;
  port: number;
  scenario: ScenarioName;
  serialNumber: string;
};

export const DEMO_TURBINES: DemoTurbine[] = [
  { label: 'WTG 01', port: 8101, scenario: 'producing', serialNumber: '91204' },
  { label: 'WTG 02', port: 8102, scenario: 'idle', serialNumber: '91205' },
  { label: 'WTG 03', port: 8103, scenario: 'stopped', serialNumber: '91206' },
];
