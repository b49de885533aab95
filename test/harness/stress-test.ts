import { press, selectRadio } from './render-app';

export async function openScenarios() {
  await press('Stress test');
  await selectRadio('Scenario');
}
