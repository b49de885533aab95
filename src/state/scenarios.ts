import { upsertBy } from '../domain/collections';
import type { SavedScenario } from '../domain/stress/scenario';
import { commitData, type AppStore } from './app-store';

export function saveScenario(app: AppStore, scenario: SavedScenario): Promise<void> {
  return commitData(app, (data) => ({
    ...data,
    scenarios: upsertBy(data.scenarios, [scenario], ({ id }) => id),
  }));
}

export function deleteScenario(app: AppStore, scenarioId: string): Promise<void> {
  return commitData(app, (data) => ({
    ...data,
    scenarios: data.scenarios.filter(({ id }) => id !== scenarioId),
  }));
}
