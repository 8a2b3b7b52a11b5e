import { CONTENT_SCENARIOS } from './contentScenarios';
import { DEVICE_SCENARIOS } from './deviceScenarios';
import type { Scenario } from './Scenario';

const SCENARIOS = { ...CONTENT_SCENARIOS, ...DEVICE_SCENARIOS };

export type ScenarioName = keyof typeof SCENARIOS;

export function getScenario(name: string): Scenario {
  const scenario = new Map<string, Scenario>(Object.entries(SCENARIOS)).get(name);
  if (!scenario) {
    throw new Error(`scenario ${name} is not one of ${Object.keys(SCENARIOS).join(', ')}`);
  }
  return scenario;
}
