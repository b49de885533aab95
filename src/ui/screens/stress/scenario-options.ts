import {
  BUILT_IN_SCENARIOS,
  type BuiltInScenario,
} from '../../../domain/stress/built-in-scenarios';
import type { SavedScenario } from '../../../domain/stress/scenario';
import { stressScenario, type ScenarioResult } from '../../../domain/stress/scenario-stress';
import { copyBuiltInMoves } from '../../../domain/stress/scenario-targets';
import type { StressInput } from '../../../domain/stress/stress-test';
import { formatPercent, formatSignedPercent } from '../../../format/ratios';
import { formatMoveTarget } from '../../../format/stress-text';
import { formatCount } from '../../../format/text';

/** A built-in or saved scenario, with its text and its result for one account. */
export interface ScenarioOption {
  id: string;
  name: string;
  summary: string;
  heroLabel: string;
  description?: string;
  moveLabels: { text: string; isAssumed: boolean }[];
  result: ScenarioResult;
  isBuiltIn: boolean;
  /** What the editor starts from: the scenario itself, or a copy of a built-in one. */
  draft: Omit<SavedScenario, 'id'>;
}

function createBuiltInOption(input: StressInput, scenario: BuiltInScenario): ScenarioOption {
  const { id, name, summary, condition, description, moves } = scenario;
  const result = stressScenario(input, scenario);
  return {
    id,
    name,
    summary,
    heroLabel: `Margin level if ${condition}`,
    description,
    moveLabels: moves.map(({ label, target, movePercent, basis }) => ({
      text: `${label} ${target.kind === 'worstMove' ? formatPercent(movePercent) : formatSignedPercent(movePercent)}`,
      isAssumed: basis === 'assumed',
    })),
    result,
    isBuiltIn: true,
    draft: { name: `${name} (copy)`, moves: copyBuiltInMoves(scenario, result.movedMarkets) },
  };
}

function createSavedOption(input: StressInput, scenario: SavedScenario): ScenarioOption {
  const { id, name, moves } = scenario;
  return {
    id,
    name,
    summary: `Your own · ${formatCount(moves.length, 'move')}`,
    heroLabel: `Margin level in “${name}”`,
    moveLabels: moves.map(({ target, movePercent }) => ({
      text: `${formatMoveTarget(target)} ${formatSignedPercent(movePercent)}`,
      isAssumed: false,
    })),
    result: stressScenario(input, scenario),
    isBuiltIn: false,
    draft: { name, moves },
  };
}

/** Returns the user's scenarios, then the built-in ones. */
export function listScenarioOptions(
  input: StressInput,
  saved: readonly SavedScenario[],
): ScenarioOption[] {
  return [
    ...saved.map((scenario) => createSavedOption(input, scenario)),
    ...BUILT_IN_SCENARIOS.map((scenario) => createBuiltInOption(input, scenario)),
  ];
}
